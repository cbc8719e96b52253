import { i18n } from '../../locales/i18n';
import { createCompanySchema, hasDicChecksumError, hasIcoChecksumError } from './companyForm';

const COMPANY = { name: 'Kaviareň Lipka s.r.o.', ico: '31333532', dic: '2120000014', peppolId: '0245:2120000014' };
const schema = createCompanySchema(i18n.getFixedT('en', 'companies'));

it.each([
  ['name', '  Kaviareň Lipka s.r.o. '],
  ['ico', '31 333\u00a0532'],
  ['dic', 'SK2120000014'],
  ['dic', ' sk 2120 000 014'],
  ['peppolId', '0245: 2120000014 '],
  ['peppolId', '2120000014'],
  ['peppolId', 'iso6523-actorid-upis::0245:2120000014'],
])('normalizes the %s "%s"', (field, text) => {
  expect(schema.parse({ ...COMPANY, [field]: text })).toEqual(COMPANY);
});

it.each([
  ['name', '  '],
  ['ico', '3133353'],
  ['ico', '3133353O'],
  ['dic', '21200000140'],
  ['peppolId', '9950:SK2120000014'],
  ['peppolId', '0245:2023917465'],
])('reports the %s "%s" under that field only', (field, text) => {
  const issues = schema.safeParse({ ...COMPANY, [field]: text }).error?.issues ?? [];

  expect(new Set(issues.map(({ path }) => path[0]))).toEqual(new Set([field]));
});

it.each([
  ['31333532', false],
  ['00684881', false],
  ['35 757 442', false],
  ['1234', false],
  ['12345678', true],
])('reports a checksum error for the IČO %s: %s', (ico, expected) => {
  expect(hasIcoChecksumError(ico)).toBe(expected);
});

it.each([
  ['SK2120000014', false],
  ['1234', false],
  ['1234567890', true],
])('reports a checksum error for the DIČ %s: %s', (dic, expected) => {
  expect(hasDicChecksumError(dic)).toBe(expected);
});
