import { describe, expect, it } from 'vitest';
import { getFailedRuleIds } from '../../../../../testing/validate-edited-invoice.js';
import { SELLER } from '../paths.js';

const LINE = 'cac:InvoiceLine';
const LINE_ALLOWANCE = `${LINE}/cac:AllowanceCharge`;

/** `expectedSuffixes` are rule IDs without the prefix PEPPOL-EN16931- or PEPPOL-COMMON-. */
function testCases(cases) {
  it.each(cases)('%s', (_description, edits, expectedSuffixes) => {
    const peppolIds = getFailedRuleIds(edits).filter((id) => id.startsWith('PEPPOL-'));

    expect(peppolIds.map((id) => id.replace(/^PEPPOL-\w+-/, ''))).toEqual(expectedSuffixes);
  });
}

describe('profiles', () => {
  testCases([
    ['rejects plain EN 16931', { 'cbc:CustomizationID': 'urn:cen.eu:en16931:2017' }, ['R004']],
    ['rejects an unknown profile', { 'cbc:ProfileID': 'urn:example' }, ['R007']],
    ['rejects the self-billing type under the billing profile', { 'cbc:InvoiceTypeCode': '389' }, ['P0100']],
    ['rejects a partial invoice outside Germany', { 'cbc:InvoiceTypeCode': '326' }, ['P0112']],
  ]);
});

describe('header', () => {
  testCases([
    ['requires a buyer reference or an order', { 'cbc:BuyerReference': null }, ['R003']],
    ['rejects an empty element', { 'cbc:Note': ' ' }, ['R008']],
    ['requires a mandate for a direct debit', { 'cac:PaymentMeans/cbc:PaymentMeansCode': '59' }, ['R061']],
    ['rejects a date with a time zone', { 'cbc:DueDate': '2027-01-26Z' }, ['F001']],
    ['rejects 29 February in a common year', { 'cbc:DueDate': '2027-02-29' }, ['F001']],
  ]);
});

describe('currencies', () => {
  testCases([
    ['rejects an amount in another currency', { [`${LINE}/cac:Price/cbc:PriceAmount/@currencyID`]: 'CZK' }, ['R051']],
    [
      'rejects VAT totals with different signs',
      {
        'cbc:TaxCurrencyCode': 'CZK',
        'cac:TaxTotal[2]/cbc:TaxAmount': '-575.00',
        'cac:TaxTotal[2]/cbc:TaxAmount/@currencyID': 'CZK',
      },
      ['R055'],
    ],
  ]);
});

describe('calculations', () => {
  testCases([
    ['accepts a line amount that is 0.02 off', { [`${LINE}/cac:Price/cbc:PriceAmount`]: '100.02' }, []],
    ['rejects a line amount that is 0.021 off', { [`${LINE}/cac:Price/cbc:PriceAmount`]: '100.021' }, ['R120']],
    [
      'divides the price by its base quantity',
      { [`${LINE}/cac:Price/cbc:PriceAmount`]: '300', [`${LINE}/cac:Price/cbc:BaseQuantity`]: '3' },
      [],
    ],
    ['rejects a base quantity of zero', { [`${LINE}/cac:Price/cbc:BaseQuantity`]: '0' }, ['R121']],
    ['rejects a charge indicator of 0', { [`${LINE_ALLOWANCE}/cbc:ChargeIndicator`]: '0' }, ['R043']],
    [
      'reports only the missing base amount of a percentage',
      { [`${LINE_ALLOWANCE}/cbc:ChargeIndicator`]: '0', [`${LINE_ALLOWANCE}/cbc:MultiplierFactorNumeric`]: '5' },
      ['R041'],
    ],
  ]);
});

describe('lines', () => {
  testCases([
    [
      'rejects a period that starts before that of the invoice',
      { 'cac:InvoicePeriod/cbc:StartDate': '2027-01-05', [`${LINE}/cac:InvoicePeriod/cbc:StartDate`]: '2027-01-04' },
      ['R110'],
    ],
    [
      'rejects a price in another unit',
      { [`${LINE}/cac:Price/cbc:BaseQuantity`]: '1', [`${LINE}/cac:Price/cbc:BaseQuantity/@unitCode`]: 'KGM' },
      ['R130'],
    ],
  ]);
});

describe('codes', () => {
  testCases([
    ['rejects an email address as the electronic address', { [`${SELLER}/cbc:EndpointID/@schemeID`]: 'EM' }, ['CL008']],
    [
      'rejects an exemption code of another category',
      { 'cac:TaxTotal/cac:TaxSubtotal/cac:TaxCategory/cbc:TaxExemptionReasonCode': 'vatex-eu-ae' },
      ['P0107'],
    ],
  ]);
});

describe('identifiers', () => {
  const createEndpoint = (scheme, value) => ({
    [`${SELLER}/cbc:EndpointID`]: value,
    [`${SELLER}/cbc:EndpointID/@schemeID`]: scheme,
  });
  const vatNumber = `${SELLER}/cac:PartyTaxScheme/cbc:CompanyID`;
  testCases([
    ['trims a GLN', createEndpoint('0088', ' 1234567890128 '), []],
    ['rejects a GLN with a wrong check digit', createEndpoint('0088', '1234567890127'), ['R040']],
    ['does not trim a Danish number', createEndpoint('0184', '12345678 '), ['R042']],
    ['recognizes a Dutch VAT number by its prefix', { [vatNumber]: 'NL123' }, ['R056-2']],
    [
      'applies only the first format that matches',
      { [vatNumber]: 'NL123', [`${vatNumber}/@schemeID`]: '0088' },
      ['R040'],
    ],
  ]);
});
