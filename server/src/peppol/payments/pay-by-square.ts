import { PaymentOptions } from 'bysquare/pay';
import { encodeDataModel } from './encode-data-model.js';

// Field lengths of the PAY by square specification.
const MAX_NAME_LENGTH = 70;
const MAX_REFERENCE_LENGTH = 35;
const MAX_NOTE_LENGTH = 140;

export interface PayBySquarePayment {
  /** Valid, in upper case and without spaces. */
  iban: string;
  amountCents: number;
  payeeName: string | null;
  variableSymbol?: string | null;
  specificSymbol?: string | null;
  constantSymbol?: string | null;
  paymentReference?: string | null;
  /** YYYY-MM-DD. The caller omits a date in the past. */
  dueDate?: string | null;
  note?: string | null;
}

/** Returns the text of the QR code for one credit transfer in euros. */
export function encodePayBySquare(payment: PayBySquarePayment): string {
  const reference = payment.paymentReference ?? '';
  // A truncated reference could identify another payment, so a long one goes into the note.
  const isReferenceTooLong = reference.length > MAX_REFERENCE_LENGTH;
  const note = [isReferenceTooLong ? reference : null, payment.note].filter(Boolean).join(' ');
  const order = {
    type: PaymentOptions.PaymentOrder,
    amount: payment.amountCents / 100,
    currencyCode: 'EUR',
    bankAccounts: [{ iban: payment.iban }],
    beneficiary: { name: toBankText(payment.payeeName ?? '', MAX_NAME_LENGTH) },
    paymentDueDate: payment.dueDate?.replaceAll('-', ''),
    variableSymbol: payment.variableSymbol ?? undefined,
    specificSymbol: payment.specificSymbol ?? undefined,
    constantSymbol: payment.constantSymbol ?? undefined,
    originatorsReferenceInformation: isReferenceTooLong ? undefined : toBankText(reference, MAX_REFERENCE_LENGTH),
    paymentNote: toBankText(note, MAX_NOTE_LENGTH),
  };
  return encodeDataModel({ payments: [order] });
}

function toBankText(text: string, maxLength: number): string {
  const withoutDiacritics = text.normalize('NFD').replace(/\p{Mark}/gu, '');
  return withoutDiacritics.slice(0, maxLength).toWellFormed().trim();
}
