import { describe, expect, it } from 'vitest';
import {
  hasGs1CheckDigit,
  hasIbanChecksum,
  hasLuhnCheckDigit,
  isAustralianBusinessNumber,
  isBelgianEnterpriseNumber,
  isLuxembourgRegisterNumber,
  isLuxembourgVatNumber,
  isNorwegianOrganizationNumber,
  startsWithGreekTaxNumber,
} from './check-digits.js';

describe.each([
  { check: hasLuhnCheckDigit, validValue: '79927398713' },
  { check: hasGs1CheckDigit, validValue: '1234567890128' },
  { check: isNorwegianOrganizationNumber, validValue: '123456785' },
  { check: isBelgianEnterpriseNumber, validValue: '0123456749' },
  { check: isAustralianBusinessNumber, validValue: '51824753556' },
  { check: startsWithGreekTaxNumber, validValue: '123456783' },
  { check: isLuxembourgVatNumber, validValue: 'LU12345613' },
  { check: isLuxembourgRegisterNumber, validValue: '20002200016' },
  { check: hasIbanChecksum, validValue: 'SK6999990000002710000004' },
])('$check.name', ({ check, validValue }) => {
  it(`accepts ${validValue}`, () => {
    expect(check(validValue)).toBe(true);
  });

  it('rejects every other last digit', () => {
    const candidates = [...'0123456789'].map((digit) => validValue.slice(0, -1) + digit);

    expect(candidates.filter(check)).toEqual([validValue]);
  });

  it('rejects an empty value', () => {
    expect(check('')).toBe(false);
  });
});
