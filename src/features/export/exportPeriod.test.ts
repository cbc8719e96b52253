import { getDefaultMonth, getMonthRange, setRangeDate } from './exportPeriod';

const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T10:00:00.000Z') }));

it.each([
  ['2027-01-31', 1, '2027-02-01', '2027-02-28'],
  ['2028-03-31', -1, '2028-02-01', '2028-02-29'],
  ['2027-01-01', -1, '2026-12-01', '2026-12-31'],
])('offsets the month of %s by %d', (date, monthOffset, fromDate, toDate) => {
  expect(getMonthRange(date, monthOffset)).toEqual({ fromDate, toDate });
});

it('defaults to the previous month', () => {
  expect(getDefaultMonth('2026-12-31T22:30:00.000Z')).toEqual({ fromDate: '2026-12-01', toDate: '2026-12-31' });
});

it('defaults to the current month for a company that was created in it, in Bratislava time', () => {
  expect(getDefaultMonth('2026-12-31T23:30:00.000Z')).toEqual(JANUARY);
});

it.each([
  ['fromDate', '2027-02-05'],
  ['toDate', '2026-12-05'],
])('moves the other end when %s would reverse the range', (name, date) => {
  expect(setRangeDate(JANUARY, name, date)).toEqual({ fromDate: date, toDate: date });
});
