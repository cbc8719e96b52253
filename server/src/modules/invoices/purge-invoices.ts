import { eq, inArray } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { invoices } from './tables.js';

const BATCH_SIZE = 100;

/** Deletes every invoice of `companyId`. Files go before their rows, so an interrupted run can be repeated. */
export async function purgeCompanyInvoices(
  { db, fileStore }: Pick<Dependencies, 'db' | 'fileStore'>,
  companyId: string,
): Promise<void> {
  for (;;) {
    const rows = await db
      .select({ id: invoices.id, xmlPath: invoices.xmlPath, pdfPath: invoices.pdfPath })
      .from(invoices)
      .where(eq(invoices.companyId, companyId))
      .limit(BATCH_SIZE);
    if (rows.length === 0) break;

    const storageKeys = rows.flatMap(({ xmlPath, pdfPath }) => [xmlPath, pdfPath]).filter((key) => key !== null);
    await Promise.all(storageKeys.map((storageKey) => fileStore.delete(storageKey)));
    const invoiceIds = rows.map(({ id }) => id);
    await db.delete(invoices).where(inArray(invoices.id, invoiceIds));
  }
  await fileStore.deleteCompanyFiles(companyId);
}
