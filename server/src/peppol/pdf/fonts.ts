import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type Glyph } from 'fontkit';

export type FontWeight = 'regular' | 'semiBold';

const MAX_CACHED_PAIR_COUNT = 50_000;

// Without substitutions, each character is one glyph. Inter would otherwise draw "3x4" as "3×4".
const TEXT_FEATURES = { calt: false, ccmp: false, clig: false, liga: false, frac: false, locl: false };
const FIGURE_FEATURES = { ...TEXT_FEATURES, tnum: true, kern: false };

interface ShapedCharacter {
  glyph: Glyph;
  /** In font units, with kerning. */
  xAdvance: number;
}

interface LoadedFont {
  /** The value for PDFKit's registerFont. */
  source: PDFKit.Mixins.PDFFontSource;
  hasCharacter(character: string): boolean;
  /** In ems, without kerning. */
  getCharacterWidth(character: string, hasTabularFigures: boolean): number;
}

/** Parsed once per thread: parsing takes several times as long as rendering a page. */
export const FONTS: Record<FontWeight, LoadedFont> = {
  regular: loadFont('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semiBold: loadFont('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

function loadFont(specifier: string): LoadedFont {
  const font = create(readFileSync(createRequire(import.meta.url).resolve(specifier))) as Font;
  const shapeText = createPairShaper(font, TEXT_FEATURES);
  const shapeFigures = createPairShaper(font, FIGURE_FEATURES);

  /**
   * Replaces fontkit's `layout`, which PDFKit calls three times for each string and which would dominate the
   * rendering time. Latin, Greek and Cyrillic need no more shaping than the kerning of pairs.
   */
  function layout(text: string, features: string[] = []): object {
    const shapePair = features.includes('tnum') ? shapeFigures : shapeText;
    const shaped = [...text].map((character, index, characters) =>
      shapePair(getKerningPair(character, characters[index + 1])),
    );
    // PDFKit scales these positions in place, and then reads advanceWidth.
    const positions = shaped.map(({ xAdvance }) => ({ xAdvance, yAdvance: 0, xOffset: 0, yOffset: 0 }));
    return {
      glyphs: shaped.map(({ glyph }) => glyph),
      positions,
      get advanceWidth() {
        return positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
      },
    };
  }

  return {
    source: Object.create(font, { layout: { value: layout } }),
    hasCharacter: (character) => shapeText(character).glyph.id !== 0,
    getCharacterWidth: (character, hasTabularFigures) =>
      (hasTabularFigures ? shapeFigures : shapeText)(character).xAdvance / font.unitsPerEm,
  };
}

/** Spaces are not kerned: at small sizes, Inter would set "1 kg" almost as one word. */
function getKerningPair(character: string, nextCharacter = ' '): string {
  return character === ' ' || nextCharacter === ' ' ? character : character + nextCharacter;
}

/** Returns a memoized function that shapes the first character of `pair`, which holds one or two characters. */
function createPairShaper(font: Font, features: Record<string, boolean>): (pair: string) => ShapedCharacter {
  const cache = new Map<string, ShapedCharacter>();

  return function shapePair(pair) {
    let shaped = cache.get(pair);
    if (!shaped) {
      const { glyphs, positions } = font.layout(pair, { ...features }, 'latn');
      shaped = { glyph: glyphs[0] ?? font.getGlyph(0), xAdvance: positions[0]?.xAdvance ?? 0 };
      if (cache.size >= MAX_CACHED_PAIR_COUNT) cache.clear();
      cache.set(pair, shaped);
    }
    return shaped;
  };
}
