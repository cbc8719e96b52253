import { describe, expect, it } from 'vitest';
import { getFailedRuleIds } from '../../../../../testing/validate-edited-invoice.js';
import { BUYER, SELLER } from '../paths.js';

const SUBTOTAL = 'cac:TaxTotal/cac:TaxSubtotal';
const LINE_CATEGORY = 'cac:InvoiceLine/cac:Item/cac:ClassifiedTaxCategory';
const EXEMPTION_REASON = { [`${SUBTOTAL}/cac:TaxCategory/cbc:TaxExemptionReason`]: 'Oslobodené od dane' };

/** Validates an invoice for 100.00 EUR whose line and breakdown have category `code` at 0 %. */
function getFailedRuleIdsAtZeroRate(code, edits = {}) {
  const codeEdits = { [`${LINE_CATEGORY}/cbc:ID`]: code, [`${SUBTOTAL}/cac:TaxCategory/cbc:ID`]: code };
  return getFailedRuleIds({ ...codeEdits, ...edits }, { lines: [{ vatRate: 0 }] });
}

describe('standard rate', () => {
  it('accepts a breakdown per rate', () => {
    expect(getFailedRuleIds({}, { lines: [{ vatRate: 23 }, { vatRate: 5 }, { vatRate: 23 }] })).toEqual([]);
  });

  it('treats 23 and 23.00 as the same rate', () => {
    expect(getFailedRuleIds({ [`${LINE_CATEGORY}/cbc:Percent`]: '23.00' })).toEqual([]);
  });

  it('rejects a breakdown at a rate that no line has', () => {
    expect(getFailedRuleIds({ [`${LINE_CATEGORY}/cbc:Percent`]: '19' })).toEqual(['BR-S-08']);
  });

  it.each([
    ['100.99', []],
    ['101.00', ['BR-S-08']],
  ])('gives a taxable amount of %s for lines of 100.00 the findings %j', (taxableAmount, expectedIds) => {
    expect(getFailedRuleIds({ [`${SUBTOTAL}/cbc:TaxableAmount`]: taxableAmount })).toEqual(expectedIds);
  });

  it.each([
    ['23.99', ['BR-CO-14']],
    ['24.00', ['BR-CO-14', 'BR-CO-17', 'BR-S-09']],
  ])('gives a VAT amount of %s in place of 23.00 the findings %j', (vatAmount, expectedIds) => {
    expect(getFailedRuleIds({ [`${SUBTOTAL}/cbc:TaxAmount`]: vatAmount })).toEqual(expectedIds);
  });

  it('requires the tax identifier of the seller', () => {
    expect(getFailedRuleIds({ [`${SELLER}/cac:PartyTaxScheme`]: null })).toEqual(['BR-S-02']);
  });

  it('rejects an exemption reason', () => {
    expect(getFailedRuleIds(EXEMPTION_REASON)).toEqual(['BR-S-10']);
  });
});

describe('categories without VAT', () => {
  it.each([
    ['E', 'BR-E-10'],
    ['AE', 'BR-AE-10'],
    ['G', 'BR-G-10'],
  ])('requires an exemption reason for %s', (code, expectedId) => {
    expect(getFailedRuleIdsAtZeroRate(code)).toEqual([expectedId]);
  });

  it('requires a breakdown for the category of a line', () => {
    expect(getFailedRuleIdsAtZeroRate('Z', { [`${LINE_CATEGORY}/cbc:ID`]: 'E' })).toEqual(['BR-E-01', 'BR-Z-08']);
  });

  it('requires the exact taxable amount', () => {
    expect(getFailedRuleIdsAtZeroRate('Z', { [`${SUBTOTAL}/cbc:TaxableAmount`]: '100.01' })).toEqual(['BR-Z-08']);
  });

  it('requires an identifier of the buyer for a reverse charge', () => {
    const edits = {
      ...EXEMPTION_REASON,
      [`${BUYER}/cac:PartyTaxScheme`]: null,
      [`${BUYER}/cac:PartyLegalEntity/cbc:CompanyID`]: null,
    };

    expect(getFailedRuleIdsAtZeroRate('AE', edits)).toEqual(['BR-AE-02']);
  });

  it('requires the date and country of an intra-community supply', () => {
    expect(getFailedRuleIdsAtZeroRate('K', EXEMPTION_REASON)).toEqual(['BR-IC-11', 'BR-IC-12']);
  });

  it('rejects VAT identifiers and a rate on a supply outside the scope of VAT', () => {
    expect(getFailedRuleIdsAtZeroRate('O', EXEMPTION_REASON)).toEqual(['BR-O-02', 'BR-O-05']);
  });

  it('rejects split payment outside Italy', () => {
    expect(getFailedRuleIdsAtZeroRate('B')).toEqual(['BR-B-01']);
  });
});
