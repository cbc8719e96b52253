import { describe, expect, it } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { parseRoot } from '../../../testing/parse-root.js';
import { inspectDocument } from './inspect-document.js';

function inspectXml(xml, findings = []) {
  return inspectDocument(parseRoot(xml), { status: 'valid', findings });
}

describe('inspectDocument', () => {
  it('negates the VAT subtotals of a credit note', () => {
    const { vatSubtotals } = inspectXml(buildInvoiceXml({ documentType: 'credit_note', lines: [{}, { vatRate: 0 }] }));

    expect(vatSubtotals).toMatchObject([
      { vatRate: '23', taxableCents: -10_000, vatCents: -2_300 },
      { vatRate: '0', taxableCents: -10_000, vatCents: 0 },
    ]);
  });

  it('returns the invoice that a credit note refers to', () => {
    const referencedInvoice = { number: 'FV/1', issueDate: '2027-01-02' };

    const inspection = inspectXml(buildInvoiceXml({ documentType: 'credit_note', referencedInvoice }));

    expect(inspection.referencedInvoices).toEqual([referencedInvoice]);
  });

  it.each([
    ['type code', buildInvoiceXml().replace('>380<', '>389<')],
    ['profile', buildInvoiceXml().replaceAll('poacc:billing', 'poacc:selfbilling')],
  ])('recognizes self-billing by its %s', (_, xml) => {
    expect(inspectXml(xml).paymentDisabledReason).toBe('self_billing');
  });

  it.each([
    ['is malformed', '<cbc:PayableAmount currencyID="EUR">123,00<'],
    ['is in another currency', '<cbc:PayableAmount currencyID="CZK">123.00<'],
  ])('disables payment when the payable amount %s', (_, replacement) => {
    const xml = buildInvoiceXml().replace('<cbc:PayableAmount currencyID="EUR">123.00<', replacement);

    expect(inspectXml(xml)).toMatchObject({
      totalCents: 12_300,
      payableCents: null,
      paymentDisabledReason: 'unreadable',
    });
  });

  it('truncates a name to 500 characters', () => {
    const inspection = inspectXml(buildInvoiceXml({ supplier: { name: 'a'.repeat(100_000) } }));

    expect(inspection.supplierName).toBe(`${'a'.repeat(499)}…`);
  });

  it('lists a rule once, as fatal if any of its findings is', () => {
    const findings = ['warning', 'fatal', 'warning'].map((flag) => ({ id: 'UBL-CR-001', flag }));

    expect(inspectXml(buildInvoiceXml(), findings).findings).toEqual([{ id: 'UBL-CR-001', flag: 'fatal' }]);
  });
});
