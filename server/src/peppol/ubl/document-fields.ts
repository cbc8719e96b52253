import { z } from 'zod';

// These are schemas, not only types, because the API returns the model unchanged.
// A value is null when the document omits it, or when it is malformed or out of range.
const text = z.string().nullable();
const date = z.iso.date().nullable();
const cents = z.int().nullable();
/** An exact decimal number in plain notation, such as "4.375". */
const decimal = z.string().nullable();

const addressSchema = z
  .object({ streetLines: z.array(z.string()), postalCode: text, city: text, region: text, countryCode: text })
  .meta({ id: 'DocumentAddress' });

const partySchema = z
  .object({
    name: text,
    tradingName: text,
    peppolId: text,
    ico: text,
    dic: text,
    vatId: text,
    legalForm: text,
    address: addressSchema.nullable(),
    contactName: text,
    phone: text,
    email: text,
  })
  .meta({ id: 'DocumentParty' });

const periodSchema = z.object({ startDate: date, endDate: date }).meta({ id: 'DocumentPeriod' });

const allowanceChargeSchema = z
  .object({
    isCharge: z.boolean(),
    reason: text,
    percent: decimal,
    amountCents: cents,
    vatCategory: text,
    vatRate: decimal,
  })
  .meta({ id: 'DocumentAllowanceCharge' });

const lineSchema = z
  .object({
    id: text,
    name: text,
    description: text,
    note: text,
    itemCode: text,
    properties: z.array(z.object({ name: text, value: text })),
    period: periodSchema.nullable(),
    quantity: decimal,
    unitCode: text,
    unitPrice: decimal,
    /** The number of units to which `unitPrice` applies. */
    baseQuantity: decimal,
    vatCategory: text,
    vatRate: decimal,
    netCents: cents,
    allowanceCharges: z.array(allowanceChargeSchema),
  })
  .meta({ id: 'DocumentLine' });

const vatSubtotalSchema = z
  .object({ vatCategory: text, vatRate: decimal, taxableCents: cents, vatCents: cents, exemptionReason: text })
  .meta({ id: 'DocumentVatSubtotal' });

const totalsSchema = z
  .object({
    lineNetCents: cents,
    allowanceCents: cents,
    chargeCents: cents,
    netCents: cents,
    vatCents: cents,
    totalCents: cents,
    prepaidCents: cents,
    roundingCents: cents,
    payableCents: cents,
    /** The VAT total in the VAT accounting currency, when that differs from the document currency. */
    accountingVat: z.object({ currency: z.string(), vatCents: cents }).nullable(),
  })
  .meta({ id: 'DocumentTotals' });

const paymentSchema = z
  .object({
    method: z.enum(['credit_transfer', 'direct_debit', 'card', 'cash', 'other']).nullable(),
    payeeName: text,
    iban: text,
    bic: text,
    /** The other credit transfer accounts, IBAN or not. */
    otherAccounts: z.array(z.string()),
    variableSymbol: text,
    specificSymbol: text,
    constantSymbol: text,
    /** A PaymentID that holds no Slovak payment symbols, such as an ISO 11649 reference. */
    paymentReference: text,
    mandateId: text,
    terms: text,
  })
  .meta({ id: 'DocumentPayment' });

const referencedInvoiceSchema = z.object({ number: z.string(), issueDate: date });

const attachmentSchema = z.object({
  index: z.int(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  isDamaged: z.boolean(),
});

/** The content of a UBL invoice or credit note. Amounts keep the sign that the document gives them. */
export const documentFieldsSchema = z.object({
  documentType: z.enum(['invoice', 'credit_note']),
  typeCode: text,
  isSelfBilled: z.boolean(),
  number: text,
  issueDate: date,
  dueDate: date,
  taxPointDate: date,
  period: periodSchema.nullable(),
  currency: text,
  supplier: partySchema,
  buyer: partySchema,
  taxRepresentative: partySchema.nullable(),
  delivery: z.object({ date, name: text, address: addressSchema.nullable() }),
  references: z.object({
    buyerReference: text,
    orderNumber: text,
    salesOrderNumber: text,
    contractNumber: text,
    despatchNumber: text,
    projectNumber: text,
    invoices: z.array(referencedInvoiceSchema),
    /** Supporting documents that are named but not embedded. */
    documents: z.array(z.object({ id: text, description: text, uri: text })),
  }),
  notes: z.array(z.string()),
  payment: paymentSchema,
  lines: z.array(lineSchema),
  /** The number of lines beyond the limit on `lines`. The totals include them. */
  omittedLineCount: z.int(),
  allowanceCharges: z.array(allowanceChargeSchema),
  vatSubtotals: z.array(vatSubtotalSchema),
  totals: totalsSchema,
  attachments: z.array(attachmentSchema),
});

export type DocumentFields = z.infer<typeof documentFieldsSchema>;
export type DocumentHeader = Omit<DocumentFields, 'lines' | 'omittedLineCount'>;
export type Address = z.infer<typeof addressSchema>;
export type Party = z.infer<typeof partySchema>;
export type Period = z.infer<typeof periodSchema>;
export type AllowanceCharge = z.infer<typeof allowanceChargeSchema>;
export type Line = z.infer<typeof lineSchema>;
export type VatSubtotal = z.infer<typeof vatSubtotalSchema>;
export type Totals = z.infer<typeof totalsSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type ReferencedInvoice = z.infer<typeof referencedInvoiceSchema>;
export type AttachmentMetadata = z.infer<typeof attachmentSchema>;

export interface Attachment extends AttachmentMetadata {
  content: Uint8Array;
}
