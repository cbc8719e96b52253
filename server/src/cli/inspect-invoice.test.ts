import { Command } from 'commander';
import { describe, expect, it } from 'vitest';
import { getFieldInvoicePath, readFieldInvoice } from '../../testing/read-field-invoice.js';
import { registerInspectInvoiceCommand } from './inspect-invoice.js';

const EXPECTED_RESULTS = JSON.parse(readFieldInvoice('expected.json').toString());

async function inspectFiles(...fileNames) {
  const reports = [];
  const program = new Command();
  registerInspectInvoiceCommand(program, { print: (report) => reports.push(report) });
  const paths = fileNames.map(getFieldInvoicePath);
  await program.parseAsync(['inspect-invoice', '--release', '3.0.21', ...paths], { from: 'user' });
  return reports;
}

describe('inspect-invoice', () => {
  for (const [fileName, { description, ...expected }] of Object.entries(EXPECTED_RESULTS)) {
    it(`reads ${fileName}: ${description}`, async () => {
      expect(await inspectFiles(fileName)).toMatchObject([expected]);
    });
  }

  it('prints one finding for each failed assertion', async () => {
    const [{ findings }] = await inspectFiles('amount-whitespace.xml');

    expect(findings.map(({ id }) => id)).toEqual(['BR-DEC-14', 'BR-DEC-18', 'UBL-DT-01', 'UBL-DT-01']);
  });

  it('reports a file that is not XML and continues with the next', async () => {
    expect(await inspectFiles('expected.json', 'baseline.xml')).toMatchObject([
      { documentType: 'unparseable', validation: 'invalid', paymentDisabledReason: 'unreadable', totalCents: null },
      { file: getFieldInvoicePath('baseline.xml'), documentType: 'invoice' },
    ]);
  });
});
