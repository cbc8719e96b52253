import { createHmac, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { request as sendRequest } from 'undici';
import { z } from 'zod';
import { isLoopbackUrl } from '../../src/infrastructure/config/setting-schemas.js';
import { authorizeParticipant, type MockContext, type PostWebhook } from './context.js';
import { getPage, MockError } from './protocol.js';
import type { MockWebhook } from './state.js';

const DELIVERY_TIMEOUT_MS = 10_000;

const webhookRequestSchema = z.object({
  url: z.url(),
  events: z.array(z.enum(['sent_document.status_changed', 'inbox_document.received'])),
});

export const postToLoopback: PostWebhook = async (url, headers, body) => {
  if (!isLoopbackUrl(url)) throw new Error(`webhook url must be on this machine, received ${url}`);
  const response = await sendRequest(url, {
    method: 'POST',
    headers,
    body,
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
  });
  await response.body.dump();
  return response.statusCode;
};

/** Makes one attempt, and resolves to whether the answer was 2xx. */
export async function deliverWebhook(
  { clock, postWebhook }: MockContext,
  webhook: MockWebhook,
  event: string,
  data: object,
): Promise<boolean> {
  const id = `evt_${randomUUID()}`;
  const timestamp = String(Math.floor(clock.now().getTime() / 1000));
  const body = JSON.stringify({ id, event, data });
  const signature = createHmac('sha256', webhook.signingSecret).update(`${timestamp}.${id}.${body}`).digest('hex');
  const headers = {
    'content-type': 'application/json',
    'x-sapi-webhook-event': event,
    'x-sapi-webhook-id': id,
    'x-sapi-webhook-timestamp': timestamp,
    'x-sapi-webhook-signature': `t=${timestamp},v1=${signature}`,
  };
  return postWebhook(webhook.url, headers, body).then(
    (statusCode) => statusCode < 300,
    () => false,
  );
}

export function registerWebhookRoutes(app: FastifyInstance, context: MockContext): void {
  const { state, clock } = context;
  const toResponse = ({ id, url, events }: MockWebhook): object => ({
    id,
    url,
    events,
    status: 'ACTIVE',
    createdAt: clock.now(),
    updatedAt: clock.now(),
  });

  app.get('/v1/webhooks', { config: { operation: 'listWebhooks' } }, async (request) => {
    const peppolId = authorizeParticipant(context, request);
    const webhooks = state.webhooks.filter((webhook) => webhook.peppolId === peppolId);
    const { pageItems, nextPageToken } = getPage(webhooks, request.query, (webhook) => webhooks.indexOf(webhook));
    return { webhooks: pageItems.map(toResponse), nextPageToken };
  });

  app.post('/v1/webhooks', { config: { operation: 'createWebhook' } }, async (request, reply) => {
    const peppolId = authorizeParticipant(context, request);
    const webhook = {
      ...webhookRequestSchema.parse(request.body),
      id: `wh_${randomUUID()}`,
      peppolId,
      signingSecret: `whsec_${randomUUID()}`,
    };
    if (!(await deliverWebhook(context, webhook, 'webhook.test', {})))
      throw new MockError(422, 'webhook.test got no 2xx answer');
    state.webhooks.push(webhook);
    return reply.status(201).send({ ...toResponse(webhook), signingSecret: webhook.signingSecret });
  });

  app.delete<{ Params: { webhookId: string } }>(
    '/v1/webhooks/:webhookId',
    { config: { operation: 'deleteWebhook' } },
    async (request, reply) => {
      const peppolId = authorizeParticipant(context, request);
      const index = state.webhooks.findIndex(
        (webhook) => webhook.id === request.params.webhookId && webhook.peppolId === peppolId,
      );
      if (index === -1) throw new MockError(404, 'webhook does not exist');
      state.webhooks.splice(index, 1);
      return reply.status(204).send();
    },
  );
}
