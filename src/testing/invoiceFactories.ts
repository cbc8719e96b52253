import type { Schemas } from '../shared/api/schemas';

export function createInvoice(overrides: Partial<Schemas['Invoice']> = {}): Schemas['Invoice'] {
  return {
    id: 'invoice-1',
    companyId: 'company-1',
    receivedAt: '2027-01-08T08:00:00.000Z',
    feeCharged: true,
    documentType: 'invoice',
    senderPeppolId: '0245:2020000011',
    supplierName: 'Pražiareň Zrnko s.r.o.',
    number: 'FA-2027-0014',
    issueDate: '2027-01-08',
    dueDate: '2027-01-22',
    currency: 'EUR',
    totalCents: 124_050,
    payableCents: 124_050,
    iban: 'SK8999990000002946118305',
    variableSymbol: '20270014',
    validation: 'valid',
    paymentGroupId: overrides.id ?? 'invoice-1',
    paymentStatus: 'unpaid',
    paidAt: null,
    paidBy: null,
    isOverdue: false,
    isPaymentTracked: true,
    isCountedInTotals: true,
    paymentDisabledReason: null,
    warnings: [],
    ...overrides,
  };
}

export function createInvoiceDetail(overrides: Partial<Schemas['InvoiceDetail']> = {}): Schemas['InvoiceDetail'] {
  return {
    ...createInvoice(overrides),
    peppolMessageId: 'document-1',
    supplierVat: 'SK2020000011',
    supplierIco: '36000019',
    payeeName: 'Pražiareň Zrnko s.r.o.',
    paymentReference: null,
    specificSymbol: null,
    constantSymbol: null,
    typeCode: '380',
    validationMessages: [],
    findings: [],
    ruleRelease: '3.0.20',
    unparseableReason: null,
    paidByEmail: null,
    attachments: [],
    fileBaseName: 'FA-2027-0014',
    hasPdf: true,
    hasXml: true,
    payBySquare: '0004G0005ES17OQ09C98Q7ME34TCR3V71LVKD2AE6EGHKR82DKS5NBJ3331VUFQIV0JGMR743UJCKSAKEM9QGVVVOIVH000',
    previousIbans: [],
    isFirstFromSupplier: false,
    duplicates: [],
    corrections: [],
    correctedInvoice: null,
    creditedCents: 0,
    remainder: null,
    lastPaymentStart: null,
    ...overrides,
  };
}

export function createInvoiceSummary(overrides: Partial<Schemas['InvoiceSummary']> = {}): Schemas['InvoiceSummary'] {
  return { unpaidCount: 0, overdueCount: 0, unchargedCount: 0, hasInvoices: false, totals: [], ...overrides };
}
