import type { XmlElement } from '../../../xml/xml-element.js';
import { requireText, selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { findAll, getText, hasValue } from '../../ubl-query.js';
import { normalizeSpace } from '../../values/text.js';
import { startsWithGreekTaxNumber } from '../check-digits.js';
import { getSellerTaxCountry, getTaxCountry } from '../party-countries.js';
import { BUYER, COUNTRY_CODE, PARTY_NAME, SELLER, TAX_REPRESENTATIVE } from '../paths.js';
import { findCompanyIds, findExactVatSchemes, findTaxSchemes, getTaxSchemeId } from '../tax-schemes.js';

const GREEK_COUNTRY_CODES = ['GR', 'EL'];
const GREEK_VAT_SCHEME = '9933';
const DOCUMENT_TYPES = ['1.1', '1.6', '2.1', '2.4', '5.1', '5.2'];
const DATE_SEGMENT_PATTERN = /^(?:0?[1-9]|[12]\d|3[01])[-\\/ ]?(?:0?[1-9]|1[0-2])[-\\/ ]?(?:19|20)\d\d/;

/** The descriptions of the supporting documents that carry the tax authority's registration number and the URL. */
const MARK_DESCRIPTION = '##M.AR.K##';
const URL_DESCRIPTION = '##INVOICE|URL##';

export const GREEK_RULES: RuleGroup[] = [
  // The invoice number is `tax number|date|branch|document type|series|serial number`.
  {
    appliesTo: hasGreekSeller,
    context: selectPaths('/cbc:ID'),
    fatal: {
      'GR-R-001-1': ({ text }) => text.split('|').length === 6,
      'GR-R-001-2': requireSegment(0, isSellerTaxNumber),
      'GR-R-001-3': requireSegment(1, isIssueDate),
      'GR-R-001-4': requireSegment(2, (branch) => /^(?:\+?\d+|-0+)$/.test(normalizeSpace(branch))),
      'GR-R-001-5': requireSegment(3, (documentType) => DOCUMENT_TYPES.includes(documentType)),
      'GR-R-001-6': requireSegment(4, (series) => series !== ''),
      'GR-R-001-7': requireSegment(5, (serialNumber) => serialNumber !== ''),
    },
  },
  {
    appliesTo: hasGreekSeller,
    context: selectPaths(SELLER),
    fatal: { 'GR-R-002': hasName },
    warning: { 'GR-S-011': hasOneGreekVatNumber },
  },
  {
    appliesTo: hasGreekSeller,
    context: selectPaths(`${SELLER}/cac:PartyTaxScheme/cbc:CompanyID`),
    where: ({ parent }) => getTaxSchemeId(parent) === 'VAT',
    fatal: { 'GR-R-003': isGreekVatNumber },
  },
  {
    appliesTo: hasSellerInGreece,
    context: selectRoot,
    fatal: {
      'GR-R-004-1': (root) => countSupportingDocuments(root, MARK_DESCRIPTION) === 1,
      'GR-R-008-2': (root) => countSupportingDocuments(root, URL_DESCRIPTION) <= 1,
    },
    warning: { 'GR-S-008-1': (root) => countSupportingDocuments(root, URL_DESCRIPTION) === 1 },
  },
  {
    appliesTo: hasSellerInGreece,
    context: selectPaths('cac:AdditionalDocumentReference/cbc:ID'),
    where: ({ parent }) => hasValue(parent, 'cbc:DocumentDescription', MARK_DESCRIPTION),
    fatal: { 'GR-R-004-2': ({ text }) => /^[1-9]/.test(text) },
  },
  {
    appliesTo: hasGreekSeller,
    context: selectPaths('cac:AdditionalDocumentReference'),
    where: (reference) => hasValue(reference, 'cbc:DocumentDescription', URL_DESCRIPTION),
    fatal: { 'GR-R-008-3': requireText('cac:Attachment/cac:ExternalReference/cbc:URI') },
  },
  { appliesTo: hasGreekSeller, context: selectPaths(BUYER), fatal: { 'GR-R-005': hasName } },
  {
    appliesTo: isSellerRegisteredInGreece,
    context: selectPaths(`${SELLER}/cbc:EndpointID`),
    fatal: { 'GR-R-009': isGreekEndpoint },
  },
  { appliesTo: isGreekTrade, context: selectPaths(BUYER), fatal: { 'GR-R-006': hasOneGreekVatNumber } },
  { appliesTo: isGreekTrade, context: selectPaths(`${BUYER}/cbc:EndpointID`), fatal: { 'GR-R-010': isGreekEndpoint } },
];

function hasGreekSeller(document: UblDocument): boolean {
  return GREEK_COUNTRY_CODES.includes(getSellerTaxCountry(document));
}

/** Ignores the tax representative and, in every release, a seller with several VAT identifiers. */
function isSellerRegisteredInGreece(document: UblDocument): boolean {
  const vatSchemeCount = document.findAll(`/${SELLER}`).flatMap(findExactVatSchemes).length;
  return vatSchemeCount <= 1 && GREEK_COUNTRY_CODES.includes(getTaxCountry(document, SELLER));
}

function hasSellerInGreece(document: UblDocument): boolean {
  return hasGreekSeller(document) && hasValue(document.root, `${SELLER}/cac:PostalAddress/${COUNTRY_CODE}`, 'GR');
}

function isGreekTrade(document: UblDocument): boolean {
  return hasGreekSeller(document) && GREEK_COUNTRY_CODES.includes(getTaxCountry(document, BUYER));
}

function requireSegment(index: number, isValid: (segment: string, root: XmlElement) => boolean): Test {
  return ({ text }, { root }) => isValid(text.split('|')[index] ?? '', root);
}

function isSellerTaxNumber(segment: string, root: XmlElement): boolean {
  const schemes = [SELLER, TAX_REPRESENTATIVE].flatMap((path) => findAll(root, path)).flatMap(findExactVatSchemes);
  return (
    startsWithGreekTaxNumber(segment) &&
    schemes.some((scheme) => getText(scheme, 'cbc:CompanyID').slice(2, 11) === segment)
  );
}

function isIssueDate(segment: string, root: XmlElement): boolean {
  const segmentParts = segment.split('/').slice(0, 3);
  const issueDateParts = getText(root, 'cbc:IssueDate').split('-').slice(0, 3).reverse();
  return (
    DATE_SEGMENT_PATTERN.test(segment) &&
    segmentParts.length === 3 &&
    segmentParts.every((part, index) => part === issueDateParts[index])
  );
}

function hasName(party: XmlElement): boolean {
  return getText(party, PARTY_NAME) !== '';
}

function isGreekVatNumber({ text }: XmlElement): boolean {
  return text.startsWith('EL') && startsWithGreekTaxNumber(text.slice(2));
}

function hasOneGreekVatNumber(party: XmlElement): boolean {
  const vatNumbers = findCompanyIds(findTaxSchemes(party, 'VAT'));
  return vatNumbers.length === 1 && vatNumbers.every(isGreekVatNumber);
}

function isGreekEndpoint({ attributes, text }: XmlElement): boolean {
  return attributes.get('schemeID') === GREEK_VAT_SCHEME && startsWithGreekTaxNumber(text);
}

function countSupportingDocuments(root: XmlElement, description: string): number {
  return findAll(root, 'cac:AdditionalDocumentReference').filter((reference) =>
    hasValue(reference, 'cbc:DocumentDescription', description),
  ).length;
}
