import { decode } from 'bysquare/pay';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodePayBySquare } from './pay-by-square.js';

const PAYMENT = { iban: 'SK6999990000002710000004', amountCents: 28_462, payeeName: 'Pražiareň s.r.o.' };

function encodeAndDecode(overrides) {
  return decode(encodePayBySquare({ ...PAYMENT, ...overrides })).payments[0];
}

describe('encodePayBySquare', () => {
  it('encodes the account, amount, date and symbols', () => {
    const symbols = { variableSymbol: '0045001827', specificSymbol: '5512', constantSymbol: '0308' };

    expect(encodeAndDecode({ ...symbols, dueDate: '2027-01-26' })).toMatchObject({
      ...symbols,
      amount: 284.62,
      currencyCode: 'EUR',
      paymentDueDate: '20270126',
      bankAccounts: [{ iban: PAYMENT.iban }],
    });
  });

  it('writes the header of format 1.1.0', () => {
    expect(encodePayBySquare(PAYMENT)).toMatch(/^04/);
  });

  it('removes diacritics from the payee name and truncates it to 70 characters', () => {
    expect(encodeAndDecode({ payeeName: 'ž'.repeat(100) }).beneficiary.name).toBe('z'.repeat(70));
  });

  it('passes a creditor reference unchanged', () => {
    expect(encodeAndDecode({ paymentReference: 'RF18539007547034' }).originatorsReferenceInformation).toBe(
      'RF18539007547034',
    );
  });

  it('moves a reference of over 35 characters into the note', () => {
    const paymentReference = 'R'.repeat(36);

    expect(encodeAndDecode({ paymentReference, note: 'FV 1' })).toMatchObject({
      originatorsReferenceInformation: undefined,
      paymentNote: `${paymentReference} FV 1`,
    });
  });

  it('keeps every amount exact', () => {
    const property = fc.property(fc.integer({ min: 1, max: 999_999_999_999 }), (amountCents) => {
      const expectedDecimal = String(amountCents).padStart(3, '0').replace(/\d\d$/, '.$&');

      expect(encodeAndDecode({ amountCents }).amount).toBe(Number(expectedDecimal));
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
