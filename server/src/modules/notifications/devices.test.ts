import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { devices } from './tables.js';

const server = await startTestServer();

const registerDevice = (user, pushToken = randomUUID()) =>
  server.request(user, 'PUT', '/devices', { pushToken, platform: 'android' });

async function listPushTokens(user) {
  return (await server.db.select().from(devices).where(eq(devices.userId, user.id))).map(({ pushToken }) => pushToken);
}

it('returns the same device for a repeated token', async () => {
  const user = await createUser(server);

  const [first, second] = [await registerDevice(user, 'repeated'), await registerDevice(user, 'repeated')];

  expect(second.json()).toEqual({ id: first.json().id });
});

it('replaces the previous token of the session', async () => {
  const user = await createUser(server);

  await registerDevice(user, 'previous');
  await registerDevice(user, 'current');

  expect(await listPushTokens(user)).toEqual(['current']);
});

it('accepts parallel registrations of one session', async () => {
  const user = await createUser(server);

  const responses = await Promise.all([registerDevice(user), registerDevice(user), registerDevice(user)]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
});

it('moves a token to the user who registers it last', async () => {
  const [firstUser, secondUser] = [await createUser(server), await createUser(server)];

  await registerDevice(firstUser, 'shared-phone');
  await registerDevice(secondUser, 'shared-phone');

  expect([await listPushTokens(firstUser), await listPushTokens(secondUser)]).toEqual([[], ['shared-phone']]);
});

it('deletes a device of the caller', async () => {
  const user = await createUser(server);
  const device = (await registerDevice(user)).json();

  await server.request(user, 'DELETE', `/devices/${device.id}`);

  expect(await listPushTokens(user)).toEqual([]);
});

it('refuses a token of more than 1,024 characters', async () => {
  expect((await registerDevice(await createUser(server), 'a'.repeat(1025))).statusCode).toBe(400);
});
