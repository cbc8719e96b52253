/**
 * Returns the copy of `text` that V8 keeps for property names. Two such strings compare by address,
 * which makes matching element names and namespace URIs several times faster.
 */
export function internString(text: string): string {
  return Object.keys({ [text]: true })[0] ?? text;
}
