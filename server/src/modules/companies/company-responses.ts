import { addHours } from 'date-fns';
import { and, eq, exists, ne, notExists, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../infrastructure/database/database.js';
import { NotFoundError } from '../../infrastructure/http/api-error.js';
import { claims, topUps, walletTransactions } from '../wallet/tables.js';
import { isBalanceLow } from './company-rows.js';
import { hasPermission } from './permissions.js';
import {
  getRegistrationColumns,
  getRegistrationStep,
  isListedParticipant,
  type Registration,
} from './registration-step.js';
import type { Company } from './schemas.js';
import { companies, memberships, participants } from './tables.js';

const EXPORT_PERIOD_HOURS = 30 * 24;

interface MembershipRow extends Registration {
  membership: typeof memberships.$inferSelect;
  hasNoOtherOwner: boolean;
  hasWalletHistory: boolean;
}

const otherMemberships = alias(memberships, 'other_memberships');
const nameCollator = new Intl.Collator('sk');

export function getExportDeadline(closedAt: Date): Date {
  return addHours(closedAt, EXPORT_PERIOD_HOURS);
}

function maskEmail(email: string): string {
  return email.replace(/^(.).*@/u, '$1•••@');
}

function hasWalletHistory(db: Queryable): SQL<boolean> {
  const conditions = [topUps, walletTransactions, claims].map((table) =>
    exists(db.select({ id: table.id }).from(table).where(eq(table.companyId, companies.id))),
  );
  return or(...conditions)!.mapWith(Boolean);
}

function hasNoOtherOwner(db: Queryable): SQL<boolean> {
  const { id, companyId, role } = otherMemberships;
  const isOtherOwner = and(eq(companyId, companies.id), eq(role, 'owner'), ne(id, memberships.id));
  return notExists(db.select({ id }).from(otherMemberships).where(isOtherOwner)).mapWith(Boolean);
}

function toCompany(row: MembershipRow): Company {
  const { company, membership, officialEmail } = row;
  const access = { role: membership.role, status: company.status };
  const canManage = hasPermission(access, 'manage');
  const registrationStep = getRegistrationStep(row);
  const isProofRequired = registrationStep === 'verify_email' || registrationStep === 'manual_review';
  return {
    ...company,
    role: membership.role,
    isBalanceLow: isBalanceLow(company),
    registrationStep,
    maskedOfficialEmail: isProofRequired && officialEmail ? maskEmail(officialEmail) : null,
    notificationsEnabled: membership.notificationsEnabled,
    isSoleOwner: membership.role === 'owner' && row.hasNoOtherOwner,
    permissions: {
      canPay: hasPermission(access, 'pay'),
      canTopUp: hasPermission(access, 'topUp'),
      canManage,
      canRemove: canManage && company.status === 'pending_registration' && !row.hasWalletHistory,
    },
    exportAvailableUntil: company.closedAt && getExportDeadline(company.closedAt),
  };
}

async function selectCompanies(db: Queryable, userId: string, filter?: SQL): Promise<Company[]> {
  const rows = await db
    .select({
      ...getRegistrationColumns(db),
      membership: memberships,
      hasNoOtherOwner: hasNoOtherOwner(db),
      hasWalletHistory: hasWalletHistory(db),
    })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .leftJoin(participants, isListedParticipant)
    .where(and(eq(memberships.userId, userId), filter))
    .orderBy(companies.createdAt, companies.id);
  return rows.map(toCompany);
}

/** Returns the companies of `userId` in Slovak alphabetical order. */
export async function listCompanies(db: Queryable, userId: string): Promise<Company[]> {
  return (await selectCompanies(db, userId)).toSorted((first, second) => nameCollator.compare(first.name, second.name));
}

/** Throws 404 unless `userId` is a member. */
export async function getCompany(db: Queryable, userId: string, companyId: string): Promise<Company> {
  const [company] = await selectCompanies(db, userId, eq(companies.id, companyId));
  if (!company) throw new NotFoundError('company', companyId);
  return company;
}
