import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { layoutText } from './text-layout.js';
import { STYLES } from './theme.js';

function wrapText(text, width, style = STYLES.body) {
  return layoutText(text, style, { x: 0, width }).map((line) => line.spans[0].text);
}

describe('layoutText', () => {
  it('wraps at spaces', () => {
    expect(wrapText('Pražiareň Tri Zrnká', 60)).toEqual(['Pražiareň Tri', 'Zrnká']);
  });

  it('splits a word that is wider than the column', () => {
    expect(wrapText('WWWWW', 20)).toEqual(['WW', 'WW', 'W']);
  });

  it('keeps the largest amount on one line of the narrowest amount column', () => {
    expect(wrapText('−9\u00a0999\u00a0999\u00a0999,99', 72, STYLES.figure)).toHaveLength(1);
  });

  it('replaces a character that the font lacks with a visible box', () => {
    expect(wrapText('Čaj 茶', 100)).toEqual(['Čaj □']);
  });

  it('loses no character other than spaces', () => {
    const text = fc.string({ unit: fc.constantFrom(...'iWžЖ 1'), maxLength: 200, size: 'max' });
    const property = fc.property(text, fc.integer({ min: 10, max: 200 }), (value, width) => {
      expect(wrapText(value, width).join('').replaceAll(' ', '')).toBe(value.replaceAll(' ', ''));
    });
    fc.assert(property, { seed: 1 });
  });
});
