import Big from 'big.js';
import { UBL_NAMESPACES } from '../src/peppol/xml/ubl-namespaces.js';

export interface PartyOptions {
  name: string;
  /** `scheme:identifier`. The identifier is also the DIČ. */
  peppolId: string;
  ico: string;
  street: string;
  city: string;
  postalCode: string;
}

export interface LineOptions {
  name?: string;
  description?: string;
  quantity?: number;
  unitCode?: string;
  unitPriceCents?: number;
  /** A percentage. 0 gives the zero-rated category, so that the total equals the sum of the lines. */
  vatRate?: number;
}

interface AttachmentOptions {
  fileName: string;
  mimeType: string;
  content: Uint8Array | string;
}

/** `null` omits an element. */
export interface InvoiceXmlOptions {
  documentType?: 'invoice' | 'credit_note';
  typeCode?: string;
  number?: string;
  issueDate?: string;
  dueDate?: string | null;
  currency?: string;
  note?: string;
  supplier?: Partial<PartyOptions>;
  buyer?: Partial<PartyOptions>;
  payeeName?: string;
  /** Without an IBAN, a credit transfer has no PaymentMeans element. */
  iban?: string | null;
  /** The PaymentID, which may also be another payment reference. */
  variableSymbol?: string | null;
  paymentMeansCode?: string;
  referencedInvoice?: { number: string; issueDate?: string };
  lines?: LineOptions[];
  prepaidCents?: number;
  attachments?: AttachmentOptions[];
}

const DEFAULT_SUPPLIER: PartyOptions = {
  name: 'Pražiareň Tri Zrnká s.r.o.',
  peppolId: '0245:2120000102',
  ico: '99000105',
  street: 'Zrnková 14',
  city: 'Trnava',
  postalCode: '917 01',
};

const DEFAULT_BUYER: PartyOptions = {
  name: 'Kaviareň Pod Lipou s.r.o.',
  peppolId: '0245:2120000014',
  ico: '99000016',
  street: 'Lipová 7',
  city: 'Bratislava',
  postalCode: '811 02',
};

const DEFAULT_LINE = { name: 'Zrnková káva, 1 kg', quantity: 1, unitCode: 'C62', unitPriceCents: 10_000, vatRate: 23 };

const DIRECT_DEBIT_CODES = ['49', '59'];
const CREDIT_TRANSFER_CODES = ['30', '58'];
const SELF_BILLING_TYPE_CODES = ['389', '261'];
const VAT_SCHEME = cac('TaxScheme', cbc('ID', 'VAT'));

type Line = LineOptions & typeof DEFAULT_LINE & { netCents: number };

/** Builds a Peppol BIS Billing 3.0 document with consistent totals. By default it is an invoice for 123.00 EUR. */
export function buildInvoiceXml(options: InvoiceXmlOptions = {}): string {
  const { number = '20270001', issueDate = '2027-01-12', dueDate = '2027-01-26', currency = 'EUR' } = options;
  const isCreditNote = options.documentType === 'credit_note';
  const rootName = isCreditNote ? 'CreditNote' : 'Invoice';
  const namespaceUri = isCreditNote ? UBL_NAMESPACES.creditNote : UBL_NAMESPACES.invoice;
  const typeCode = options.typeCode ?? (isCreditNote ? '381' : '380');
  const profile = SELF_BILLING_TYPE_CODES.includes(typeCode) ? 'selfbilling' : 'billing';
  const lines = (options.lines ?? [{}]).map(resolveLine);

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<${rootName} xmlns="${namespaceUri}" xmlns:cac="${UBL_NAMESPACES.cac}" xmlns:cbc="${UBL_NAMESPACES.cbc}">`,
    cbc('CustomizationID', `urn:cen.eu:en16931:2017#compliant#urn:fdc:peppol.eu:2017:poacc:${profile}:3.0`),
    cbc('ProfileID', `urn:fdc:peppol.eu:2017:poacc:${profile}:01:1.0`),
    cbc('ID', number),
    cbc('IssueDate', issueDate),
    cbc('DueDate', isCreditNote ? null : dueDate),
    cbc(`${rootName}TypeCode`, typeCode),
    cbc('Note', options.note),
    cbc('DocumentCurrencyCode', currency),
    cbc('BuyerReference', 'Prevádzka'),
    buildBillingReference(options.referencedInvoice),
    ...(options.attachments ?? []).map(buildAttachment),
    cac('AccountingSupplierParty', buildParty({ ...DEFAULT_SUPPLIER, ...options.supplier })),
    cac('AccountingCustomerParty', buildParty({ ...DEFAULT_BUYER, ...options.buyer })),
    cac('PayeeParty', cac('PartyName', cbc('Name', options.payeeName))),
    buildPaymentMeans(options, isCreditNote ? dueDate : null),
    cac('PaymentTerms', cbc('Note', dueDate === null || isCreditNote ? 'Podľa zmluvy' : null)),
    buildTotals(lines, currency, options.prepaidCents),
    ...lines.map((line, index) => buildLine(line, index, rootName, currency)),
    `</${rootName}>`,
  ]
    .filter(Boolean)
    .join('\n');
}

function resolveLine(options: LineOptions): Line {
  const line = { ...DEFAULT_LINE, ...options };
  return { ...line, netCents: new Big(line.unitPriceCents).times(line.quantity).round().toNumber() };
}

function buildBillingReference(reference: InvoiceXmlOptions['referencedInvoice']): string {
  const children = [cbc('ID', reference?.number), cbc('IssueDate', reference?.issueDate)];
  return cac('BillingReference', cac('InvoiceDocumentReference', ...children));
}

function buildAttachment({ fileName, mimeType, content }: AttachmentOptions, index: number): string {
  const base64 = Buffer.from(content).toString('base64');
  const binaryObject = cbc('EmbeddedDocumentBinaryObject', base64, { mimeCode: mimeType, filename: fileName });
  return cac('AdditionalDocumentReference', cbc('ID', `ATT-${index + 1}`), cac('Attachment', binaryObject));
}

function buildParty({ name, peppolId, ico, street, city, postalCode }: PartyOptions): string {
  const [schemeID = '', dic] = peppolId.split(':');
  const country = cac('Country', cbc('IdentificationCode', 'SK'));
  return cac(
    'Party',
    cbc('EndpointID', dic, { schemeID }),
    cac('PostalAddress', cbc('StreetName', street), cbc('CityName', city), cbc('PostalZone', postalCode), country),
    cac('PartyTaxScheme', cbc('CompanyID', `SK${dic}`), VAT_SCHEME),
    cac('PartyLegalEntity', cbc('RegistrationName', name), cbc('CompanyID', ico, { schemeID: '0158' })),
  );
}

function buildPaymentMeans(options: InvoiceXmlOptions, dueDate: string | null): string {
  const { paymentMeansCode = '58', iban = 'SK6999990000002710000004', variableSymbol = '7700120001' } = options;
  if (iban === null && CREDIT_TRANSFER_CODES.includes(paymentMeansCode)) return '';
  return cac(
    'PaymentMeans',
    cbc('PaymentMeansCode', paymentMeansCode),
    cbc('PaymentDueDate', dueDate),
    cbc('PaymentID', variableSymbol),
    cac('PayeeFinancialAccount', cbc('ID', iban)),
    cac('PaymentMandate', cbc('ID', DIRECT_DEBIT_CODES.includes(paymentMeansCode) ? 'MND-0001' : null)),
  );
}

function buildTotals(lines: Line[], currency: string, prepaidCents = 0): string {
  const subtotals = [...new Set(lines.map((line) => line.vatRate))].map((vatRate) => {
    const taxableCents = sumNetCents(lines.filter((line) => line.vatRate === vatRate));
    return { vatRate, taxableCents, vatCents: new Big(taxableCents).times(vatRate).div(100).round().toNumber() };
  });
  const netCents = sumNetCents(lines);
  const vatCents = subtotals.reduce((sum, subtotal) => sum + subtotal.vatCents, 0);
  const subtotalElements = subtotals.map((subtotal) =>
    cac(
      'TaxSubtotal',
      buildAmount('TaxableAmount', subtotal.taxableCents, currency),
      buildAmount('TaxAmount', subtotal.vatCents, currency),
      buildVatCategory('TaxCategory', subtotal.vatRate),
    ),
  );
  const monetaryTotal = cac(
    'LegalMonetaryTotal',
    buildAmount('LineExtensionAmount', netCents, currency),
    buildAmount('TaxExclusiveAmount', netCents, currency),
    buildAmount('TaxInclusiveAmount', netCents + vatCents, currency),
    prepaidCents === 0 ? '' : buildAmount('PrepaidAmount', prepaidCents, currency),
    buildAmount('PayableAmount', netCents + vatCents - prepaidCents, currency),
  );
  return cac('TaxTotal', buildAmount('TaxAmount', vatCents, currency), ...subtotalElements) + monetaryTotal;
}

function sumNetCents(lines: Line[]): number {
  return lines.reduce((sum, line) => sum + line.netCents, 0);
}

function buildLine(line: Line, index: number, rootName: string, currency: string): string {
  const quantityName = rootName === 'Invoice' ? 'InvoicedQuantity' : 'CreditedQuantity';
  const vatCategory = buildVatCategory('ClassifiedTaxCategory', line.vatRate);
  return cac(
    `${rootName}Line`,
    cbc('ID', String(index + 1)),
    cbc(quantityName, String(line.quantity), { unitCode: line.unitCode }),
    buildAmount('LineExtensionAmount', line.netCents, currency),
    cac('Item', cbc('Description', line.description), cbc('Name', line.name), vatCategory),
    cac('Price', buildAmount('PriceAmount', line.unitPriceCents, currency)),
  );
}

function buildVatCategory(name: string, vatRate: number): string {
  return cac(name, cbc('ID', vatRate === 0 ? 'Z' : 'S'), cbc('Percent', String(vatRate)), VAT_SCHEME);
}

function buildAmount(name: string, amountCents: number, currencyID: string): string {
  return cbc(name, new Big(amountCents).div(100).toFixed(2), { currencyID });
}

/** Returns an aggregate element, or nothing if all `children` are empty. */
function cac(name: string, ...children: string[]): string {
  const content = children.join('');
  return content === '' ? '' : `<cac:${name}>${content}</cac:${name}>`;
}

/** Returns a basic element, or nothing if `text` is absent. */
function cbc(name: string, text: string | null | undefined, attributes: Record<string, string> = {}): string {
  if (text === null || text === undefined) return '';
  const attributeText = Object.entries(attributes).map(([key, value]) => ` ${key}="${escapeXml(value)}"`);
  return `<cbc:${name}${attributeText.join('')}>${escapeXml(text)}</cbc:${name}>`;
}

function escapeXml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}
