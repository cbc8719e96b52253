import { Version } from 'bysquare';
import { decode, encode, PaymentOptions } from 'bysquare/pay';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeDataModel } from './encode-data-model.js';

const HEADER_LENGTH = 6;

function createModel(name, paymentNote, amountCents) {
  const order = { type: PaymentOptions.PaymentOrder, amount: amountCents / 100, currencyCode: 'EUR', paymentNote };
  return { payments: [{ ...order, bankAccounts: [{ iban: 'SK6999990000002710000004' }], beneficiary: { name } }] };
}

it("has the header, length and content of the library's own code", () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 70 });
  const property = fc.property(text, text, fc.integer({ min: 1 }), (...values) => {
    const expectedCode = encode(createModel(...values), { deburr: true, validate: false, version: Version['1.1.0'] });

    const code = encodeDataModel(createModel(...values));

    expect(code.slice(0, HEADER_LENGTH)).toBe(expectedCode.slice(0, HEADER_LENGTH));
    expect(decode(code)).toEqual(decode(expectedCode));
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
