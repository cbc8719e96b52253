import type { XmlElement } from '../../../xml/xml-element.js';
import { selectPaths } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { getNormalizedText, getSingle, getText, hasElement, hasValue } from '../../ubl-query.js';
import { isNumeric, parseDouble } from '../../values/double.js';
import { countCharacters, normalizeSpace } from '../../values/text.js';
import { hasLuhnCheckDigit } from '../check-digits.js';
import { BUYER, COUNTRY_CODE, LEGAL_ID, PAYEE_ACCOUNT_ID, PAYEE_BANK_ID, SELLER } from '../paths.js';
import { findCompanyIds, findExactVatSchemes, getTaxSchemeId } from '../tax-schemes.js';

const STANDARD_RATES = [6, 12, 25];

const selectPaymentMeans = selectPaths('cac:PaymentMeans');
const selectPayeeAccountIds = selectPaths(`cac:PaymentMeans/${PAYEE_ACCOUNT_ID}`);

export const SWEDISH_RULES: RuleGroup[] = [
  {
    context: selectPaths(SELLER),
    where: isSwedishVatPayer,
    fatal: {
      'SE-R-001': (seller) => countCharacters(normalizeSpace(getVatNumber(seller))) === 14,
      'SE-R-002': (seller) => isNumeric(getVatNumber(seller).slice(2, 14)),
    },
  },
  {
    context: selectPaths(`${SELLER}/cac:PartyLegalEntity`),
    where: (entity) => isSwedish(entity.parent) && hasElement(entity, 'cbc:CompanyID'),
    fatal: {
      'SE-R-003': (entity) => isNumeric(getText(entity, 'cbc:CompanyID')),
      'SE-R-004': (entity) => countCharacters(getNormalizedText(entity, 'cbc:CompanyID')) === 10,
      'SE-R-013': (entity) => startsWithOrganizationNumber(getNormalizedText(entity, 'cbc:CompanyID')),
    },
  },
  {
    context: selectPaths(`${SELLER}/cac:PartyTaxScheme/cbc:CompanyID`),
    where: ({ parent: scheme }) =>
      isSwedish(scheme?.parent) &&
      hasElement(scheme?.parent, LEGAL_ID) &&
      getTaxSchemeId(scheme).toUpperCase() !== 'VAT',
    fatal: { 'SE-R-005': ({ text }) => normalizeSpace(text).toUpperCase() === 'GODKÄND FÖR F-SKATT' },
  },
  createSwedishRateRule({ requiresSwedishBuyer: false }),
  {
    appliesTo: hasSwedishSeller,
    context: selectPayeeAccountIds,
    where: matchClearingSystem('SE:PLUSGIRO'),
    warning: { 'SE-R-007': ({ text }) => isNumeric(text), 'SE-R-010': requireLength(2, 8) },
  },
  {
    appliesTo: hasSwedishSeller,
    context: selectPayeeAccountIds,
    where: matchClearingSystem('SE:BANKGIRO'),
    warning: { 'SE-R-008': ({ text }) => isNumeric(text), 'SE-R-009': requireLength(7, 8) },
  },
  { appliesTo: hasSwedishSeller, context: selectPaymentMeans, warning: { 'SE-R-011': forbidMeans('50', '56') } },
  {
    appliesTo: (document) => hasSwedishSeller(document) && hasSwedishBuyer(document),
    context: selectPaymentMeans,
    warning: { 'SE-R-012': forbidMeans('31') },
  },
];

export function createSwedishRateRule({ requiresSwedishBuyer }: { requiresSwedishBuyer: boolean }): RuleGroup {
  return {
    appliesTo: (document) =>
      document.findAll(SELLER).some(isSwedishVatPayer) && (!requiresSwedishBuyer || hasSwedishBuyer(document)),
    context: selectPaths('cac:TaxCategory', 'cac:ClassifiedTaxCategory'),
    where: (category) => hasValue(category, 'cbc:ID', 'S'),
    fatal: { 'SE-R-006': (category) => STANDARD_RATES.includes(parseDouble(getText(category, 'cbc:Percent'))) },
  };
}

function isSwedish(party: XmlElement | undefined): boolean {
  return hasValue(party, `cac:PostalAddress/${COUNTRY_CODE}`, 'SE');
}

function hasSwedishSeller(document: UblDocument): boolean {
  return document.findAll(SELLER).some(isSwedish);
}

function hasSwedishBuyer(document: UblDocument): boolean {
  return document.findAll(BUYER).some(isSwedish);
}

function isSwedishVatPayer(party: XmlElement): boolean {
  return (
    isSwedish(party) && findExactVatSchemes(party).some((scheme) => getText(scheme, 'cbc:CompanyID').startsWith('SE'))
  );
}

function getVatNumber(party: XmlElement): string {
  return getSingle(findCompanyIds(findExactVatSchemes(party)))?.text ?? '';
}

/** SE-R-004 reports any digits after the tenth. */
function startsWithOrganizationNumber(value: string): boolean {
  return /^\d{10,}$/.test(value) && hasLuhnCheckDigit(value.slice(0, 10));
}

function matchClearingSystem(bankId: string): Test {
  return (accountId) => {
    const means = accountId.parent?.parent;
    return (
      getNormalizedText(means, 'cbc:PaymentMeansCode') === '30' && getNormalizedText(means, PAYEE_BANK_ID) === bankId
    );
  };
}

function requireLength(minLength: number, maxLength: number): Test {
  return ({ text }) => {
    const length = countCharacters(normalizeSpace(text));
    return length >= minLength && length <= maxLength;
  };
}

function forbidMeans(...codes: string[]): Test {
  return (means) => !codes.some((code) => hasValue(means, 'cbc:PaymentMeansCode', code));
}
