import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFileNameAllocator, toSafeBaseName } from './file-names.js';

describe('toSafeBaseName', () => {
  it.each([
    ['FV/2027/01', 'FV-2027-01'],
    ['Faktúra č. 7', 'Faktúra č. 7'],
    ['../../etc/passwd', 'etc-passwd'],
    ['a"\r\nb', 'a-b'],
    ['faktura\u202efdp', 'faktura-fdp'],
    ['NUL', '_NUL'],
    ['///', 'fallback'],
    [null, 'fallback'],
  ])('turns %j into %j', (text, expected) => {
    expect(toSafeBaseName(text, 'fallback')).toBe(expected);
  });

  it('gives a portable name of at most 240 bytes for any text', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      const baseName = toSafeBaseName(text, 'fallback');

      expect(baseName).not.toMatch(/^$|^[. ]|[. ]$|[\\/:*?"<>|\p{Control}]/u);
      expect(Buffer.byteLength(baseName)).toBeLessThanOrEqual(240);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('createFileNameAllocator', () => {
  it('numbers names that differ only in letter case', () => {
    expect(['a.pdf', 'A.PDF', 'a.pdf'].map(createFileNameAllocator())).toEqual(['a.pdf', 'A (2).PDF', 'a (3).pdf']);
  });

  it('never returns a name twice, even when inputs already have counters', () => {
    const fileName = fc.constantFrom('a.pdf', 'A.pdf', 'a (2).pdf', 'a (3).PDF', 'a (2) (2).pdf', 'a');
    const property = fc.property(fc.array(fileName), (fileNames) => {
      const distinctNames = fileNames.map(createFileNameAllocator()).map((name) => name.toLowerCase());

      expect(new Set(distinctNames).size).toBe(fileNames.length);
    });
    fc.assert(property, { seed: 1 });
  });
});
