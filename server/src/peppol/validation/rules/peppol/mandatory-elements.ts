// Since 3.1.0: elements that must occur exactly once in each of their parents.
import { requireExactlyOne, selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import {
  BUYER,
  COUNTRY_CODE,
  DELIVERY_ADDRESS,
  ITEM_CLASSIFICATION,
  ITEM_TAX_CATEGORY,
  LEGAL_ID,
  PAYEE_ACCOUNT_ID,
  PAYEE_BANK_ID,
  PAYER_ACCOUNT_ID,
  PRECEDING_INVOICE,
  REGISTRATION_NAME,
  SELLER,
  TAX_REPRESENTATIVE,
  VAT_BREAKDOWN,
} from '../paths.js';

/** The rule for number 210 is PEPPOL-EN16931-R210. Null means that the document type has no such rule. */
type Row = readonly [path: string, invoiceRuleNumber: number | null, creditNoteRuleNumber: number | null];

const SCHEME_ID = 'cac:TaxScheme/cbc:ID';

const DOCUMENT_ROWS: readonly Row[] = [
  ['cbc:CustomizationID', 273, 206],
  ['cbc:ProfileID', 276, 208],
  ['cbc:InvoiceTypeCode', 275, null],
  ['cbc:CreditNoteTypeCode', null, 205],
  ['cbc:DocumentCurrencyCode', 274, 207],
  [PRECEDING_INVOICE, 235, 166],
  ['cac:AdditionalDocumentReference/cac:Attachment/cac:ExternalReference/cbc:URI', 230, 161],

  [SELLER, 220, 151],
  [`${SELLER}/cbc:EndpointID`, 229, 160],
  [`${SELLER}/cac:PostalAddress`, 225, 156],
  [`${SELLER}/cac:PostalAddress/cac:Country`, 227, 158],
  [`${SELLER}/cac:PostalAddress/${COUNTRY_CODE}`, 228, 159],
  [`${SELLER}/cac:PartyTaxScheme/cbc:CompanyID`, 224, 155],
  [`${SELLER}/cac:PartyTaxScheme/${SCHEME_ID}`, 223, 154],
  [`${SELLER}/cac:PartyLegalEntity`, 221, 152],
  [`${SELLER}/${REGISTRATION_NAME}`, 222, 153],

  [BUYER, 210, 141],
  [`${BUYER}/cbc:EndpointID`, 219, 150],
  [`${BUYER}/cac:PostalAddress`, 215, 146],
  [`${BUYER}/cac:PostalAddress/cac:Country`, 217, 148],
  [`${BUYER}/cac:PostalAddress/${COUNTRY_CODE}`, 218, 149],
  [`${BUYER}/cac:PartyTaxScheme/cbc:CompanyID`, 214, 145],
  [`${BUYER}/cac:PartyTaxScheme/${SCHEME_ID}`, 213, 144],
  [`${BUYER}/cac:PartyLegalEntity`, 211, 142],
  [`${BUYER}/${REGISTRATION_NAME}`, 212, 143],

  ['cac:PayeeParty/cac:PartyName', 256, 188],
  [`cac:PayeeParty/${LEGAL_ID}`, 255, 187],

  [`${TAX_REPRESENTATIVE}/cac:PartyName`, 261, 193],
  [`${TAX_REPRESENTATIVE}/cac:PostalAddress`, 265, 197],
  [`${TAX_REPRESENTATIVE}/cac:PostalAddress/cac:Country`, 267, 199],
  [`${TAX_REPRESENTATIVE}/cac:PostalAddress/${COUNTRY_CODE}`, 268, 200],
  [`${TAX_REPRESENTATIVE}/cac:PartyTaxScheme`, 262, 194],
  [`${TAX_REPRESENTATIVE}/cac:PartyTaxScheme/cbc:CompanyID`, 264, 196],
  [`${TAX_REPRESENTATIVE}/cac:PartyTaxScheme/${SCHEME_ID}`, 263, 195],

  [`${DELIVERY_ADDRESS}/cac:Country`, 237, 181],
  [`${DELIVERY_ADDRESS}/${COUNTRY_CODE}`, 238, 182],
  ['cac:Delivery/cac:DeliveryParty/cac:PartyName', 239, 183],

  [`cac:PaymentMeans/${PAYEE_ACCOUNT_ID}`, 258, 190],
  [`cac:PaymentMeans/${PAYEE_BANK_ID}`, 257, 189],
  [`cac:PaymentMeans/${PAYER_ACCOUNT_ID}`, 259, 191],
  ['cac:PaymentTerms/cbc:Note', 260, 192],

  ['cac:AllowanceCharge/cac:TaxCategory', 231, 162],
  ['cac:AllowanceCharge/cac:TaxCategory/cbc:ID', 234, 165],
  [`cac:AllowanceCharge/cac:TaxCategory/${SCHEME_ID}`, 233, 164],
  [`${VAT_BREAKDOWN}/cbc:TaxableAmount`, 272, 204],
  [`${VAT_BREAKDOWN}/cac:TaxCategory/cbc:ID`, 271, 203],
  [`${VAT_BREAKDOWN}/cac:TaxCategory/${SCHEME_ID}`, 270, 202],
  ['cac:LegalMonetaryTotal/cbc:LineExtensionAmount', 252, 184],
  ['cac:LegalMonetaryTotal/cbc:TaxExclusiveAmount', 253, 185],
  ['cac:LegalMonetaryTotal/cbc:TaxInclusiveAmount', 254, 186],
];

/** Paths are relative to a line. */
const LINE_ROWS: readonly Row[] = [
  ['cbc:InvoicedQuantity', 250, null],
  ['cbc:CreditedQuantity', null, 178],
  ['cbc:LineExtensionAmount', null, 179],
  ['cac:DocumentReference/cbc:DocumentTypeCode', 240, 167],
  ['cac:Item', null, 168],
  ['cac:Item/cbc:Name', 248, 176],
  ['cac:Item/cac:OriginCountry/cbc:IdentificationCode', 247, 175],
  [ITEM_CLASSIFICATION, 246, 174],
  [ITEM_TAX_CATEGORY, 242, 170],
  [`${ITEM_TAX_CATEGORY}/cbc:ID`, 245, 173],
  [`${ITEM_TAX_CATEGORY}/${SCHEME_ID}`, 244, 172],
  ['cac:Item/cac:AdditionalItemProperty/cbc:Value', 241, 169],
  ['cac:Price', 249, 177],
];

export const MANDATORY_ELEMENT_RULES: RuleGroup[] = [
  ...DOCUMENT_ROWS.flatMap(([path, invoiceRuleNumber, creditNoteRuleNumber]) => [
    ...createRule(invoiceRuleNumber, `/${path}`, { isCreditNote: false }),
    ...createRule(creditNoteRuleNumber, `/${path}`, { isCreditNote: true }),
  ]),
  ...LINE_ROWS.flatMap(([path, invoiceRuleNumber, creditNoteRuleNumber]) => [
    ...createRule(invoiceRuleNumber, `/cac:InvoiceLine/${path}`, { isCreditNote: false }),
    ...createRule(creditNoteRuleNumber, `/cac:CreditNoteLine/${path}`, { isCreditNote: true }),
  ]),
];

function createRule(ruleNumber: number | null, path: string, { isCreditNote }: { isCreditNote: boolean }): RuleGroup[] {
  if (ruleNumber === null) return [];
  const slashIndex = path.lastIndexOf('/');
  return [
    {
      appliesTo: (document) => document.isCreditNote === isCreditNote,
      context: slashIndex === 0 ? selectRoot : selectPaths(path.slice(0, slashIndex)),
      fatal: { [`PEPPOL-EN16931-R${ruleNumber}`]: requireExactlyOne(path.slice(slashIndex + 1)) },
    },
  ];
}
