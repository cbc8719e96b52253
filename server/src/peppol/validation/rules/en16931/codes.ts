import type { XmlElement } from '../../../xml/xml-element.js';
import { type CodeList, joinCodes } from '../../code-lists/code-list.js';
import { COUNTRY_CODES } from '../../code-lists/countries.js';
import {
  ALLOWANCE_REASON_CODES,
  CHARGE_REASON_CODES,
  CREDIT_NOTE_TYPE_CODES,
  INVOICE_TYPE_CODES,
  ITEM_CLASSIFICATION_SCHEMES,
  MIME_TYPES,
  PAYMENT_MEANS_CODES,
  TAX_POINT_CODES,
  VAT_CATEGORY_CODES,
} from '../../code-lists/document-codes.js';
import { OBJECT_IDENTIFIER_SCHEMES } from '../../code-lists/object-identifier-schemes.js';
import { UNIT_CODES } from '../../code-lists/units.js';
import {
  allowAttributeCodes,
  allowCodes,
  allowExactAttributeCodes,
  requireAttribute,
  selectPaths,
} from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import { getNormalizedAttribute, hasAncestor, isAggregate } from '../../ubl-query.js';
import { normalizeSpace } from '../../values/text.js';
import { isAllowance, isCharge } from '../charge-indicator.js';
import {
  COUNTRY_CODE,
  DOCUMENT_CURRENCY_AMOUNTS,
  LEGAL_ID,
  PARTY_ID,
  QUANTITY_PATHS,
  TYPE_CODE_PATHS,
} from '../paths.js';
import { isInvoicedObjectReference } from './document-references.js';

/** The lists that differ between releases. */
export interface ReleaseCodeLists {
  readonly currencies: CodeList;
  readonly organizationSchemes: CodeList;
  readonly endpointSchemes: CodeList;
  readonly exemptionReasons: CodeList;
  readonly noteSubjects: CodeList;
}

const NOTE_SUBJECT_PATTERN = /^[^#]*#([^#]{3})#/u;

const selectReasonCodes = selectPaths('cac:AllowanceCharge/cbc:AllowanceChargeReasonCode');
const hasScheme = requireAttribute('schemeID');

export function createCodeRules(lists: ReleaseCodeLists): RuleGroup[] {
  const isOrganizationScheme = allowAttributeCodes('schemeID', lists.organizationSchemes);
  return [
    { context: selectPaths(...TYPE_CODE_PATHS), fatal: { 'BR-CL-01': isDocumentTypeCode } },
    {
      context: selectPaths(...DOCUMENT_CURRENCY_AMOUNTS, 'cbc:TaxAmount'),
      fatal: { 'BR-CL-03': allowAttributeCodes('currencyID', lists.currencies) },
    },
    { context: selectPaths('cbc:DocumentCurrencyCode'), fatal: { 'BR-CL-04': allowCodes(lists.currencies) } },
    { context: selectPaths('cbc:TaxCurrencyCode'), fatal: { 'BR-CL-05': allowCodes(lists.currencies) } },
    {
      context: selectPaths('cac:InvoicePeriod/cbc:DescriptionCode'),
      fatal: { 'BR-CL-06': allowCodes(TAX_POINT_CODES) },
    },
    {
      context: selectPaths('cac:AdditionalDocumentReference/cbc:ID', 'cac:DocumentReference/cbc:ID'),
      where: ({ attributes, parent }) => attributes.has('schemeID') && isInvoicedObjectReference(parent),
      fatal: { 'BR-CL-07': allowAttributeCodes('schemeID', OBJECT_IDENTIFIER_SCHEMES) },
    },
    { context: selectPaths('/cbc:Note'), fatal: { 'BR-CL-08': allowNoteSubjects(lists.noteSubjects) } },
    {
      context: selectPaths(PARTY_ID),
      where: hasScheme,
      fatal: { 'BR-CL-10': (id, document) => isOrganizationScheme(id, document) || isCreditorId(id) },
    },
    { context: selectPaths(LEGAL_ID), where: hasScheme, fatal: { 'BR-CL-11': isOrganizationScheme } },
    {
      context: selectPaths('cac:CommodityClassification/cbc:ItemClassificationCode'),
      where: requireAttribute('listID'),
      fatal: { 'BR-CL-13': allowAttributeCodes('listID', ITEM_CLASSIFICATION_SCHEMES) },
    },
    { context: selectPaths(COUNTRY_CODE), fatal: { 'BR-CL-14': allowCodes(COUNTRY_CODES) } },
    {
      context: selectPaths('cac:OriginCountry/cbc:IdentificationCode'),
      fatal: { 'BR-CL-15': allowCodes(COUNTRY_CODES) },
    },
    {
      context: selectPaths('cac:PaymentMeans/cbc:PaymentMeansCode'),
      fatal: { 'BR-CL-16': allowCodes(PAYMENT_MEANS_CODES) },
    },
    { context: selectPaths('cac:TaxCategory/cbc:ID'), fatal: { 'BR-CL-17': allowCodes(VAT_CATEGORY_CODES) } },
    { context: selectPaths('cac:ClassifiedTaxCategory/cbc:ID'), fatal: { 'BR-CL-18': allowCodes(VAT_CATEGORY_CODES) } },
    {
      context: selectReasonCodes,
      where: ({ parent }) => isAllowance(parent),
      fatal: { 'BR-CL-19': allowCodes(ALLOWANCE_REASON_CODES) },
    },
    {
      context: selectReasonCodes,
      where: ({ parent }) => isCharge(parent),
      fatal: { 'BR-CL-20': allowCodes(CHARGE_REASON_CODES) },
    },
    {
      context: selectPaths('cac:StandardItemIdentification/cbc:ID'),
      where: hasScheme,
      fatal: { 'BR-CL-21': isOrganizationScheme },
    },
    {
      context: selectPaths('cbc:TaxExemptionReasonCode'),
      fatal: { 'BR-CL-22': ({ text }) => lists.exemptionReasons.has(normalizeSpace(text).toUpperCase()) },
    },
    {
      context: selectPaths(...QUANTITY_PATHS, 'cbc:BaseQuantity'),
      where: requireAttribute('unitCode'),
      fatal: { 'BR-CL-23': allowAttributeCodes('unitCode', UNIT_CODES) },
    },
    {
      context: selectPaths('cbc:EmbeddedDocumentBinaryObject'),
      where: requireAttribute('mimeCode'),
      fatal: { 'BR-CL-24': allowExactAttributeCodes('mimeCode', MIME_TYPES) },
    },
    {
      context: selectPaths('cbc:EndpointID'),
      where: hasScheme,
      fatal: { 'BR-CL-25': allowAttributeCodes('schemeID', lists.endpointSchemes) },
    },
    {
      context: selectPaths('cac:DeliveryLocation/cbc:ID'),
      where: hasScheme,
      fatal: { 'BR-CL-26': isOrganizationScheme },
    },
  ];
}

function isDocumentTypeCode({ name, text }: XmlElement): boolean {
  return (name === 'InvoiceTypeCode' ? INVOICE_TYPE_CODES : CREDIT_NOTE_TYPE_CODES).has(normalizeSpace(text));
}

/** Only the seller and the payee may have a SEPA creditor identifier. */
function isCreditorId(id: XmlElement): boolean {
  return (
    getNormalizedAttribute(id, 'schemeID') === 'SEPA' &&
    hasAncestor(id, (party) => isAggregate(party, 'AccountingSupplierParty') || isAggregate(party, 'PayeeParty'))
  );
}

/** A note may state its subject as `#AAI#`. */
function allowNoteSubjects(subjects: CodeList): Test {
  const joinedSubjects = joinCodes(subjects);
  return ({ text }) => joinedSubjects.includes(NOTE_SUBJECT_PATTERN.exec(text)?.[1] ?? '');
}
