import { describe, expect, it } from 'vitest';
import { getReleaseForDate } from './releases.js';

describe('getReleaseForDate', () => {
  it.each([
    ['2026-01-01T12:00:00Z', '3.0.21'],
    ['2027-02-21T22:59:59Z', '3.0.21'],
    ['2027-02-21T23:00:00Z', '3.1.0'],
  ])('switches at midnight in Bratislava: %s gives %s', (receivedAt, expectedRelease) => {
    expect(getReleaseForDate(new Date(receivedAt))).toBe(expectedRelease);
  });
});
