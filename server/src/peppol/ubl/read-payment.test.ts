import { describe, expect, it } from 'vitest';
import { parseInvoiceContent } from '../../../testing/parse-root.js';
import { readPayment } from './read-payment.js';

const IBAN = 'SK6999990000002710000004';

function buildMeans({ code = '58', account = IBAN, paymentId = '' }) {
  return `<cac:PaymentMeans>
    <cbc:PaymentMeansCode>${code}</cbc:PaymentMeansCode><cbc:PaymentID>${paymentId}</cbc:PaymentID>
    <cac:PayeeFinancialAccount><cbc:ID>${account}</cbc:ID></cac:PayeeFinancialAccount>
  </cac:PaymentMeans>`;
}

function readMeans(...allMeans) {
  return readPayment(parseInvoiceContent(allMeans.map(buildMeans).join('')), 'Supplier', '2027001');
}

describe('readPayment', () => {
  it('removes no-break and zero-width spaces from an IBAN', () => {
    expect(readMeans({ account: 'sk69\u00a09999\u200b0000\t0027\u202f1000\n0004' }).iban).toBe(IBAN);
  });

  it('rejects an IBAN with a wrong check digit', () => {
    const account = 'SK6899990000002710000004';

    expect(readMeans({ account })).toMatchObject({ iban: null, otherAccounts: [account] });
  });

  it('accepts a foreign IBAN', () => {
    expect(readMeans({ account: 'DE89370400440532013000' }).iban).toBe('DE89370400440532013000');
  });

  it('uses an account that is listed under the code for an undefined method', () => {
    expect(readMeans({ code: '1' })).toMatchObject({ method: 'other', iban: IBAN });
  });

  it('takes the symbol that belongs to the selected account', () => {
    expect(readMeans({ account: '123/0900', paymentId: '1' }, { paymentId: '2' }).variableSymbol).toBe('2');
  });

  it('treats an empty PaymentID as absent', () => {
    expect(readMeans({ paymentId: ' ' }).variableSymbol).toBe('2027001');
  });

  it('reports a direct debit even when a transfer is listed first', () => {
    expect(readMeans({ code: '58' }, { code: '59' }).method).toBe('direct_debit');
  });
});
