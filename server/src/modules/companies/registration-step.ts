import { and, eq, exists, inArray, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../infrastructure/database/database.js';
import { NotFoundError } from '../../infrastructure/http/api-error.js';
import type { RegistrationStep } from './schemas.js';
import { companies, participants, type CompanyRow, type CompanyStatus } from './tables.js';

export interface Registration {
  company: CompanyRow;
  isListed: boolean | null;
  officialEmail: string | null;
  isPeppolIdTaken: boolean;
}

const REGISTERED_STATUSES: CompanyStatus[] = ['active', 'suspended'];

const registeredCompanies = alias(companies, 'registered_companies');

export const isRegistered = inArray(companies.status, REGISTERED_STATUSES);

/** The condition for a left join of participants to companies. */
export const isListedParticipant = and(eq(participants.peppolId, companies.peppolId), eq(participants.isListed, true));

export function isPeppolIdTaken(db: Queryable): SQL<boolean> {
  const { id, peppolId, status } = registeredCompanies;
  const hasPeppolId = and(eq(peppolId, companies.peppolId), inArray(status, REGISTERED_STATUSES));
  return exists(db.select({ id }).from(registeredCompanies).where(hasPeppolId)).mapWith(Boolean);
}

export function getRegistrationColumns(db: Queryable): {
  company: typeof companies;
  isListed: typeof participants.isListed;
  officialEmail: typeof participants.officialEmail;
  isPeppolIdTaken: SQL<boolean>;
} {
  const { isListed, officialEmail } = participants;
  return { company: companies, isListed, officialEmail, isPeppolIdTaken: isPeppolIdTaken(db) };
}

export async function getRegistration(db: Queryable, companyId: string): Promise<Registration> {
  const [registration] = await db
    .select(getRegistrationColumns(db))
    .from(companies)
    .leftJoin(participants, isListedParticipant)
    .where(eq(companies.id, companyId));
  if (!registration) throw new NotFoundError('company', companyId);
  return registration;
}

/** Returns null unless the company is pending. */
export function getRegistrationStep(registration: Registration): RegistrationStep | null {
  const { company, isListed, officialEmail } = registration;
  if (company.status !== 'pending_registration') return null;
  if (registration.isPeppolIdTaken) return 'already_registered';
  if (!isListed) return 'select_provider';
  if (company.activationKey) return 'activating';
  return officialEmail && !company.reviewRequestedAt ? 'verify_email' : 'manual_review';
}
