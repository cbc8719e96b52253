import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCsvLine, formatIdentifier } from './csv.js';

function parseLine(line) {
  return parse(line, { delimiter: ';' });
}

describe('formatCsvLine', () => {
  it('uses semicolons, decimal commas and CRLF', () => {
    expect(formatCsvLine(['Káva', 128_462, -5, 0, null])).toBe('Káva;1284,62;-0,05;0,00;\r\n');
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '\t=1+1', '\r\n=1+1', '＝1+1'])(
    'keeps %j from running',
    (text) => {
      expect(parseLine(formatCsvLine([text]))).toEqual([[`'${text.trimStart()}`]]);
    },
  );

  it('keeps any text in one cell that starts no formula', () => {
    const text = fc.string({ unit: fc.constantFrom(...'=+-@;,"\'\t\r\n a1') });
    const property = fc.property(text, (value) => {
      expect(parseLine(formatCsvLine([value, 'end']))).toEqual([[expect.not.stringMatching(/^[\s=+\-@]/), 'end']]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('writes any amount exactly', () => {
    const property = fc.property(fc.maxSafeInteger(), (cents) => {
      expect(BigInt(formatCsvLine([cents]).replace(',', ''))).toBe(BigInt(cents));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('formatIdentifier', () => {
  it.each(['00151866', '202700000000123', '1/2027', '2027-01', '12.1', '27E5', 'MAR-27'])(
    'keeps Excel from converting %s',
    (identifier) => {
      expect(formatIdentifier(identifier)).toBe(`${identifier}\t`);
    },
  );

  it.each(['20270001', 'FV/2027/01', 'SK2120000102'])('leaves %s unchanged', (identifier) => {
    expect(formatIdentifier(identifier)).toBe(identifier);
  });
});
