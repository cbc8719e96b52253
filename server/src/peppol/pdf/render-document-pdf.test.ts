import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { parseInvoiceContent, parseRoot } from '../../../testing/parse-root.js';
import { readFieldInvoice } from '../../../testing/read-field-invoice.js';
import { readDocumentFields } from '../ubl/read-document.js';
import { renderDocumentPdf } from './render-document-pdf.js';

async function renderPageTexts(root) {
  const pdf = await renderDocumentPdf(readDocumentFields(root));
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

async function renderText(xml) {
  return (await renderPageTexts(parseRoot(xml))).join(' ');
}

function buildLines(count) {
  return Array.from({ length: count }, (_, index) => ({ name: `Tovar-${index}-koniec` }));
}

describe('renderDocumentPdf', () => {
  it.each([
    'Faktúra Invoice 20270001',
    'Pražiareň Tri Zrnká s.r.o. Zrnková 14 917 01 Trnava, Slovensko',
    'IČO / Company ID 99000105 DIČ / Tax ID 2120000102 IČ DPH / VAT ID SK2120000102',
    'Dátum splatnosti / Due date 26.01.2027',
    'IBAN SK69 9999 0000 0027 1000 0004 Variabilný symbol / Variable symbol 7700120001',
    'Zrnková káva, zmes Ráno, 1 kg 10 ks 23,14 23 % 231,40',
    '23 % 231,40 53,22',
    'Suma na úhradu / Amount due 284,62 €',
    'PAY by square',
  ])('prints "%s" for the baseline invoice', async (expected) => {
    expect(await renderText(readFieldInvoice('baseline.xml'))).toContain(expected);
  });

  it.each([
    ['credit-note.xml', 'Suma dobropisu / Credit total 56,92 €'],
    ['negative-invoice.xml', 'Amount due −28,46 €'],
    ['prepaid-partial.xml', 'Prepaid −100,00 €'],
    ['rounding-amount.xml', 'Rounding −0,02 €'],
    ['base-quantity.xml', '4,375 / 100 ks'],
    ['payee-factoring.xml', 'Payee Faktoring Modrý Brod a.s.'],
    ['tax-total-two-currencies.xml', 'Converted VAT 53,36 €'],
    ['multiple-attachments.xml', 'Attachments rozpis.csv'],
    ['long-non-latin-name.xml', 'Чайний Світанок – Πρωινό Τσάι'],
  ])('prints for %s "%s"', async (fileName, expected) => {
    expect(await renderText(readFieldInvoice(fileName))).toContain(expected);
  });

  it.each([
    [{ documentType: 'credit_note' }, /^Dobropis Credit note/],
    [{ typeCode: '384' }, /^Opravná faktúra Corrected invoice/],
    [{ typeCode: '389' }, /^Samofaktúra Self-billed invoice · Vyhotovenie faktúry odberateľom/],
  ])('titles a document with %j by its type', async (options, expected) => {
    expect(await renderText(buildInvoiceXml(options))).toMatch(expected);
  });

  it.each([
    ['credit-note.xml', 'A credit note is not paid.'],
    ['direct-debit.xml', 'Collected by direct debit.'],
    ['prepaid-full.xml', 'There is nothing to pay.'],
  ])('gives a reason instead of a payment code for %s', async (fileName, reason) => {
    const text = await renderText(readFieldInvoice(fileName));

    expect(text).toContain(reason);
    expect(text).not.toContain('PAY by square');
  });

  it('prints every line of a long invoice once, in order', async () => {
    const lines = buildLines(120);

    const text = await renderText(buildInvoiceXml({ lines }));

    expect(text.match(/Tovar-\d+-koniec/g)).toEqual(lines.map(({ name }) => name));
  });

  it('repeats the table header and numbers each page', async () => {
    const pageTexts = await renderPageTexts(parseRoot(buildInvoiceXml({ lines: buildLines(60) })));

    expect(pageTexts).toEqual([1, 2, 3].map((page) => expect.stringMatching(`Položka Item.*Page ${page}/3`)));
  });

  it('continues a description that is longer than a page', async () => {
    const text = await renderText(buildInvoiceXml({ lines: [{ description: 'slovo '.repeat(1_500) }] }));

    expect(text.match(/slovo/g)).toHaveLength(1_500);
  });

  it('keeps a letter copyable after an earlier document used it only with a diacritic', async () => {
    await renderText(buildInvoiceXml({ note: 'Ŵ' }));

    expect(await renderText(buildInvoiceXml({ note: 'Wq' }))).toContain('Wq');
  });

  it('says that the document is shortened when lines were omitted', async () => {
    const fields = readDocumentFields(parseRoot(buildInvoiceXml()));

    const { text } = await extractText(new Uint8Array(await renderDocumentPdf({ ...fields, omittedLineCount: 1 })));

    expect(text.join(' ')).toContain('This document is too long');
  });

  it('prints a dash, not zero, for the amount of an invoice without content', async () => {
    expect(await renderPageTexts(parseInvoiceContent(''))).toEqual([expect.stringContaining('Amount due –')]);
  });
});
