import fc from 'fast-check';
import { expect, it } from 'vitest';
import { companyDetailsSchema } from './identifiers.js';

const DETAILS = { name: 'Lipka s.r.o.', ico: '52104873', dic: '2120000014', peppolId: '0245:2120000014' };

it.each([
  ['name', '  Lipka \n s.r.o. '],
  ['ico', '52 104 873'],
  ['ico', '52\u00A0104\u202F873\u200B'],
  ['ico', '５２１０４８７３'],
  ['dic', 'SK2120000014'],
  ['dic', ' sk 212 000 0014'],
  ['peppolId', '0245 : 2120000014'],
  ['peppolId', '0245:SK2120000014'],
  ['peppolId', 'iso6523-actorid-upis::0245:2120000014'],
  ['peppolId', '2120000014'],
  ['peppolId', undefined],
])('normalizes the %s %j', (field, value) => {
  expect(companyDetailsSchema.parse({ ...DETAILS, [field]: value })).toEqual(DETAILS);
});

it.each([
  ['name', '   ', 'company_name_required'],
  ['name', 'a'.repeat(201), 'company_name_too_long'],
  ['ico', '5210487', 'invalid_ico'],
  ['ico', '5210487O', 'invalid_ico'],
  ['ico', 52104873, 'invalid_ico'],
  ['dic', '21200000145', 'invalid_dic'],
  ['dic', 'CZ2120000014', 'invalid_dic'],
  ['peppolId', '9950:SK2120000014', 'invalid_peppol_id'],
  ['peppolId', '0245:2120000025', 'peppol_id_mismatch'],
])('refuses the %s %j with %s', (field, value, message) => {
  expect(companyDetailsSchema.safeParse({ ...DETAILS, [field]: value }).error.issues).toMatchObject([
    { path: [field], message },
  ]);
});

it('accepts identifiers that fail their checksums', () => {
  expect(companyDetailsSchema.safeParse({ name: 'Lipka', ico: '12345678', dic: '1234567890' }).success).toBe(true);
});

it('reads the same DIČ wherever spaces are typed', () => {
  const spacedDigits = fc.array(fc.tuple(fc.nat(9), fc.constantFrom('', ' ', '\u00A0', '\t')), {
    minLength: 10,
    maxLength: 10,
  });
  const property = fc.property(spacedDigits, (digits) => {
    const { dic } = companyDetailsSchema.parse({ ...DETAILS, peppolId: undefined, dic: digits.flat().join('') });

    expect(dic).toBe(digits.map(([digit]) => digit).join(''));
  });

  fc.assert(property, { seed: 1 });
});
