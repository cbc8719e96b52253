import fc from 'fast-check';
import { formatDecimalAmount, formatMoney, formatSignedMoney, parseAmountCents } from './money';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };
const nonNegativeCents = fc.integer({ min: 0, max: 99_999_999_999_999 });

describe('formatMoney', () => {
  it.each([
    [0, 'EUR', '0,00 €'],
    [5, 'EUR', '0,05 €'],
    [124_050, 'EUR', '1 240,50 €'],
    [2_500_000_000, 'EUR', '25 000 000,00 €'],
    [-10, 'EUR', '−0,10 €'],
    [99_900, 'CZK', '999,00 CZK'],
    [100_000, null, '1 000,00'],
  ])('formats %i cents in %s as %s, with non-breaking spaces', (amountCents, currency, expected) => {
    expect(formatMoney(amountCents, currency)).toBe(expected.replaceAll(' ', '\u00a0'));
  });

  it('round-trips every amount through parseAmountCents', () => {
    fc.assert(
      fc.property(nonNegativeCents, (cents) => parseAmountCents(formatMoney(cents)) === cents),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatSignedMoney', () => {
  it.each([
    [2000, '+20,00\u00a0€'],
    [-10, '−0,10\u00a0€'],
    [0, '0,00\u00a0€'],
  ])('formats %i cents as %s', (amountCents, expected) => {
    expect(formatSignedMoney(amountCents)).toBe(expected);
  });
});

describe('formatDecimalAmount', () => {
  it('uses a dot, two decimals and no grouping', () => {
    expect(formatDecimalAmount(124_050)).toBe('1240.50');
  });

  it('round-trips every amount through parseAmountCents', () => {
    fc.assert(
      fc.property(nonNegativeCents, (cents) => parseAmountCents(formatDecimalAmount(cents)) === cents),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseAmountCents', () => {
  it.each([
    [' 20 ', 2000],
    ['20,00', 2000],
    ['20.5', 2050],
    ['20,', 2000],
    ['1 000', 100_000],
    ['19,99 eur', 1999],
  ])('parses "%s" as %i cents', (text, expected) => {
    expect(parseAmountCents(text)).toBe(expected);
  });

  it.each(['', '-20', '1.000', '1,000.50', '2 0', '1e3', 'dvadsať', '9'.repeat(14)])('rejects "%s"', (text) => {
    expect(parseAmountCents(text)).toBeNull();
  });

  it('returns null or a non-negative safe integer for any text', () => {
    const typedText = fc.string({ unit: fc.constantFrom(...'0123456789 ,.-€e') });

    fc.assert(
      fc.property(typedText, (text) => {
        const cents = parseAmountCents(text);
        return cents === null || (Number.isSafeInteger(cents) && cents >= 0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
