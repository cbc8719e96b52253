// UBL allows many elements to repeat that EN 16931 allows once.
import type { XmlElement } from '../../../xml/xml-element.js';
import {
  allowAtMostOne,
  requireAll,
  requireExactlyOne,
  selectLines,
  selectPaths,
  selectRoot,
} from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import { countElements, findAll, getAttributes, getText, getTexts } from '../../ubl-query.js';
import {
  BUYER,
  ITEM_TAX_CATEGORY,
  LEGAL_ID,
  PARTY_ID,
  PARTY_NAME,
  REGISTRATION_NAME,
  SELLER,
  TAX_REPRESENTATIVE,
} from '../paths.js';
import { findCompanyIds } from '../tax-schemes.js';
import { isAllowance, isCharge } from '../charge-indicator.js';
import { isInvoicedObjectReference } from './document-references.js';

export const CARDINALITY_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    fatal: {
      'UBL-SR-01': allowAtMostOne('cac:ContractDocumentReference/cbc:ID'),
      'UBL-SR-02': allowAtMostOne('cac:ReceiptDocumentReference/cbc:ID'),
      'UBL-SR-03': allowAtMostOne('cac:DespatchDocumentReference/cbc:ID'),
      'UBL-SR-04': (root) => findInvoicedObjectIds(root).length <= 1,
      'UBL-SR-05': allowAtMostOne('cac:PaymentTerms/cbc:Note'),
      'UBL-SR-08': allowAtMostOne('cac:InvoicePeriod'),
      'UBL-SR-09': allowAtMostOne(`${SELLER}/${REGISTRATION_NAME}`),
      'UBL-SR-10': allowAtMostOne(`${SELLER}/${PARTY_NAME}`),
      'UBL-SR-11': allowAtMostOne(`${SELLER}/${LEGAL_ID}`),
      'UBL-SR-12': allowAtMostOneTaxId(SELLER, (schemeId) => schemeId === 'VAT'),
      'UBL-SR-13': allowAtMostOneTaxId(SELLER, (schemeId) => schemeId !== 'VAT'),
      'UBL-SR-14': allowAtMostOne(`${SELLER}/cac:PartyLegalEntity/cbc:CompanyLegalForm`),
      'UBL-SR-15': allowAtMostOne(`${BUYER}/${REGISTRATION_NAME}`),
      'UBL-SR-16': allowAtMostOne(`${BUYER}/${PARTY_ID}`),
      'UBL-SR-17': allowAtMostOne(`${BUYER}/${LEGAL_ID}`),
      'UBL-SR-18': allowAtMostOneTaxId(BUYER, (schemeId) => schemeId === 'VAT'),
      'UBL-SR-24': allowAtMostOne('cac:Delivery'),
      'UBL-SR-29': (_root, document) => document.findAll(PARTY_ID).filter(isSepaCreditorId).length <= 1,
      'UBL-SR-39': allowAtMostOne('cac:ProjectReference/cbc:ID'),
      'UBL-SR-40': allowAtMostOne(`${BUYER}/${PARTY_NAME}`),
      'UBL-SR-44': allowOneDistinctValue('cbc:PaymentID'),
      'UBL-SR-45': allowAtMostOne('cac:PaymentMeans/cbc:PaymentDueDate'),
      'UBL-SR-46': (root) => getAttributes(root, 'cac:PaymentMeans/cbc:PaymentMeansCode', 'name').length <= 1,
      'UBL-SR-47': allowOneDistinctValue('cbc:PaymentMeansCode'),
      'UBL-SR-49': allowAtMostOne('cac:InvoicePeriod/cbc:DescriptionCode'),
      'UBL-SR-54': allowAtMostOne('cac:PaymentMeans/cac:CardAccount'),
      'UBL-SR-55': allowAtMostOne('cac:PaymentMeans/cac:PaymentMandate'),
      'UBL-SR-56': allowAtMostOne('cac:OriginatorDocumentReference/cbc:ID'),
    },
  },
  {
    context: selectLines,
    fatal: {
      'UBL-SR-34': allowAtMostOne('cbc:Note'),
      'UBL-SR-35': allowAtMostOne('cac:OrderLineReference/cbc:LineID'),
      'UBL-SR-36': allowAtMostOne('cac:InvoicePeriod'),
      'UBL-SR-37': allowAtMostOne('cac:Price/cac:AllowanceCharge/cbc:Amount'),
      'UBL-SR-48': requireExactlyOne(ITEM_TAX_CATEGORY),
      'UBL-SR-50': allowAtMostOne('cac:Item/cbc:Description'),
      'UBL-SR-52': allowAtMostOne('cac:DocumentReference'),
    },
  },
  {
    context: selectPaths('cac:PayeeParty'),
    fatal: {
      'UBL-SR-19': (payee) => countElements(payee, PARTY_NAME) <= 1 && differsFromSeller(payee),
      'UBL-SR-20': (payee) =>
        findAll(payee, PARTY_ID).filter((id) => !isSepaCreditorId(id)).length <= 1 && differsFromSeller(payee),
      'UBL-SR-21': (payee) => countElements(payee, LEGAL_ID) <= 1 && differsFromSeller(payee),
    },
  },
  {
    context: selectPaths('cac:PaymentMeans'),
    fatal: {
      'UBL-SR-26': allowAtMostOne('cbc:PaymentID'),
      'UBL-SR-27': allowAtMostOne('cbc:PaymentMeansCode'),
      'UBL-SR-28': allowAtMostOne('cac:PaymentMandate/cbc:ID'),
    },
  },
  {
    context: selectPaths(TAX_REPRESENTATIVE),
    fatal: { 'UBL-SR-22': allowAtMostOne(PARTY_NAME), 'UBL-SR-23': allowAtMostOne('cac:PartyTaxScheme/cbc:CompanyID') },
  },
  { context: selectPaths('cac:Delivery'), fatal: { 'UBL-SR-25': allowAtMostOne(`cac:DeliveryParty/${PARTY_NAME}`) } },
  {
    context: selectPaths('cac:AllowanceCharge'),
    where: isAllowance,
    fatal: { 'UBL-SR-30': allowAtMostOne('cbc:AllowanceChargeReason') },
  },
  {
    context: selectPaths('cac:AllowanceCharge'),
    where: isCharge,
    fatal: { 'UBL-SR-31': allowAtMostOne('cbc:AllowanceChargeReason') },
  },
  {
    context: selectPaths('cac:TaxSubtotal'),
    fatal: { 'UBL-SR-32': allowAtMostOne('cac:TaxCategory/cbc:TaxExemptionReason') },
  },
  {
    context: selectPaths(SELLER),
    fatal: { 'UBL-SR-42': (seller) => countElements(seller, 'cac:PartyTaxScheme') <= 2 },
  },
  {
    context: selectPaths('cac:PostalAddress', 'cac:Address'),
    fatal: { 'UBL-SR-51': allowAtMostOne('cac:AddressLine') },
  },
  {
    context: selectPaths('cac:PartyTaxScheme'),
    fatal: { 'UBL-SR-53': requireAll('cac:TaxScheme/cbc:ID', 'cbc:CompanyID') },
  },
];

function findInvoicedObjectIds(root: XmlElement): XmlElement[] {
  return findAll(root, 'cac:AdditionalDocumentReference')
    .filter(isInvoicedObjectReference)
    .flatMap((reference) => findAll(reference, 'cbc:ID'));
}

/** `isCounted` receives the scheme ID in upper case and untrimmed. */
function allowAtMostOneTaxId(partyPath: string, isCounted: (schemeId: string) => boolean): Test {
  return (root) => {
    const countedSchemes = findAll(root, `${partyPath}/cac:PartyTaxScheme`).filter((partyTaxScheme) =>
      findAll(partyTaxScheme, 'cac:TaxScheme').some((scheme) => isCounted(getText(scheme, 'cbc:ID').toUpperCase())),
    );
    return findCompanyIds(countedSchemes).length <= 1;
  };
}

function allowOneDistinctValue(path: string): Test {
  return (_root, document) => new Set(document.findAll(path).map(({ text }) => text)).size <= 1;
}

function isSepaCreditorId({ attributes }: XmlElement): boolean {
  return attributes.get('schemeID')?.toUpperCase() === 'SEPA';
}

/** False if either name is missing. */
function differsFromSeller(payee: XmlElement): boolean {
  const payeeNames = getTexts(payee, PARTY_NAME);
  const sellerNames = getTexts(payee.parent, `${SELLER}/${REGISTRATION_NAME}`);
  return payeeNames.length > 0 && sellerNames.length > 0 && new Set([...payeeNames, ...sellerNames]).size > 1;
}
