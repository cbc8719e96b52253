import { formatDecimalAmount } from '../format/money';
import { toPayMeText } from './payMeText';

/** `v1` is the version 1 URL. `p` (editable transfer) and `m` (instant only) are link types of PayMe 2.0. */
export type PayMeForm = 'v1' | 'p' | 'm';

/** A credit transfer in EUR, the only currency that PayMe supports. */
export interface Payment {
  iban: string;
  amountCents: number;
  payeeName: string | null;
  variableSymbol?: string | null;
  specificSymbol?: string | null;
  constantSymbol?: string | null;
  /** The payee's reference, used when there is no variableSymbol. */
  paymentReference?: string | null;
  /** YYYY-MM-DD. */
  dueDate?: string | null;
  message?: string | null;
}

const MAX_AMOUNT_CENTS = 99_999_999;
const MAX_IDENTIFICATION_LENGTH = 35;
const MAX_MESSAGE_LENGTH = 140;
const MAX_PAYEE_NAME_LENGTH = 70;
const MISPLACED_SLASH = /^\/|\/$|\/\//;

type QueryParameters = Record<string, string | null | undefined>;

/** Returns null when `form` cannot express `payment`: the amount is out of range or a required parameter is empty. */
export function buildPayMeLink(form: PayMeForm, payment: Payment): string | null {
  if (payment.amountCents <= 0 || payment.amountCents > MAX_AMOUNT_CENTS) return null;

  const transfer = { IBAN: payment.iban, AM: formatDecimalAmount(payment.amountCents), CC: 'EUR' };
  const identification = getPaymentIdentification(payment);
  const details = {
    DT: form === 'm' ? null : payment.dueDate?.replaceAll('-', ''),
    PI: identification,
    MSG: getMessage(payment, identification),
    CN: toPayMeText(payment.payeeName ?? '', MAX_PAYEE_NAME_LENGTH),
  };

  if (form === 'v1') {
    return `https://payme.sk/?${encodeQuery({ V: '1', ...transfer, VS: payment.variableSymbol, ...details })}`;
  }
  if (!details.CN || (form === 'm' && !details.PI)) return null;
  return `https://payme.sk/2/${form}/PME?${encodeQuery({ ...transfer, ...details })}`;
}

/** PI becomes the EndToEndId that the payee matches on, so paymentReference goes there unchanged or not at all. */
function getPaymentIdentification(payment: Payment): string | null {
  const { variableSymbol, specificSymbol, constantSymbol, paymentReference } = payment;
  if (variableSymbol || specificSymbol || constantSymbol) {
    return `/VS${variableSymbol ?? ''}/SS${specificSymbol ?? ''}/KS${constantSymbol ?? ''}`;
  }
  if (!paymentReference || MISPLACED_SLASH.test(paymentReference)) return null;
  return toPayMeText(paymentReference, MAX_IDENTIFICATION_LENGTH) === paymentReference ? paymentReference : null;
}

/** A paymentReference that PI cannot carry precedes the message, so that truncation removes it last. */
function getMessage({ paymentReference, message }: Payment, identification: string | null): string {
  const parts = identification || paymentReference === message ? [message] : [paymentReference, message];
  return toPayMeText(parts.join(' '), MAX_MESSAGE_LENGTH);
}

function encodeQuery(parameters: QueryParameters): string {
  return Object.entries(parameters)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');
}
