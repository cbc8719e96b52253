import { getInvoicePaymentLinks, getTopUpPaymentLinks } from './paymentLinks';

const TODAY = '2027-01-10';
const payment = { iban: 'SK6807200002891987426353', amountCents: 2_000, payeeName: 'Zrnko', variableSymbol: '14' };

const getPaths = (links) => links.map((link) => new URL(link).pathname);

describe('getInvoicePaymentLinks', () => {
  it('offers version 1, then type p', () => {
    expect(getPaths(getInvoicePaymentLinks(payment, TODAY))).toEqual(['/', '/2/p/PME']);
  });

  it.each([
    ['2027-01-09', null],
    ['2027-01-10', '20270110'],
    ['2027-01-11', '20270111'],
    [null, null],
  ])('writes dueDate %s as DT %s', (dueDate, expectedDate) => {
    const links = getInvoicePaymentLinks({ ...payment, dueDate }, TODAY);

    expect(links.map((link) => new URL(link).searchParams.get('DT'))).toEqual([expectedDate, expectedDate]);
  });

  it('offers only version 1 when the payee name has no Latin characters', () => {
    expect(getPaths(getInvoicePaymentLinks({ ...payment, payeeName: 'Зерно' }, TODAY))).toEqual(['/']);
  });

  it('offers no link for an amount over the limit', () => {
    expect(getInvoicePaymentLinks({ ...payment, amountCents: 2_500_000_000 }, TODAY)).toEqual([]);
  });
});

describe('getTopUpPaymentLinks', () => {
  it('offers type m first', () => {
    expect(getPaths(getTopUpPaymentLinks(payment))).toEqual(['/2/m/PME', '/', '/2/p/PME']);
  });
});
