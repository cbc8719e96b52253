import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createDevice } from '../../../testing/account-factories.js';
import { addMember, createCompany, createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { enqueuePush } from './push.js';
import { devices } from './tables.js';

const server = await startTestServer();
const recordPush = server.dependencies.pushSender.send;
const invoiceFields = {
  type: 'invoice',
  invoiceId: randomUUID(),
  supplierName: 'Zrnko',
  totalCents: 100,
  currency: 'EUR',
};
const reminderFields = { type: 'reminder', invoiceCount: 1 };

afterEach(() => vi.restoreAllMocks());

const getPushedTokens = () => server.pushes.map(({ pushToken }) => pushToken).toSorted();
const countDevices = (device) => server.db.$count(devices, eq(devices.id, device.id));

async function sendPush(company, fields = invoiceFields, roles = undefined) {
  await enqueuePush(server.db, { roles, payload: { ...fields, companyId: company.id } });
  await server.runJobs();
}

async function createRecipient() {
  const company = await createCompany(server);
  return { company, device: await createDevice(server, company.owner) };
}

/** Answers the first push to `device` with the result of `getResult`, and records every other. */
function failFirstPush(device, getResult) {
  let hasFailed = false;
  vi.spyOn(server.dependencies.pushSender, 'send').mockImplementation(async (message) => {
    if (hasFailed || message.pushToken !== device.pushToken) return recordPush(message);
    hasFailed = true;
    return getResult();
  });
}

describe('recipients', () => {
  it('are all devices of the members of that company', async () => {
    const { company, device } = await createRecipient();
    const otherDevices = [
      await createDevice(server, company.owner),
      await createDevice(server, await addMember(server, company, 'processor')),
    ];
    await createRecipient();

    await sendPush(company);

    expect(getPushedTokens()).toEqual([device, ...otherDevices].map(({ pushToken }) => pushToken).toSorted());
  });

  it('are limited to the given roles', async () => {
    const { company, device } = await createRecipient();
    await createDevice(server, await addMember(server, company, 'processor'));

    await sendPush(company, reminderFields, ['owner', 'operator']);

    expect(getPushedTokens()).toEqual([device.pushToken]);
  });

  it('exclude a member who is removed after the push was enqueued', async () => {
    const company = await createCompany(server);
    const member = await addMember(server, company, 'operator');
    await createDevice(server, member);
    await enqueuePush(server.db, { payload: { ...invoiceFields, companyId: company.id } });

    await server.request(company.owner, 'DELETE', `/companies/${company.id}/members/${member.id}`);
    await server.runJobs();

    expect(server.pushes).toEqual([]);
  });

  it.each([
    ['invoiceNotificationsEnabled', 'reminder'],
    ['reminderNotificationsEnabled', 'invoice'],
  ])('with %s off get only the %s push', async (toggleName, expectedType) => {
    const { company } = await createRecipient();
    await server.request(company.owner, 'PATCH', '/me', { [toggleName]: false });

    await sendPush(company, invoiceFields);
    await sendPush(company, reminderFields);

    expect(server.pushes.map(({ payload }) => payload.type)).toEqual([expectedType]);
  });

  it('exclude a member who turned that company off', async () => {
    const { company } = await createRecipient();
    await server.request(company.owner, 'PUT', `/companies/${company.id}/notifications`, { enabled: false });

    await sendPush(company);

    expect(server.pushes).toEqual([]);
  });

  it('get their own language', async () => {
    const company = await createCompany(server);
    await createDevice(
      server,
      await addMember(server, company, 'operator', await createUser(server, { language: 'sk' })),
    );

    await sendPush(company);

    expect(server.pushes).toMatchObject([{ body: 'Nová faktúra na 1,00\u00a0€' }]);
  });

  it('with several companies see the name of the receiving one', async () => {
    const { company } = await createRecipient();
    await addMember(server, await createCompany(server, { name: 'Other' }), 'processor', company.owner);

    await sendPush(company);

    expect(server.pushes).toMatchObject([{ body: `New invoice for 1,00\u00a0€\n${company.name}` }]);
  });
});

describe('a failing device', () => {
  it.each([
    ['a retryable answer', () => ({ status: 'retryable', reason: 'Shutdown' })],
    ['no answer', () => Promise.reject(new Error('timeout'))],
  ])('gets a retry after %s, and no other device gets the push twice', async (_description, getResult) => {
    const { company, device } = await createRecipient();
    const otherDevice = await createDevice(server, company.owner);
    failFirstPush(device, getResult);
    await sendPush(company);

    await server.runJobs({ includeDelayed: true });

    expect(server.pushes.map(({ pushToken }) => pushToken)).toEqual([otherDevice.pushToken, device.pushToken]);
  });

  it('delays no other device while its request is open', async () => {
    const { company, device } = await createRecipient();
    const otherDevice = await createDevice(server, company.owner);
    let tokensPushedMeanwhile;
    failFirstPush(device, async () => {
      await vi.waitUntil(() => server.pushes.length > 0);
      tokensPushedMeanwhile = getPushedTokens();
      return { status: 'sent' };
    });

    await sendPush(company);

    expect(tokensPushedMeanwhile).toEqual([otherDevice.pushToken]);
  });

  it('gets no retry after its token has moved to another user', async () => {
    const { company, device } = await createRecipient();
    failFirstPush(device, () => ({ status: 'retryable', reason: 'Shutdown' }));
    await sendPush(company);

    await server.request(await createUser(server), 'PUT', '/devices', { pushToken: device.pushToken, platform: 'ios' });
    await server.runJobs({ includeDelayed: true });

    expect(server.pushes).toEqual([]);
  });

  it('is not retried before retryAfterMs', async () => {
    const { company, device } = await createRecipient();
    failFirstPush(device, () => ({ status: 'retryable', reason: 'QUOTA_EXCEEDED', retryAfterMs: 600_000 }));

    await sendPush(company);

    const { rows } = await server.db.execute(
      sql`select extract(epoch from run_at - created_at)::int as delay from graphile_worker.jobs`,
    );
    expect(rows).toEqual([{ delay: 600 }]);
  });

  it('is attempted 40 times', async () => {
    const { company } = await createRecipient();
    const send = vi
      .spyOn(server.dependencies.pushSender, 'send')
      .mockResolvedValue({ status: 'retryable', reason: 'Shutdown' });
    await sendPush(company);

    for (let index = 0; index < 41; index++) await server.runJobs({ includeDelayed: true });

    expect(send).toHaveBeenCalledTimes(40);
  });

  it.each([
    ['is deleted when it is unregistered', { status: 'unregistered' }, 0],
    ['is kept when it has registered again since', { status: 'unregistered', unregisteredAt: new Date(0) }, 1],
    ['is kept when its message is rejected', { status: 'rejected' }, 1],
  ])('%s', async (_description, result, expectedCount) => {
    const { company, device } = await createRecipient();
    failFirstPush(device, () => ({ ...result, reason: 'Reason' }));

    await sendPush(company);

    expect(await countDevices(device)).toBe(expectedCount);
  });

  it('is counted in the metrics', async () => {
    const { company, device } = await createRecipient();
    failFirstPush(device, () => ({ status: 'rejected', reason: 'BadDeviceToken' }));

    await sendPush(company);

    expect(await server.dependencies.metrics.registry.metrics()).toContain(
      'prijato_push_failures_total{platform="ios",reason="BadDeviceToken"} 1',
    );
  });
});
