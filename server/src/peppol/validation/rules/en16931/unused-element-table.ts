// The elements that UBL allows and EN 16931 does not use. The rules UBL-CR-001 to UBL-CR-682 number them
// in schema order, so one row covers a run of consecutive rule numbers.
import {
  BUYER,
  DELIVERY_ADDRESS,
  ITEM_TAX_CATEGORY,
  PRECEDING_INVOICE,
  SELLER,
  TAX_REPRESENTATIVE,
  VAT_BREAKDOWN,
} from '../paths.js';

/** `childPaths` is separated by whitespace, and its nth entry is rule number `firstRuleNumber + n`. */
export type UnusedElementRun = readonly [firstRuleNumber: number, parentPath: string, childPaths: string];

const REFERENCE_METADATA = 'cbc:XPath cbc:LanguageID cbc:LocaleCode cbc:VersionID cbc:DocumentStatusCode';
const REFERENCE_ORIGIN = 'cac:ValidityPeriod cac:IssuerParty cac:ResultOfVerification';
const REFERENCE_CONTENT = `cbc:DocumentType ${REFERENCE_METADATA} cbc:DocumentDescription cac:Attachment ${REFERENCE_ORIGIN}`;
const REFERENCE_ISSUE = 'cbc:CopyIndicator cbc:UUID cbc:IssueDate cbc:IssueTime';
const REFERENCE = `${REFERENCE_ISSUE} cbc:DocumentTypeCode ${REFERENCE_CONTENT}`;

const PARTY_MARKS = 'cbc:MarkCareIndicator cbc:MarkAttentionIndicator cbc:WebsiteURI cbc:LogoReferenceID';
const PARTY_RELATIONS = 'cac:Person cac:AgentParty cac:ServiceProviderParty cac:PowerOfAttorney cac:FinancialAccount';
const ADDRESS = `cbc:ID cbc:AddressTypeCode cbc:AddressFormatCode cbc:Postbox cbc:Floor cbc:Room cbc:BlockName
  cbc:BuildingName cbc:BuildingNumber cbc:InhouseMail cbc:Department cbc:MarkAttention cbc:MarkCare
  cbc:PlotIdentification cbc:CitySubdivisionName cbc:CountrySubentityCode cbc:Region cbc:District cbc:TimezoneOffset
  cac:Country/cbc:Name cac:LocationCoordinate`;
const CONTACT = 'cbc:ID cbc:Telefax cbc:Note cac:OtherCommunication';
const LEGAL_REGISTRATION = 'cbc:RegistrationDate cbc:RegistrationExpirationDate cbc:CompanyLegalFormCode';
const LEGAL_STRUCTURE = `cbc:SoleProprietorshipIndicator cbc:CompanyLiquidationStatusCode cbc:CorporateStockAmount
  cbc:FullyPaidSharesIndicator cac:RegistrationAddress cac:CorporateRegistrationScheme cac:HeadOfficeParty
  cac:ShareholderParty`;

const TAX_SCHEME = `cac:TaxScheme/cbc:Name cac:TaxScheme/cbc:TaxTypeCode cac:TaxScheme/cbc:CurrencyCode
  cac:TaxScheme/cac:JurisdictionRegionAddress`;
const PARTY_TAX_SCHEME = `cbc:RegistrationName cbc:TaxLevelCode cbc:ExemptionReasonCode cbc:ExemptionReason
  cac:RegistrationAddress ${TAX_SCHEME}`;
const TAX_PER_UNIT = 'cbc:BaseUnitMeasure cbc:PerUnitAmount';
const TAX_TIER = 'cbc:TierRange cbc:TierRatePercent';
const TAX_CATEGORY = `cbc:Name ${TAX_PER_UNIT} cbc:TaxExemptionReasonCode cbc:TaxExemptionReason ${TAX_TIER} ${TAX_SCHEME}`;

const ACCOUNT = 'cbc:AliasName cbc:AccountTypeCode cbc:AccountFormatCode cbc:CurrencyCode cbc:PaymentNote';
const ALLOWANCE_ACCOUNTING = `cbc:PrepaidIndicator cbc:SequenceNumeric cbc:AccountingCostCode cbc:AccountingCost
  cbc:PerUnitAmount`;
const ALLOWANCE_REASON = 'cbc:AllowanceChargeReasonCode cbc:AllowanceChargeReason cbc:MultiplierFactorNumeric';
const ALLOWANCE_SETTLEMENT = 'cac:TaxTotal cac:PaymentMeans';
const PERIOD_TIMES = 'cbc:StartTime cbc:EndTime cbc:DurationMeasure';
const ITEM_ID = 'cbc:ExtendedID cbc:BarcodeSymbologyID cac:PhysicalAttribute cac:MeasurementDimension cac:IssuerParty';

/** Parent paths are relative to the root element. */
export const UNUSED_IN_DOCUMENT: readonly UnusedElementRun[] = [
  [1, '', 'ext:UBLExtensions'],
  [3, '', 'cbc:ProfileExecutionID cbc:CopyIndicator cbc:UUID cbc:IssueTime cbc:PricingCurrencyCode'],
  [8, '', 'cbc:PaymentCurrencyCode cbc:PaymentAlternativeCurrencyCode cbc:AccountingCostCode cbc:LineCountNumeric'],
  [12, 'cac:InvoicePeriod', `${PERIOD_TIMES} cbc:Description`],
  [16, 'cac:OrderReference', `${REFERENCE_ISSUE} cbc:CustomerReference cbc:OrderTypeCode cac:DocumentReference`],
  [23, PRECEDING_INVOICE, `cbc:CopyIndicator cbc:UUID cbc:IssueTime cbc:DocumentTypeCode ${REFERENCE_CONTENT}`],
  [38, 'cac:BillingReference', 'cac:SelfBilledInvoiceDocumentReference cac:CreditNoteDocumentReference'],
  [40, 'cac:BillingReference', 'cac:SelfBilledCreditNoteDocumentReference cac:DebitNoteDocumentReference'],
  [42, 'cac:BillingReference', 'cac:ReminderDocumentReference cac:AdditionalDocumentReference'],
  [44, 'cac:BillingReference', 'cac:BillingReferenceLine'],
  [45, 'cac:DespatchDocumentReference', REFERENCE],
  [61, 'cac:ReceiptDocumentReference', REFERENCE],
  [77, '', 'cac:StatementDocumentReference'],
  [78, 'cac:OriginatorDocumentReference', REFERENCE],
  [94, 'cac:ContractDocumentReference', REFERENCE],
  [110, 'cac:AdditionalDocumentReference', `${REFERENCE_ISSUE} cbc:DocumentType ${REFERENCE_METADATA}`],
  [
    121,
    'cac:AdditionalDocumentReference/cac:Attachment/cac:ExternalReference',
    `cbc:DocumentHash cbc:HashAlgorithmMethod cbc:ExpiryDate cbc:ExpiryTime cbc:MimeCode cbc:FormatCode
    cbc:EncodingCode cbc:CharacterSetCode cbc:FileName cbc:Description`,
  ],
  [131, 'cac:AdditionalDocumentReference', REFERENCE_ORIGIN],
  [134, 'cac:ProjectReference', 'cbc:UUID cbc:IssueDate cac:WorkPhaseReference'],
  [137, '', 'cac:Signature'],

  [138, 'cac:AccountingSupplierParty', 'cbc:CustomerAssignedAccountID cbc:AdditionalAccountID'],
  [140, 'cac:AccountingSupplierParty', 'cbc:DataSendingCapability'],
  [141, SELLER, `${PARTY_MARKS} cbc:IndustryClassificationCode cac:Language`],
  [147, `${SELLER}/cac:PostalAddress`, ADDRESS],
  [168, SELLER, 'cac:PhysicalLocation'],
  [169, `${SELLER}/cac:PartyTaxScheme`, PARTY_TAX_SCHEME],
  [178, `${SELLER}/cac:PartyLegalEntity`, `${LEGAL_REGISTRATION} ${LEGAL_STRUCTURE}`],
  [189, `${SELLER}/cac:Contact`, CONTACT],
  [193, SELLER, PARTY_RELATIONS],
  [198, 'cac:AccountingSupplierParty', 'cac:DespatchContact cac:AccountingContact cac:SellerContact'],

  [201, 'cac:AccountingCustomerParty', 'cbc:CustomerAssignedAccountID cbc:SupplierAssignedAccountID'],
  [203, 'cac:AccountingCustomerParty', 'cbc:AdditionalAccountID'],
  [204, BUYER, `${PARTY_MARKS} cbc:IndustryClassificationCode cac:Language`],
  [210, `${BUYER}/cac:PostalAddress`, ADDRESS],
  [231, BUYER, 'cac:PhysicalLocation'],
  [232, `${BUYER}/cac:PartyTaxScheme`, PARTY_TAX_SCHEME],
  [241, `${BUYER}/cac:PartyLegalEntity`, `${LEGAL_REGISTRATION} cbc:CompanyLegalForm ${LEGAL_STRUCTURE}`],
  [253, `${BUYER}/cac:Contact`, CONTACT],
  [257, BUYER, PARTY_RELATIONS],
  [262, 'cac:AccountingCustomerParty', 'cac:DeliveryContact cac:AccountingContact cac:BuyerContact'],

  [265, 'cac:PayeeParty', `${PARTY_MARKS} cbc:EndpointID cbc:IndustryClassificationCode cac:Language`],
  [272, 'cac:PayeeParty', 'cac:PostalAddress cac:PhysicalLocation cac:PartyTaxScheme'],
  [275, 'cac:PayeeParty/cac:PartyLegalEntity', `cbc:RegistrationName ${LEGAL_REGISTRATION} cbc:CompanyLegalForm`],
  [280, 'cac:PayeeParty/cac:PartyLegalEntity', LEGAL_STRUCTURE],
  [288, 'cac:PayeeParty', `cac:Contact ${PARTY_RELATIONS}`],
  [294, '', 'cac:BuyerCustomerParty cac:SellerSupplierParty'],

  [296, TAX_REPRESENTATIVE, `${PARTY_MARKS} cbc:EndpointID cbc:IndustryClassificationCode`],
  [302, TAX_REPRESENTATIVE, 'cac:PartyIdentification cac:Language'],
  [304, `${TAX_REPRESENTATIVE}/cac:PostalAddress`, ADDRESS],
  [325, TAX_REPRESENTATIVE, 'cac:PhysicalLocation'],
  [326, `${TAX_REPRESENTATIVE}/cac:PartyTaxScheme`, PARTY_TAX_SCHEME],
  [335, TAX_REPRESENTATIVE, `cac:PartyLegalEntity cac:Contact ${PARTY_RELATIONS}`],

  [342, 'cac:Delivery', 'cbc:ID cbc:Quantity cbc:MinimumQuantity cbc:MaximumQuantity cbc:ActualDeliveryTime'],
  [347, 'cac:Delivery', 'cbc:LatestDeliveryDate cbc:LatestDeliveryTime cbc:ReleaseID cbc:TrackingID'],
  [
    351,
    'cac:Delivery/cac:DeliveryLocation',
    `cbc:Description cbc:Conditions cbc:CountrySubentity cbc:CountrySubentityCode cbc:LocationTypeCode
    cbc:InformationURI cbc:Name cac:ValidityPeriod`,
  ],
  [359, DELIVERY_ADDRESS, ADDRESS],
  [380, 'cac:Delivery/cac:DeliveryLocation', 'cac:SubsidiaryLocation cac:LocationCoordinate'],
  [382, 'cac:Delivery', 'cac:AlternativeDeliveryLocation cac:RequestedDeliveryPeriod cac:EstimatedDeliveryPeriod'],
  [385, 'cac:Delivery', 'cac:CarrierParty'],
  [
    386,
    'cac:Delivery/cac:DeliveryParty',
    `${PARTY_MARKS} cbc:EndpointID cbc:IndustryClassificationCode cac:PartyIdentification cac:Language
    cac:PostalAddress cac:PhysicalLocation cac:PartyTaxScheme cac:PartyLegalEntity cac:Contact ${PARTY_RELATIONS}`,
  ],
  [404, 'cac:Delivery', 'cac:NotifyParty cac:Despatch cac:DeliveryTerms cac:MinimumDeliveryUnit'],
  [408, 'cac:Delivery', 'cac:MaximumDeliveryUnit cac:Shipment'],
  [410, '', 'cac:DeliveryTerms'],

  [411, 'cac:PaymentMeans', 'cbc:ID'],
  [413, 'cac:PaymentMeans', 'cbc:PaymentChannelCode cbc:InstructionID'],
  [
    415,
    'cac:PaymentMeans/cac:CardAccount',
    `cbc:CardTypeCode cbc:ValidityStartDate cbc:ExpiryDate cbc:IssuerID cbc:IssueNumberID cbc:CV2ID cbc:CardChipCode
    cbc:ChipApplicationID`,
  ],
  [424, 'cac:PaymentMeans/cac:PayeeFinancialAccount', ACCOUNT],
  [
    429,
    'cac:PaymentMeans/cac:PayeeFinancialAccount/cac:FinancialInstitutionBranch',
    'cbc:Name cac:FinancialInstitution/cbc:Name cac:FinancialInstitution/cac:Address cac:Address',
  ],
  [433, 'cac:PaymentMeans', 'cac:PayeeFinancialAccount/cac:Country cac:CreditAccount'],
  [435, 'cac:PaymentMeans/cac:PaymentMandate', 'cbc:MandateTypeCode cbc:MaximumPaymentInstructionsNumeric'],
  [437, 'cac:PaymentMeans/cac:PaymentMandate', 'cbc:MaximumPaidAmount cbc:SignatureID cac:PayerParty'],
  [440, 'cac:PaymentMeans/cac:PaymentMandate/cac:PayerFinancialAccount', `cbc:Name ${ACCOUNT}`],
  [446, 'cac:PaymentMeans/cac:PaymentMandate/cac:PayerFinancialAccount', 'cac:FinancialInstitutionBranch cac:Country'],
  [448, 'cac:PaymentMeans/cac:PaymentMandate', 'cac:ValidityPeriod cac:PaymentReversalPeriod cac:Clause'],
  [451, 'cac:PaymentMeans', 'cac:TradeFinancing'],
  [
    452,
    'cac:PaymentTerms',
    `cbc:ID cbc:PaymentMeansID cbc:PrepaidPaymentReferenceID cbc:ReferenceEventCode cbc:SettlementDiscountPercent
    cbc:PenaltySurchargePercent cbc:PaymentPercent cbc:Amount cbc:SettlementDiscountAmount cbc:PenaltyAmount
    cbc:PaymentTermsDetailsURI cbc:PaymentDueDate cbc:InstallmentDueDate cbc:InvoicingPartyReference
    cac:SettlementPeriod cac:PenaltyPeriod cac:ExchangeRate cac:ValidityPeriod`,
  ],
  [470, '', 'cac:PrepaidPayment'],

  [471, 'cac:AllowanceCharge', `cbc:ID ${ALLOWANCE_ACCOUNTING}`],
  [477, 'cac:AllowanceCharge/cac:TaxCategory', TAX_CATEGORY],
  [488, 'cac:AllowanceCharge', ALLOWANCE_SETTLEMENT],
  [490, '', 'cac:TaxExchangeRate cac:PricingExchangeRate cac:PaymentExchangeRate cac:PaymentAlternativeExchangeRate'],
  [494, 'cac:TaxTotal', 'cbc:RoundingAmount cbc:TaxEvidenceIndicator cbc:TaxIncludedIndicator'],
  [497, VAT_BREAKDOWN, 'cbc:CalculationSequenceNumeric cbc:TransactionCurrencyTaxAmount cbc:Percent'],
  [500, VAT_BREAKDOWN, `${TAX_PER_UNIT} ${TAX_TIER}`],
  [504, `${VAT_BREAKDOWN}/cac:TaxCategory`, `cbc:Name ${TAX_PER_UNIT} ${TAX_TIER} ${TAX_SCHEME}`],
  [513, '', 'cac:WithholdingTaxTotal cac:LegalMonetaryTotal/cbc:PayableAlternativeAmount'],
  [681, '', 'cac:PaymentMeans/cbc:InstructionNote cac:Delivery/cac:DeliveryAddress'],
];

/** Parent paths are relative to a line. */
export const UNUSED_IN_LINES: readonly UnusedElementRun[] = [
  [515, '', 'cbc:UUID cbc:TaxPointDate cbc:AccountingCostCode cbc:PaymentPurposeCode cbc:FreeOfChargeIndicator'],
  [520, 'cac:InvoicePeriod', `${PERIOD_TIMES} cbc:DescriptionCode cbc:Description`],
  [525, 'cac:OrderLineReference', 'cbc:SalesOrderLineID cbc:UUID cbc:LineStatusCode cac:OrderReference'],
  [529, '', 'cac:DespatchLineReference cac:ReceiptLineReference cac:BillingReference'],
  [532, 'cac:DocumentReference', REFERENCE_ISSUE],
  [537, 'cac:DocumentReference', REFERENCE_CONTENT],
  [548, '', 'cac:PricingReference cac:OriginatorParty cac:Delivery cac:PaymentTerms'],
  [552, 'cac:AllowanceCharge', `cbc:ID ${ALLOWANCE_ACCOUNTING} cac:TaxCategory ${ALLOWANCE_SETTLEMENT}`],
  [561, '', 'cac:TaxTotal cac:WithholdingTaxTotal'],
  [563, 'cac:Item', 'cbc:PackQuantity cbc:PackSizeNumeric cbc:CatalogueIndicator cbc:HazardousRiskIndicator'],
  [567, 'cac:Item', 'cbc:AdditionalInformation cbc:Keyword cbc:BrandName cbc:ModelName'],
  [571, 'cac:Item/cac:BuyersItemIdentification', ITEM_ID],
  [576, 'cac:Item/cac:SellersItemIdentification', ITEM_ID],
  [581, 'cac:Item', 'cac:ManufacturersItemIdentification'],
  [582, 'cac:Item/cac:StandardItemIdentification', ITEM_ID],
  [587, 'cac:Item', 'cac:CatalogueItemIdentification cac:AdditionalItemIdentification cac:CatalogueDocumentReference'],
  [590, 'cac:Item', 'cac:ItemSpecificationDocumentReference cac:OriginCountry/cbc:Name'],
  [592, 'cac:Item/cac:CommodityClassification', 'cbc:NatureCode cbc:CargoTypeCode cbc:CommodityCode'],
  [595, 'cac:Item', 'cac:TransactionConditions cac:HazardousItem'],
  [597, ITEM_TAX_CATEGORY, TAX_CATEGORY],
  [
    608,
    'cac:Item/cac:AdditionalItemProperty',
    `cbc:ID cbc:NameCode cbc:TestMethod cbc:ValueQuantity cbc:ValueQualifier cbc:ImportanceCode cbc:ListValue
    cac:UsabilityPeriod cac:ItemPropertyGroup cac:RangeDimension cac:ItemPropertyRange`,
  ],
  [619, 'cac:Item', 'cac:ManufacturerParty cac:InformationContentProviderParty cac:OriginAddress cac:ItemInstance'],
  [623, 'cac:Item', 'cac:Certificate cac:Dimension'],
  [625, 'cac:Price', 'cbc:PriceChangeReason cbc:PriceTypeCode cbc:PriceType cbc:OrderableUnitFactorRate'],
  // The schema has these two in the cac namespace, but the official rules look in cbc.
  [629, 'cac:Price', 'cbc:ValidityPeriod cbc:PriceList'],
  [632, 'cac:Price/cac:AllowanceCharge', `cbc:ID ${ALLOWANCE_REASON} ${ALLOWANCE_ACCOUNTING} cac:TaxCategory`],
  [642, 'cac:Price/cac:AllowanceCharge', ALLOWANCE_SETTLEMENT],
  [644, '', 'cac:Price/cac:PricingExchangeRate cac:DeliveryTerms cac:SubInvoiceLine cac:ItemPriceExtension'],
];

/** Parent paths match at any depth. */
export const UNUSED_ANYWHERE: readonly UnusedElementRun[] = [
  [664, '', 'cac:FinancialInstitution'],
  [669, 'cac:Price/cac:AllowanceCharge', ALLOWANCE_REASON],
  [680, 'cac:PaymentMeans', 'cac:PayerFinancialAccount'],
];
