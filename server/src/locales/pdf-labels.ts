import type { Payment } from '../peppol/ubl/document-fields.js';
import type { PaymentDisabledReason } from '../peppol/ubl/inspection.js';
import type { LocalizedText } from './language.js';

// A PDF is stored once and forwarded to other people, so it shows both languages.
export const PDF_LABELS = {
  invoice: { sk: 'Faktúra', en: 'Invoice' },
  creditNote: { sk: 'Dobropis', en: 'Credit note' },
  selfBilledInvoice: { sk: 'Samofaktúra', en: 'Self-billed invoice' },
  selfBilledCreditNote: { sk: 'Dobropis k samofaktúre', en: 'Self-billed credit note' },
  selfBilledNotice: { sk: 'Vyhotovenie faktúry odberateľom', en: 'Self-billing' },
  number: { sk: 'Číslo', en: 'Number' },

  supplier: { sk: 'Dodávateľ', en: 'Supplier' },
  buyer: { sk: 'Odberateľ', en: 'Customer' },
  ico: { sk: 'IČO', en: 'Company ID' },
  dic: { sk: 'DIČ', en: 'Tax ID' },
  vatId: { sk: 'IČ DPH', en: 'VAT ID' },
  peppolId: { sk: 'Peppol ID', en: 'Peppol ID' },

  issueDate: { sk: 'Dátum vyhotovenia', en: 'Issue date' },
  deliveryDate: { sk: 'Dátum dodania', en: 'Delivery date' },
  taxPointDate: { sk: 'Daňová povinnosť', en: 'Tax point' },
  dueDate: { sk: 'Dátum splatnosti', en: 'Due date' },
  period: { sk: 'Obdobie', en: 'Period' },
  paymentMethod: { sk: 'Forma úhrady', en: 'Payment' },
  referencedInvoice: { sk: 'K faktúre', en: 'Refers to invoice' },
  orderNumber: { sk: 'Objednávka', en: 'Order' },
  salesOrderNumber: { sk: 'Zákazka', en: 'Sales order' },
  contractNumber: { sk: 'Zmluva', en: 'Contract' },
  despatchNumber: { sk: 'Dodací list', en: 'Delivery note' },
  projectNumber: { sk: 'Projekt', en: 'Project' },
  buyerReference: { sk: 'Vaša značka', en: 'Your reference' },

  payable: { sk: 'Suma na úhradu', en: 'Amount due' },
  credited: { sk: 'Suma dobropisu', en: 'Credit total' },
  iban: { sk: 'IBAN', en: 'IBAN' },
  bic: { sk: 'BIC', en: 'BIC' },
  payee: { sk: 'Príjemca', en: 'Payee' },
  variableSymbol: { sk: 'Variabilný symbol', en: 'Variable symbol' },
  specificSymbol: { sk: 'Špecifický symbol', en: 'Specific symbol' },
  constantSymbol: { sk: 'Konštantný symbol', en: 'Constant symbol' },
  paymentReference: { sk: 'Referencia platby', en: 'Reference' },
  mandateId: { sk: 'Mandát na inkaso', en: 'Mandate' },
  account: { sk: 'Číslo účtu', en: 'Account number' },

  item: { sk: 'Položka', en: 'Item' },
  itemCode: { sk: 'Kód', en: 'Code' },
  quantity: { sk: 'Množstvo', en: 'Quantity' },
  unitPrice: { sk: 'Cena bez DPH', en: 'Unit price' },
  vat: { sk: 'DPH', en: 'VAT' },
  lineNet: { sk: 'Spolu bez DPH', en: 'Net amount' },
  allowance: { sk: 'Zľava', en: 'Discount' },
  charge: { sk: 'Príplatok', en: 'Charge' },

  vatRate: { sk: 'Sadzba DPH', en: 'VAT rate' },
  taxable: { sk: 'Základ dane', en: 'Taxable amount' },
  lineTotal: { sk: 'Položky spolu', en: 'Sum of items' },
  allowanceTotal: { sk: 'Zľavy', en: 'Discounts' },
  chargeTotal: { sk: 'Príplatky', en: 'Charges' },
  net: { sk: 'Spolu bez DPH', en: 'Net total' },
  total: { sk: 'Spolu s DPH', en: 'Total with VAT' },
  accountingVat: { sk: 'Prepočítaná DPH', en: 'Converted VAT' },
  prepaid: { sk: 'Uhradené vopred', en: 'Prepaid' },
  rounding: { sk: 'Zaokrúhlenie', en: 'Rounding' },

  note: { sk: 'Poznámka', en: 'Note' },
  paymentTerms: { sk: 'Platobné podmienky', en: 'Payment terms' },
  otherAccounts: { sk: 'Ďalšie účty', en: 'Other accounts' },
  deliveryAddress: { sk: 'Miesto dodania', en: 'Delivery address' },
  taxRepresentative: { sk: 'Daňový zástupca', en: 'Tax representative' },
  relatedDocuments: { sk: 'Súvisiace doklady', en: 'Related documents' },
  attachments: { sk: 'Prílohy', en: 'Attachments' },

  truncated: {
    sk: 'Doklad je príliš dlhý, preto je tu skrátený. Súčty platia pre celý doklad a úplné údaje sú v súbore XML.',
    en: 'This document is too long and is shortened here. The totals cover all of it, and the XML file has all the data.',
  },
  footer: {
    sk: 'Zobrazenie e-faktúry prijatej cez sieť Peppol. Originálom je súbor XML.',
    en: 'A view of an e-invoice received through Peppol. The XML file is the original.',
  },
  page: { sk: 'Strana', en: 'Page' },
} satisfies Record<string, LocalizedText>;

/** Keyed by UNCL 1001 code. */
export const INVOICE_TYPE_TITLES: ReadonlyMap<string, LocalizedText> = new Map([
  ['383', { sk: 'Ťarchopis', en: 'Debit note' }],
  ['384', { sk: 'Opravná faktúra', en: 'Corrected invoice' }],
  ['386', { sk: 'Faktúra k preddavku', en: 'Prepayment invoice' }],
  ['388', { sk: 'Faktúra k prijatej platbe', en: 'Tax invoice for a payment received' }],
]);

export const PAYMENT_METHOD_LABELS: Record<NonNullable<Payment['method']>, LocalizedText> = {
  credit_transfer: { sk: 'Prevodom', en: 'Transfer' },
  direct_debit: { sk: 'Inkasom', en: 'Direct debit' },
  card: { sk: 'Kartou', en: 'Card' },
  cash: { sk: 'V hotovosti', en: 'Cash' },
  other: { sk: 'Iná', en: 'Other' },
};

/** Why the payment box has no PAY by square code. */
export const PAYMENT_NOTICES: Record<PaymentDisabledReason, LocalizedText> = {
  unreadable: { sk: 'Sumu sa nepodarilo prečítať.', en: 'The amount could not be read.' },
  self_billing: { sk: 'Doklad vyhotovil odberateľ. Neuhrádzajte.', en: 'Issued by the customer. Do not pay.' },
  credit_note: { sk: 'Dobropis sa neuhrádza.', en: 'A credit note is not paid.' },
  amount_not_positive: { sk: 'Nie je čo uhradiť.', en: 'There is nothing to pay.' },
  direct_debit: { sk: 'Platí sa inkasom. Neuhrádzajte.', en: 'Collected by direct debit. Do not pay.' },
  paid_by_card: { sk: 'Platí sa kartou, nie prevodom.', en: 'Paid by card, not by transfer.' },
  paid_in_cash: { sk: 'Platí sa v hotovosti, nie prevodom.', en: 'Paid in cash, not by transfer.' },
  iban_missing: { sk: 'Dodávateľ neuviedol účet.', en: 'The supplier gave no account.' },
  iban_invalid: { sk: 'Uvedený účet nie je platný IBAN.', en: 'The account given is not a valid IBAN.' },
  currency_not_eur: { sk: 'Platba nie je v eurách.', en: 'The payment is not in euros.' },
};

/** Keyed by UNCL 5305 code. The standard rate has no text. */
export const VAT_CATEGORY_LABELS: ReadonlyMap<string, LocalizedText> = new Map([
  ['AE', { sk: 'Prenesenie daňovej povinnosti', en: 'Reverse charge' }],
  ['E', { sk: 'Dodanie je oslobodené od dane', en: 'Exempt from VAT' }],
  ['G', { sk: 'Vývoz mimo EÚ', en: 'Export outside the EU' }],
  ['K', { sk: 'Dodanie do iného štátu EÚ', en: 'Intra-Community supply' }],
  ['O', { sk: 'Nie je predmetom DPH', en: 'Not subject to VAT' }],
  ['Z', { sk: 'Nulová sadzba', en: 'Zero rate' }],
]);

/** Keyed by UN/ECE Recommendation 20 code. Any other code is printed as it is. */
export const UNIT_LABELS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    C62: 'ks',
    EA: 'ks',
    H87: 'ks',
    NAR: 'ks',
    XPP: 'ks',
    XPK: 'bal.',
    SET: 'sada',
    PR: 'pár',
    LS: 'paušál',
    P1: '%',
    GRM: 'g',
    KGM: 'kg',
    TNE: 't',
    MLT: 'ml',
    LTR: 'l',
    MMT: 'mm',
    CMT: 'cm',
    MTR: 'm',
    KMT: 'km',
    MTK: 'm²',
    MTQ: 'm³',
    SEC: 's',
    MIN: 'min',
    HUR: 'h',
    DAY: 'd',
    WEE: 'týž.',
    MON: 'mes.',
    ANN: 'r.',
    KWT: 'kW',
    KWH: 'kWh',
    MWH: 'MWh',
  }),
);
