import { requireAll, selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { getNormalizedText } from '../../ubl-query.js';
import { getSellerTaxCountry, getTaxCountry, isDomestic } from '../party-countries.js';
import { BUYER, SELLER } from '../paths.js';

const CORRECTED_INVOICE_TYPE_CODE = '384';

const hasStreet = requireAll('cbc:StreetName');
const hasCity = requireAll('cbc:CityName');
const hasPostalCode = requireAll('cbc:PostalZone');

/** Since 3.1.0. */
export const SLOVAK_RULES: RuleGroup[] = [
  {
    appliesTo: (document) =>
      !document.isCreditNote && isSlovakCorrection(getNormalizedText(document.root, 'cbc:InvoiceTypeCode'), document),
    context: selectRoot,
    warning: { 'SK-R-001': requireAll('cac:BillingReference') },
  },
  {
    appliesTo: (document) => isDomestic(document, 'SK'),
    context: selectPaths(`${SELLER}/cac:PostalAddress`),
    warning: { 'SK-R-002': hasStreet, 'SK-R-003': hasCity, 'SK-R-004': hasPostalCode },
  },
  {
    appliesTo: (document) => isDomestic(document, 'SK'),
    context: selectPaths(`${BUYER}/cac:PostalAddress`),
    warning: { 'SK-R-005': hasStreet, 'SK-R-006': hasCity, 'SK-R-007': hasPostalCode },
  },
];

/** Whether `typeCode` marks a corrected invoice between two Slovak taxpayers. */
export function isSlovakCorrection(typeCode: string, document: UblDocument): boolean {
  return (
    typeCode === CORRECTED_INVOICE_TYPE_CODE &&
    getSellerTaxCountry(document) === 'SK' &&
    getTaxCountry(document, BUYER) === 'SK'
  );
}
