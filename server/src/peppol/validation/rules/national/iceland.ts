import type { XmlElement } from '../../../xml/xml-element.js';
import { requireAll, selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { findAll, getAttributes, getNormalizedText, getSingle, getTexts, hasValue } from '../../ubl-query.js';
import { isPlainDate } from '../../values/date.js';
import { countCharacters, normalizeSpace } from '../../values/text.js';
import { getExactAddressCountry } from '../party-countries.js';
import { BUYER, LEGAL_ID, PAYEE_ACCOUNT_ID, SELLER, TYPE_CODE_PATHS } from '../paths.js';

const KENNITALA_SCHEME = '0196';
const ACCOUNT_NUMBER_LENGTH = 12;

export const ICELANDIC_RULES: RuleGroup[] = [
  {
    appliesTo: hasIcelandicSeller,
    context: selectRoot,
    fatal: {
      'IS-R-002': requireKennitala(SELLER),
      'IS-R-003': requireStreetAndPostalCode(SELLER),
      'IS-R-006': requireAccountNumber('9'),
      'IS-R-007': requireAccountNumber('42'),
    },
    warning: {
      'IS-R-001': (root) => TYPE_CODE_PATHS.some((path) => ['380', '381'].includes(getNormalizedText(root, path))),
    },
  },
  {
    appliesTo: (document) => hasIcelandicSeller(document) && findFinalDueDateReferences(document.root).length > 0,
    context: selectRoot,
    fatal: {
      'IS-R-008': (root) => isPlainDate(getFinalDueDate(root)),
      'IS-R-009': requireAll('cbc:DueDate'),
      // The official rule compares the two dates as text.
      'IS-R-010': (root) => getTexts(root, 'cbc:DueDate').some((dueDate) => dueDate <= getFinalDueDate(root)),
    },
  },
  {
    appliesTo: (document) => hasIcelandicSeller(document) && getExactAddressCountry(document, BUYER) === 'IS',
    context: selectPaths('/cac:AccountingCustomerParty'),
    fatal: { 'IS-R-004': requireKennitala('cac:Party'), 'IS-R-005': requireStreetAndPostalCode('cac:Party') },
  },
];

function hasIcelandicSeller(document: UblDocument): boolean {
  return getExactAddressCountry(document, SELLER) === 'IS';
}

function requireKennitala(partyPath: string): Test {
  return (element) => getAttributes(element, `${partyPath}/${LEGAL_ID}`, 'schemeID').includes(KENNITALA_SCHEME);
}

function requireStreetAndPostalCode(partyPath: string): Test {
  return requireAll(`${partyPath}/cac:PostalAddress/cbc:StreetName`, `${partyPath}/cac:PostalAddress/cbc:PostalZone`);
}

function requireAccountNumber(meansCode: string): Test {
  return (root) => {
    const matchingMeans = findAll(root, 'cac:PaymentMeans').filter((means) =>
      hasValue(means, 'cbc:PaymentMeansCode', meansCode),
    );
    const accountNumber = getSingle(matchingMeans.flatMap((means) => getTexts(means, PAYEE_ACCOUNT_ID))) ?? '';
    return matchingMeans.length === 0 || countCharacters(normalizeSpace(accountNumber)) === ACCOUNT_NUMBER_LENGTH;
  };
}

/** The final due date (eindagi) is the ID of a supporting document with this description. */
function findFinalDueDateReferences(root: XmlElement): XmlElement[] {
  return findAll(root, 'cac:AdditionalDocumentReference').filter((reference) =>
    hasValue(reference, 'cbc:DocumentDescription', 'EINDAGI'),
  );
}

function getFinalDueDate(root: XmlElement): string {
  return getSingle(findFinalDueDateReferences(root).flatMap((reference) => getTexts(reference, 'cbc:ID'))) ?? '';
}
