import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../src/dependencies.js';
import { invites } from '../src/modules/members/tables.js';
import { devices } from '../src/modules/notifications/tables.js';
import { sessions } from '../src/modules/users/tables.js';
import type { TestCompany, TestUser } from './factories.js';
import type { TestServer } from './test-server.js';

type Store = Pick<Dependencies, 'db' | 'clock'>;

/** Registers a phone for `user` in a session of its own. */
export async function createDevice(
  { db, clock }: Store,
  user: { id: string },
  values: Partial<typeof devices.$inferInsert> = {},
) {
  const [session] = await db.insert(sessions).values({ userId: user.id, createdAt: clock.now() }).returning();
  const [device] = await db
    .insert(devices)
    .values({
      userId: user.id,
      sessionId: session!.id,
      pushToken: randomUUID(),
      platform: 'ios',
      registeredAt: clock.now(),
      ...values,
    })
    .returning();
  return device!;
}

/** Returns the 6-digit code of the latest email to `address`. */
export function getEmailedCode({ emails }: { emails: { to: string; text: string }[] }, address: string): string {
  return emails.findLast(({ to }) => to === address)!.text.match(/\b\d{6}\b/)![0];
}

export function createEmailAddress(domain = 'example.com'): string {
  return `user-${randomUUID()}@${domain}`;
}

/** Returns a 6-digit code that differs from `code`. */
export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

/** Signs in by email code, and returns the token pair. */
export async function signInByEmail(server: TestServer, email = createEmailAddress()) {
  await server.request(null, 'POST', '/auth/email/start', { email });
  return (
    await server.request(null, 'POST', '/auth/email/verify', { email, code: getEmailedCode(server, email) })
  ).json();
}

export function requestProfile(server: TestServer, { accessToken }: { accessToken: string }) {
  return server.request(null, 'GET', '/me', undefined, { authorization: `Bearer ${accessToken}` });
}

/** Adds a verified address to `user`, and returns the response of the verification. */
export async function addEmail(server: TestServer, user: TestUser, email: string) {
  await server.request(user, 'POST', '/me/emails/start', { email });
  return server.request(user, 'POST', '/me/emails/verify', { email, code: getEmailedCode(server, email) });
}

/** Invites `email` as the company's owner, and returns the stored invite with its code. */
export async function createInvite(
  server: TestServer,
  company: TestCompany,
  email = createEmailAddress(),
  role = 'operator',
) {
  const response = await server.request(company.owner, 'POST', `/companies/${company.id}/invites`, { email, role });
  const [invite] = await server.db.select().from(invites).where(eq(invites.id, response.json().id));
  return invite!;
}
