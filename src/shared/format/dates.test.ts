import { i18n } from '../../locales/i18n';
import { formatDate, formatDateTime, formatLongDate, formatShortDate, getDaysFromToday, getToday } from './dates';
import { formatExpiry } from './expiry';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T23:30:00Z') });
  await i18n.changeLanguage('sk');
});

it('uses the date in Bratislava as today', () => {
  expect(getToday()).toBe('2027-01-11');
});

it.each([
  ['en', '22 Jan 2027'],
  ['sk', '22. 1. 2027'],
])('formats a date in %s as %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDate('2027-01-22')).toBe(expected);
});

it('uses the genitive month name in a long Slovak date', () => {
  expect(formatLongDate('2027-01-08')).toBe('8. januára');
});

it('omits only the current year from a short date', () => {
  expect(['2027-01-22', '2026-12-21'].map(formatShortDate)).toEqual(['22. 1.', '21. 12. 2026']);
});

it.each([
  ['2027-03-28T00:59:00Z', '28. 3. 2027, 1:59'],
  ['2027-03-28T01:00:00Z', '28. 3. 2027, 3:00'],
])('applies summer time to %s', (timestamp, expected) => {
  expect(formatDateTime(timestamp)).toBe(expected);
});

it('counts calendar days from today', () => {
  expect(['2027-01-10', '2027-01-11', '2027-04-01'].map(getDaysFromToday)).toEqual([-1, 0, 80]);
});

it.each([
  ['2027-01-11', 'platí už len dnes'],
  ['2027-01-12', 'platí ešte 1 deň'],
  ['2027-01-14', 'platí ešte 3 dni'],
  ['2027-01-16', 'platí ešte 5 dní'],
])('uses the Slovak plural form for an expiry on %s', (date, expected) => {
  expect(formatExpiry(date)).toBe(expected);
});
