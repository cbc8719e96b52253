import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../src/dependencies.js';
import { devices } from '../src/modules/notifications/tables.js';
import { sessions } from '../src/modules/users/tables.js';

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
