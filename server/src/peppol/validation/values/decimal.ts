import Big from 'big.js';
import type { XmlElement } from '../../xml/xml-element.js';
import { UnevaluableError } from '../rule.js';
import { findAll, getSingle } from '../ubl-query.js';
import { normalizeSpace } from './text.js';

const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)$/;
/** Multiplication is quadratic in the digit count, so a longer number is refused. */
const MAX_DECIMAL_LENGTH = 200;
const MIN_QUOTIENT_SCALE = 18;

/** A separate constructor, because `divideDecimals` sets its precision. */
const Quotient = Big();

export const ZERO = new Big(0);
export const ONE = new Big(1);
const HUNDREDTH = new Big('0.01');
const HALF = new Big('0.5');

/** @throws UnevaluableError if `text` is not an xs:decimal. */
export function parseDecimal(text: string): Big {
  const literal = normalizeSpace(text);
  if (literal.length > MAX_DECIMAL_LENGTH || !DECIMAL_PATTERN.test(literal)) {
    throw new UnevaluableError(`text must be a decimal number of at most ${MAX_DECIMAL_LENGTH} characters`);
  }
  return new Big(literal.startsWith('+') ? literal.slice(1) : literal);
}

/** Returns the value of the only element at `path`, or undefined if there is none. */
export function getDecimal(element: XmlElement | undefined, path: string): Big | undefined {
  const match = getSingle(findAll(element, path));
  return match && parseDecimal(match.text);
}

/** Adds up the value at `path` of each of `elements`. */
export function sumDecimals(elements: readonly XmlElement[], path: string): Big {
  return elements.reduce((sum, element) => sum.plus(getDecimal(element, path) ?? ZERO), ZERO);
}

/** A missing value equals nothing. */
export function areEqual(left: Big | undefined, right: Big | undefined): boolean {
  return left !== undefined && right !== undefined && left.eq(right);
}

/** Rounds a half towards positive infinity, as the official rules do: -2.5 becomes -2. */
export function roundToInteger(value: Big): Big {
  const shifted = value.plus(HALF);
  return shifted.round(0, shifted.lt(ZERO) ? Big.roundUp : Big.roundDown);
}

export function roundToCents(value: Big): Big {
  return roundToInteger(value.times(100)).times(HUNDREDTH);
}

export function applyPercent(amount: Big, percent: Big): Big {
  return amount.times(percent).times(HUNDREDTH);
}

/** Keeps as many decimal places as Saxon does, which decides a result that lies exactly on a tolerance. */
export function divideDecimals(dividend: Big, divisor: Big): Big {
  if (divisor.eq(ONE)) return dividend;
  Quotient.DP = MIN_QUOTIENT_SCALE + Math.max(0, getScale(dividend) - getScale(divisor));
  return new Quotient(dividend).div(divisor);
}

/** The number of decimal places without trailing zeros; negative for a multiple of ten. */
function getScale({ c: digits, e: exponent }: Big): number {
  return digits.length - 1 - exponent;
}
