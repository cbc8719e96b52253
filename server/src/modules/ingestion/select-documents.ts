import { eq, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { cacheStatement } from '../../infrastructure/database/database.js';
import type { Receiver } from '../companies/jobs.js';
import { deleteDeliveries, type IncomingDocument } from './open-deliveries.js';
import { openDeliveries } from './tables.js';

const BATCH_SIZE = 20;

interface DocumentSelection {
  dueDocuments: IncomingDocument[];
  /** True if the list must be read again after the stored documents are acknowledged. */
  hasBacklog: boolean;
  /** The next attempt times of the documents that were skipped after a failure. */
  retryTimes: Date[];
}

const getDeliveriesStatement = cacheStatement((db) =>
  db
    .select()
    .from(openDeliveries)
    .where(eq(openDeliveries.companyId, sql.placeholder('companyId')))
    .prepare('select_open_deliveries'),
);

/** Selects the oldest documents to fetch now, and deletes the open deliveries that are no longer listed. */
export async function selectDocuments(
  { db, clock, accessPoint }: Dependencies,
  receiver: Receiver,
): Promise<DocumentSelection> {
  const rows = await getDeliveriesStatement(db).execute(receiver);
  const deliveriesById = new Map(rows.map((row) => [row.documentId, row]));
  const listedIds = new Set<string>();
  const selection: DocumentSelection = { dueDocuments: [], hasBacklog: false, retryTimes: [] };

  for await (const metadata of accessPoint.documents.listDocuments(receiver.peppolId)) {
    const openDelivery = deliveriesById.get(metadata.documentId);
    const isRepeatedId = listedIds.has(metadata.documentId);
    listedIds.add(metadata.documentId);

    if (openDelivery?.status === 'oversized') continue;
    if (openDelivery?.status === 'failed' && openDelivery.nextAttemptAt && openDelivery.nextAttemptAt > clock.now()) {
      selection.retryTimes.push(openDelivery.nextAttemptAt);
    } else if (isRepeatedId) {
      // The API addresses a document by documentId alone, so this one is reachable only after the earlier one is acknowledged.
      selection.hasBacklog = true;
    } else if (openDelivery?.status !== 'stored') {
      if (selection.dueDocuments.length === BATCH_SIZE) return { ...selection, hasBacklog: true };
      selection.dueDocuments.push({ ...receiver, ...metadata, openDelivery });
    }
  }

  const unlistedIds = [...deliveriesById.keys()].filter((documentId) => !listedIds.has(documentId));
  await deleteDeliveries(db, receiver.companyId, unlistedIds);
  return selection;
}
