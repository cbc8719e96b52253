// Check digit algorithms of national identifiers. Each function also checks the length and the characters.

/** `getWeight` receives the index of a digit, counted from the right. */
function sumWeightedDigits(digits: string, getWeight: (indexFromRight: number) => number): number {
  return [...digits].reduce((sum, digit, index) => sum + Number(digit) * getWeight(digits.length - 1 - index), 0);
}

function getLastDigit(digits: string): number {
  return Number(digits.at(-1));
}

/** The weights 2 to 7, repeated from the right. */
function getMod11Remainder(digits: string): number {
  return sumWeightedDigits(digits, (index) => (index % 6) + 2) % 11;
}

export function hasLuhnCheckDigit(value: string): boolean {
  if (!/^\d+$/.test(value)) return false;
  const addends = [...value].reverse().map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2));
  return addends.reduce((sum, addend) => sum + (addend > 9 ? addend - 9 : addend), 0) % 10 === 0;
}

/** For a global location number (GLN) of any length. */
export function hasGs1CheckDigit(value: string): boolean {
  return /^\d+$/.test(value) && sumWeightedDigits(value, (index) => (index % 2 === 0 ? 1 : 3)) % 10 === 0;
}

export function isNorwegianOrganizationNumber(value: string): boolean {
  return (
    /^\d{9}$/.test(value) &&
    Number(value) > 0 &&
    (11 - getMod11Remainder(value.slice(0, -1))) % 11 === getLastDigit(value)
  );
}

export function isBelgianEnterpriseNumber(value: string): boolean {
  return /^\d{10}$/.test(value) && 97 - (Number(value.slice(0, 8)) % 97) === Number(value.slice(8));
}

export function isAustralianBusinessNumber(value: string): boolean {
  if (!/^\d{11}$/.test(value)) return false;
  const firstDigitAddend = (Number(value[0]) - 1) * 10;
  return (firstDigitAddend + sumWeightedDigits(value.slice(1), (index) => 19 - 2 * index)) % 89 === 0;
}

/** Like the official rules, this ignores whatever follows the ninth digit. */
export function startsWithGreekTaxNumber(value: string): boolean {
  if (!/^\d{9}/.test(value)) return false;
  return (sumWeightedDigits(value.slice(0, 8), (index) => 2 ** (index + 1)) % 11) % 10 === Number(value[8]);
}

export function isLuxembourgVatNumber(value: string): boolean {
  return /^LU\d{8}$/.test(value) && Number(value.slice(2, 8)) % 89 === Number(value.slice(8));
}

/** The fifth and sixth digits are the legal form, from 20 up. Form 24 has a second valid check digit. */
export function isLuxembourgRegisterNumber(value: string): boolean {
  if (!/^\d{4}[2-9]\d{6}$/.test(value)) return false;
  const remainder = getMod11Remainder(value.slice(0, -1));
  const checkDigits = [(11 - remainder) % 11];
  if (value.slice(4, 6) === '24') checkDigits.push((12 - remainder) % 11);
  return checkDigits.includes(getLastDigit(value));
}

/** Checks only the general form and the checksum. Like the official rules, it does not fold lower-case letters. */
export function hasIbanChecksum(value: string): boolean {
  if (!/^[A-Z]{2}\d{2}[a-zA-Z\d]{0,30}$/.test(value)) return false;
  const rearranged = value.slice(4) + value.slice(0, 4);
  return BigInt(rearranged.replace(/[a-zA-Z]/g, (letter) => String(letter.charCodeAt(0) - 55))) % 97n === 1n;
}
