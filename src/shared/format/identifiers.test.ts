import { formatIban, formatIco } from './identifiers';

it('groups an IBAN by four characters', () => {
  expect(formatIban('sk89 99990000 002946118305')).toBe('SK89 9999 0000 0029 4611 8305');
});

it('groups an 8-digit IČO', () => {
  expect(formatIco('52104873')).toBe('52 104 873');
});

it('leaves a foreign company number unchanged', () => {
  expect(formatIco('HRB 1234567')).toBe('HRB 1234567');
});
