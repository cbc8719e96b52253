import { createHmac } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { createReceivingCompany } from '../../../testing/company-factories.js';
import { startTestServer } from '../../../testing/test-server.js';

const server = await startTestServer();
let company, otherCompany;

beforeAll(async () => {
  [company, otherCompany] = [await createReceivingCompany(server), await createReceivingCompany(server)];
});

function getSecret({ peppolId }) {
  return server.accessPoint.state.webhooks.find((webhook) => webhook.peppolId === peppolId).signingSecret;
}

function postWebhook({
  event = 'inbox_document.received',
  receiver = company.peppolId,
  secret = getSecret(company),
  ageSeconds = 0,
  suffix = '',
  headers = {},
} = {}) {
  const body = JSON.stringify({ id: 'event-1', event, data: { receiverParticipantId: receiver } });
  const timestamp = server.clock.now().getTime() / 1000 - ageSeconds;
  const signature = createHmac('sha256', secret).update(`${timestamp}.event-1.${body}`).digest('hex');
  return server.request(null, 'POST', '/webhooks/access-point', body + suffix, {
    'content-type': 'application/json',
    'x-sapi-webhook-id': 'event-1',
    'x-sapi-webhook-signature': `t=${timestamp},v1=${signature}`,
    ...headers,
  });
}

async function listQueueNames() {
  return (await server.db.execute(sql`select queue_name from graphile_worker.jobs`)).rows.map((row) => row.queue_name);
}

it('enqueues one fetch for a participant however many webhooks name it', async () => {
  await postWebhook();
  await postWebhook();

  expect(await listQueueNames()).toEqual([company.peppolId]);
});

it('answers webhook.test with 200 and no effect, although its secret is not known yet', async () => {
  const response = await postWebhook({ event: 'webhook.test', secret: 'whsec_new' });

  expect([response.statusCode, await listQueueNames()]).toEqual([200, []]);
});

it.each([
  ["another participant's secret", () => ({ secret: getSecret(otherCompany) })],
  ['a changed body', () => ({ suffix: ' ' })],
  ['a body that is not JSON', () => ({ suffix: '}' })],
  ['a changed ID', () => ({ headers: { 'x-sapi-webhook-id': 'event-2' } })],
  ['a malformed signature', () => ({ headers: { 'x-sapi-webhook-signature': 't=1,v1=zz' } })],
  ['a timestamp that is 301 s old', () => ({ ageSeconds: 301 })],
  ['an unknown participant', () => ({ receiver: '0245:1000000000' })],
  ['NUL in the participant', () => ({ receiver: '0245:\0' })],
])('refuses a webhook with %s', async (_fault, getOptions) => {
  const response = await postWebhook(getOptions());

  expect([response.statusCode, await listQueueNames()]).toEqual([401, []]);
});
