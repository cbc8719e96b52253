import { FONTS } from './fonts.js';
import type { Column, TextStyle } from './theme.js';

const MISSING_CHARACTER = '□';
const MIN_FIGURE_SIZE = 5.5;

export interface Span {
  text: string;
  style: TextStyle;
  column: Column;
}

/** The unit of layout: it is never split between pages. */
export interface TextLine {
  height: number;
  spans: Span[];
  /** Draws a hairline across this column, at half the height. */
  rule?: Column;
}

/** Wraps `text` at spaces, and inside a word that is wider than `column`. Absent text gives no lines. */
export function layoutText(text: string | null | undefined, baseStyle: TextStyle, column: Column): TextLine[] {
  if (!text) return [];
  const style = baseStyle.hasTabularFigures ? shrinkToFit(text, baseStyle, column.width) : baseStyle;
  return text
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, style, column.width))
    .map((line) => ({ height: style.lineHeight, spans: [{ text: line, style, column }] }));
}

/** Joins blocks that stand side by side, so that their nth lines share a baseline. */
export function mergeLines(...blocks: TextLine[][]): TextLine[] {
  return Array.from({ length: Math.max(...blocks.map((block) => block.length)) }, (_, index) => {
    const lines = blocks.flatMap((block) => block[index] ?? []);
    return { height: Math.max(...lines.map((line) => line.height)), spans: lines.flatMap((line) => line.spans) };
  });
}

export function createSpacer(height: number): TextLine {
  return { height, spans: [] };
}

export function createRule(height: number, column: Column): TextLine {
  return { height, spans: [], rule: column };
}

export function getBlockHeight(lines: TextLine[]): number {
  return lines.reduce((height, line) => height + line.height, 0);
}

/** A number that wraps reads as two numbers, so a long one is set smaller. */
function shrinkToFit(text: string, style: TextStyle, maxWidth: number): TextStyle {
  const widthInEms = [...text].reduce(
    (sum, character) => sum + FONTS[style.weight].getCharacterWidth(character, true),
    0,
  );
  const fittingSize = Math.floor((10 * maxWidth) / widthInEms) / 10;
  return fittingSize >= style.size ? style : { ...style, size: Math.max(fittingSize, MIN_FIGURE_SIZE) };
}

/** Sums glyph advances, because PDFKit's own wrapping shapes each word several times and is quadratic in a long one. */
function wrapParagraph(paragraph: string, style: TextStyle, maxWidth: number): string[] {
  const font = FONTS[style.weight];
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  let wordWidth = 0;

  for (const sourceCharacter of paragraph) {
    const character = font.hasCharacter(sourceCharacter) ? sourceCharacter : MISSING_CHARACTER;
    const width = font.getCharacterWidth(character, style.hasTabularFigures ?? false) * style.size;
    if (character !== ' ' && lineWidth + width > maxWidth) {
      const spaceIndex = line.lastIndexOf(' ');
      lines.push(spaceIndex === -1 ? line : line.slice(0, spaceIndex));
      line = spaceIndex === -1 ? '' : line.slice(spaceIndex + 1);
      wordWidth = lineWidth = line === '' ? 0 : wordWidth;
    }
    line += character;
    lineWidth += width;
    wordWidth = character === ' ' ? 0 : wordWidth + width;
  }
  return [...lines, line];
}
