import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCents, parseDate, parseDecimal, parseMultilineText, parseText } from './parse-values.js';

describe('parseCents', () => {
  it.each([
    ['1.15', 115],
    ['+184.5', 18_450],
    ['\n 284.620 ', 28_462],
    ['.5', 50],
    ['7.', 700],
    ['-0.00', 0],
    ['1.005', 101],
    ['-1.005', -101],
    ['9999999999.99', 999_999_999_999],
  ])('reads %j as %i', (text, expected) => {
    expect(parseCents(text)).toBe(expected);
  });

  it.each([undefined, '', '.', '284,62', '1 284.62', '1e3', '0x10', 'NaN', '5 EUR', '10000000000', '1'.repeat(21)])(
    'reads %j as null',
    (text) => {
      expect(parseCents(text)).toBeNull();
    },
  );

  it('reads every two-decimal amount in range exactly', () => {
    const property = fc.property(fc.integer({ min: -999_999_999_999, max: 999_999_999_999 }), (cents) => {
      const digits = String(Math.abs(cents)).padStart(3, '0');

      expect(parseCents(`${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`)).toBe(cents);
    });
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });

  it('gives null or a safe integer for any sequence of numeric characters', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789.+-e, '), maxLength: 30 });
    const property = fc.property(
      text,
      (value) => parseCents(value) === null || Number.isSafeInteger(parseCents(value)),
    );
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});

describe('parseDecimal', () => {
  it.each([
    ['+023.50', '23.5'],
    ['0.00000001', '0.00000001'],
    ['-0', '0'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });
});

describe('parseDate', () => {
  it.each(['2028-02-29', ' 2028-02-29Z\n', '2028-02-29-12:00', '2028-02-29+14:00'])('keeps the day of %j', (text) => {
    expect(parseDate(text)).toBe('2028-02-29');
  });

  it.each([undefined, '2027-02-29', '2027-02-30', '2027-13-01', '0001-01-01', '12.01.2027', '20270112'])(
    'reads %j as null',
    (text) => {
      expect(parseDate(text)).toBeNull();
    },
  );
});

describe('parseText', () => {
  it('collapses whitespace of any kind', () => {
    expect(parseText('\n Tri\u00a0\tZrnká ', 100)).toBe('Tri Zrnká');
  });

  it('composes letters with their diacritics', () => {
    expect(parseText('z\u030c', 100)).toBe('ž');
  });

  it('removes characters that reverse or hide text', () => {
    expect(parseText('FV\u202e12\u200b3\u0085', 100)).toBe('FV123');
  });

  it('reads blank text as null', () => {
    expect(parseText(' \n', 100)).toBeNull();
  });

  it('gives bounded text without NUL or lone surrogates', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), fc.integer({ min: 1, max: 10 }), (text, maxLength) => {
      const value = parseText(`\0${text}`, maxLength) ?? '';

      return value.length <= maxLength && value.isWellFormed() && !value.includes('\0');
    });
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});

describe('parseMultilineText', () => {
  it('keeps line breaks and removes indentation', () => {
    expect(parseMultilineText('\n  first  line\r\n\t second\n', 100)).toBe('first line\nsecond');
  });
});
