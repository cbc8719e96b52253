import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, isNull, not } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import type { ErrorCode } from '../../locales/errors/error-texts.js';
import { userEmails } from '../users/tables.js';
import { getCompanyForUpdate } from './company-rows.js';
import { enqueueActivation } from './jobs.js';
import {
  getRegistration,
  getRegistrationStep,
  isListedParticipant,
  isPeppolIdTaken,
  type Registration,
} from './registration-step.js';
import type { RegistrationStep } from './schemas.js';
import { companies, memberships, participants } from './tables.js';

const REFUSAL_CODES: Partial<Record<RegistrationStep, ErrorCode>> = {
  already_registered: 'company_already_registered',
  select_provider: 'provider_not_selected',
  activating: 'ownership_already_proven',
};

/** Throws 409 unless a proof of ownership is the next step of the registration. */
export async function getUnprovenRegistration(db: Queryable, companyId: string): Promise<Registration> {
  const registration = await getRegistration(db, companyId);
  const step = getRegistrationStep(registration);
  const refusalCode = step ? REFUSAL_CODES[step] : 'company_not_pending';
  if (refusalCode) {
    throw new ApiError(409, refusalCode, `registrationStep must be verify_email or manual_review, received ${step}`);
  }
  return registration;
}

/** Starts the activation. It has no effect if the company's DIČ was corrected since the proof for `peppolId`. */
export async function recordOwnershipProof(tx: Transaction, companyId: string, peppolId: string): Promise<void> {
  await tx
    .update(companies)
    .set({ activationKey: randomUUID() })
    .where(
      and(
        eq(companies.id, companyId),
        eq(companies.peppolId, peppolId),
        eq(companies.status, 'pending_registration'),
        isNull(companies.activationKey),
      ),
    );
  await enqueueActivation(tx, companyId);
}

/** An administrator's decision, in place of the proof by email. */
export async function approveRegistration(tx: Transaction, companyId: string): Promise<void> {
  await getCompanyForUpdate(tx, companyId);
  const { company } = await getUnprovenRegistration(tx, companyId);
  await recordOwnershipProof(tx, companyId, company.peppolId);
}

/**
 * Accepts the official address of the registrant as proof, for `companyId` or for every pending company. Another
 * owner's address does not count: an attacker could invite the real owner into a company that has their DIČ.
 */
export async function acceptRegistrantAddresses(db: Queryable, companyId?: string): Promise<void> {
  const provenCompanies = await db
    .select({ id: companies.id, peppolId: companies.peppolId })
    .from(companies)
    .innerJoin(participants, isListedParticipant)
    .innerJoin(
      userEmails,
      and(eq(userEmails.userId, companies.registrantId), eq(userEmails.email, participants.officialEmail)),
    )
    .innerJoin(
      memberships,
      and(eq(memberships.userId, companies.registrantId), eq(memberships.companyId, companies.id)),
    )
    .where(
      and(
        companyId === undefined ? undefined : eq(companies.id, companyId),
        eq(companies.status, 'pending_registration'),
        eq(memberships.role, 'owner'),
        isNull(companies.activationKey),
        not(isPeppolIdTaken(db)),
      ),
    );
  for (const { id, peppolId } of provenCompanies) await db.transaction((tx) => recordOwnershipProof(tx, id, peppolId));
}

export async function resumeActivations(db: Queryable): Promise<void> {
  const activatingCompanies = await db
    .select({ id: companies.id })
    .from(companies)
    .where(and(eq(companies.status, 'pending_registration'), isNotNull(companies.activationKey)));
  for (const { id } of activatingCompanies) await enqueueActivation(db, id);
}
