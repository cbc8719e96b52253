import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { UnevaluableError } from '../rule.js';
import { divideDecimals, parseDecimal, roundToCents } from './decimal.js';

describe('parseDecimal', () => {
  it.each([
    ['+1.50', '1.5'],
    ['\n  -007. ', '-7'],
    ['.25', '0.25'],
    ['12345678901234567890.12', '12345678901234567890.12'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseDecimal(text).toFixed()).toBe(expected);
  });

  it.each(['', '.', '1,5', '1e2', '1 000'])('rejects %j', (text) => {
    expect(() => parseDecimal(text)).toThrow(UnevaluableError);
  });
});

describe('roundToCents', () => {
  it.each([
    ['1.005', '1.01'],
    ['-1.005', '-1.00'],
    ['-1.0051', '-1.01'],
  ])('rounds %s to %s', (value, expected) => {
    expect(roundToCents(new Big(value)).toFixed(2)).toBe(expected);
  });

  it('agrees with integer arithmetic on thousandths', () => {
    fc.assert(
      fc.property(fc.integer(), (thousandths) =>
        roundToCents(new Big(thousandths).div(1000))
          .times(100)
          .eq(Math.floor((thousandths + 5) / 10)),
      ),
      { seed: 1 },
    );
  });
});

describe('divideDecimals', () => {
  it.each([
    ['1000', '7', '142.857142857142857143'],
    ['12.5', '700', '0.017857142857142857143'],
  ])('divides %s by %s to the digits that Saxon gives', (dividend, divisor, expected) => {
    expect(divideDecimals(new Big(dividend), new Big(divisor)).toFixed()).toBe(expected);
  });
});
