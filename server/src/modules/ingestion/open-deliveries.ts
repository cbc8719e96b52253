import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { DocumentMetadata } from '../../adapters/access-point/access-point.js';
import { cacheStatement, type Queryable } from '../../infrastructure/database/database.js';
import { describeError } from '../../infrastructure/logger.js';
import type { Receiver } from '../companies/jobs.js';
import { companies } from '../companies/tables.js';
import { openDeliveries, type OpenDeliveryRow } from './tables.js';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

export type IncomingDocument = Receiver & DocumentMetadata & { openDelivery?: OpenDeliveryRow };

type DeliveryState = Pick<OpenDeliveryRow, 'status'> & Partial<OpenDeliveryRow>;

const getDeleteStatement = cacheStatement((db) =>
  db
    .delete(openDeliveries)
    .where(
      and(
        eq(openDeliveries.companyId, sql.placeholder('companyId')),
        sql`${openDeliveries.documentId} = any(${sql.placeholder('documentIds')})`,
      ),
    )
    .prepare('delete_open_deliveries'),
);

export async function deleteDeliveries(db: Queryable, companyId: string, documentIds: string[]): Promise<void> {
  if (documentIds.length > 0) await getDeleteStatement(db).execute({ companyId, documentIds });
}

/** No fetch runs for a purged company, so nothing else would delete its rows, which name its suppliers. */
export async function deletePurgedDeliveries(db: Queryable): Promise<void> {
  const purgedIds = db.select({ id: companies.id }).from(companies).where(isNotNull(companies.anonymizedAt));
  await db.delete(openDeliveries).where(inArray(openDeliveries.companyId, purgedIds));
}

/** The delay doubles with each failure. The number of attempts is unlimited. */
export function getNextAttemptTime(now: Date, earlierFailureCount: number): Date {
  return new Date(now.getTime() + Math.min(FIRST_RETRY_DELAY_MS * 2 ** earlierFailureCount, MAX_RETRY_DELAY_MS));
}

const getSaveStatement = cacheStatement((db) => {
  const { placeholder } = sql;
  const state = {
    status: sql`${placeholder('status')}`,
    failureCount: sql`${placeholder('failureCount')}`,
    processingFailureCount: sql`${placeholder('processingFailureCount')}`,
    nextAttemptAt: sql`${placeholder('nextAttemptAt')}`,
    lastError: sql`${placeholder('lastError')}`,
  };
  return db
    .insert(openDeliveries)
    .values({
      companyId: placeholder('companyId'),
      documentId: placeholder('documentId'),
      senderPeppolId: placeholder('senderPeppolId'),
      createdAt: placeholder('createdAt'),
      ...state,
    })
    .onConflictDoUpdate({ target: [openDeliveries.companyId, openDeliveries.documentId], set: state })
    .prepare('save_open_delivery');
});

/** The columns that `state` omits keep their values. */
export async function saveDeliveryState(
  db: Queryable,
  now: Date,
  document: IncomingDocument,
  state: DeliveryState,
): Promise<void> {
  const initialState = {
    failureCount: 0,
    processingFailureCount: 0,
    nextAttemptAt: null,
    lastError: null,
    createdAt: now,
  };
  await getSaveStatement(db).execute({ ...initialState, ...document.openDelivery, ...document, ...state });
}

/** Returns the time of the next attempt. */
export async function recordFailure(
  db: Queryable,
  now: Date,
  document: IncomingDocument,
  { error, isProcessingFailure }: { error: unknown; isProcessingFailure: boolean },
): Promise<Date> {
  const { failureCount = 0, processingFailureCount = 0 } = document.openDelivery ?? {};
  const nextAttemptAt = getNextAttemptTime(now, failureCount);
  await saveDeliveryState(db, now, document, {
    status: 'failed',
    failureCount: failureCount + 1,
    processingFailureCount: processingFailureCount + Number(isProcessingFailure),
    nextAttemptAt,
    lastError: describeError(error).message,
  });
  return nextAttemptAt;
}
