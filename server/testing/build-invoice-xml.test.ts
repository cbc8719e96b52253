import { describe, expect, it } from 'vitest';
import { RELEASE_NAMES } from '../src/peppol/validation/releases.js';
import { validateDocument } from '../src/peppol/validation/validate-document.js';
import { buildInvoiceXml } from './build-invoice-xml.js';
import { parseRoot } from './parse-root.js';

const OPTIONS_BY_CASE = {
  'the defaults': {},
  'a credit note': { documentType: 'credit_note', referencedInvoice: { number: '1', issueDate: '2027-01-02' } },
  'several VAT rates': { lines: [{ vatRate: 0 }, { vatRate: 5, quantity: 1.5, unitPriceCents: 333 }, {}] },
  'a negative total': { lines: [{ quantity: -1 }] },
  'no IBAN and no due date': { iban: null, dueDate: null },
  'a direct debit': { paymentMeansCode: '59' },
  'a card payment in another currency': { paymentMeansCode: '48', currency: 'CZK' },
  'a payee and a prepaid amount': { payeeName: 'Faktor & syn a.s.', prepaidCents: 100, note: '<b>' },
  'an attachment': { attachments: [{ fileName: 'a.csv', mimeType: 'text/csv', content: 'a;b' }] },
  'a self-billed invoice': { typeCode: '389' },
};

describe.each(RELEASE_NAMES)('buildInvoiceXml under release %s', (release) => {
  it.each(Object.entries(OPTIONS_BY_CASE))('has no findings for %s', (_, options) => {
    expect(validateDocument(parseRoot(buildInvoiceXml(options)), release).findings).toEqual([]);
  });
});
