import { and, eq, ne, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { getSingleRow, type Queryable, type Transaction } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/http/rate-limit-counters.js';
import { getCompanyForUpdate } from './company-rows.js';
import type { CompanyDetails } from './identifiers.js';
import { enqueueParticipantSync } from './jobs.js';
import { companies, memberships } from './tables.js';

const DIC_ENTRY_LIMIT: RateLimit = { name: 'dic-entry', maxHitCount: 100, windowMs: 60 * 60_000 };

async function requireDicNotAdded(tx: Transaction, userId: string, dic: string): Promise<void> {
  // The lock makes the second of two simultaneous requests see the company of the first.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`add-company:${userId}`}))`);
  const [company] = await tx
    .select({ id: companies.id })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(
      and(
        eq(memberships.userId, userId),
        eq(memberships.role, 'owner'),
        eq(companies.dic, dic),
        ne(companies.status, 'closed'),
      ),
    );
  if (company)
    throw new ApiError(409, 'company_already_added', `company ${company.id} has the same dic`, { field: 'dic' });
}

/** Creates a pending company, which reserves nothing, and returns its ID. */
export async function addCompany(
  { db, clock, config }: Dependencies,
  userId: string,
  details: CompanyDetails,
): Promise<string> {
  await consumeRateLimit(db, clock, DIC_ENTRY_LIMIT, userId);
  return db.transaction(async (tx) => {
    await requireDicNotAdded(tx, userId, details.dic);
    const createdAt = clock.now();
    const { companyId } = getSingleRow(
      await tx
        .insert(companies)
        .values({ ...details, feeCents: config.DEFAULT_FEE_CENTS, registrantId: userId, createdAt })
        .returning({ companyId: companies.id }),
    );
    await tx.insert(memberships).values({ companyId, userId, role: 'owner', createdAt });
    await enqueueParticipantSync(tx);
    return companyId;
  });
}

/** A changed DIČ restarts the registration, because a proof of ownership holds for one DIČ. */
export async function correctCompany(
  { db, clock }: Dependencies,
  userId: string,
  companyId: string,
  details: CompanyDetails,
): Promise<void> {
  await consumeRateLimit(db, clock, DIC_ENTRY_LIMIT, userId);
  await db.transaction(async (tx) => {
    const { status, dic } = await getCompanyForUpdate(tx, companyId);
    if (status !== 'pending_registration') {
      throw new ApiError(409, 'company_not_pending', `company status must be pending_registration, received ${status}`);
    }
    const isDicChanged = details.dic !== dic;
    if (isDicChanged) await requireDicNotAdded(tx, userId, details.dic);

    const newRegistration = {
      registrantId: userId,
      reviewRequestedAt: null,
      activationKey: null,
      activationRequestedAt: null,
    };
    await tx
      .update(companies)
      .set(isDicChanged ? { ...details, ...newRegistration } : details)
      .where(eq(companies.id, companyId));
    if (isDicChanged) await enqueueParticipantSync(tx);
  });
}

export async function setNotificationsEnabled(
  db: Queryable,
  userId: string,
  companyId: string,
  notificationsEnabled: boolean,
): Promise<void> {
  await db
    .update(memberships)
    .set({ notificationsEnabled })
    .where(and(eq(memberships.userId, userId), eq(memberships.companyId, companyId)));
}
