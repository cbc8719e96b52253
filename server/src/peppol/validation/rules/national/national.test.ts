import { describe, expect, it } from 'vitest';
import { getFailedRuleIds } from '../../../../../testing/validate-edited-invoice.js';
import { BUYER, SELLER } from '../paths.js';

const MEANS_CODE = 'cac:PaymentMeans/cbc:PaymentMeansCode';
const ACCOUNT_ID = 'cac:PaymentMeans/cac:PayeeFinancialAccount/cbc:ID';
const SELLER_LEGAL_ID = `${SELLER}/cac:PartyLegalEntity/cbc:CompanyID`;

function createPartyEdits(partyPath, country, vatNumber) {
  return {
    [`${partyPath}/cac:PostalAddress/cac:Country/cbc:IdentificationCode`]: country,
    [`${partyPath}/cac:PartyTaxScheme/cbc:CompanyID`]: vatNumber,
  };
}

/** Returns the failed rules of `country` on an invoice from a seller there. */
function getNationalRuleIds(country, vatNumber, edits = {}) {
  const ruleIds = getFailedRuleIds({ ...createPartyEdits(SELLER, country, vatNumber), ...edits });
  return ruleIds.filter((id) => id.startsWith(`${country}-`));
}

describe('Germany', () => {
  const germanBuyer = createPartyEdits(BUYER, 'DE', 'DE222222222');
  const getGermanRuleIds = (edits) =>
    getNationalRuleIds('DE', 'DE111111111', {
      ...germanBuyer,
      [`${SELLER}/cac:Contact/cbc:Name`]: 'Vertrieb',
      [`${SELLER}/cac:Contact/cbc:Telephone`]: '030 123',
      [`${SELLER}/cac:Contact/cbc:ElectronicMail`]: 'vertrieb@example.com',
      ...edits,
    });

  it('has no rules for a foreign buyer', () => {
    expect(getNationalRuleIds('DE', 'DE111111111')).toEqual([]);
  });

  it('requires a seller contact for a German buyer', () => {
    expect(getNationalRuleIds('DE', 'DE111111111', germanBuyer)).toEqual(['DE-R-002']);
  });

  it('checks the IBAN of a SEPA transfer', () => {
    expect(getGermanRuleIds({ [ACCOUNT_ID]: 'SK6999990000002710000005' })).toEqual(['DE-R-019']);
  });

  it.each([
    ['#SKONTO#TAGE=7#PROZENT=2.00#\n', []],
    ['#SKONTO#TAGE=7#PROZENT=2.00#', ['DE-R-018']],
    ['#SKONTO#TAGE=7#PROZENT=2#\n', ['DE-R-018']],
  ])('gives the cash discount %j the findings %j', (note, expectedIds) => {
    expect(getGermanRuleIds({ 'cac:PaymentTerms/cbc:Note': note })).toEqual(expectedIds);
  });
});

describe('Denmark', () => {
  it('requires a CVR number', () => {
    expect(getNationalRuleIds('DK', 'DK12345678')).toEqual(['DK-R-014']);
  });

  it('requires a slip type and a creditor number for a domestic FIK payment', () => {
    const edits = { ...createPartyEdits(BUYER, 'DK', 'DK87654321'), [MEANS_CODE]: '93' };

    expect(getNationalRuleIds('DK', 'DK12345678', edits)).toContain('DK-R-010');
  });
});

describe('Greece', () => {
  const getNumberRuleIds = (number) =>
    getNationalRuleIds('GR', 'EL123456783', { 'cbc:ID': number }).filter((id) => id.startsWith('GR-R-001'));

  it('accepts an invoice number of six matching segments', () => {
    expect(getNumberRuleIds('123456783|12/01/2027|0|1.1|A|15')).toEqual([]);
  });

  it('rejects an invoice number with another date', () => {
    expect(getNumberRuleIds('123456783|13/01/2027|0|1.1|A|15')).toEqual(['GR-R-001-3']);
  });
});

describe('Iceland', () => {
  it('rejects a final due date before the due date', () => {
    const edits = {
      [`${SELLER_LEGAL_ID}/@schemeID`]: '0196',
      'cac:AdditionalDocumentReference/cbc:ID': '2027-01-25',
      'cac:AdditionalDocumentReference/cbc:DocumentDescription': 'EINDAGI',
    };

    expect(getNationalRuleIds('IS', 'IS123456', edits)).toEqual(['IS-R-010']);
  });
});

describe('Italy', () => {
  it('recognizes the seller by its VAT prefix, whatever its address', () => {
    const edits = {
      ...createPartyEdits(SELLER, 'SK', 'IT12345678903'),
      [`${SELLER}/cac:PostalAddress/cbc:StreetName`]: null,
    };

    expect(getFailedRuleIds(edits)).toEqual(['IT-R-002']);
  });
});

describe('Netherlands', () => {
  it('requires a KvK or OIN number and payment means', () => {
    expect(getNationalRuleIds('NL', 'NL123456789B01', { 'cac:PaymentMeans': null })).toEqual(['NL-R-003', 'NL-R-007']);
  });
});

describe('Norway', () => {
  it.each([
    ['NO123456785MVA', ['NO-R-002']],
    ['NO123456785', ['NO-R-001', 'NO-R-002']],
  ])('gives the VAT number %s without a register entry the findings %j', (vatNumber, expectedIds) => {
    expect(getNationalRuleIds('NO', vatNumber)).toEqual(expectedIds);
  });
});

describe('Sweden', () => {
  it('rejects a rate of 23 % on the line and in the breakdown', () => {
    expect(getNationalRuleIds('SE', 'SE123456789701', { [SELLER_LEGAL_ID]: '1234567897' })).toEqual([
      'SE-R-006',
      'SE-R-006',
    ]);
  });
});
