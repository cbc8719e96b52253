import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { cacheStatement, getSingleRow, type Queryable } from '../../infrastructure/database/database.js';
import { getLocalDate, type Clock } from '../../infrastructure/time.js';
import type { Language } from '../../locales/language.js';
import { getRuleExplanation } from '../../locales/rule-explanations/get-rule-explanation.js';
import { UNPARSEABLE_REASON_TEXTS } from '../../locales/unparseable-reasons.js';
import { encodePayBySquare } from '../../peppol/payments/pay-by-square.js';
import { users } from '../users/tables.js';
import { findCorrectedInvoice, listCorrections, sumCreditedCents } from './corrections.js';
import { getFileBaseName, isReadable } from './invoice-files.js';
import { invoiceSelection } from './invoice-selection.js';
import { createInvoiceLink, listDuplicates } from './related-invoices.js';
import type { ChargedInvoice } from './require-invoice.js';
import type { InvoiceDetail } from './schemas.js';
import { invoices, type InvoiceRow } from './tables.js';
import { isFirstFromSupplier, listPreviousIbans } from './warnings.js';

const payer = alias(users, 'payer');
const starter = alias(users, 'starter');

const getDerivedStatement = cacheStatement((db) =>
  db
    .select({ ...invoiceSelection, isFirstFromSupplier, paidByEmail: payer.email, starterEmail: starter.email })
    .from(invoices)
    .leftJoin(payer, eq(payer.id, invoices.paidBy))
    .leftJoin(starter, eq(starter.id, invoices.paymentStartedBy))
    .where(eq(invoices.id, sql.placeholder('invoiceId')))
    .prepare('select_invoice_detail'),
);

function createPayBySquare(invoice: InvoiceRow, amountCents: number | null, today: string): string | null {
  const { iban, dueDate } = invoice;
  if (invoice.paymentDisabledReason !== null || iban === null || !amountCents) return null;
  const futureDueDate = dueDate !== null && dueDate >= today ? dueDate : null;
  return encodePayBySquare({ ...invoice, iban, amountCents, dueDate: futureDueDate, note: invoice.number });
}

function createRemainder(invoice: InvoiceRow, creditedCents: number, today: string): InvoiceDetail['remainder'] {
  if (creditedCents === 0 || !invoice.isPaymentTracked || invoice.payableCents === null) return null;
  const amountCents = Math.max(0, invoice.payableCents - creditedCents);
  return { amountCents, payBySquare: createPayBySquare(invoice, amountCents, today) };
}

export async function getInvoiceDetail(
  db: Queryable,
  clock: Clock,
  invoice: ChargedInvoice,
  language: Language,
): Promise<InvoiceDetail> {
  const today = getLocalDate(clock.now());
  const [derived, duplicates, corrections, correctedInvoice] = await Promise.all([
    getDerivedStatement(db).execute({ invoiceId: invoice.id, today }).then(getSingleRow),
    listDuplicates(db, invoice),
    listCorrections(db, invoice),
    findCorrectedInvoice(db, invoice),
  ]);
  const creditedCents = sumCreditedCents(corrections, invoice.currency);
  const { findings, unparseableReason, paymentStartedAt: startedAt, paymentStartedBy: userId } = invoice;

  return {
    ...invoice,
    ...derived,
    feeCharged: invoice.feeCharged,
    validationMessages: findings.map(({ id }) => id),
    findings: findings.map((finding) => ({ ...finding, explanation: getRuleExplanation(finding.id, language) })),
    unparseableReason: unparseableReason && UNPARSEABLE_REASON_TEXTS[unparseableReason][language],
    fileBaseName: getFileBaseName(invoice),
    hasPdf: isReadable(invoice),
    hasXml: invoice.xmlPath !== null,
    payBySquare: createPayBySquare(invoice, invoice.payableCents, today),
    previousIbans: derived.warnings.includes('iban_changed') ? await listPreviousIbans(db, invoice.id) : [],
    duplicates: duplicates.map((duplicate) => createInvoiceLink(duplicate, invoice)),
    corrections: corrections.map((correction) => createInvoiceLink(correction, invoice)),
    correctedInvoice: correctedInvoice ? createInvoiceLink(correctedInvoice, invoice) : null,
    creditedCents,
    remainder: createRemainder(invoice, creditedCents, today),
    lastPaymentStart: startedAt && { userId, email: derived.starterEmail, startedAt },
  };
}
