import { and, eq, lte, ne } from 'drizzle-orm';
import type { PushPlatform } from '../../adapters/push/push-sender.js';
import { getSingleRow, type Database, type Queryable } from '../../infrastructure/database/database.js';
import { NotFoundError } from '../../infrastructure/http/api-error.js';
import type { Clock } from '../../infrastructure/time.js';
import { sessions } from '../users/tables.js';
import { devices } from './tables.js';

interface DeviceRegistration {
  userId: string;
  sessionId: string;
  pushToken: string;
  platform: PushPlatform;
}

/** Replaces the session's previous token, and takes `pushToken` from any other session or user that holds it. */
export function registerDevice(db: Database, clock: Clock, registration: DeviceRegistration): Promise<{ id: string }> {
  const { sessionId, pushToken } = registration;
  const values = { ...registration, registeredAt: clock.now() };
  return db.transaction(async (tx) => {
    // The row lock serializes parallel registrations of one session.
    const [session] = await tx.select().from(sessions).where(eq(sessions.id, sessionId)).for('no key update');
    if (!session) throw new NotFoundError('session', sessionId);

    await tx.delete(devices).where(and(eq(devices.sessionId, sessionId), ne(devices.pushToken, pushToken)));
    return getSingleRow(
      await tx
        .insert(devices)
        .values(values)
        .onConflictDoUpdate({ target: devices.pushToken, set: values })
        .returning({ id: devices.id }),
    );
  });
}

export async function deleteDevice(db: Queryable, userId: string, deviceId: string): Promise<void> {
  const { rowCount } = await db.delete(devices).where(and(eq(devices.id, deviceId), eq(devices.userId, userId)));
  if (rowCount === 0) throw new NotFoundError('device', deviceId);
}

/** Keeps a device that has registered again since `unregisteredAt`. */
export async function deleteUnregisteredDevice(db: Queryable, deviceId: string, unregisteredAt: Date): Promise<void> {
  await db.delete(devices).where(and(eq(devices.id, deviceId), lte(devices.registeredAt, unregisteredAt)));
}
