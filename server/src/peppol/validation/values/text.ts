// XML whitespace is these four characters only; `trim` and `\s` would also match a no-break space.
const WHITESPACE = /[ \t\r\n]/;
const WHITESPACE_RUNS = /[ \t\r\n]+/g;
const NON_WHITESPACE = /[^ \t\r\n]/;

export function isBlank(text: string): boolean {
  return !NON_WHITESPACE.test(text);
}

/** Trims `text` and collapses each inner run of whitespace to one space. */
export function normalizeSpace(text: string): string {
  return WHITESPACE.test(text) ? splitWords(text).join(' ') : text;
}

export function splitWords(text: string): string[] {
  return text.split(WHITESPACE_RUNS).filter((word) => word !== '');
}

/** Counts code points, where `length` counts UTF-16 code units. */
export function countCharacters(text: string): number {
  return [...text].length;
}
