import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { MAX as MAX_UUID } from 'uuid';
import { cacheStatement, type Queryable } from '../../infrastructure/database/database.js';
import { createPage } from '../../infrastructure/http/pagination.js';
import { getLocalDate, type Clock } from '../../infrastructure/time.js';
import { isDueBefore, isPaid, isUnpaid } from './conditions.js';
import { invoiceSelection } from './invoice-selection.js';
import type { InvoiceListQuery } from './schemas.js';
import { createSearchPatterns } from './search-text.js';
import { invoices } from './tables.js';
import { isChargedInvoiceOf, selectVisibleJson } from './withholding.js';

const NEWEST_FIRST = [desc(invoices.receivedAt), desc(invoices.id)];

const isAfterCursor = sql`(${invoices.receivedAt}, ${invoices.id}) < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`;
const matchesSearch = sql`${invoices.searchText} like all(${sql.placeholder('patterns')})`;

/** Only the list without any condition on content includes uncharged invoices. */
function getListCondition(contentCondition: SQL | undefined): SQL | undefined {
  const companyId = sql.placeholder('companyId');
  if (!contentCondition) return eq(invoices.companyId, companyId);
  return and(isChargedInvoiceOf(invoices, companyId), contentCondition);
}

function cacheListStatement(name: string, contentCondition: SQL | undefined) {
  return cacheStatement((db) => {
    // The IDs come from an index alone, so only the rows of the page are read from the table.
    const pageIds = db
      .select({ id: invoices.id })
      .from(invoices)
      .where(and(getListCondition(contentCondition), isAfterCursor))
      .orderBy(...NEWEST_FIRST)
      .limit(sql.placeholder('rowCount'));
    return db
      .select({ id: invoices.id, receivedAt: invoices.receivedAt, json: selectVisibleJson(invoiceSelection) })
      .from(invoices)
      .where(sql`${invoices.id} = any(array(${pageIds}))`)
      .orderBy(...NEWEST_FIRST)
      .prepare(name);
  });
}

function cacheFilterStatements(filter: string, filterCondition?: SQL) {
  return {
    getListStatement: cacheListStatement(`list_${filter}_invoices`, filterCondition),
    getSearchStatement: cacheListStatement(`search_${filter}_invoices`, and(filterCondition, matchesSearch)),
  };
}

const STATEMENTS_BY_FILTER = {
  all: cacheFilterStatements('all'),
  unpaid: cacheFilterStatements('unpaid', isUnpaid),
  overdue: cacheFilterStatements('overdue', and(isUnpaid, isDueBefore(sql.placeholder('today')))),
  paid: cacheFilterStatements('paid', isPaid),
};

/** Returns an InvoicePage as JSON text. Parsing and serializing its rows again would take half of the request. */
export async function getInvoicePageJson(
  db: Queryable,
  clock: Clock,
  companyId: string,
  { filter, search, cursor, limit }: InvoiceListQuery,
): Promise<string> {
  const patterns = createSearchPatterns(search);
  const { getListStatement, getSearchStatement } = STATEMENTS_BY_FILTER[filter];
  const statement = patterns.length > 0 ? getSearchStatement(db) : getListStatement(db);
  const rows = await statement.execute({
    companyId,
    today: getLocalDate(clock.now()),
    patterns,
    cursorTime: cursor?.timestamp ?? 'infinity',
    cursorId: cursor?.id ?? MAX_UUID,
    rowCount: limit + 1,
  });

  const { items, nextCursor } = createPage(rows, limit, ({ receivedAt, id }) => ({ timestamp: receivedAt, id }));
  return `{"items":[${items.map(({ json }) => json).join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
