import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { enqueuePush } from '../notifications/push.js';
import { enqueueFetch, enqueueParticipantSync } from './jobs.js';
import { isListedParticipant, isPeppolIdTaken, isRegistered } from './registration-step.js';
import { companies, participants, type CompanyRow } from './tables.js';
import { registerWebhook } from './webhook-secrets.js';

const MIN_RECHECK_DELAY_MS = 500;
const MAX_RECHECK_DELAY_MS = 60_000;

/** Gives the SAPI-SK client access to every participant with a proven owner. Run it only in the activation queue. */
export async function writeParticipantAccess({ db, accessPoint }: Dependencies): Promise<void> {
  const hasProvenOwner = or(isNotNull(companies.activationKey), isRegistered);
  const rows = await db
    .selectDistinct({ peppolId: participants.peppolId })
    .from(participants)
    .innerJoin(companies, eq(companies.peppolId, participants.peppolId))
    .where(and(eq(participants.isReceiving, true), hasProvenOwner));
  await accessPoint.registry.replaceParticipantAccess(rows.map(({ peppolId }) => peppolId));
}

/** Each sync of the participant list resumes the activation. The delay doubles until the periodic sync is sooner. */
async function awaitReceivingMode(
  { db, clock, accessPoint }: Dependencies,
  company: CompanyRow,
  activationKey: string,
): Promise<void> {
  if (company.activationRequestedAt) {
    const elapsedMs = clock.now().getTime() - company.activationRequestedAt.getTime();
    if (elapsedMs < MAX_RECHECK_DELAY_MS) await enqueueParticipantSync(db, Math.max(elapsedMs, MIN_RECHECK_DELAY_MS));
    return;
  }
  await accessPoint.registry.requestActivation(company.peppolId, activationKey);
  await db
    .update(companies)
    .set({ activationRequestedAt: clock.now() })
    .where(and(eq(companies.id, company.id), eq(companies.activationKey, activationKey)));
  await enqueueParticipantSync(db);
}

async function completeActivation(
  { db }: Dependencies,
  { id: companyId, peppolId }: CompanyRow,
  activationKey: string,
): Promise<void> {
  const isPending = eq(companies.status, 'pending_registration');
  await db.transaction(async (tx) => {
    // The key differs if the DIČ was corrected during the calls to the access point.
    const [company] = await tx
      .update(companies)
      .set({ status: 'active' })
      .where(and(eq(companies.id, companyId), eq(companies.activationKey, activationKey), isPending))
      .returning({ id: companies.id });
    if (!company) return;
    await enqueuePush(tx, { roles: ['owner'], payload: { type: 'company_activated', companyId } });
    await enqueueFetch(tx, { companyId, peppolId }, 'arrival');
  });
}

/** A proof that came second must not activate the company later, when the first company is closed. */
async function discardProof({ db }: Dependencies, companyId: string): Promise<void> {
  await db
    .update(companies)
    .set({ activationKey: null, activationRequestedAt: null })
    .where(and(eq(companies.id, companyId), eq(companies.status, 'pending_registration')));
}

/** Takes a company with a proven owner as far as the access point allows. Every step can be repeated. */
export async function activateCompany(dependencies: Dependencies, companyId: string): Promise<void> {
  const { db } = dependencies;
  const [row] = await db
    .select({ company: companies, isReceiving: participants.isReceiving, isTaken: isPeppolIdTaken(db) })
    .from(companies)
    .innerJoin(participants, isListedParticipant)
    .where(and(eq(companies.id, companyId), eq(companies.status, 'pending_registration')));
  const activationKey = row?.company.activationKey;
  if (!activationKey) return;
  if (row.isTaken) return discardProof(dependencies, companyId);
  if (!row.isReceiving) return awaitReceivingMode(dependencies, row.company, activationKey);

  await writeParticipantAccess(dependencies);
  await registerWebhook(dependencies, row.company.peppolId);
  await completeActivation(dependencies, row.company, activationKey);
}
