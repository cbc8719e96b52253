// Some official rules compute with binary floating point, which also admits exponents, INF and NaN.
import Big from 'big.js';
import type { XmlElement } from '../../xml/xml-element.js';
import { UnevaluableError } from '../rule.js';
import { findAll } from '../ubl-query.js';
import { normalizeSpace } from './text.js';

const FINITE_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?$/;
const INFINITIES = new Map([
  ['INF', Infinity],
  ['+INF', Infinity],
  ['-INF', -Infinity],
]);

/** Returns NaN if `text` is not an xs:double. */
export function parseDouble(text: string): number {
  const literal = normalizeSpace(text);
  return FINITE_PATTERN.test(literal) ? Number(literal) : (INFINITIES.get(literal) ?? NaN);
}

export function isNumeric(text: string): boolean {
  return !Number.isNaN(parseDouble(text));
}

/** @throws UnevaluableError if the text of `element` is not a number. */
export function getDouble(element: XmlElement): number {
  const value = parseDouble(element.text);
  if (Number.isNaN(value)) throw new UnevaluableError(`${element.name} must be a number`);
  return value;
}

/** Saxon, the engine of the official findings, orders -0.00 below zero, but not the integer -0. */
export function isNonNegative(element: XmlElement): boolean {
  const value = getDouble(element);
  return Object.is(value, -0) ? !/[.eE]/.test(element.text) : value >= 0;
}

export function hasNonNegativeValue(element: XmlElement, path: string): boolean {
  return findAll(element, path).some(isNonNegative);
}

/** Keeps the binary rounding error of `value`: 0.1 becomes 0.1000000000000000055… */
export function convertToDecimal(value: number): Big {
  if (!Number.isFinite(value)) throw new UnevaluableError(`value must be finite, received ${value}`);
  return new Big(value.toPrecision(100));
}
