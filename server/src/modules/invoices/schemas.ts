import { z } from 'zod';
import { pageQuerySchema } from '../../infrastructure/http/pagination.js';
import { documentFieldsSchema } from '../../peppol/ubl/document-fields.js';
import { documentTypeEnum, paymentDisabledReasonEnum, paymentStatusEnum, validationEnum } from './tables.js';

const MAX_SEARCH_LENGTH = 200;
const MAX_ACTION_AGE_MS = 10 * 365 * 24 * 60 * 60 * 1000;

const text = z.string().nullable();
const date = z.iso.date().nullable();
const cents = z.int().nullable();
/** Not z.int(): suppliers choose the amounts, and their sum can exceed the safe integers. */
const sumCents = z.number();
const documentTypeSchema = z.enum(documentTypeEnum.enumValues);
const paymentStatusSchema = z.enum(paymentStatusEnum.enumValues);

export const invoiceParamsSchema = z.object({ invoiceId: z.uuid() });

export const invoiceListQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'unpaid', 'overdue', 'paid']).default('all'),
  search: z.string().max(MAX_SEARCH_LENGTH, 'search_too_long').default(''),
});

export const paymentStatusBodySchema = z.object({
  paymentStatus: paymentStatusSchema,
  actionAgeMs: z.int().min(0).max(MAX_ACTION_AGE_MS).optional(),
});

const publicFields = { id: z.uuid(), companyId: z.uuid(), receivedAt: z.iso.datetime() };

const unchargedInvoiceSchema = z
  .object({ ...publicFields, feeCharged: z.literal(false) })
  .meta({ id: 'UnchargedInvoice' });

const invoiceSchema = z
  .object({
    ...publicFields,
    feeCharged: z.literal(true),
    documentType: documentTypeSchema,
    senderPeppolId: z.string(),
    supplierName: text,
    number: text,
    issueDate: date,
    dueDate: date,
    currency: text,
    totalCents: cents,
    payableCents: cents,
    iban: text,
    variableSymbol: text,
    validation: z.enum(validationEnum.enumValues),
    paymentGroupId: z.uuid().describe('Equal for identical copies, which share one paid status.'),
    paymentStatus: paymentStatusSchema,
    paidAt: z.iso.datetime().nullable(),
    paidBy: z.uuid().nullable(),
    isOverdue: z.boolean(),
    isPaymentTracked: z.boolean(),
    isCountedInTotals: z.boolean(),
    paymentDisabledReason: z.enum(paymentDisabledReasonEnum.enumValues).nullable(),
    warnings: z.array(z.enum(['iban_changed', 'possible_duplicate'])),
  })
  .meta({ id: 'Invoice' });

export const invoicePageSchema = z
  .object({
    items: z.array(z.discriminatedUnion('feeCharged', [invoiceSchema, unchargedInvoiceSchema])),
    nextCursor: text,
  })
  .meta({ id: 'InvoicePage' });

const invoiceLinkSchema = z
  .object({
    id: z.uuid(),
    number: text,
    documentType: documentTypeSchema,
    receivedAt: z.date(),
    payableCents: cents,
    currency: text,
    paymentStatus: paymentStatusSchema,
    isIdentical: z.boolean(),
  })
  .meta({ id: 'InvoiceLink' });

export const invoiceDetailSchema = invoiceSchema
  .extend({
    peppolMessageId: z.string(),
    supplierVat: text,
    supplierIco: text,
    payeeName: text,
    paymentReference: text,
    specificSymbol: text,
    constantSymbol: text,
    typeCode: text,
    validationMessages: z.array(z.string()),
    findings: z.array(z.object({ id: z.string(), flag: z.enum(['fatal', 'warning']), explanation: z.string() })),
    ruleRelease: text,
    unparseableReason: text,
    paidByEmail: text,
    attachments: documentFieldsSchema.shape.attachments,
    fileBaseName: z.string(),
    hasPdf: z.boolean(),
    hasXml: z.boolean(),
    payBySquare: text,
    previousIbans: z.array(z.string()).describe('Most recently used first. Empty without the iban_changed warning.'),
    isFirstFromSupplier: z.boolean(),
    duplicates: z.array(invoiceLinkSchema),
    corrections: z.array(invoiceLinkSchema),
    correctedInvoice: invoiceLinkSchema.nullable(),
    creditedCents: sumCents,
    remainder: z.object({ amountCents: z.int(), payBySquare: text }).nullable(),
    lastPaymentStart: z.object({ userId: z.uuid().nullable(), email: text, startedAt: z.date() }).nullable(),
  })
  .meta({ id: 'InvoiceDetail' });

export const invoiceFieldsSchema = documentFieldsSchema.meta({ id: 'InvoiceFields' });

const countFields = { unpaidCount: z.int(), overdueCount: z.int(), unchargedCount: z.int() };

export const invoiceSummarySchema = z
  .object({
    ...countFields,
    hasInvoices: z.boolean(),
    totals: z.array(z.object({ currency: z.string(), unpaidCents: sumCents, overdueCents: sumCents })),
  })
  .meta({ id: 'InvoiceSummary' });

export const invoiceCountsSchema = z.object({ companyId: z.uuid(), ...countFields }).meta({ id: 'InvoiceCounts' });

export type InvoiceListQuery = z.infer<typeof invoiceListQuerySchema>;
export type Invoice = z.infer<typeof invoiceSchema>;
export type InvoiceLink = z.infer<typeof invoiceLinkSchema>;
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;
export type InvoiceCounts = z.infer<typeof invoiceCountsSchema>;
