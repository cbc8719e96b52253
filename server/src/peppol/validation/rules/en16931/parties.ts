import type { XmlElement } from '../../../xml/xml-element.js';
import { requireAll, requireAttribute, requireText, selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import { findAll, getTexts, hasElement } from '../../ubl-query.js';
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
import { hasVatIdentifier } from '../tax-schemes.js';

export const PARTY_RULES: RuleGroup[] = [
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
