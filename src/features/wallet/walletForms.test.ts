import { i18n } from '../../locales/i18n';
import { createClaimSchema, createTopUpSchema } from './walletForms';

const t = i18n.getFixedT('en', 'wallet');

describe('top-up amount', () => {
  const parseAmount = (amountCents) => createTopUpSchema(t).safeParse({ amountCents });

  it.each([
    [' 20 ', 2000],
    ['20,00', 2000],
    ['20.0 €', 2000],
    ['10', 1000],
    ['1 000', 100_000],
  ])('reads "%s" as %d cents', (text, amountCents) => {
    expect(parseAmount(text).data).toEqual({ amountCents });
  });

  it.each([
    ['20,50', 'Enter whole euros, without cents.'],
    ['9', 'The smallest top-up is 10 €.'],
    ['1001', 'The largest top-up is 1 000 €.'],
    ['', 'Enter the amount in digits only, such as 20 or 1000.'],
    ['1.000', 'Enter the amount in digits only, such as 20 or 1000.'],
    ['-20', 'Enter the amount in digits only, such as 20 or 1000.'],
  ])('refuses "%s" with its cause', (text, message) => {
    expect(parseAmount(text).error?.issues[0].message).toBe(message);
  });
});

describe('claim amount', () => {
  const parseAmount = (amountCents) => createClaimSchema(t).safeParse({ paidOn: '2027-01-10', amountCents });

  it('accepts cents', () => {
    expect(parseAmount('20,5').data?.amountCents).toBe(2050);
  });

  it.each(['0', 'twenty', '1000000,01'])('refuses "%s"', (text) => {
    expect(parseAmount(text).success).toBe(false);
  });
});
