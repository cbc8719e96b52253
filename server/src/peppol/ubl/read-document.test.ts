import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseInvoiceContent, parseRoot } from '../../../testing/parse-root.js';
import { readFieldInvoice } from '../../../testing/read-field-invoice.js';
import { documentFieldsSchema } from './document-fields.js';
import { readDocumentFields } from './read-document.js';

function readFile(fileName) {
  return readDocumentFields(parseRoot(readFieldInvoice(fileName)));
}

function readContent(content) {
  return readDocumentFields(parseInvoiceContent(content));
}

describe('readDocumentFields', () => {
  it('keeps all decimals of a price, with its base quantity', () => {
    expect(readFile('base-quantity.xml').lines).toMatchObject([
      { unitPrice: '4.375', baseQuantity: '100', netCents: 10_500 },
    ]);
  });

  it('reads the lines of a credit note with their own sign', () => {
    expect(readFile('credit-note.xml').lines).toMatchObject([{ quantity: '2', netCents: 4_628, vatRate: '23' }]);
  });

  it('selects each VAT total by its currency', () => {
    expect(readFile('tax-total-two-currencies.xml').totals).toMatchObject({
      vatCents: 133_400,
      accountingVat: { currency: 'EUR', vatCents: 5_336 },
    });
  });

  it('lists a reference without content as a supporting document', () => {
    expect(readFile('multiple-attachments.xml').references.documents).toMatchObject([{ id: 'DL-2027-028' }]);
  });

  it.each([
    ['true', true],
    ['1', true],
    ['false', false],
  ])('reads the charge indicator %j as %j', (indicator, isCharge) => {
    const { allowanceCharges } = readContent(`<cac:AllowanceCharge>
      <cbc:ChargeIndicator>${indicator}</cbc:ChargeIndicator><cbc:Amount>4.90</cbc:Amount>
    </cac:AllowanceCharge>`);

    expect(allowanceCharges).toMatchObject([{ isCharge, amountCents: 490 }]);
  });

  it('reads the delivery date', () => {
    const { delivery } = readContent(
      '<cac:Delivery><cbc:ActualDeliveryDate>2027-01-08</cbc:ActualDeliveryDate></cac:Delivery>',
    );

    expect(delivery.date).toBe('2027-01-08');
  });

  it.each([
    ['OBJ-7', 'OBJ-7'],
    ['NA', null],
  ])('reads the order reference %j as %j', (id, expected) => {
    expect(readContent(`<cac:OrderReference><cbc:ID>${id}</cbc:ID></cac:OrderReference>`).references.orderNumber).toBe(
      expected,
    );
  });

  it('counts the lines beyond the limit of 10,000', () => {
    const { lines, omittedLineCount } = readContent('<cac:InvoiceLine/>'.repeat(10_002));

    expect([lines.length, omittedLineCount]).toEqual([10_000, 2]);
  });

  it('gives a result that matches the schema, whatever text the elements hold', () => {
    const xml = readFieldInvoice('multiple-attachments.xml').toString();
    const value = fc.oneof(fc.string({ unit: 'grapheme' }), fc.double().map(String), fc.constant('2027-02-30'));
    const property = fc.property(fc.infiniteStream(value), (values) => {
      const mutatedXml = xml.replace(/>[^<>]+<\/cbc/g, () => `><![CDATA[${values.next().value}]]></cbc`);

      expect(documentFieldsSchema.safeParse(readDocumentFields(parseRoot(mutatedXml))).error).toBeUndefined();
    });
    fc.assert(property, { seed: 1 });
  });
});
