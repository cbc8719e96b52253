const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';
// Up to 13 integer digits, so that the amount in cents is a safe integer.
const TYPED_AMOUNT = /^(\d{1,13}|\d{1,3}(?:\s\d{3}){1,3})(?:[.,](\d{0,2}))?\s*(?:€|eur)?$/i;

function splitCents(amountCents: number): { units: string; fraction: string } {
  const digits = String(Math.abs(amountCents)).padStart(3, '0');
  return { units: digits.slice(0, -2), fraction: digits.slice(-2) };
}

/** Formats 10000 as "10 000". */
export function formatInteger(value: number | string): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** Formats 124050 as "1 240,50 €" in every language. Other currencies show their ISO code; null shows none. */
export function formatMoney(amountCents: number, currency: string | null = 'EUR'): string {
  const { units, fraction } = splitCents(amountCents);
  const sign = amountCents < 0 ? MINUS_SIGN : '';
  const amount = `${sign}${formatInteger(units)},${fraction}`;
  return currency === null ? amount : `${amount}${NO_BREAK_SPACE}${currency === 'EUR' ? '€' : currency}`;
}

/** Like formatMoney in EUR, with a plus sign before a positive amount. */
export function formatSignedMoney(amountCents: number): string {
  return `${amountCents > 0 ? '+' : ''}${formatMoney(amountCents)}`;
}

/** Formats 124050 as "1240.50", for payment links. */
export function formatDecimalAmount(amountCents: number): string {
  const { units, fraction } = splitCents(amountCents);
  return `${amountCents < 0 ? '-' : ''}${units}.${fraction}`;
}

/** Formats 124050 as "1240,50", for an input field of this app or of a bank app. */
export function formatInputAmount(amountCents: number): string {
  return formatDecimalAmount(amountCents).replace('.', ',');
}

/** Parses a typed non-negative amount. Returns null for other text, including the ambiguous "1.000". */
export function parseAmountCents(text: string): number | null {
  const match = TYPED_AMOUNT.exec(text.trim());
  if (!match) return null;
  const [, units = '', fraction = ''] = match;
  return Number(units.replace(/\s/g, '') + fraction.padEnd(2, '0'));
}
