import type { Dependencies } from '../../dependencies.js';
import type { Transaction } from '../../infrastructure/database/database.js';
import { createOversizedDocumentEmail } from '../../locales/emails/companies.js';
import { getReleaseForDate } from '../../peppol/validation/releases.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { getInvoicePushPayload } from '../invoices/push-payload.js';
import { insertInvoice, insertOversizedInvoice } from '../invoices/store-invoice.js';
import { enqueueEmail } from '../notifications/email.js';
import { enqueuePush } from '../notifications/push.js';
import { chargePendingFees } from '../wallet/fees.js';
import { enqueueAcknowledgement } from './acknowledgement.js';
import { saveDeliveryState, type IncomingDocument } from './open-deliveries.js';
import { isOversizedError, readDocument } from './read-document.js';

/** Runs `store` under the company lock. Resolves to null if the company was suspended or closed meanwhile. */
function storeIfActive<Result>(
  { db }: Dependencies,
  companyId: string,
  store: (tx: Transaction) => Promise<Result>,
): Promise<Result | null> {
  return db.transaction(async (tx) =>
    (await getCompanyForUpdate(tx, companyId)).status === 'active' ? store(tx) : null,
  );
}

async function enqueueInvoicePush(tx: Transaction, invoiceId: string): Promise<void> {
  await enqueuePush(tx, { payload: await getInvoicePushPayload(tx, invoiceId) });
}

/** The document stays unacknowledged, so that an administrator can get it from the provider. */
async function listOversizedDocument(dependencies: Dependencies, incoming: IncomingDocument): Promise<void> {
  const { companyId, peppolId, documentId: peppolMessageId, senderPeppolId } = incoming;
  await storeIfActive(dependencies, companyId, async (tx) => {
    const receivedAt = dependencies.clock.now();
    await saveDeliveryState(tx, receivedAt, incoming, { status: 'oversized', nextAttemptAt: null });
    const invoiceId = await insertOversizedInvoice(tx, { companyId, peppolMessageId, senderPeppolId, receivedAt });
    if (!invoiceId) return;
    await enqueueInvoicePush(tx, invoiceId);
    await enqueueEmail(tx, { recipient: 'support', content: createOversizedDocumentEmail(peppolId, senderPeppolId) });
  });
}

async function storeDocument(dependencies: Dependencies, incoming: IncomingDocument): Promise<void> {
  const { clock, fileStore, metrics } = dependencies;
  const { companyId, documentId: peppolMessageId, senderPeppolId, createdAt } = incoming;
  const ruleRelease = getReleaseForDate(clock.now());
  const { xml, payloadSha256, ...document } = await readDocument(dependencies, incoming, ruleRelease);
  const xmlPath = await fileStore.create(xml);

  // If this rejects, the file stays: the commit may have succeeded although its confirmation was lost.
  const invoiceId = await storeIfActive(dependencies, companyId, async (tx) => {
    const receivedAt = clock.now();
    const delivery = { companyId, peppolMessageId, senderPeppolId, payloadSha256 };
    const insertedId = await insertInvoice(tx, { ...delivery, receivedAt, xmlPath, ruleRelease, document });
    if (insertedId) {
      await chargePendingFees(tx, clock, companyId);
      await enqueueInvoicePush(tx, insertedId);
    }
    await saveDeliveryState(tx, receivedAt, incoming, { status: 'stored', processingFailureCount: 0 });
    await enqueueAcknowledgement(tx, incoming);
    return insertedId;
  });

  if (!invoiceId) await fileStore.delete(xmlPath);
  else if (createdAt)
    metrics.ingestionDelaySeconds.observe(Math.max(0, clock.now().getTime() - createdAt.getTime()) / 1000);
}

/** Stores and charges a new document, and enqueues its push. A redelivery is only acknowledged again. */
export async function ingestDocument(dependencies: Dependencies, incoming: IncomingDocument): Promise<void> {
  try {
    await storeDocument(dependencies, incoming);
  } catch (error) {
    if (!isOversizedError(error)) throw error;
    await listOversizedDocument(dependencies, incoming);
  }
}
