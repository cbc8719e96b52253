import { expect, it } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { downloadExport } from '../../../testing/export-requests.js';
import { createCompany } from '../../../testing/factories.js';
import { createInvoiceFromXml } from '../../../testing/invoice-factories.js';
import { markInvoice } from '../../../testing/invoice-requests.js';
import { parseCsv } from '../../../testing/read-archive.js';
import { startTestServer } from '../../../testing/test-server.js';

const server = await startTestServer();

async function exportRows(...xmlOptions) {
  const company = await createCompany(server);
  for (const options of xmlOptions) await createInvoiceFromXml(server, company, buildInvoiceXml(options));
  return parseCsv((await downloadExport(server, company)).get('invoices.csv'));
}

it('writes a paid invoice for a Slovak Excel', async () => {
  const company = await createCompany(server);
  const xml = buildInvoiceXml({ supplier: { name: 'Zrnká', ico: '00151866' }, number: 'FV/1', prepaidCents: 2_300 });
  const invoice = await createInvoiceFromXml(server, company, xml);
  server.clock.set('2027-01-19T23:30:00Z');
  await markInvoice(server, company.owner, invoice, 'paid');

  const archive = await downloadExport(server, company, {}, { 'accept-language': 'sk' });

  expect(archive.get('faktury.csv').toString()).toBe(
    '\uFEFFTyp;Dodávateľ;IČO;IČ DPH;Číslo;Dátum vystavenia;Dátum splatnosti;Dátum prijatia;Základ 23 %;DPH 23 %;' +
      'Celkom;Na úhradu;Mena;Variabilný symbol;Dátum úhrady;Súbor;Poznámka\r\n' +
      'Faktúra;Zrnká;"00151866\t";SK2120000102;FV/1;12.01.2027;26.01.2027;15.01.2027;100,00;23,00;' +
      '123,00;100,00;EUR;7700120001;20.01.2027;2027-01-12 Zrnká FV-1.xml;\r\n',
  );
});

it('has a base and a VAT column for each rate in the period', async () => {
  const rows = await exportRows({ lines: [{ vatRate: 5 }, { vatRate: 23 }] }, { lines: [{ vatRate: 5 }] });

  expect(rows).toMatchObject([
    { 'Base 23 %': '100,00', 'VAT 23 %': '23,00', 'Base 5 %': '100,00', 'VAT 5 %': '5,00' },
    { 'Base 23 %': '', 'VAT 23 %': '', 'Base 5 %': '100,00', 'VAT 5 %': '5,00' },
  ]);
});

it('sums the rates beyond the 20 most frequent in one pair of columns', async () => {
  const lines = Array.from({ length: 22 }, (_, index) => ({ vatRate: index + 1 }));

  const rows = await exportRows({ lines }, { lines: lines.slice(2) });

  expect(rows[0]).toMatchObject({ 'Base other': '200,00', 'VAT other': '3,00' });
});

it('writes the amounts of a credit note as negative numbers', async () => {
  expect(await exportRows({ documentType: 'credit_note' })).toMatchObject([
    { Type: 'Credit note', 'Base 23 %': '-100,00', 'VAT 23 %': '-23,00', Total: '-123,00' },
  ]);
});

it("keeps a supplier's formulas as text", async () => {
  expect(await exportRows({ supplier: { name: '=HYPERLINK("x")' }, number: '@A1' })).toMatchObject([
    { Supplier: `'=HYPERLINK("x")`, Number: "'@A1" },
  ]);
});

it('marks an identical copy, so that it is not booked twice', async () => {
  expect(await exportRows({}, {})).toMatchObject([
    { Note: 'Possible duplicate' },
    { Note: 'Identical copy of an earlier document' },
  ]);
});
