import deburr from 'lodash.deburr';

const UNSUPPORTED_CHARACTERS = /[^a-zA-Z0-9/\-?:().,'+\s]/g;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015]/g;

/** Reduces `text` to the character set that PayMe recommends for PI, MSG and CN, and to `maxLength` characters. */
export function toPayMeText(text: string, maxLength: number): string {
  return deburr(text.normalize('NFD'))
    .replace(TYPOGRAPHIC_DASHES, '-')
    .replace(UNSUPPORTED_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trimEnd();
}
