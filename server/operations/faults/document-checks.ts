import { countBy } from 'es-toolkit';
import { invoices } from '../../src/modules/invoices/tables.js';
import { listInvoiceIds } from './apns-requests.js';
import type { CheckResults } from './check-results.js';
import type { Run } from './run-plan.js';

function getDocumentKey({ receiver, documentId }: { receiver: string; documentId: string }): string {
  return `${receiver} ${documentId}`;
}

export async function checkDocuments(run: Run): Promise<CheckResults> {
  const { dependencies, companies, accessPoint, apns, acknowledgements } = run.stack;
  const peppolIds = new Map(companies.map(({ id, peppolId }) => [id, peppolId]));
  const storedInvoices = (await dependencies.db.select().from(invoices)).map((invoice) => ({
    ...invoice,
    key: getDocumentKey({ receiver: peppolIds.get(invoice.companyId)!, documentId: invoice.peppolMessageId }),
  }));
  const sentBodies = new Map(run.traffic.documents.map((document) => [getDocumentKey(document), document.body]));
  const sentKeys = [...sentBodies.keys()];

  const alteredKeys: string[] = [];
  for (const { key, xmlPath } of storedInvoices) {
    const bytes = await dependencies.fileStore.read(xmlPath!).catch(() => undefined);
    if (!bytes?.equals(Buffer.from(sentBodies.get(key) ?? ''))) alteredKeys.push(key);
  }
  const storedCounts = countBy(storedInvoices, ({ key }) => key);
  const acknowledgedKeys = new Set(accessPoint.state.acknowledgedDocuments.map(getDocumentKey));
  const waitingKeys = new Set(Object.values(accessPoint.state.inboxes).flat().map(getDocumentKey));
  const pushedIds = new Set(listInvoiceIds(apns.acceptedRequests));

  return {
    'every document is stored exactly once': sentKeys
      .filter((key) => storedCounts[key] !== 1)
      .map((key) => `${key} is stored ${storedCounts[key] ?? 0} times`),
    'every stored file decrypts to the bytes that were sent': alteredKeys,
    'every document is acknowledged': sentKeys.filter((key) => !acknowledgedKeys.has(key) || waitingKeys.has(key)),
    'no document was acknowledged before its commit': (await Promise.all(acknowledgements))
      .filter(({ isCommitted }) => !isCommitted)
      .map(getDocumentKey),
    'every invoice was pushed at least once': storedInvoices
      .filter(({ id }) => !pushedIds.has(id))
      .map(({ key }) => key),
  };
}
