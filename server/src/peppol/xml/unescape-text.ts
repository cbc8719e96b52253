const REFERENCE_PATTERN = /&(#x?)?(\w+);/g;
const CHARACTERS_BY_ENTITY: Readonly<Record<string, string>> = { amp: '&', lt: '<', gt: '>', quot: '"' };

/** Resolves the entity and character references that libxml2 writes. */
export function unescapeText(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(REFERENCE_PATTERN, (reference, numericPrefix: string | undefined, value: string) =>
    numericPrefix
      ? String.fromCodePoint(parseInt(value, numericPrefix === '#x' ? 16 : 10))
      : (CHARACTERS_BY_ENTITY[value] ?? reference),
  );
}
