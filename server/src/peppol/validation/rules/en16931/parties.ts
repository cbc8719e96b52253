import type { XmlElement } from '../../../xml/xml-element.js';
import { joinCodes } from '../../code-lists/code-list.js';
import { COUNTRY_CODES } from '../../code-lists/countries.js';
import { requireAll, requireAttribute, requireText, selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import { findAll, getText, getTexts, hasElement } from '../../ubl-query.js';
import {
  BUYER,
  COUNTRY_CODE,
  DELIVERY_ADDRESS,
  LEGAL_ID,
  PARTY_ID,
  PARTY_NAME,
  SELLER,
  TAX_REPRESENTATIVE,
} from '../paths.js';
import { hasVatIdentifier, hasVatScheme } from '../tax-schemes.js';

/** Greek VAT identifiers start with EL. */
const JOINED_VAT_PREFIXES = joinCodes([...COUNTRY_CODES, 'EL']);

export const PARTY_RULES: RuleGroup[] = [
  createVatPrefixRule((prefix) => JOINED_VAT_PREFIXES.includes(prefix)),
  {
    context: selectPaths('cac:AccountingSupplierParty'),
    fatal: { 'BR-CO-26': (supplier) => findAll(supplier, 'cac:Party').some(isIdentifiable) },
  },
  { context: selectPaths(`${SELLER}/cac:PostalAddress`), fatal: { 'BR-09': requireText(COUNTRY_CODE) } },
  { context: selectPaths(`${SELLER}/cbc:EndpointID`), fatal: { 'BR-62': requireAttribute('schemeID') } },
  { context: selectPaths(`${BUYER}/cac:PostalAddress`), fatal: { 'BR-11': requireText(COUNTRY_CODE) } },
  { context: selectPaths(`${BUYER}/cbc:EndpointID`), fatal: { 'BR-63': requireAttribute('schemeID') } },
  {
    context: selectPaths('cac:PayeeParty'),
    fatal: {
      'BR-17': (payee) =>
        hasElement(payee, PARTY_NAME) &&
        !sharesValueWithSeller(payee, PARTY_NAME) &&
        !sharesValueWithSeller(payee, PARTY_ID),
    },
  },
  {
    context: selectPaths(TAX_REPRESENTATIVE),
    fatal: { 'BR-18': requireText(PARTY_NAME), 'BR-19': requireAll('cac:PostalAddress'), 'BR-56': hasVatIdentifier },
  },
  { context: selectPaths(`${TAX_REPRESENTATIVE}/cac:PostalAddress`), fatal: { 'BR-20': requireText(COUNTRY_CODE) } },
  { context: selectPaths(DELIVERY_ADDRESS), fatal: { 'BR-57': requireAll(COUNTRY_CODE) } },
];

/** `isAllowed` receives the first two characters of a VAT identifier. */
export function createVatPrefixRule(isAllowed: (prefix: string) => boolean): RuleGroup {
  return {
    context: selectPaths('cac:PartyTaxScheme'),
    where: hasVatScheme,
    fatal: { 'BR-CO-09': (scheme) => isAllowed(getText(scheme, 'cbc:CompanyID').slice(0, 2)) },
  };
}

/** A SEPA creditor identifier does not count as an identifier of the seller. */
function isIdentifiable(seller: XmlElement): boolean {
  return (
    hasVatIdentifier(seller) ||
    hasElement(seller, LEGAL_ID) ||
    findAll(seller, PARTY_ID).some(({ attributes }) => attributes.get('schemeID') !== 'SEPA')
  );
}

function sharesValueWithSeller(payee: XmlElement, path: string): boolean {
  const sellerValues = new Set(getTexts(payee.parent, `${SELLER}/${path}`));
  return getTexts(payee, path).some((value) => sellerValues.has(value));
}
