import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../src/dependencies.js';
import { getCompanyForUpdate } from '../src/modules/companies/company-rows.js';
import { insertInvoice, insertOversizedInvoice, type NewInvoice } from '../src/modules/invoices/store-invoice.js';
import { invoices, type InvoiceRow } from '../src/modules/invoices/tables.js';
import { createUnparseableInspection, type Inspection } from '../src/peppol/ubl/inspection.js';

type Store = Pick<Dependencies, 'db' | 'clock'>;

interface DeliveryOptions {
  /** True by default. No fee transaction is inserted. */
  feeCharged?: boolean;
  senderPeppolId?: string;
  receivedAt?: Date;
}

const SUPPLIER_PEPPOL_ID = '0245:2120000102';
export const SUPPLIER_IBAN = 'SK6999990000002710000004';

export const DEFAULT_INSPECTION: Inspection = {
  ...createUnparseableInspection('malformed'),
  documentType: 'invoice',
  typeCode: '380',
  supplierName: 'Pražiareň Tri Zrnká s.r.o.',
  supplierVat: 'SK2120000102',
  supplierIco: '99000105',
  issueDate: '2027-01-12',
  dueDate: '2027-01-26',
  currency: 'EUR',
  totalCents: 12_300,
  payableCents: 12_300,
  payeeName: 'Pražiareň Tri Zrnká s.r.o.',
  iban: SUPPLIER_IBAN,
  variableSymbol: '7700120001',
  paymentDisabledReason: null,
  validation: 'valid',
  unparseableReason: null,
};

let lastInvoiceNumber = 20_270_000;

async function storeInvoice(
  { db, clock }: Store,
  company: { id: string },
  content: Pick<NewInvoice, 'document' | 'xmlPath'>,
  { feeCharged = true, senderPeppolId = SUPPLIER_PEPPOL_ID, receivedAt = clock.now() }: DeliveryOptions,
): Promise<InvoiceRow> {
  return db.transaction(async (tx) => {
    await getCompanyForUpdate(tx, company.id);
    const inserted = await insertInvoice(tx, {
      companyId: company.id,
      peppolMessageId: randomUUID(),
      senderPeppolId,
      payloadSha256: content.document.contentSha256,
      receivedAt,
      ruleRelease: '3.0.21',
      ...content,
    });
    const [invoice] = await tx.update(invoices).set({ feeCharged }).where(eq(invoices.id, inserted!.id)).returning();
    return invoice!;
  });
}

/** Creates an unpaid invoice for 123.00 EUR, without files. Equal `contentSha256` and number make identical copies. */
export function createInvoice(
  store: Store,
  company: { id: string },
  options: Partial<Inspection> & DeliveryOptions & { contentSha256?: string } = {},
): Promise<InvoiceRow> {
  const { feeCharged, senderPeppolId, receivedAt, contentSha256 = randomUUID(), ...values } = options;
  const inspection = { ...DEFAULT_INSPECTION, number: String(++lastInvoiceNumber), ...values };
  const content = { document: { contentSha256, inspection }, xmlPath: randomUUID() };
  return storeInvoice(store, company, content, { feeCharged, senderPeppolId, receivedAt });
}

/** Reads `xml` with the real document processor, and stores it. */
export async function createInvoiceFromXml(
  { dependencies }: { dependencies: Dependencies },
  company: { id: string },
  xml: string | Buffer,
  options: DeliveryOptions = {},
): Promise<InvoiceRow> {
  const bytes = Buffer.from(xml);
  const document = await dependencies.documentProcessor.inspectXml(bytes, '3.0.21');
  return storeInvoice(
    dependencies,
    company,
    { document, xmlPath: await dependencies.fileStore.create(company.id, bytes) },
    options,
  );
}

export async function createOversizedInvoice({ db, clock }: Store, company: { id: string }): Promise<string> {
  const delivery = { companyId: company.id, peppolMessageId: randomUUID(), senderPeppolId: SUPPLIER_PEPPOL_ID };
  const invoice = await db.transaction((tx) => insertOversizedInvoice(tx, { ...delivery, receivedAt: clock.now() }));
  return invoice!.id;
}

export function readFieldInvoice(fileName: string): Buffer {
  return readFileSync(new URL(`field-invoices/${fileName}`, import.meta.url));
}
