import { gt } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';
import type { Queryable } from '../../infrastructure/database/database.js';
import { invoices } from './tables.js';

const BATCH_SIZE = 1_000;

export interface StoredFile {
  invoiceId: string;
  storageKey: string;
  /** The SHA-256 that an XML file must have. Null for a PDF. */
  sha256: string | null;
}

/** Yields the XML and PDF files of every invoice of every company. */
export async function* listStoredFiles(db: Queryable): AsyncGenerator<StoredFile> {
  const { id, xmlPath, pdfPath, payloadSha256 } = invoices;
  let lastId: string | undefined = NIL_UUID;
  while (lastId) {
    const rows: Pick<typeof invoices.$inferSelect, 'id' | 'xmlPath' | 'pdfPath' | 'payloadSha256'>[] = await db
      .select({ id, xmlPath, pdfPath, payloadSha256 })
      .from(invoices)
      .where(gt(id, lastId))
      .orderBy(id)
      .limit(BATCH_SIZE);
    for (const row of rows) {
      if (row.xmlPath) yield { invoiceId: row.id, storageKey: row.xmlPath, sha256: row.payloadSha256 };
      if (row.pdfPath) yield { invoiceId: row.id, storageKey: row.pdfPath, sha256: null };
    }
    lastId = rows.at(-1)?.id;
  }
}
