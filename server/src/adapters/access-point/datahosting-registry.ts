import { z } from 'zod';
import type { Config } from '../../infrastructure/config/config.js';
import type { Clock } from '../../infrastructure/time.js';
import type { Participant, ParticipantRegistry } from './access-point.js';
import { DOCUMENT_RECEIVED_EVENT, isWebhookAuthentic, parseWebhook } from './datahosting-webhook.js';
import { parseResponse, type HttpRequest, type SendRequest } from './http-client.js';
import { identifierSchema, participantIdSchema } from './participant-id.js';
import type { RequestLimiter } from './request-limiter.js';
import type { SendAsParticipant } from './sapi-session.js';

const PAGE_SIZE = 100;
const RECEIVING_MODE = 'SEND_AND_RECEIVE';

const participantSchema = z
  .object({
    participant_id: participantIdSchema,
    legal_name: identifierSchema.nullable().catch(null),
    company_email: z.string().trim().toLowerCase().pipe(z.email()).nullable().catch(null),
    active_contract_mode: z.string().nullish(),
  })
  .transform((participant): Participant => ({
    peppolId: participant.participant_id,
    legalName: participant.legal_name,
    officialEmail: participant.company_email,
    isReceiving: participant.active_contract_mode === RECEIVING_MODE,
  }));

const participantPageSchema = z.object({
  participants: z.array(participantSchema.nullable().catch(null)).default([]),
  nextPageToken: z.string().nullish(),
});
const webhookPageSchema = z.object({ webhooks: z.array(z.object({ id: z.string(), url: z.string() })) });
const createdWebhookSchema = z.object({ signingSecret: z.string() });

interface RegistryOptions {
  config: Config;
  clock: Clock;
  limiter: RequestLimiter;
  send: SendRequest;
  sendAsParticipant: SendAsParticipant;
}

/** The Integrator API and the webhooks of DataHosting's Peppol Gateway. */
export function createDataHostingRegistry({
  config,
  clock,
  limiter,
  send,
  sendAsParticipant,
}: RegistryOptions): ParticipantRegistry {
  const baseUrl = config.ACCESS_POINT_GATEWAY_URL;

  function sendAsIntegrator({ path, headers, ...request }: Omit<HttpRequest, 'baseUrl'>): Promise<Uint8Array> {
    return send({
      ...request,
      baseUrl,
      path: `/integrators/${encodeURIComponent(config.ACCESS_POINT_INTEGRATOR_ID)}${path}`,
      headers: { ...headers, 'x-integrator-token': config.ACCESS_POINT_INTEGRATOR_TOKEN },
    });
  }

  async function deleteWebhooks(peppolId: string, url: string): Promise<void> {
    const response = await sendAsParticipant(peppolId, {
      method: 'GET',
      baseUrl,
      path: '/webhooks',
      query: { limit: PAGE_SIZE },
    });
    for (const { id } of parseResponse(webhookPageSchema, response).webhooks.filter((webhook) => webhook.url === url)) {
      await sendAsParticipant(peppolId, { method: 'DELETE', baseUrl, path: `/webhooks/${encodeURIComponent(id)}` });
    }
  }

  return {
    async listParticipants(pageToken) {
      await limiter.acquireParticipantListShare();
      const response = await sendAsIntegrator({
        method: 'GET',
        path: '/participants',
        query: { limit: PAGE_SIZE, pageToken },
      });
      const { participants, nextPageToken } = parseResponse(participantPageSchema, response);
      return {
        participants: participants.filter((participant) => participant !== null),
        nextPageToken: nextPageToken ?? undefined,
      };
    },
    async requestActivation(peppolId, idempotencyKey) {
      await sendAsIntegrator({
        method: 'POST',
        path: `/participants/${encodeURIComponent(peppolId)}/activations`,
        headers: { 'idempotency-key': idempotencyKey },
        body: { mode: RECEIVING_MODE },
      });
    },
    async replaceParticipantAccess(peppolIds) {
      await sendAsIntegrator({
        method: 'PUT',
        path: `/clients/${encodeURIComponent(config.ACCESS_POINT_CLIENT_ID)}/participants`,
        body: { participants: peppolIds.map((id) => ({ participant_id: id, can_send: false, can_receive: true })) },
      });
    },
    async replaceWebhook(peppolId, url) {
      // The provider reveals a secret only once, so the webhook of an interrupted activation cannot be reused.
      await deleteWebhooks(peppolId, url);
      const body = { url, events: [DOCUMENT_RECEIVED_EVENT] };
      const response = await sendAsParticipant(peppolId, { method: 'POST', baseUrl, path: '/webhooks', body });
      return parseResponse(createdWebhookSchema, response).signingSecret;
    },
    parseWebhook,
    isWebhookAuthentic: (body, headers, secret) => isWebhookAuthentic(body, headers, secret, clock.now()),
  };
}
