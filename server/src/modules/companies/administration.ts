import { and, desc, eq, isNotNull, isNull, notExists, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../infrastructure/database/database.js';
import { enqueueJob } from '../../infrastructure/jobs/enqueue.js';
import { users } from '../users/tables.js';
import { renewWebhookJob } from './jobs.js';
import { getRegistrationColumns, getRegistrationStep, isListedParticipant, isRegistered } from './registration-step.js';
import { companies, participants } from './tables.js';

interface ParticipantIssue {
  issue: 'deregister' | 'not_receiving';
  peppolId: string;
  companyId?: string;
}

/** Returns the pending companies, those that asked for a review first. */
export async function listRegistrations(db: Queryable): Promise<Record<string, unknown>[]> {
  const rows = await db
    .select({ ...getRegistrationColumns(db), legalName: participants.legalName, registrantEmail: users.email })
    .from(companies)
    .leftJoin(participants, isListedParticipant)
    .leftJoin(users, eq(users.id, companies.registrantId))
    .where(eq(companies.status, 'pending_registration'))
    .orderBy(sql`${companies.reviewRequestedAt} nulls last`, desc(companies.createdAt));
  return rows.map((row) => {
    const { id: companyId, name, ico, peppolId, reviewRequestedAt, createdAt } = row.company;
    const { legalName, officialEmail, registrantEmail } = row;
    const registrationStep = getRegistrationStep(row);
    return {
      companyId,
      registrationStep,
      name,
      ico,
      peppolId,
      legalName,
      officialEmail,
      registrantEmail,
      reviewRequestedAt,
      createdAt,
    };
  });
}

/** Compares the companies with the access point's list. An issue disappears once the provider has resolved it. */
export async function listParticipantIssues(db: Queryable): Promise<ParticipantIssue[]> {
  const isActivating = and(eq(companies.status, 'pending_registration'), isNotNull(companies.activationKey));
  const servedCompanies = db
    .select({ id: companies.id })
    .from(companies)
    .where(and(eq(companies.peppolId, participants.peppolId), or(isRegistered, isActivating)));
  const unservedParticipants = await db
    .select({ peppolId: participants.peppolId })
    .from(participants)
    .where(and(eq(participants.isReceiving, true), notExists(servedCompanies)));
  const unreachableCompanies = await db
    .select({ peppolId: companies.peppolId, companyId: companies.id })
    .from(companies)
    .leftJoin(participants, and(eq(participants.peppolId, companies.peppolId), eq(participants.isReceiving, true)))
    .where(and(isRegistered, isNull(participants.peppolId)));
  return [
    ...unservedParticipants.map((row) => ({ issue: 'deregister' as const, ...row })),
    ...unreachableCompanies.map((row) => ({ issue: 'not_receiving' as const, ...row })),
  ];
}

/** Returns the number of participants whose webhook will be created again. */
export async function enqueueWebhookRenewals(db: Queryable): Promise<number> {
  const rows = await db.select({ peppolId: companies.peppolId }).from(companies).where(isRegistered);
  for (const { peppolId } of rows) {
    await enqueueJob(
      db,
      renewWebhookJob,
      { peppolId },
      { queueName: renewWebhookJob.name, jobKey: `renew-webhook:${peppolId}` },
    );
  }
  return rows.length;
}
