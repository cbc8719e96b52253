import type { Schemas } from '../shared/api/schemas';

export function createTopUp(overrides: Partial<Schemas['TopUp']> = {}): Schemas['TopUp'] {
  return {
    id: 'top-up-1',
    companyId: 'company-1',
    amountCents: 2000,
    variableSymbol: '4820193756',
    status: 'awaiting',
    creditedCents: 0,
    createdAt: '2027-01-10T10:00:00.000Z',
    creditedAt: null,
    expiresAt: '2027-01-17T10:00:00.000Z',
    claim: null,
    payeeName: 'Prijato s.r.o.',
    iban: 'SK5999990000007310554208',
    payBySquare: '0004G0005ES17OQ09C98Q7ME34TCR3V71LVKD2AE6EGHKR82DKS5NBJ3331VUFQIV0JGMR743UJCKSAKEM9QGVVVOIVH000',
    ...overrides,
  };
}

export function createClaim(overrides: Partial<Schemas['Claim']> = {}): Schemas['Claim'] {
  return {
    id: 'claim-1',
    topUpId: 'top-up-1',
    paidOn: '2027-01-10',
    amountCents: 2000,
    status: 'open',
    createdAt: '2027-01-10T10:00:00.000Z',
    ...overrides,
  };
}

export function createTransaction(overrides: Partial<Schemas['WalletTransaction']> = {}): Schemas['WalletTransaction'] {
  return {
    id: 'transaction-1',
    companyId: 'company-1',
    type: 'fee',
    amountCents: -10,
    invoiceId: 'invoice-1',
    topUpId: null,
    supplierName: 'Pražiareň Zrnko s.r.o.',
    invoiceNumber: 'FA-2027-0014',
    createdAt: '2027-01-10T08:38:00.000Z',
    ...overrides,
  };
}
