import { eq, gt, or } from 'drizzle-orm';
import type { InspectedDocument } from '../../adapters/document-processor/document-processor.js';
import type { Dependencies } from '../../dependencies.js';
import type { Queryable, Transaction } from '../../infrastructure/database/database.js';
import { getReleaseForDate } from '../../peppol/validation/releases.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { companies } from '../companies/tables.js';
import { updateInvoiceDocument } from '../invoices/store-invoice.js';
import { invoices } from '../invoices/tables.js';
import { openDeliveries, type OpenDeliveryRow } from './tables.js';

type RunTransaction = <Result>(change: (tx: Transaction) => Promise<Result>) => Promise<Result>;

/** Returns the documents that stay at the access point because they are oversized or have failed, oldest first. */
export async function listStalledDocuments(db: Queryable): Promise<(OpenDeliveryRow & { peppolId: string })[]> {
  const rows = await db
    .select({ delivery: openDeliveries, peppolId: companies.peppolId })
    .from(openDeliveries)
    .innerJoin(companies, eq(companies.id, openDeliveries.companyId))
    .where(or(eq(openDeliveries.status, 'oversized'), gt(openDeliveries.failureCount, 0)))
    .orderBy(openDeliveries.createdAt);
  return rows.map(({ delivery, peppolId }) => ({ peppolId, ...delivery }));
}

/** Reads and validates the stored XML again, under the release of its date of receipt. No fee is charged. */
export async function reprocessDocument(
  { db, fileStore, documentProcessor }: Dependencies,
  invoiceId: string,
  runTransaction: RunTransaction,
): Promise<InspectedDocument> {
  const [invoice] = await db.select().from(invoices).where(eq(invoices.id, invoiceId));
  if (!invoice?.xmlPath) throw new Error(`invoice ${invoiceId} does not exist or has no stored XML`);

  const ruleRelease = getReleaseForDate(invoice.receivedAt);
  const document = await documentProcessor.inspectXml(await fileStore.read(invoice.xmlPath), ruleRelease);
  const { obsoletePdfPath } = await runTransaction(async (tx) => {
    await getCompanyForUpdate(tx, invoice.companyId);
    return updateInvoiceDocument(tx, invoiceId, { document, ruleRelease });
  });
  if (obsoletePdfPath) await fileStore.delete(obsoletePdfPath);
  return document;
}
