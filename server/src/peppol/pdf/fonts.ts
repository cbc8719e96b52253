import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type FontWeight = 'regular' | 'semiBold';

interface LoadedFont {
  font: Font;
  /** Keyed by character, in ems. */
  advanceWidths: ReadonlyMap<string, number>;
}

/** Parsed once per thread: parsing takes several times as long as rendering a page. */
export const FONTS: Record<FontWeight, LoadedFont> = {
  regular: loadFont('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semiBold: loadFont('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

function loadFont(specifier: string): LoadedFont {
  const font = create(readFileSync(createRequire(import.meta.url).resolve(specifier))) as Font;
  // fontkit caches each glyph with the code points of its first use. Loading all of them here also keeps "a" from
  // being cached as a component of "á", without a code point, which would make it uncopyable in later documents.
  const advanceWidths = new Map(
    font.characterSet.map((codePoint) => [
      String.fromCodePoint(codePoint),
      font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm,
    ]),
  );
  return { font, advanceWidths };
}
