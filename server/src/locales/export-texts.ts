const sk = {
  documentsDirectory: 'doklady',
  attachmentsSuffix: 'prílohy',
  invoicesFileName: 'faktury.csv',
  walletFileName: 'penazenka.csv',

  type: 'Typ',
  supplier: 'Dodávateľ',
  ico: 'IČO',
  vatId: 'IČ DPH',
  number: 'Číslo',
  issueDate: 'Dátum vystavenia',
  dueDate: 'Dátum splatnosti',
  receivedDate: 'Dátum prijatia',
  vatBase: 'Základ',
  vat: 'DPH',
  otherRates: 'ostatné',
  total: 'Celkom',
  payable: 'Na úhradu',
  currency: 'Mena',
  variableSymbol: 'Variabilný symbol',
  paidDate: 'Dátum úhrady',
  file: 'Súbor',
  note: 'Poznámka',

  documentTypes: {
    invoice: 'Faktúra',
    credit_note: 'Dobropis',
    unparseable: 'Nečitateľný doklad',
    oversized: 'Príliš veľký doklad',
  },
  notes: {
    self_billing: 'Samofakturácia',
    identical_copy: 'Zhodná kópia skoršieho dokladu',
    possible_duplicate: 'Možný duplikát',
    pdf_missing: 'PDF sa nepodarilo vytvoriť',
    attachment_missing: 'Poškodená príloha je len v XML',
  },

  date: 'Dátum',
  amount: 'Suma (EUR)',
  balance: 'Zostatok (EUR)',
  openingBalance: 'Počiatočný zostatok',
  closingBalance: 'Konečný zostatok',
  transactionTypes: { topup: 'Dobitie', fee: 'Poplatok za doklad', refund: 'Vrátenie', adjustment: 'Úprava' },
};

export type ExportTexts = typeof sk;

const en: ExportTexts = {
  documentsDirectory: 'documents',
  attachmentsSuffix: 'attachments',
  invoicesFileName: 'invoices.csv',
  walletFileName: 'wallet.csv',

  type: 'Type',
  supplier: 'Supplier',
  ico: 'IČO',
  vatId: 'IČ DPH',
  number: 'Number',
  issueDate: 'Issue date',
  dueDate: 'Due date',
  receivedDate: 'Date received',
  vatBase: 'Base',
  vat: 'VAT',
  otherRates: 'other',
  total: 'Total',
  payable: 'To pay',
  currency: 'Currency',
  variableSymbol: 'Variable symbol',
  paidDate: 'Date paid',
  file: 'File',
  note: 'Note',

  documentTypes: {
    invoice: 'Invoice',
    credit_note: 'Credit note',
    unparseable: 'Unreadable document',
    oversized: 'Document too large',
  },
  notes: {
    self_billing: 'Self-billing',
    identical_copy: 'Identical copy of an earlier document',
    possible_duplicate: 'Possible duplicate',
    pdf_missing: 'The PDF could not be created',
    attachment_missing: 'A damaged attachment is only in the XML',
  },

  date: 'Date',
  amount: 'Amount (EUR)',
  balance: 'Balance (EUR)',
  openingBalance: 'Opening balance',
  closingBalance: 'Closing balance',
  transactionTypes: { topup: 'Top-up', fee: 'Document fee', refund: 'Refund', adjustment: 'Adjustment' },
};

export const EXPORT_TEXTS = { sk, en };
