import { requireAll, selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { getNormalizedText } from '../../ubl-query.js';
import { getSellerTaxCountry } from '../party-countries.js';
import { SELLER } from '../paths.js';
import { getTaxSchemeId } from '../tax-schemes.js';

export const ITALIAN_RULES: RuleGroup[] = [
  {
    appliesTo: hasItalianSeller,
    context: selectPaths(`${SELLER}/cac:PartyTaxScheme`),
    where: (scheme) => getTaxSchemeId(scheme) !== 'VAT',
    fatal: { 'IT-R-001': (scheme) => /^[A-Z\d]{11,16}$/.test(getNormalizedText(scheme, 'cbc:CompanyID')) },
  },
  {
    appliesTo: hasItalianSeller,
    context: selectPaths(SELLER),
    fatal: {
      'IT-R-002': requireAll('cac:PostalAddress/cbc:StreetName'),
      'IT-R-003': requireAll('cac:PostalAddress/cbc:CityName'),
      'IT-R-004': requireAll('cac:PostalAddress/cbc:PostalZone'),
    },
  },
];

function hasItalianSeller(document: UblDocument): boolean {
  return getSellerTaxCountry(document) === 'IT';
}
