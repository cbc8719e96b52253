// Attributes that UBL allows and EN 16931 does not use. Each rule is reported once per document.
import { selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { PAYEE_ACCOUNT_ID, PAYEE_BANK_ID, PAYER_ACCOUNT_ID } from '../paths.js';

export const UNUSED_ATTRIBUTE_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    warning: {
      'UBL-CR-648': forbidAt('/cbc:CustomizationID', 'schemeID'),
      'UBL-CR-649': forbidAt('/cbc:ProfileID', 'schemeID'),
      'UBL-CR-650': forbidAt('/cbc:ID', 'schemeID'),
      'UBL-CR-651': forbidAt('/cbc:SalesOrderID', 'schemeID'),
      'UBL-CR-652': forbidAt('cac:PartyTaxScheme/cbc:CompanyID', 'schemeID'),
      'UBL-CR-653': forbidAt('/cac:PaymentMeans/cbc:PaymentID', 'schemeID'),
      'UBL-CR-654': forbidAt(`/cac:PaymentMeans/${PAYEE_ACCOUNT_ID}`, 'schemeID'),
      'UBL-CR-655': forbidAt(`/cac:PaymentMeans/${PAYEE_BANK_ID}`, 'schemeID'),
      'UBL-CR-656': forbidAt('/cbc:InvoiceTypeCode', 'listID'),
      'UBL-CR-657': forbidAt('/cbc:DocumentCurrencyCode', 'listID'),
      'UBL-CR-658': forbidAt('/cbc:TaxCurrencyCode', 'listID'),
      'UBL-CR-659': forbidAt('/cac:AdditionalDocumentReference/cbc:DocumentTypeCode', 'listID'),
      'UBL-CR-660': forbidAt('cac:Country/cbc:IdentificationCode', 'listID'),
      'UBL-CR-661': forbidAt('/cac:PaymentMeans/cbc:PaymentMeansCode', 'listID'),
      'UBL-CR-662': forbidAt('cbc:AllowanceChargeReasonCode', 'listID'),
      'UBL-CR-663': forbidEverywhere('unitCodeListID'),
      'UBL-CR-667': forbidAt('cac:BuyersItemIdentification/cbc:ID', 'schemeID'),
      'UBL-CR-668': forbidAt('cac:SellersItemIdentification/cbc:ID', 'schemeID'),
      'UBL-CR-672': forbidAt('/cbc:CreditNoteTypeCode', 'listID'),
      'UBL-CR-674': forbidAt('cbc:PrimaryAccountNumberID', 'schemeID'),
      'UBL-CR-675': forbidAt('cac:CardAccount/cbc:NetworkID', 'schemeID'),
      'UBL-CR-676': forbidAt('cac:PaymentMandate/cbc:ID', 'schemeID'),
      'UBL-CR-677': forbidAt(PAYER_ACCOUNT_ID, 'schemeID'),
      'UBL-CR-678': forbidAt('cac:TaxCategory/cbc:ID', 'schemeID'),
      'UBL-CR-679': forbidAt('cac:ClassifiedTaxCategory/cbc:ID', 'schemeID'),
      'UBL-DT-08': forbidEverywhere('schemeName'),
      'UBL-DT-09': forbidEverywhere('schemeAgencyName'),
      'UBL-DT-10': forbidEverywhere('schemeDataURI'),
      'UBL-DT-11': forbidEverywhere('schemeURI'),
      'UBL-DT-12': forbidEverywhere('format'),
      'UBL-DT-13': forbidEverywhere('unitCodeListIdentifier'),
      'UBL-DT-14': forbidEverywhere('unitCodeListAgencyIdentifier'),
      'UBL-DT-15': forbidEverywhere('unitCodeListAgencyName'),
      'UBL-DT-16': forbidEverywhere('listAgencyName'),
      'UBL-DT-17': forbidEverywhere('listName'),
      'UBL-DT-18': (_root, document) =>
        document.countAttributes('name') === countAt(document, 'cbc:PaymentMeansCode', 'name'),
      'UBL-DT-19': forbidEverywhere('languageID'),
      'UBL-DT-20': forbidEverywhere('listURI'),
      'UBL-DT-21': forbidEverywhere('listSchemeURI'),
      'UBL-DT-22': forbidEverywhere('languageLocaleID'),
      'UBL-DT-23': forbidEverywhere('uri'),
      'UBL-DT-24': forbidEverywhere('currencyCodeListVersionID'),
      'UBL-DT-25': forbidEverywhere('characterSetCode'),
      'UBL-DT-26': forbidEverywhere('encodingCode'),
      'UBL-DT-27': forbidEverywhere('schemeAgencyID'),
      'UBL-DT-28': forbidEverywhere('listAgencyID'),
    },
  },
];

function countAt(document: UblDocument, path: string, attributeName: string): number {
  return document.findAll(path).filter(({ attributes }) => attributes.has(attributeName)).length;
}

function forbidAt(path: string, attributeName: string): Test {
  return (_root, document) => countAt(document, path, attributeName) === 0;
}

function forbidEverywhere(attributeName: string): Test {
  return (_root, document) => document.countAttributes(attributeName) === 0;
}
