export const SELLER = 'cac:AccountingSupplierParty/cac:Party';
export const BUYER = 'cac:AccountingCustomerParty/cac:Party';
export const TAX_REPRESENTATIVE = 'cac:TaxRepresentativeParty';
export const COUNTRY_CODE = 'cac:Country/cbc:IdentificationCode';
export const LEGAL_ID = 'cac:PartyLegalEntity/cbc:CompanyID';
export const REGISTRATION_NAME = 'cac:PartyLegalEntity/cbc:RegistrationName';
export const PARTY_NAME = 'cac:PartyName/cbc:Name';
export const PARTY_ID = 'cac:PartyIdentification/cbc:ID';
export const PAYEE_ACCOUNT_ID = 'cac:PayeeFinancialAccount/cbc:ID';
export const PAYEE_BANK_ID = 'cac:PayeeFinancialAccount/cac:FinancialInstitutionBranch/cbc:ID';
export const PAYER_ACCOUNT_ID = 'cac:PaymentMandate/cac:PayerFinancialAccount/cbc:ID';
export const DELIVERY_ADDRESS = 'cac:Delivery/cac:DeliveryLocation/cac:Address';
export const VAT_BREAKDOWN = 'cac:TaxTotal/cac:TaxSubtotal';
export const ITEM_TAX_CATEGORY = 'cac:Item/cac:ClassifiedTaxCategory';
export const ITEM_CLASSIFICATION = 'cac:Item/cac:CommodityClassification/cbc:ItemClassificationCode';
export const PRECEDING_INVOICE = 'cac:BillingReference/cac:InvoiceDocumentReference';
export const QUANTITY_PATHS = ['cbc:InvoicedQuantity', 'cbc:CreditedQuantity'];
export const LINE_PATHS = ['cac:InvoiceLine', 'cac:CreditNoteLine'];
export const TYPE_CODE_PATHS = ['cbc:InvoiceTypeCode', 'cbc:CreditNoteTypeCode'];

/** The amounts that must be in the document currency. The VAT total may also be in the accounting currency. */
export const DOCUMENT_CURRENCY_AMOUNTS = [
  'cbc:Amount',
  'cbc:BaseAmount',
  'cbc:PriceAmount',
  'cbc:TaxableAmount',
  'cbc:LineExtensionAmount',
  'cbc:TaxExclusiveAmount',
  'cbc:TaxInclusiveAmount',
  'cbc:AllowanceTotalAmount',
  'cbc:ChargeTotalAmount',
  'cbc:PrepaidAmount',
  'cbc:PayableRoundingAmount',
  'cbc:PayableAmount',
];
