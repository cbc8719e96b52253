import { and, desc, eq, exists, max, ne, not, sql, type SQL } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../infrastructure/database/database.js';
import type { Invoice } from './schemas.js';
import { getSupplierAccount, invoices } from './tables.js';
import { isChargedInvoiceOf } from './withholding.js';

// Warnings are computed on each read, because marking one invoice paid changes those of the supplier's later ones.
// The conditions relate `other` to the row of `invoices` in the enclosing query.
const other = alias(invoices, 'other');

const isVisible = isChargedInvoiceOf(other, invoices.companyId);

const isEarlier = sql`${isVisible} and (${other.receivedAt}, ${other.id}) < (${invoices.receivedAt}, ${invoices.id})`;
const isSameSupplier = eq(other.senderPeppolId, invoices.senderPeppolId);
const isSameAccount = eq(getSupplierAccount(other), getSupplierAccount(invoices));
const isEarlierPayment = sql`${isEarlier} and ${other.paymentStatus} = 'paid' and ${other.iban} is not null`;

function existsOther(...conditions: (SQL | undefined)[]): SQL<boolean> {
  const query = new QueryBuilder()
    .select({ one: sql`1` })
    .from(other)
    .where(and(...conditions));
  return exists(query).mapWith(Boolean);
}

const isIbanChanged = sql`${invoices.isPaymentTracked} and ${invoices.iban} is not null
  and not ${existsOther(isEarlierPayment, isSameAccount)} and ${existsOther(isEarlierPayment, isSameSupplier)}`;

export const hasDuplicates = existsOther(
  isVisible,
  eq(other.duplicateKey, invoices.duplicateKey),
  ne(other.id, invoices.id),
);

export const warnings = sql<Invoice['warnings']>`to_json(array_remove(array[
  case when ${isIbanChanged} then 'iban_changed' end, case when ${hasDuplicates} then 'possible_duplicate' end], null))`;

export const isFirstFromSupplier = not(existsOther(isEarlier, isSameSupplier)).mapWith(Boolean);

/** Returns the accounts of the supplier's earlier invoices that are marked paid, most recent first. */
export async function listPreviousIbans(db: Queryable, invoiceId: string): Promise<string[]> {
  const rows = await db
    .select({ iban: sql<string>`${other.iban}` })
    .from(invoices)
    .innerJoin(other, and(isEarlierPayment, isSameSupplier))
    .where(eq(invoices.id, invoiceId))
    .groupBy(other.iban)
    .orderBy(desc(max(other.receivedAt)), other.iban);
  return rows.map(({ iban }) => iban);
}
