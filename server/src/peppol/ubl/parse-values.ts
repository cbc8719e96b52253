import Big from 'big.js';
import { isExists } from 'date-fns/isExists';

/** Exclusive. A sum of 9,000 such amounts is still a safe integer. */
const MAX_AMOUNT_CENTS = 1e12;
const MAX_DECIMAL_LENGTH = 40;
/** Far above every `maxLength`. Normalizing a text node of 50 MB would take gigabytes of memory. */
const MAX_SOURCE_TEXT_LENGTH = 100_000;
/** An earlier year is a serializer's default value, such as 0001-01-01. */
const MIN_YEAR = 1900;

const XSD_DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
const XSD_DATE = /^(\d{4})-(\d{2})-(\d{2})(Z|[+-]\d{2}:\d{2})?$/;
// Format characters include the bidirectional overrides, which can display digits in reverse order.
const INVISIBLE_CHARACTERS = /\p{Format}|[^\P{Control}\s]/gu;

/** Returns `text` on one line, with single spaces, and truncated with an ellipsis to `maxLength`. */
export function parseText(text: string | undefined, maxLength: number): string | null {
  return truncateText(sanitizeText(text).replace(/\s+/g, ' '), maxLength);
}

/** Like parseText, but keeps line breaks. */
export function parseMultilineText(text: string | undefined, maxLength: number): string | null {
  const normalizedText = sanitizeText(text).replace(/\s+/g, (run) => (run.includes('\n') ? '\n' : ' '));
  return truncateText(normalizedText, maxLength);
}

/** Returns an xsd:decimal in plain notation, without a plus sign or redundant zeros. */
export function parseDecimal(text: string | undefined): string | null {
  const value = text?.trim() ?? '';
  if (value.length > MAX_DECIMAL_LENGTH || !XSD_DECIMAL.test(value)) return null;
  return new Big(value.replace('+', '')).plus(0).toFixed();
}

/** Returns an xsd:decimal in hundredths. Further decimals are rounded half away from zero. */
export function parseCents(text: string | undefined): number | null {
  const decimal = parseDecimal(text);
  if (decimal === null) return null;
  const cents = new Big(decimal).times(100).round(0, Big.roundHalfUp);
  // Adding 0 turns -0 into 0.
  return cents.abs().lt(MAX_AMOUNT_CENTS) ? cents.toNumber() + 0 : null;
}

/** Returns an xsd:date as YYYY-MM-DD. A time zone is dropped, because applying it could change the calendar day. */
export function parseDate(text: string | undefined): string | null {
  const [, year, month, day] = XSD_DATE.exec(text?.trim() ?? '') ?? [];
  const isValid = Number(year) >= MIN_YEAR && isExists(Number(year), Number(month) - 1, Number(day));
  return isValid ? `${year}-${month}-${day}` : null;
}

function sanitizeText(text = ''): string {
  return text.trim().slice(0, MAX_SOURCE_TEXT_LENGTH).toWellFormed().replace(INVISIBLE_CHARACTERS, '');
}

function truncateText(text: string, maxLength: number): string | null {
  const value = text.trim().normalize('NFC');
  if (value.length <= maxLength) return value || null;
  // The cut may split a surrogate pair, and PostgreSQL refuses a lone surrogate in jsonb.
  return `${value.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…`;
}
