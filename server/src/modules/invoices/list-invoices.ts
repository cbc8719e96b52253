import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { MAX as MAX_UUID } from 'uuid';
import type { Database } from '../../infrastructure/database/database.js';
import { preparePlainSelect, queryBuilder } from '../../infrastructure/database/plain-select.js';
import { createPage } from '../../infrastructure/http/pagination.js';
import { getLocalDate, type Clock } from '../../infrastructure/time.js';
import { isDueBefore, isPaid, isUnpaid } from './conditions.js';
import { invoiceSelection } from './invoice-selection.js';
import type { InvoiceListQuery, InvoicePage } from './schemas.js';
import { createSearchPatterns } from './search-text.js';
import { invoices } from './tables.js';
import { isChargedInvoiceOf, withholdUnchargedContent } from './withholding.js';

const NEWEST_FIRST = [desc(invoices.receivedAt), desc(invoices.id)];

const isAfterCursor = sql`(${invoices.receivedAt}, ${invoices.id}) < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`;
const matchesSearch = sql`${invoices.searchText} like all(${sql.placeholder('patterns')})`;

/** Only the list without any condition on content includes uncharged invoices. */
function getListCondition(contentCondition: SQL | undefined): SQL | undefined {
  const companyId = sql.placeholder('companyId');
  if (!contentCondition) return eq(invoices.companyId, companyId);
  return and(isChargedInvoiceOf(invoices, companyId), contentCondition);
}

function prepareList(name: string, contentCondition: SQL | undefined) {
  // The IDs come from an index alone, so only the rows of the page are read from the table.
  const pageIds = queryBuilder
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(getListCondition(contentCondition), isAfterCursor))
    .orderBy(...NEWEST_FIRST)
    .limit(sql.placeholder('rowCount'));
  return preparePlainSelect(name, invoiceSelection, (fields) =>
    queryBuilder
      .select(fields)
      .from(invoices)
      .where(sql`${invoices.id} = any(array(${pageIds}))`)
      .orderBy(...NEWEST_FIRST),
  );
}

function prepareFilter(filter: string, filterCondition?: SQL) {
  return {
    listRows: prepareList(`list_${filter}_invoices`, filterCondition),
    searchRows: prepareList(`search_${filter}_invoices`, and(filterCondition, matchesSearch)),
  };
}

const QUERIES_BY_FILTER = {
  all: prepareFilter('all'),
  unpaid: prepareFilter('unpaid', isUnpaid),
  overdue: prepareFilter('overdue', and(isUnpaid, isDueBefore(sql.placeholder('today')))),
  paid: prepareFilter('paid', isPaid),
};

export async function listInvoices(
  db: Database,
  clock: Clock,
  companyId: string,
  { filter, search, cursor, limit }: InvoiceListQuery,
): Promise<InvoicePage> {
  const patterns = createSearchPatterns(search);
  const { listRows, searchRows } = QUERIES_BY_FILTER[filter];
  const selectRows = patterns.length > 0 ? searchRows : listRows;
  const rows = await selectRows(db, {
    companyId,
    today: getLocalDate(clock.now()),
    patterns,
    cursorTime: cursor?.timestamp ?? 'infinity',
    cursorId: cursor?.id ?? MAX_UUID,
    rowCount: limit + 1,
  });

  const items = rows.map(withholdUnchargedContent);
  return createPage(items, limit, ({ receivedAt, id }) => ({ timestamp: new Date(receivedAt), id }));
}
