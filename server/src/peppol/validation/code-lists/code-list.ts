// The lists are data, not packages, because each release freezes its own snapshot of them.
import { splitWords } from '../values/text.js';

export type CodeList = ReadonlySet<string>;

/** `codes` is separated by whitespace. */
export function createCodeList(codes: string): CodeList {
  return new Set(splitWords(codes));
}

export function amendCodeList(
  list: CodeList,
  { added = '', removed = '' }: { added?: string; removed?: string },
): CodeList {
  const removedCodes = createCodeList(removed);
  return new Set([...list, ...splitWords(added)].filter((code) => !removedCodes.has(code)));
}

/** For the official rules that search a list as one string, and so also accept a part of a code. */
export function joinCodes(codes: Iterable<string>): string {
  return ` ${[...codes].sort().join(' ')} `;
}
