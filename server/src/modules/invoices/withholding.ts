import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import { selectJsonText, type Fields } from '../../infrastructure/database/json-selection.js';
import { invoices, type InvoiceRow } from './tables.js';

const PUBLIC_FIELD_NAMES = ['id', 'companyId', 'receivedAt', 'feeCharged'] as const;

type PublicFields = Pick<InvoiceRow, (typeof PUBLIC_FIELD_NAMES)[number]>;

type UnchargedInvoice = PublicFields & { feeCharged: false };

/**
 * The condition of every query that filters, counts, sums, links or exports by content. `table` is `invoices` or an
 * alias of it.
 */
export function isChargedInvoiceOf(
  table: { companyId: Column; feeCharged: Column },
  companyId: string | SQLWrapper,
): SQL {
  return sql`${table.companyId} = ${companyId} and ${table.feeCharged}`;
}

/** Every row that was selected without isChargedInvoiceOf passes through this function or selectVisibleJson. */
export function withholdUnchargedContent<Row extends PublicFields>(
  row: Row,
): (Row & { feeCharged: true }) | UnchargedInvoice {
  if (row.feeCharged) return row as Row & { feeCharged: true };
  return { ...pick(row, PUBLIC_FIELD_NAMES), feeCharged: false };
}

/** Selects `fields` as JSON text, and of an uncharged invoice only the public ones. */
export function selectVisibleJson(fields: Fields): SQL<string> {
  const publicFields = pick(fields, PUBLIC_FIELD_NAMES);
  return sql`case when ${invoices.feeCharged} then ${selectJsonText(fields)} else ${selectJsonText(publicFields)} end`;
}
