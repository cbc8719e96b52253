import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getFailedRuleIds, validateEditedInvoice } from '../../../testing/validate-edited-invoice.js';
import { RELEASE_NAMES } from './releases.js';
import { listRuleIds } from './rule-set.js';
import { RULE_SETS } from './validate-document.js';

const NUMBER_PATHS = [
  'cac:LegalMonetaryTotal/cbc:LineExtensionAmount',
  'cac:LegalMonetaryTotal/cbc:TaxExclusiveAmount',
  'cac:LegalMonetaryTotal/cbc:TaxInclusiveAmount',
  'cac:LegalMonetaryTotal/cbc:PayableAmount',
  'cac:TaxTotal/cbc:TaxAmount',
  'cac:TaxTotal/cac:TaxSubtotal/cbc:TaxableAmount',
  'cac:TaxTotal/cac:TaxSubtotal/cac:TaxCategory/cbc:Percent',
  'cac:InvoiceLine/cbc:InvoicedQuantity',
  'cac:InvoiceLine/cbc:LineExtensionAmount',
  'cac:InvoiceLine/cac:Price/cbc:PriceAmount',
];

describe.each(RELEASE_NAMES)('validateDocument under %s', (release) => {
  it.each(['invoice', 'credit_note'])('accepts a correct %s', (documentType) => {
    expect(validateEditedInvoice({}, { release, documentType })).toEqual({ status: 'valid', findings: [] });
  });

  it('gives "warnings" when no finding is fatal', () => {
    expect(validateEditedInvoice({ 'cbc:UUID': 'a1' }, { release })).toEqual({
      status: 'warnings',
      findings: [{ id: 'UBL-CR-005', flag: 'warning' }],
    });
  });

  it('gives "invalid" when any finding is fatal', () => {
    expect(validateEditedInvoice({ 'cbc:UUID': 'a1', 'cbc:ID': null }, { release }).status).toBe('invalid');
  });

  it('reports a rule once per failing element, sorted by ID', () => {
    const edits = { 'cbc:UUID': 'a1', 'cac:InvoiceLine/cbc:ID': null, 'cac:InvoiceLine[2]/cbc:ID': null };

    expect(getFailedRuleIds(edits, { release, lines: [{}, {}] })).toEqual(['BR-21', 'BR-21', 'UBL-CR-005']);
  });

  it('gives "invalid" for any amount that is not a decimal number', () => {
    const nonNumber = fc.oneof(
      fc.constantFrom('', '100,00', '1 00', '1e2', 'NaN', 'INF', '0x64', '\u00a0100', '1'.repeat(100_000)),
      fc.string().filter((text) => /[^\d .+-]/.test(text)),
    );
    fc.assert(
      fc.property(fc.constantFrom(...NUMBER_PATHS), nonNumber, (path, text) => {
        expect(validateEditedInvoice({ [path]: text }, { release }).status).toBe('invalid');
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('reports a rule that meets a repeated element as fatal', () => {
    expect(validateEditedInvoice({ 'cbc:ID[2]': '20270002' }, { release }).findings).toEqual([
      { id: 'BR-02', flag: 'fatal' },
    ]);
  });

  it.each([
    ['invoice', '389'],
    ['credit_note', '261'],
  ])('accepts a self-billed %s of type %s', (documentType, typeCode) => {
    expect(getFailedRuleIds({}, { release, documentType, typeCode })).toEqual([]);
  });

  it('checks the content of a self-billed invoice', () => {
    expect(
      getFailedRuleIds({ 'cac:LegalMonetaryTotal/cbc:PayableAmount': '1.00' }, { release, typeCode: '389' }),
    ).toEqual(['BR-CO-16']);
  });
});

// The official counts include BR-CO-05 to 08 and BR-DEC-13 and 15, which no document can fail.
it.each([
  ['3.0.21', 1144],
  ['3.1.0', 1276],
])('defines each of the rules of %s once', (release, officialCount) => {
  const ruleIds = listRuleIds(RULE_SETS[release].groups);

  expect([ruleIds.length, new Set(ruleIds).size]).toEqual([officialCount - 6, officialCount - 6]);
});
