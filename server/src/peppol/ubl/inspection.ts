import type { Finding } from '../validation/evaluate-rules.js';
import type { AttachmentMetadata, ReferencedInvoice, VatSubtotal } from './document-fields.js';

export const PAYMENT_DISABLED_REASONS = [
  'unreadable',
  'self_billing',
  'credit_note',
  'amount_not_positive',
  'direct_debit',
  'paid_by_card',
  'paid_in_cash',
  'iban_missing',
  'iban_invalid',
  'currency_not_eur',
] as const;

export type PaymentDisabledReason = (typeof PAYMENT_DISABLED_REASONS)[number];

export const UNPARSEABLE_REASONS = [
  'malformed',
  'dtd_not_allowed',
  'too_deep',
  'too_many_elements',
  'not_ubl',
  'unsupported_document_type',
  'processing_failed',
] as const;

export type UnparseableReason = (typeof UNPARSEABLE_REASONS)[number];

/** The values that are stored for a document. The amounts of a credit note are negated, VAT subtotals included. */
export interface Inspection {
  documentType: 'invoice' | 'credit_note' | 'unparseable';
  typeCode: string | null;
  supplierName: string | null;
  supplierVat: string | null;
  supplierIco: string | null;
  number: string | null;
  issueDate: string | null;
  dueDate: string | null;
  currency: string | null;
  totalCents: number | null;
  payableCents: number | null;
  payeeName: string | null;
  iban: string | null;
  variableSymbol: string | null;
  specificSymbol: string | null;
  constantSymbol: string | null;
  paymentReference: string | null;
  paymentDisabledReason: PaymentDisabledReason | null;
  referencedInvoices: ReferencedInvoice[];
  vatSubtotals: VatSubtotal[];
  attachments: AttachmentMetadata[];
  validation: 'valid' | 'warnings' | 'invalid';
  /** Distinct by ID, and sorted by ID. */
  findings: Finding[];
  unparseableReason: UnparseableReason | null;
}

export function createUnparseableInspection(unparseableReason: UnparseableReason): Inspection {
  return {
    documentType: 'unparseable',
    typeCode: null,
    supplierName: null,
    supplierVat: null,
    supplierIco: null,
    number: null,
    issueDate: null,
    dueDate: null,
    currency: null,
    totalCents: null,
    payableCents: null,
    payeeName: null,
    iban: null,
    variableSymbol: null,
    specificSymbol: null,
    constantSymbol: null,
    paymentReference: null,
    paymentDisabledReason: 'unreadable',
    referencedInvoices: [],
    vatSubtotals: [],
    attachments: [],
    validation: 'invalid',
    findings: [],
    unparseableReason,
  };
}
