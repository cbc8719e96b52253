import { and, eq, sql } from 'drizzle-orm';
import type { PushPlatform } from '../../adapters/push/push-sender.js';
import { cacheStatement, type Queryable } from '../../infrastructure/database/database.js';
import type { Language } from '../../locales/language.js';
import { companies, memberships } from '../companies/tables.js';
import { users } from '../users/tables.js';
import type { Push } from './push.js';
import { devices } from './tables.js';

export interface PushRecipient {
  deviceId: string;
  platform: PushPlatform;
  pushToken: string;
  language: Language;
  companyName: string;
  hasSeveralCompanies: boolean;
}

const getMemberDevicesStatement = cacheStatement((db) =>
  db
    .select({
      deviceId: devices.id,
      platform: devices.platform,
      pushToken: devices.pushToken,
      language: users.language,
      invoiceNotificationsEnabled: users.invoiceNotificationsEnabled,
      reminderNotificationsEnabled: users.reminderNotificationsEnabled,
      role: memberships.role,
      companyName: companies.name,
      hasSeveralCompanies: sql<boolean>`exists (
        select from ${memberships} other where other.user_id = ${users.id} and other.company_id <> ${companies.id})`,
    })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(devices, eq(devices.userId, memberships.userId))
    .where(and(eq(memberships.companyId, sql.placeholder('companyId')), eq(memberships.notificationsEnabled, true)))
    .prepare('select_member_devices'),
);

/** Reminders have their own toggle; invoiceNotificationsEnabled governs every other type. */
export async function listPushRecipients(db: Queryable, { roles, payload }: Push): Promise<PushRecipient[]> {
  const toggleName = payload.type === 'reminder' ? 'reminderNotificationsEnabled' : 'invoiceNotificationsEnabled';
  const memberDevices = await getMemberDevicesStatement(db).execute({ companyId: payload.companyId });
  return memberDevices.filter((device) => device[toggleName] && (!roles || roles.includes(device.role)));
}
