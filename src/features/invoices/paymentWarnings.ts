import { formatIban } from '../../shared/format/identifiers';
import { formatMoney } from '../../shared/format/money';
import type { IconName } from '../../shared/ui/Icon';
import type { Tone } from '../../shared/ui/tones';
import { formatRecentTime } from './invoiceText';
import type { InvoiceDetail, InvoicesTranslator } from './invoiceTypes';

export interface PaymentWarning {
  kind: 'ibanChanged' | 'duplicate' | 'started' | 'credited' | 'corrected' | 'originalPaid';
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

function getIbanWarning(
  t: InvoicesTranslator,
  { warnings, iban, previousIbans }: InvoiceDetail,
): PaymentWarning | null {
  if (!warnings.includes('iban_changed') || iban === null) return null;
  const message = t('warnings.ibanChanged', {
    iban: formatIban(iban),
    previousIbans: previousIbans.map(formatIban).join('\n'),
  });
  return { kind: 'ibanChanged', tone: 'danger', icon: 'alert-circle', title: t('warnings.ibanChangedTitle'), message };
}

function getDuplicateWarning(t: InvoicesTranslator, { duplicates }: InvoiceDetail): PaymentWarning | null {
  if (duplicates.length === 0) return null;
  const warning = { kind: 'duplicate', tone: 'warning', icon: 'copy', title: t('warnings.duplicateTitle') } as const;
  const differingCopies = duplicates.filter(({ isIdentical }) => !isIdentical);

  if (differingCopies.length === 0) return { ...warning, message: t('warnings.duplicateIdentical') };
  if (differingCopies.some(({ paymentStatus }) => paymentStatus === 'paid')) {
    return { ...warning, tone: 'danger', message: t('warnings.duplicatePaid') };
  }
  return { ...warning, message: t('warnings.duplicateUnpaid') };
}

function getCorrectedWarning(t: InvoicesTranslator, { corrections }: InvoiceDetail): PaymentWarning | null {
  if (!corrections.some(({ documentType }) => documentType === 'invoice')) return null;
  const text = { title: t('warnings.correctedTitle'), message: t('warnings.corrected') };
  return { kind: 'corrected', tone: 'warning', icon: 'create', ...text };
}

function getOriginalPaidWarning(t: InvoicesTranslator, invoice: InvoiceDetail): PaymentWarning | null {
  if (!invoice.isPaymentTracked || invoice.correctedInvoice?.paymentStatus !== 'paid') return null;
  const text = { title: t('warnings.originalPaidTitle'), message: t('warnings.originalPaid') };
  return { kind: 'originalPaid', tone: 'warning', icon: 'create', ...text };
}

function getStartedWarning(t: InvoicesTranslator, invoice: InvoiceDetail, userId: string): PaymentWarning | null {
  const start = invoice.lastPaymentStart;
  if (!start) return null;
  const time = formatRecentTime(t, start.startedAt);
  const message =
    start.userId === userId
      ? t('warnings.startedByYou', { time })
      : t('warnings.startedByColleague', { email: start.email ?? t('warnings.formerMember'), time });
  return { kind: 'started', tone: 'warning', icon: 'people', title: t('warnings.startedTitle'), message };
}

function getCreditedWarning(t: InvoicesTranslator, invoice: InvoiceDetail): PaymentWarning | null {
  if (invoice.creditedCents === 0 || invoice.payableCents === null) return null;
  const message = t('warnings.credited', {
    credited: formatMoney(invoice.creditedCents, invoice.currency),
    amount: formatMoney(invoice.payableCents, invoice.currency),
  });
  return { kind: 'credited', tone: 'info', icon: 'arrow-undo', title: t('warnings.creditedTitle'), message };
}

/** The warnings about the document itself, which the detail shows to every member. */
export function getDocumentWarnings(t: InvoicesTranslator, invoice: InvoiceDetail): PaymentWarning[] {
  return [getIbanWarning, getDuplicateWarning, getCorrectedWarning, getOriginalPaidWarning].flatMap(
    (getWarning) => getWarning(t, invoice) ?? [],
  );
}

/** The warnings that userId must confirm before paying. */
export function getPaymentWarnings(t: InvoicesTranslator, invoice: InvoiceDetail, userId: string): PaymentWarning[] {
  return [
    ...getDocumentWarnings(t, invoice),
    getStartedWarning(t, invoice, userId),
    getCreditedWarning(t, invoice),
  ].filter((warning) => warning !== null);
}
