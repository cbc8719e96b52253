import { and, eq, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { cacheStatement } from '../../infrastructure/database/database.js';
import type { Receiver } from '../companies/jobs.js';
import { companies } from '../companies/tables.js';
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

/** Yields no row for an inactive company, and one with a null delivery for an active company without any. */
const getDeliveriesStatement = cacheStatement((db) =>
  db
    .select({ delivery: openDeliveries })
    .from(companies)
    .leftJoin(openDeliveries, eq(openDeliveries.companyId, companies.id))
    .where(and(eq(companies.id, sql.placeholder('companyId')), eq(companies.status, 'active')))
    .prepare('select_open_deliveries'),
);

/** Selects an active company's oldest documents to fetch now, and deletes its open deliveries that are not listed. */
export async function selectDocuments(
  { db, clock, accessPoint }: Dependencies,
  receiver: Receiver,
): Promise<DocumentSelection> {
  const selection: DocumentSelection = { dueDocuments: [], hasBacklog: false, retryTimes: [] };
  const rows = await getDeliveriesStatement(db).execute(receiver);
  if (rows.length === 0) return selection;

  const deliveriesById = new Map(rows.flatMap(({ delivery }) => (delivery ? [[delivery.documentId, delivery]] : [])));
  const listedIds = new Set<string>();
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
      selection.dueDocuments.push({ openDelivery, ...receiver, ...metadata });
    }
  }

  const unlistedIds = [...deliveriesById.keys()].filter((documentId) => !listedIds.has(documentId));
  await deleteDeliveries(db, receiver.companyId, unlistedIds);
  return selection;
}
