import fc from 'fast-check';

import { buildPayMeLink } from './payMeLink';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };
const IBAN = 'SK6807200002891987426353';
const payment = { iban: IBAN, amountCents: 124_050, payeeName: 'Zrnko s.r.o.' };

const parseLink = (link) => {
  const url = new URL(link);
  return { path: url.pathname, ...Object.fromEntries(url.searchParams) };
};
const getParameters = (overrides) => parseLink(buildPayMeLink('p', { ...payment, ...overrides }));

describe('buildPayMeLink', () => {
  it('writes the version 1 parameters in the specified order, followed by CN', () => {
    const link = buildPayMeLink('v1', {
      ...payment,
      variableSymbol: '0020270014',
      dueDate: '2027-01-22',
      message: 'FA-2027-0014',
    });

    expect(link).toBe(
      `https://payme.sk/?V=1&IBAN=${IBAN}&AM=1240.50&CC=EUR&VS=0020270014&DT=20270122` +
        '&PI=%2FVS0020270014%2FSS%2FKS&MSG=FA-2027-0014&CN=Zrnko%20s.r.o.',
    );
  });

  it.each([
    [
      'p',
      { amountCents: 859, dueDate: '2028-04-30', message: 'Thank you for lunch', payeeName: 'Alice Payee' },
      `https://payme.sk/2/p/PME?IBAN=${IBAN}&AM=8.59&CC=EUR&DT=20280430&MSG=Thank+you+for+lunch&CN=Alice+Payee`,
    ],
    [
      'p',
      { amountCents: 859, payeeName: 'Alice Payee' },
      `https://payme.sk/2/p/PME?IBAN=${IBAN}&CN=Alice+Payee&AM=8.59&CC=EUR`,
    ],
    [
      'm',
      {
        amountCents: 20_030,
        paymentReference: 'QR-ab29e346f1d841c8a95a63d857490818',
        payeeName: 'The Best Cafes ltd',
        message: 'Cafe on the corner Zilina',
      },
      `https://payme.sk/2/m/PME?IBAN=${IBAN}&AM=200.30&CC=EUR&PI=QR-ab29e346f1d841c8a95a63d857490818&CN=The+Best+Cafes+ltd&MSG=Cafe+on+the+corner+Zilina`,
    ],
  ])('matches example %# of the standard, type %s', (form, fields, expectedLink) => {
    expect(parseLink(buildPayMeLink(form, { iban: IBAN, ...fields }))).toEqual(parseLink(expectedLink));
  });

  it('writes all three symbols into PI', () => {
    const { PI } = getParameters({
      variableSymbol: '2546874464',
      specificSymbol: '2019568456',
      constantSymbol: '1118',
    });

    expect(PI).toBe('/VS2546874464/SS2019568456/KS1118');
  });

  it('omits VS from a version 2 link', () => {
    expect(getParameters({ variableSymbol: '1' })).not.toHaveProperty('VS');
  });

  it('omits DT from type m', () => {
    const link = buildPayMeLink('m', { ...payment, variableSymbol: '1', dueDate: '2028-04-30' });

    expect(parseLink(link)).not.toHaveProperty('DT');
  });

  it.each(['/2027/14', '2027/14/', '2027//14', 'R'.repeat(36)])(
    'moves the reference %s from PI to MSG',
    (reference) => {
      const { PI, MSG } = getParameters({ paymentReference: reference, message: 'FA-14' });

      expect({ PI, MSG }).toEqual({ PI: undefined, MSG: `${reference} FA-14` });
    },
  );

  it.each([
    ['Pražiareň Ľubovňa, s.r.o.', 'Praziaren Lubovna, s.r.o.'],
    ['Novák & syn\u00a0–\nŽilina', 'Novak syn - Zilina'],
    ['Łódź Straße București', 'Lodz Strasse Bucuresti'],
    ['A+B&AM=1', 'A+BAM1'],
  ])('writes the payee name %j as %j', (payeeName, expectedName) => {
    expect(getParameters({ payeeName }).CN).toBe(expectedName);
  });

  it('accepts the maximum amount of 999999.99', () => {
    expect(getParameters({ amountCents: 99_999_999 }).AM).toBe('999999.99');
  });

  it.each([100_000_000, 0, -1])('returns null for amountCents %d', (amountCents) => {
    expect(buildPayMeLink('v1', { ...payment, amountCents })).toBeNull();
  });

  it('returns null for type m without a payment identification', () => {
    expect(buildPayMeLink('m', payment)).toBeNull();
  });

  it('encodes every amount exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999_999 }), (amountCents) => {
        const { AM } = getParameters({ amountCents });

        expect(AM).toMatch(/^(0|[1-9]\d*)\.\d\d$/);
        expect(Number(AM.replace('.', ''))).toBe(amountCents);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps any text within its own parameter, character set and length', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      fc.string({ maxLength: 300, size: 'max' }),
    );
    fc.assert(
      fc.property(text, text, text, (payeeName, message, paymentReference) => {
        const link = buildPayMeLink('v1', { ...payment, payeeName, message, paymentReference });
        const { PI = '', MSG = '', CN = '', ...otherParameters } = parseLink(link);

        expect(otherParameters).toEqual({ path: '/', V: '1', IBAN, AM: '1240.50', CC: 'EUR' });
        expect(PI + MSG + CN).toMatch(/^[a-zA-Z0-9/\-?:().,'+ ]*$/);
        expect(PI.length).toBeLessThanOrEqual(35);
        expect(MSG.length).toBeLessThanOrEqual(140);
        expect(CN.length).toBeLessThanOrEqual(70);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
