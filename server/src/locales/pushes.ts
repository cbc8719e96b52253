import type { Language } from './language.js';

interface PushTexts {
  newInvoice: string;
  openToView: string;
  describeInvoice(amount: string): string;
  /** For a negative total, which a credit note or a corrected invoice can have. */
  describeCredit(amount: string): string;
  reminderTitle: string;
  describeReminder(invoiceCount: number): string;
  topUpTitle: string;
  describeTopUp(amount: string): string;
  lowBalanceTitle: string;
  lowBalanceBody: string;
  activationTitle: string;
  activationBody: string;
}

export const PUSH_TEXTS: Record<Language, PushTexts> = {
  sk: {
    newInvoice: 'Nová faktúra',
    openToView: 'Podrobnosti nájdete v aplikácii.',
    describeInvoice: (amount) => `Nová faktúra na ${amount}`,
    describeCredit: (amount) => `Nový doklad na ${amount}`,
    reminderTitle: 'Blíži sa splatnosť',
    describeReminder(invoiceCount) {
      if (invoiceCount === 1) return '1 faktúra je splatná dnes alebo zajtra.';
      if (invoiceCount <= 4) return `${invoiceCount} faktúry sú splatné dnes alebo zajtra.`;
      return `${invoiceCount} faktúr je splatných dnes alebo zajtra.`;
    },
    topUpTitle: 'Peňaženka je dobitá',
    describeTopUp: (amount) => `Pripísali sme ${amount}.`,
    lowBalanceTitle: 'Nízky zostatok v peňaženke',
    lowBalanceBody: 'Dobite si peňaženku, aby ste mohli otvárať nové faktúry.',
    activationTitle: 'Firma je aktívna',
    activationBody: 'Dodávatelia vám už môžu posielať faktúry.',
  },
  en: {
    newInvoice: 'New invoice',
    openToView: 'Open the app for details.',
    describeInvoice: (amount) => `New invoice for ${amount}`,
    describeCredit: (amount) => `New document for ${amount}`,
    reminderTitle: 'Payment due soon',
    describeReminder: (invoiceCount) =>
      `${invoiceCount} ${invoiceCount === 1 ? 'invoice is' : 'invoices are'} due today or tomorrow.`,
    topUpTitle: 'Wallet topped up',
    describeTopUp: (amount) => `We credited ${amount}.`,
    lowBalanceTitle: 'Low wallet balance',
    lowBalanceBody: 'Top up your wallet so that you can open new invoices.',
    activationTitle: 'Your company is active',
    activationBody: 'Suppliers can now send you invoices.',
  },
};
