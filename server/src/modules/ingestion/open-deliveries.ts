import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { DocumentMetadata } from '../../adapters/access-point/access-point.js';
import type { Queryable } from '../../infrastructure/database/database.js';
import { describeError } from '../../infrastructure/logger.js';
import type { Receiver } from '../companies/jobs.js';
import { openDeliveries, type OpenDeliveryRow } from './tables.js';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

export type IncomingDocument = Receiver & DocumentMetadata & { openDelivery?: OpenDeliveryRow };

type DeliveryState = Pick<OpenDeliveryRow, 'status'> & Partial<OpenDeliveryRow>;

export function matchDeliveries(companyId: string, documentIds: string[]): SQL | undefined {
  return and(eq(openDeliveries.companyId, companyId), inArray(openDeliveries.documentId, documentIds));
}

/** The delay doubles with each failure. A document is never given up. */
export function getNextAttemptTime(now: Date, earlierFailureCount: number): Date {
  return new Date(now.getTime() + Math.min(FIRST_RETRY_DELAY_MS * 2 ** earlierFailureCount, MAX_RETRY_DELAY_MS));
}

export async function saveDeliveryState(
  db: Queryable,
  now: Date,
  document: IncomingDocument,
  state: DeliveryState,
): Promise<void> {
  const { companyId, documentId, senderPeppolId } = document;
  await db
    .insert(openDeliveries)
    .values({ companyId, documentId, senderPeppolId, createdAt: now, ...state })
    .onConflictDoUpdate({ target: [openDeliveries.companyId, openDeliveries.documentId], set: state });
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
