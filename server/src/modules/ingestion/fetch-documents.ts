import { min } from 'date-fns';
import { ThrottledError } from '../../adapters/access-point/access-point.js';
import type { Dependencies } from '../../dependencies.js';
import { enqueueFetch, type Receiver } from '../companies/jobs.js';
import { ingestDocument } from './ingest-document.js';
import { recordFailure, type IncomingDocument } from './open-deliveries.js';
import { ProcessingFailedError } from './read-document.js';
import { selectDocuments } from './select-documents.js';

const MAX_BATCH_DURATION_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1_000;

/** Returns the time of the next attempt if the document failed, and otherwise null. */
async function attemptDocument(dependencies: Dependencies, document: IncomingDocument): Promise<Date | null> {
  const { db, clock, logger } = dependencies;
  try {
    await ingestDocument(dependencies, document);
    return null;
  } catch (error) {
    if (error instanceof ThrottledError) throw error;
    logger.warn({ err: error, companyId: document.companyId }, 'document failed');
    return recordFailure(db, clock.now(), document, {
      error,
      isProcessingFailure: error instanceof ProcessingFailedError,
    });
  }
}

async function fetchBatch(dependencies: Dependencies, receiver: Receiver): Promise<void> {
  const { db, clock } = dependencies;
  const { dueDocuments, hasBacklog, retryTimes } = await selectDocuments(dependencies, receiver);
  const deadlineMs = clock.now().getTime() + MAX_BATCH_DURATION_MS;

  let attemptedCount = 0;
  for (const document of dueDocuments) {
    if (clock.now().getTime() > deadlineMs) break;
    const retryTime = await attemptDocument(dependencies, document);
    if (retryTime) retryTimes.push(retryTime);
    attemptedCount++;
  }

  if (hasBacklog || attemptedCount < dueDocuments.length) await enqueueFetch(db, receiver, 'backlog');
  if (retryTimes.length === 0) return;
  const retryDelayMs = min(retryTimes).getTime() - clock.now().getTime();
  await enqueueFetch(db, receiver, 'retry', Math.max(retryDelayMs, MIN_RETRY_DELAY_MS));
}

/** Handles one batch and enqueues the next, so that a burst for one company delays no other. */
export async function fetchDocuments(dependencies: Dependencies, receiver: Receiver): Promise<void> {
  try {
    await fetchBatch(dependencies, receiver);
  } catch (error) {
    if (!(error instanceof ThrottledError)) throw error;
    await enqueueFetch(dependencies.db, receiver, 'retry', error.retryAfterMs);
  }
}
