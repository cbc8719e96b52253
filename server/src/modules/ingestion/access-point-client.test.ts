import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createReceivingCompany, sendDocument } from '../../../testing/company-factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { ResponseTooLargeError, ThrottledError } from '../../adapters/access-point/access-point.js';
import { createAccessPoint } from '../../adapters/access-point/create-access-point.js';

const MEGABYTE = 1024 * 1024;

const server = await startTestServer();
const { accessPoint: mock, clock } = server;
let company;

beforeAll(async () => {
  company = await createReceivingCompany(server);
});

beforeEach(() => {
  mock.state.inboxes = {};
  Object.assign(mock.traffic, { requestCounts: {}, fillerByteCount: 0 });
});

/** Each client represents one server process. */
function createClient(settings = {}) {
  const { config, db, logger, metrics } = server.dependencies;
  return createAccessPoint({ ...config, ...settings }, db, clock, logger, metrics);
}

async function listIds(client) {
  const documentIds = [];
  for await (const { documentId } of client.documents.listDocuments(company.peppolId)) documentIds.push(documentId);
  return documentIds;
}

describe('the access token', () => {
  it('is requested once for concurrent calls', async () => {
    const client = createClient();

    await Promise.all([1, 2, 3].map(() => listIds(client)));

    expect(mock.traffic.requestCounts).toEqual({ token: 1, listDocuments: 3 });
  });

  it('is renewed before it expires', async () => {
    const client = createClient();
    await listIds(client);

    clock.advance(899_000);
    await listIds(client);

    expect(mock.traffic.requestCounts).toEqual({ token: 2, listDocuments: 2 });
  });

  it('is replaced once when the provider rejects it', async () => {
    const client = createClient();
    await listIds(client);

    mock.revokeTokens();
    await Promise.all([1, 2, 3].map(() => listIds(client)));

    expect(mock.traffic.requestCounts.token).toBe(2);
  });

  it('is not requested again right after the credentials were refused', async () => {
    const client = createClient({ ACCESS_POINT_CLIENT_SECRET: 'wrong' });

    await expect(listIds(client)).rejects.toThrow('ACCESS_POINT_CLIENT_SECRET');
    await expect(listIds(client)).rejects.toThrow(ThrottledError);

    expect(mock.traffic.requestCounts).toEqual({ token: 1 });
  });
});

describe('the list', () => {
  it('follows its pages', async () => {
    mock.addFault({ type: 'dropped_webhook' });
    const documentIds = await Promise.all(
      Array.from({ length: 205 }, () => sendDocument(server, company, { body: '<a/>' })),
    );

    expect(await listIds(createClient())).toEqual(documentIds);
  });

  it.each([
    ['NUL in its documentId', { documentId: 'a\0' }],
    ['no sender', { sender: undefined }],
    ['another receiver', { receiver: '0245:1000000000' }],
  ])('skips an entry with %s', async (_fault, values) => {
    await sendDocument(server, company, { documentId: 'faulty' });
    await sendDocument(server, company, { documentId: 'valid' });

    Object.assign(mock.state.inboxes[company.peppolId][0], values);

    expect(await listIds(createClient())).toEqual(['valid']);
  });

  it('counts a skipped entry in the metrics', async () => {
    const { skippedDocumentCount } = server.dependencies.metrics;
    skippedDocumentCount.reset();
    await sendDocument(server, company, { documentId: 'a'.repeat(256) });

    await listIds(createClient());

    expect((await skippedDocumentCount.get()).values).toMatchObject([{ value: 1 }]);
  });
});

describe('Retry-After', () => {
  it.each([
    ['30', 30_000],
    ['Fri, 15 Jan 2027 10:02:00 GMT', 120_000],
    ['soon', 10_000],
  ])('of "%s" means %i ms', async (retryAfter, retryAfterMs) => {
    mock.addFault({ type: 'rate_limit', retryAfter });

    await expect(listIds(createClient())).rejects.toMatchObject({ retryAfterMs });
  });

  it('stops the requests of other processes too', async () => {
    mock.addFault({ type: 'rate_limit', retryAfter: '30', count: 1 });
    await listIds(createClient()).catch(() => {});

    clock.advance(29_000);

    await expect(listIds(createClient())).rejects.toMatchObject({ retryAfterMs: 1_000 });
  });

  it('stops a busy process within 100 ms', async () => {
    const busyClient = createClient();
    await listIds(busyClient);
    mock.addFault({ type: 'rate_limit', retryAfter: '30', count: 1 });
    await listIds(createClient()).catch(() => {});

    clock.advance(100);

    await expect(listIds(busyClient)).rejects.toMatchObject({ retryAfterMs: 29_900 });
  });
});

describe('a limit of 70 requests a minute', () => {
  const settings = { ACCESS_POINT_REQUESTS_PER_MINUTE: 70 };

  it('holds for two processes together over 60 s', async () => {
    const clients = [createClient(settings), createClient(settings)];

    for (let elapsedSeconds = 0; elapsedSeconds <= 60; elapsedSeconds += 10) {
      await Promise.allSettled(Array.from({ length: 12 }, (_, index) => listIds(clients[index % 2])));
      clock.advance(10_000);
    }

    expect(mock.traffic.requestCounts).toEqual({ token: 2, listDocuments: 68 });
  });

  it('leaves requests for documents however often the participant list is read', async () => {
    const client = createClient(settings);

    await Promise.allSettled(Array.from({ length: 12 }, () => client.registry.listParticipants()));

    await expect(listIds(client)).resolves.toEqual([]);
  });
});

it('aborts a request that gets no response', async () => {
  mock.addFault({ type: 'timeout' });

  await expect(listIds(createClient({ ACCESS_POINT_TIMEOUT_MS: 50 }))).rejects.toThrow('got no complete response');
});

it.each([
  ['oversized_response', 20],
  ['endless_response', 130],
])('refuses an %s before %i MB are sent', async (type, maxMegabytes) => {
  mock.addFault({ type, operation: 'getDocument' });

  await expect(createClient().documents.fetchDocument(company.peppolId, 'document-1')).rejects.toThrow(
    ResponseTooLargeError,
  );

  expect(mock.traffic.fillerByteCount).toBeLessThan(maxMegabytes * MEGABYTE);
});
