import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { getSingleRow } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/http/rate-limit-counters.js';
import { createReviewRequestEmail, getOwnershipCodeIntroduction } from '../../locales/emails/companies.js';
import type { Language } from '../../locales/language.js';
import { enqueueEmail } from '../notifications/email.js';
import type { EmailCodeKey } from '../users/email-code-rows.js';
import { sendEmailCode, verifyEmailCode } from '../users/email-codes.js';
import { users } from '../users/tables.js';
import { getCompanyForUpdate } from './company-rows.js';
import { acceptRegistrantAddresses, getUnprovenRegistration, recordOwnershipProof } from './ownership.js';
import { syncParticipant } from './participant-sync.js';
import { getRegistration, getRegistrationStep, type Registration } from './registration-step.js';
import { companies } from './tables.js';

const CHECK_TIMEOUT_MS = 5_000;
// Half of the limit per address, so that one unauthorized user cannot exhaust the codes of the real owner.
const CODE_REQUEST_LIMIT: RateLimit = { name: 'ownership-codes', maxHitCount: 4, windowMs: 60 * 60_000 };
const REVIEW_REQUEST_LIMIT: RateLimit = { name: 'review-requests', maxHitCount: 20, windowMs: 24 * 60 * 60_000 };

interface CodeRequest {
  userId: string;
  companyId: string;
  language: Language;
  clientAddress: string;
}

function getCodeKey({ company, officialEmail }: Registration): EmailCodeKey {
  if (!officialEmail)
    throw new ApiError(409, 'official_email_missing', `participant ${company.peppolId} has no email address`);
  return { email: officialEmail, purpose: 'company_ownership', subject: `${company.id}:${company.dic}` };
}

/** Looks the company up at the access point now. If that takes too long, the periodic job continues. */
export async function checkRegistration(dependencies: Dependencies, companyId: string): Promise<void> {
  const { db, logger } = dependencies;
  const registration = await getRegistration(db, companyId);
  const step = getRegistrationStep(registration);
  if (step === null || step === 'already_registered' || step === 'activating') return;

  const signal = AbortSignal.timeout(CHECK_TIMEOUT_MS);
  await syncParticipant(dependencies, registration.company.peppolId, signal).catch((err: unknown) => {
    if (signal.aborted) return;
    logger.warn({ err, companyId }, 'registration check failed');
    throw new ApiError(503, 'access_point_unavailable', 'participant list could not be read');
  });
  await acceptRegistrantAddresses(db, companyId);
}

export async function sendOwnershipCode(
  dependencies: Dependencies,
  { userId, companyId, language, clientAddress }: CodeRequest,
): Promise<{ resendAfterSeconds: number }> {
  const { db, clock } = dependencies;
  const registration = await getUnprovenRegistration(db, companyId);
  const codeKey = getCodeKey(registration);
  const { dic } = registration.company;
  await consumeRateLimit(db, clock, CODE_REQUEST_LIMIT, `${userId}:${dic}`);

  const requester = getSingleRow(await db.select({ email: users.email }).from(users).where(eq(users.id, userId)));
  const introduction = getOwnershipCodeIntroduction(requester.email, dic)[language];
  return sendEmailCode(dependencies, { ...codeKey, language, clientAddress, introduction });
}

export async function verifyOwnershipCode(dependencies: Dependencies, companyId: string, code: string): Promise<void> {
  const { db } = dependencies;
  const registration = await getUnprovenRegistration(db, companyId);
  await verifyEmailCode(dependencies, getCodeKey(registration), code);
  await db.transaction((tx) => recordOwnershipProof(tx, companyId, registration.company.peppolId));
}

export async function requestReview({ db, clock }: Dependencies, userId: string, companyId: string): Promise<void> {
  await consumeRateLimit(db, clock, REVIEW_REQUEST_LIMIT, userId);
  await db.transaction(async (tx) => {
    await getCompanyForUpdate(tx, companyId);
    const { company } = await getUnprovenRegistration(tx, companyId);
    if (company.reviewRequestedAt) return;
    await tx.update(companies).set({ reviewRequestedAt: clock.now() }).where(eq(companies.id, companyId));
    await enqueueEmail(tx, { recipient: 'support', content: createReviewRequestEmail(company) });
  });
}
