import { describe, expect, it } from 'vitest';
import { parsePaymentSymbols } from './payment-symbols.js';

describe('parsePaymentSymbols', () => {
  it.each([
    ['0042', '0042', null, null],
    ['/VS0045001827/SS5512/KS0308', '0045001827', '5512', '0308'],
    ['/VS123/SS/KS', '123', null, null],
    ['/VS123/', '123', null, null],
    ['/VS/SS77/KS', null, '77', null],
    ['VS:123', '123', null, null],
    ['vs: 123, KS: 0308, SS: 9', '123', '9', '0308'],
  ])('reads the symbols of %j', (paymentId, variableSymbol, specificSymbol, constantSymbol) => {
    const expected = { variableSymbol, specificSymbol, constantSymbol, paymentReference: null };

    expect(parsePaymentSymbols(paymentId, '999')).toEqual(expected);
  });

  it.each([
    '12345678901',
    '/VS12345678901',
    '2027 001',
    'VS: 2027 001',
    'VS: 2027/001',
    'FV2027001',
    'RF18539007547034',
  ])('keeps %j as a reference without a symbol', (paymentId) => {
    expect(parsePaymentSymbols(paymentId, '999')).toMatchObject({ variableSymbol: null, paymentReference: paymentId });
  });

  it.each([
    ['0027000019', '0027000019'],
    ['FV2027001', null],
    ['/VS123', null],
  ])('without a PaymentID, takes from the invoice number %j the symbol %j', (invoiceNumber, variableSymbol) => {
    expect(parsePaymentSymbols(null, invoiceNumber)).toMatchObject({ variableSymbol, paymentReference: null });
  });
});
