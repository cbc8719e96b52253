import { describe, expect, it } from 'vitest';
import { getFailedRuleIds, validateEditedInvoice } from '../../../../testing/validate-edited-invoice.js';
import { BUYER, SELLER } from './paths.js';

const BUYER_VAT_NUMBER = `${BUYER}/cac:PartyTaxScheme/cbc:CompanyID`;

describe('release 3.1.0', () => {
  it.each([
    [
      'allows a Slovak corrected invoice and asks for its reference',
      { 'cbc:InvoiceTypeCode': '384' },
      ['PEPPOL-EN16931-P0112'],
      ['SK-R-001'],
    ],
    [
      'asks for the street of a Slovak buyer',
      { [`${BUYER}/cac:PostalAddress/cbc:StreetName`]: null },
      [],
      ['SK-R-005'],
    ],
    ['rejects a Greek VAT number, as published', { [BUYER_VAT_NUMBER]: 'EL123456783' }, [], ['BR-CO-09']],
    ['checks a Belgian VAT number', { [BUYER_VAT_NUMBER]: 'BE0123456748' }, [], ['PEPPOL-COMMON-R062']],
    [
      'requires exactly one legal entity',
      { [`${SELLER}/cac:PartyLegalEntity[2]/cbc:CompanyLegalForm`]: 's.r.o.' },
      [],
      ['PEPPOL-EN16931-R221', 'PEPPOL-EN16931-R222', 'UBL-SR-57'],
    ],
    [
      'adds organization scheme 0249',
      { [`${SELLER}/cac:PartyLegalEntity/cbc:CompanyID/@schemeID`]: '0249' },
      ['BR-CL-11'],
      [],
    ],
    [
      'renames the IGIC rules',
      { 'cac:InvoiceLine/cac:Item/cac:ClassifiedTaxCategory/cbc:ID': 'L' },
      ['BR-AF-01', 'BR-S-01', 'BR-S-08'],
      ['BR-IG-01', 'BR-S-01', 'BR-S-08'],
    ],
  ])('%s', (_description, edits, expectedEarlierIds, expectedIds) => {
    expect(getFailedRuleIds(edits, { release: '3.0.21' })).toEqual(expectedEarlierIds);
    expect(getFailedRuleIds(edits, { release: '3.1.0' })).toEqual(expectedIds);
  });

  it('makes a malformed Dutch VAT number fatal', () => {
    const getStatus = (release) => validateEditedInvoice({ [BUYER_VAT_NUMBER]: 'NL123' }, { release }).status;

    expect([getStatus('3.0.21'), getStatus('3.1.0')]).toEqual(['warnings', 'invalid']);
  });

  it('numbers the mandatory elements of a credit note separately', () => {
    const edits = { 'cac:PaymentTerms/cbc:Note[2]': 'Druhá poznámka' };

    expect(getFailedRuleIds(edits, { release: '3.1.0', documentType: 'credit_note' })).toEqual([
      'PEPPOL-EN16931-R192',
      'UBL-SR-05',
    ]);
  });
});
