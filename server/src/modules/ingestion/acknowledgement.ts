import { and, eq, sql } from 'drizzle-orm';
import { ThrottledError } from '../../adapters/access-point/access-point.js';
import type { Dependencies } from '../../dependencies.js';
import { cacheStatement } from '../../infrastructure/database/database.js';
import { createJobSpec, enqueueJobs, type JobSpec } from '../../infrastructure/jobs/enqueue.js';
import { defineJob } from '../../infrastructure/jobs/job.js';
import { describeError } from '../../infrastructure/logger.js';
import { enqueueFetch, receiverSchema, type Receiver } from '../companies/jobs.js';
import { deleteDeliveries, getNextAttemptTime } from './open-deliveries.js';
import { openDeliveries, type OpenDeliveryRow } from './tables.js';

const BATCH_SIZE = 20;

export const acknowledgeDocumentsJob = defineJob('acknowledge_documents', receiverSchema, {
  priority: 'acknowledgement',
  timeoutMs: 3 * 60_000,
});

/** It shares the fetch's queue, so the access point's list never changes while a fetch works through it. */
export function createAcknowledgementSpec({ companyId, peppolId }: Receiver, delayMs = 0): JobSpec {
  const options = { queueName: peppolId, jobKey: `acknowledge:${companyId}`, delayMs };
  return createJobSpec(acknowledgeDocumentsJob, { companyId, peppolId }, options);
}

/**
 * Marks a batch as failed before its requests are sent. After a crash or a lost response the documents are then
 * fetched again, since a repeated acknowledgement could match a new document with the same documentId and lose it.
 */
const getTakeBatchStatement = cacheStatement((db) => {
  const { documentId, status } = openDeliveries;
  const isOfCompany = eq(openDeliveries.companyId, sql.placeholder('companyId'));
  const batchIds = db
    .select({ documentId })
    .from(openDeliveries)
    .where(and(isOfCompany, eq(status, 'stored')))
    .limit(BATCH_SIZE);
  return db
    .update(openDeliveries)
    .set({ status: 'failed', nextAttemptAt: null })
    .where(and(isOfCompany, sql`${documentId} = any(array(${batchIds}))`))
    .returning()
    .prepare('take_stored_deliveries');
});

async function handleFailure(
  { db, clock, logger }: Dependencies,
  receiver: Receiver,
  delivery: OpenDeliveryRow,
  err: unknown,
): Promise<void> {
  const isDelivery = and(
    eq(openDeliveries.companyId, delivery.companyId),
    eq(openDeliveries.documentId, delivery.documentId),
  );
  if (err instanceof ThrottledError) {
    await db.update(openDeliveries).set({ status: 'stored' }).where(isDelivery);
    return enqueueJobs(db, [createAcknowledgementSpec(receiver, err.retryAfterMs)]);
  }
  logger.warn({ err, companyId: receiver.companyId }, 'acknowledgement failed');
  const now = clock.now();
  const nextAttemptAt = getNextAttemptTime(now, delivery.failureCount);
  await db
    .update(openDeliveries)
    .set({ failureCount: delivery.failureCount + 1, nextAttemptAt, lastError: describeError(err).message })
    .where(isDelivery);
  await enqueueFetch(db, receiver, 'retry', nextAttemptAt.getTime() - now.getTime());
}

export async function acknowledgeDocuments(dependencies: Dependencies, receiver: Receiver): Promise<void> {
  const { db, accessPoint } = dependencies;
  const deliveries = await getTakeBatchStatement(db).execute(receiver);
  if (deliveries.length === BATCH_SIZE) await enqueueJobs(db, [createAcknowledgementSpec(receiver)]);

  const acknowledgedIds: string[] = [];
  const failures = new Map<OpenDeliveryRow, unknown>();
  await Promise.all(
    deliveries.map((delivery) =>
      accessPoint.documents.acknowledgeDocument(receiver.peppolId, delivery.documentId).then(
        () => acknowledgedIds.push(delivery.documentId),
        (error: unknown) => failures.set(delivery, error),
      ),
    ),
  );
  await deleteDeliveries(db, receiver.companyId, acknowledgedIds);
  for (const [delivery, error] of failures) await handleFailure(dependencies, receiver, delivery, error);
}
