import type { Schemas } from '../shared/api/schemas';

export function createUser(overrides: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: 'user-1',
    email: 'jana@lipka.sk',
    emails: ['jana@lipka.sk'],
    hasRelayEmail: false,
    authProvider: 'email',
    language: 'en',
    activeCompanyId: 'company-1',
    invoiceNotificationsEnabled: true,
    reminderNotificationsEnabled: true,
    createdAt: '2026-12-01T08:00:00.000Z',
    ...overrides,
  };
}

export function createTokenPair(overrides: Partial<Schemas['TokenPair']> = {}): Schemas['TokenPair'] {
  return { userId: 'user-1', accessToken: 'access-token', refreshToken: 'refresh-token', ...overrides };
}

/** The permissions follow overrides.role. */
export function createCompany(overrides: Partial<Schemas['Company']> = {}): Schemas['Company'] {
  const role = overrides.role ?? 'owner';
  const canWrite = role !== 'processor';
  return {
    id: 'company-1',
    name: 'Kaviareň Lipka s.r.o.',
    ico: '52104873',
    dic: '2120000014',
    peppolId: '0245:2120000014',
    status: 'active',
    role,
    walletBalanceCents: 1970,
    feeCents: 10,
    isBalanceLow: false,
    registrationStep: null,
    maskedOfficialEmail: null,
    notificationsEnabled: true,
    isSoleOwner: role === 'owner',
    permissions: { canPay: canWrite, canTopUp: canWrite, canManage: role === 'owner', canRemove: false },
    exportAvailableUntil: null,
    createdAt: '2026-12-01T08:00:00.000Z',
    ...overrides,
  };
}

export function createWallet(overrides: Partial<Schemas['Wallet']> = {}): Schemas['Wallet'] {
  return {
    balanceCents: 1970,
    feeCents: 10,
    isBalanceLow: false,
    coveredInvoiceCount: 197,
    unchargedCount: 0,
    ...overrides,
  };
}
