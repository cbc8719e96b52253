import type { XmlElement } from '../../../xml/xml-element.js';
import { requireAll, requireAnyText, selectPaths, selectRoot } from '../../rule-builders.js';
import type { Flag, RuleGroup } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import {
  findAll,
  getAttributes,
  getNormalizedText,
  getText,
  getTexts,
  hasElement,
  hasNonBlankElement,
} from '../../ubl-query.js';
import { isDomestic } from '../party-countries.js';
import {
  BUYER,
  DELIVERY_ADDRESS,
  ITEM_TAX_CATEGORY,
  LINE_PATHS,
  PRECEDING_INVOICE,
  SELLER,
  TAX_REPRESENTATIVE,
  TYPE_CODE_PATHS,
  VAT_BREAKDOWN,
} from '../paths.js';
import { GERMAN_PAYMENT_RULES } from './germany-payment.js';

const TYPE_CODES = ['326', '380', '381', '384', '389', '875', '876', '877'];
const CORRECTED_INVOICE_TYPE_CODE = '384';
const CATEGORIES_REQUIRING_TAX_ID = ['S', 'Z', 'E', 'AE', 'K', 'G', 'L', 'M'];
const EMAIL_PATTERN = /^[^@ ]+@(?:[^@. ]+\.)+[^@. ]+$/;
const THREE_DIGITS_PATTERN = /^(?:\D*\d){3}/;

const hasCity = requireAnyText('cbc:CityName');
const hasPostalCode = requireAnyText('cbc:PostalZone');

const GROUPS: RuleGroup[] = [
  {
    context: selectRoot,
    fatal: {
      'DE-R-015': requireAnyText('cbc:BuyerReference'),
      'DE-R-016': (root) => !requiresTaxId(root) || hasTaxId(root),
      'DE-R-022': hasDistinctFileNames,
    },
    warning: {
      'DE-R-017': (root) => getTypeCodes(root).some((code) => TYPE_CODES.includes(code)),
      'DE-R-026': (root) =>
        !getTypeCodes(root).includes(CORRECTED_INVOICE_TYPE_CODE) || hasElement(root, PRECEDING_INVOICE),
    },
  },
  { context: selectPaths('/cac:AccountingSupplierParty'), fatal: { 'DE-R-002': requireAll('cac:Party/cac:Contact') } },
  { context: selectPaths(`/${SELLER}/cac:PostalAddress`), fatal: { 'DE-R-003': hasCity, 'DE-R-004': hasPostalCode } },
  {
    context: selectPaths(`/${SELLER}/cac:Contact`),
    fatal: {
      'DE-R-005': requireAnyText('cbc:Name'),
      'DE-R-006': requireAnyText('cbc:Telephone'),
      'DE-R-007': requireAnyText('cbc:ElectronicMail'),
    },
    warning: {
      'DE-R-027': (contact) => THREE_DIGITS_PATTERN.test(getText(contact, 'cbc:Telephone')),
      'DE-R-028': (contact) => EMAIL_PATTERN.test(getNormalizedText(contact, 'cbc:ElectronicMail')),
    },
  },
  { context: selectPaths(`/${BUYER}/cac:PostalAddress`), fatal: { 'DE-R-008': hasCity, 'DE-R-009': hasPostalCode } },
  { context: selectPaths(`/${DELIVERY_ADDRESS}`), fatal: { 'DE-R-010': hasCity, 'DE-R-011': hasPostalCode } },
  { context: selectPaths(`/${VAT_BREAKDOWN}`), fatal: { 'DE-R-014': requireAnyText('cac:TaxCategory/cbc:Percent') } },
  createGermanUrlRule('warning', getText),
  ...GERMAN_PAYMENT_RULES,
];

export const GERMAN_RULES: RuleGroup[] = GROUPS.map((group) => ({ ...group, appliesTo: isGermanTrade }));

/** An external document's location must be an absolute URL. `readUri` decides whether it is trimmed first. */
export function createGermanUrlRule(flag: Flag, readUri: (reference: XmlElement, path: string) => string): RuleGroup {
  return {
    appliesTo: isGermanTrade,
    context: selectPaths('/cac:AdditionalDocumentReference/cac:Attachment/cac:ExternalReference'),
    [flag]: { 'DE-R-T02': (reference: XmlElement) => /^[a-zA-Z][a-zA-Z\d+.-]+:/.test(readUri(reference, 'cbc:URI')) },
  };
}

function isGermanTrade(document: UblDocument): boolean {
  return isDomestic(document, 'DE');
}

function getTypeCodes(root: XmlElement): string[] {
  return TYPE_CODE_PATHS.map((path) => getNormalizedText(root, path));
}

function requiresTaxId(root: XmlElement): boolean {
  const allowanceCodes = findAll(root, 'cac:AllowanceCharge')
    .filter((element) => getTexts(element, 'cbc:ChargeIndicator').some((text) => text === 'true' || text === 'false'))
    .flatMap((element) => getTexts(element, 'cac:TaxCategory/cbc:ID'));
  const lineCodes = LINE_PATHS.flatMap((linePath) => getTexts(root, `${linePath}/${ITEM_TAX_CATEGORY}/cbc:ID`));
  return [...allowanceCodes, ...lineCodes].some((code) => CATEGORIES_REQUIRING_TAX_ID.includes(code));
}

function hasTaxId(root: XmlElement): boolean {
  return hasElement(root, TAX_REPRESENTATIVE) || hasNonBlankElement(root, `${SELLER}/cac:PartyTaxScheme/cbc:CompanyID`);
}

/** Only a name shared between two supporting documents counts as a duplicate. */
function hasDistinctFileNames(root: XmlElement): boolean {
  const fileNames = findAll(root, 'cac:AdditionalDocumentReference').flatMap((reference) => [
    ...new Set(getAttributes(reference, 'cac:Attachment/cbc:EmbeddedDocumentBinaryObject', 'filename')),
  ]);
  return new Set(fileNames).size === fileNames.length;
}
