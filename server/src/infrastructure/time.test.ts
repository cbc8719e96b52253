import { expect, it } from 'vitest';
import { getLocalDate } from './time.js';

it.each([
  ['2027-01-04T22:59:59.999Z', '2027-01-04'],
  ['2027-01-04T23:00:00.000Z', '2027-01-05'],
  ['2027-06-30T21:59:59.999Z', '2027-06-30'],
  ['2027-06-30T22:00:00.000Z', '2027-07-01'],
])('gives %s the Bratislava date %s', (instant, expectedDate) => {
  expect(getLocalDate(new Date(instant))).toBe(expectedDate);
});
