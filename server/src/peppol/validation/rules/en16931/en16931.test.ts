import { describe, expect, it } from 'vitest';
import { getFailedRuleIds } from '../../../../../testing/validate-edited-invoice.js';
import { BUYER, SELLER } from '../paths.js';

const TOTALS = 'cac:LegalMonetaryTotal';
const LINE = 'cac:InvoiceLine';

/** Leaves out the Peppol rules that the same edit breaks. */
const getCoreRuleIds = (edits, options) => getFailedRuleIds(edits, options).filter((id) => /^(BR|UBL)-/.test(id));

function testCases(cases) {
  it.each(cases)('%s', (_description, edits, expectedIds) => {
    expect(getCoreRuleIds(edits)).toEqual(expectedIds);
  });
}

describe('header', () => {
  testCases([
    ['requires an invoice number with more than whitespace', { 'cbc:ID': ' ' }, ['BR-02']],
    ['requires a VAT total in the accounting currency', { 'cbc:TaxCurrencyCode': 'CZK' }, ['BR-53']],
    [
      'rejects both a tax point date and a tax point code',
      { 'cbc:TaxPointDate': '2027-01-12', 'cac:InvoicePeriod/cbc:DescriptionCode': '35' },
      ['BR-CO-03'],
    ],
  ]);
});

describe('parties', () => {
  testCases([
    ['requires the country of the buyer', { [`${BUYER}/cac:PostalAddress/cac:Country`]: null }, ['BR-11']],
    ['requires the scheme of an electronic address', { [`${SELLER}/cbc:EndpointID/@schemeID`]: null }, ['BR-62']],
    [
      'requires a country prefix in a VAT identifier',
      { [`${SELLER}/cac:PartyTaxScheme/cbc:CompanyID`]: '2120000102' },
      ['BR-CO-09'],
    ],
    [
      'requires the details of a tax representative',
      { 'cac:TaxRepresentativeParty/cac:PartyName/cbc:Name': 'Zástupca' },
      ['BR-19', 'BR-56'],
    ],
  ]);
});

describe('document references', () => {
  testCases([
    [
      'requires the number of a preceding invoice',
      { 'cac:BillingReference/cac:InvoiceDocumentReference/cbc:IssueDate': '2027-01-02' },
      ['BR-55', 'UBL-SR-07'],
    ],
    [
      'rejects a project reference among the supporting documents of an invoice',
      { 'cac:AdditionalDocumentReference/cbc:ID': 'P1', 'cac:AdditionalDocumentReference/cbc:DocumentTypeCode': '50' },
      ['UBL-SR-43'],
    ],
  ]);
});

describe('periods', () => {
  const createPeriod = (path, start, end) => ({ [`${path}/cbc:StartDate`]: start, [`${path}/cbc:EndDate`]: end });
  testCases([
    ['accepts a period of one day', createPeriod('cac:InvoicePeriod', '2027-01-05', '2027-01-05'), []],
    [
      'rejects a period that ends before it starts',
      createPeriod('cac:InvoicePeriod', '2027-01-05', '2027-01-04'),
      ['BR-29'],
    ],
    [
      'reports a line period under its own rule only',
      createPeriod(`${LINE}/cac:InvoicePeriod`, '2027-01-05', '2027-01-04'),
      ['BR-30'],
    ],
    ['applies time zones', createPeriod('cac:InvoicePeriod', '2027-01-05Z', '2027-01-05+01:00'), ['BR-29']],
  ]);
});

describe('payment', () => {
  testCases([
    ['requires an account for a credit transfer', { 'cac:PaymentMeans/cac:PayeeFinancialAccount': null }, ['BR-61']],
    [
      'warns of a full card number',
      { 'cac:PaymentMeans/cac:CardAccount/cbc:PrimaryAccountNumberID': '4000123412341234' },
      ['BR-51'],
    ],
  ]);
});

describe('lines', () => {
  testCases([
    ['requires a unit', { [`${LINE}/cbc:InvoicedQuantity/@unitCode`]: null }, ['BR-23']],
    ['rejects a negative price', { [`${LINE}/cac:Price/cbc:PriceAmount`]: '-0.01' }, ['BR-27']],
    ['treats a price of -0.00 as negative', { [`${LINE}/cac:Price/cbc:PriceAmount`]: '-0.00' }, ['BR-27']],
    ['treats a price of -0 as zero', { [`${LINE}/cac:Price/cbc:PriceAmount`]: '-0' }, []],
  ]);
});

describe('allowances and charges', () => {
  testCases([
    [
      'requires the amount and reason of a line allowance',
      { [`${LINE}/cac:AllowanceCharge/cbc:ChargeIndicator`]: 'false' },
      ['BR-41', 'BR-42', 'BR-CO-23'],
    ],
    [
      'reads an indicator of 1 as a charge',
      { [`${LINE}/cac:AllowanceCharge/cbc:ChargeIndicator`]: '1' },
      ['BR-43', 'BR-44', 'BR-CO-24'],
    ],
  ]);
});

describe('totals', () => {
  const createAmount = (name, value) => ({
    [`${TOTALS}/cbc:${name}`]: value,
    [`${TOTALS}/cbc:${name}/@currencyID`]: 'EUR',
  });
  testCases([
    [
      'rejects a sum of lines that is one cent off',
      { [`${TOTALS}/cbc:LineExtensionAmount`]: '100.01' },
      ['BR-CO-10', 'BR-CO-13'],
    ],
    [
      'rejects a VAT total that differs from its breakdown',
      { 'cac:TaxTotal/cbc:TaxAmount': '23.01' },
      ['BR-CO-14', 'BR-CO-15'],
    ],
    [
      'rejects an allowance total without allowances',
      createAmount('AllowanceTotalAmount', '5.00'),
      ['BR-CO-11', 'BR-CO-13'],
    ],
    [
      'subtracts the prepaid amount and adds the rounding',
      {
        ...createAmount('PrepaidAmount', '20.02'),
        ...createAmount('PayableRoundingAmount', '0.02'),
        ...createAmount('PayableAmount', '103.00'),
      },
      [],
    ],
  ]);

  it('adds 0.10 and 0.20 exactly', () => {
    expect(getCoreRuleIds({}, { lines: [{ unitPriceCents: 10 }, { unitPriceCents: 20 }] })).toEqual([]);
  });
});

describe('decimals', () => {
  testCases([
    [
      'rejects a third decimal place, even a zero',
      { [`${TOTALS}/cbc:PayableAmount`]: '123.000' },
      ['BR-DEC-18', 'UBL-DT-01'],
    ],
    [
      'counts trailing whitespace as a decimal place',
      { [`${TOTALS}/cbc:PayableAmount`]: '123.00 ' },
      ['BR-DEC-18', 'UBL-DT-01'],
    ],
    ['allows any precision in a price', { [`${LINE}/cac:Price/cbc:PriceAmount`]: '100.0001' }, []],
  ]);
});

describe('cardinality', () => {
  testCases([
    ['rejects two notes on a line', { [`${LINE}/cbc:Note`]: 'a', [`${LINE}/cbc:Note[2]`]: 'b' }, ['UBL-SR-34']],
    [
      'rejects two different payment references',
      {
        'cac:PaymentMeans[2]/cbc:PaymentMeansCode': '58',
        'cac:PaymentMeans[2]/cbc:PaymentID': '1',
        'cac:PaymentMeans[2]/cac:PayeeFinancialAccount/cbc:ID': 'SK00',
      },
      ['UBL-SR-44'],
    ],
  ]);
});

describe('unused elements and attributes', () => {
  testCases([
    [
      'numbers the rule by party and element',
      { [`${BUYER}/cac:PostalAddress/cbc:BuildingNumber`]: '7' },
      ['UBL-CR-218'],
    ],
    [
      'reports a repeated element once',
      { [`${LINE}/cac:Item/cbc:Keyword`]: 'a', [`${LINE}/cac:Item/cbc:Keyword[2]`]: 'b' },
      ['UBL-CR-568'],
    ],
    ['reports an attribute at any depth', { [`${LINE}/cac:Item/cbc:Name/@languageID`]: 'sk' }, ['UBL-DT-19']],
    ['allows a name on the payment means code', { 'cac:PaymentMeans/cbc:PaymentMeansCode/@name': 'Prevod' }, []],
  ]);
});

describe('codes', () => {
  testCases([
    ['rejects an unknown unit', { [`${LINE}/cbc:InvoicedQuantity/@unitCode`]: 'ks' }, ['BR-CL-23']],
    ['trims a code', { 'cac:PaymentMeans/cbc:PaymentMeansCode': ' 58\n' }, []],
    ['rejects a credit note type on an invoice', { 'cbc:InvoiceTypeCode': '381' }, ['BR-CL-01']],
    ['rejects an unknown note subject', { 'cbc:Note': '#XYZ#Text' }, ['BR-CL-08']],
    [
      'rejects a SEPA creditor identifier on the buyer',
      {
        [`${BUYER}/cac:PartyIdentification/cbc:ID`]: '1',
        [`${BUYER}/cac:PartyIdentification/cbc:ID/@schemeID`]: 'SEPA',
      },
      ['BR-CL-10'],
    ],
  ]);
});
