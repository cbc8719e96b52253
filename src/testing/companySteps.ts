import type { Schemas } from '../shared/api/schemas';
import { createCompany } from './factories';

export function createPendingCompany(overrides: Partial<Schemas['Company']> = {}) {
  return createCompany({
    status: 'pending_registration',
    registrationStep: 'select_provider',
    walletBalanceCents: 0,
    permissions: { canPay: true, canTopUp: true, canManage: true, canRemove: true },
    ...overrides,
  });
}

export function createMember(overrides: Partial<Schemas['Member']> = {}): Schemas['Member'] {
  return {
    userId: 'user-1',
    email: 'jana@lipka.sk',
    role: 'owner',
    createdAt: '2026-11-02T08:00:00.000Z',
    ...overrides,
  };
}

export function createInvite(overrides: Partial<Schemas['Invite']> = {}): Schemas['Invite'] {
  return {
    id: 'invite-1',
    companyId: 'company-1',
    email: 'marek@lipka.sk',
    role: 'operator',
    status: 'pending',
    expiresAt: '2027-01-16T10:00:00.000Z',
    createdAt: '2027-01-09T10:00:00.000Z',
    ...overrides,
  };
}
