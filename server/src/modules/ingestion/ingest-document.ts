import type { Dependencies } from '../../dependencies.js';
import type { Transaction } from '../../infrastructure/database/database.js';
import { enqueueJobs } from '../../infrastructure/jobs/enqueue.js';
import { createOversizedDocumentEmail } from '../../locales/emails/companies.js';
import { getReleaseForDate } from '../../peppol/validation/releases.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import type { CompanyRow } from '../companies/tables.js';
import { createInvoicePushPayload } from '../invoices/push-payload.js';
import { insertInvoice, insertOversizedInvoice } from '../invoices/store-invoice.js';
import { enqueueEmail } from '../notifications/email.js';
import { createPushSpec, enqueuePush } from '../notifications/push.js';
import { chargeLockedCompany } from '../wallet/fees.js';
import { createAcknowledgementSpec } from './acknowledgement.js';
import { saveDeliveryState, type IncomingDocument } from './open-deliveries.js';
import { isOversizedError, readDocument } from './read-document.js';

/** Runs `store` under the company lock. Resolves to null if the company was suspended or closed meanwhile. */
function storeIfActive<Result>(
  { db }: Dependencies,
  companyId: string,
  store: (tx: Transaction, company: CompanyRow) => Promise<Result>,
): Promise<Result | null> {
  return db.transaction(async (tx) => {
    const company = await getCompanyForUpdate(tx, companyId);
    return company.status === 'active' ? store(tx, company) : null;
  });
}

/** The document stays unacknowledged, so that an administrator can get it from the provider. */
async function listOversizedDocument(dependencies: Dependencies, incoming: IncomingDocument): Promise<void> {
  const { companyId, peppolId, documentId: peppolMessageId, senderPeppolId } = incoming;
  await storeIfActive(dependencies, companyId, async (tx) => {
    const receivedAt = dependencies.clock.now();
    await saveDeliveryState(tx, receivedAt, incoming, { status: 'oversized', nextAttemptAt: null });
    const invoice = await insertOversizedInvoice(tx, { companyId, peppolMessageId, senderPeppolId, receivedAt });
    if (!invoice) return;
    await enqueuePush(tx, { payload: createInvoicePushPayload(invoice) });
    await enqueueEmail(tx, { recipient: 'support', content: createOversizedDocumentEmail(peppolId, senderPeppolId) });
  });
}

async function storeDocument(dependencies: Dependencies, incoming: IncomingDocument): Promise<void> {
  const { clock, fileStore, metrics } = dependencies;
  const { companyId, documentId: peppolMessageId, senderPeppolId, createdAt } = incoming;
  const ruleRelease = getReleaseForDate(clock.now());
  const { xml, payloadSha256, ...document } = await readDocument(dependencies, incoming, ruleRelease);
  const xmlPath = await fileStore.create(companyId, xml);

  // If this rejects, the file stays: the commit may have succeeded although its confirmation was lost.
  const isInserted = await storeIfActive(dependencies, companyId, async (tx, company) => {
    const receivedAt = clock.now();
    const delivery = { companyId, peppolMessageId, senderPeppolId, payloadSha256 };
    const invoice = await insertInvoice(tx, { receivedAt, xmlPath, ruleRelease, document, ...delivery });
    const jobSpecs = [createAcknowledgementSpec(incoming)];
    if (invoice) {
      const feeCharged = (await chargeLockedCompany(tx, clock, company)).includes(invoice.id);
      jobSpecs.push(createPushSpec({ payload: createInvoicePushPayload({ ...invoice, feeCharged }) }));
    }
    await saveDeliveryState(tx, receivedAt, incoming, { status: 'stored', processingFailureCount: 0 });
    await enqueueJobs(tx, jobSpecs);
    return invoice !== null;
  });

  if (!isInserted) await fileStore.delete(xmlPath);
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
