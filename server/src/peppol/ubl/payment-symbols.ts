import type { Payment } from './document-fields.js';

type PaymentSymbols = Pick<Payment, 'variableSymbol' | 'specificSymbol' | 'constantSymbol' | 'paymentReference'>;

const NO_SYMBOLS = { variableSymbol: null, specificSymbol: null, constantSymbol: null, paymentReference: null };

const BARE_SYMBOL = /^\d{1,10}$/;
/** Matches "/VS1/SS2/KS3" and "VS: 1, KS: 3". A label may have no digits. */
const LABELLED_SYMBOLS = /^(\/VS|VS ?:) ?\d{0,10}([ /,;]+(SS ?:? ?\d{0,10}|KS ?:? ?\d{0,4})){0,2}\/?$/i;

/** Characters are never removed to obtain a symbol: a wrong symbol would settle another invoice. */
export function parsePaymentSymbols(paymentId: string | null, invoiceNumber: string | null): PaymentSymbols {
  const reference = paymentId ?? invoiceNumber;
  if (reference !== null && BARE_SYMBOL.test(reference)) return { ...NO_SYMBOLS, variableSymbol: reference };
  if (paymentId === null || !LABELLED_SYMBOLS.test(paymentId)) return { ...NO_SYMBOLS, paymentReference: paymentId };
  return {
    variableSymbol: /VS[ :]*(\d+)/i.exec(paymentId)?.[1] ?? null,
    specificSymbol: /SS[ :]*(\d+)/i.exec(paymentId)?.[1] ?? null,
    constantSymbol: /KS[ :]*(\d+)/i.exec(paymentId)?.[1] ?? null,
    paymentReference: null,
  };
}
