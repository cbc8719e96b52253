import type { XmlElement } from '../../../xml/xml-element.js';
import { selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import { getSingle, getText } from '../../ubl-query.js';
import { normalizeSpace } from '../../values/text.js';
import { isNorwegianOrganizationNumber } from '../check-digits.js';
import { getSellerTaxCountry } from '../party-countries.js';
import { SELLER } from '../paths.js';
import { findCompanyIds, findTaxSchemes } from '../tax-schemes.js';

export const NORWEGIAN_RULES: RuleGroup[] = [
  {
    appliesTo: (document) => getSellerTaxCountry(document) === 'NO',
    context: selectPaths(SELLER),
    fatal: { 'NO-R-001': isVatNumberWellFormed },
    warning: { 'NO-R-002': hasBusinessRegisterStatement },
  },
];

function isVatNumberWellFormed(seller: XmlElement): boolean {
  const vatNumbers = findTaxSchemes(seller, 'VAT').map((scheme) => getText(scheme, 'cbc:CompanyID'));
  if (!vatNumbers.some((vatNumber) => vatNumber.startsWith('NO'))) return true;
  return isNorwegianOrganizationNumber(/^NO(\d{9})MVA$/.exec(getSingle(vatNumbers) ?? '')?.[1] ?? '');
}

function hasBusinessRegisterStatement(seller: XmlElement): boolean {
  const registration = getSingle(findCompanyIds(findTaxSchemes(seller, 'TAX')));
  return normalizeSpace(registration?.text ?? '') === 'Foretaksregisteret';
}
