import { extname } from 'node:path/posix';

// 60 characters of up to 4 bytes each leave room for a counter and an extension in a 255-byte file name.
const MAX_BASE_NAME_LENGTH = 60;

const UNSAFE_CHARACTERS = /[^\p{Letter}\p{Mark}\p{Number} ._()&+,-]+/gu;
const OUTER_PUNCTUATION = /^[ .+-]+|[ .-]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns a file name without extension that is valid on every platform: "FV/2027/01" gives "FV-2027-01". */
export function toSafeBaseName(text: string | null, fallbackName: string): string {
  const safeText = (text ?? '').normalize('NFC').replace(UNSAFE_CHARACTERS, '-').replace(OUTER_PUNCTUATION, '');
  const baseName = Array.from(safeText).slice(0, MAX_BASE_NAME_LENGTH).join('').replace(OUTER_PUNCTUATION, '');
  if (baseName === '') return fallbackName;
  return WINDOWS_DEVICE_NAME.test(baseName) ? `_${baseName}` : baseName;
}

/**
 * Returns a function that makes each `fileName` distinct from its earlier results, ignoring case:
 * a second "a.pdf" gives "a (2).pdf".
 */
export function createFileNameAllocator(): (fileName: string) => string {
  const lastCounters = new Map<string, number>();

  return function allocateFileName(fileName) {
    const extension = extname(fileName);
    const baseName = fileName.slice(0, fileName.length - extension.length);
    let counter = lastCounters.get(fileName.toLowerCase()) ?? 1;
    let distinctName = fileName;
    while (lastCounters.has(distinctName.toLowerCase())) {
      distinctName = `${baseName} (${++counter})${extension}`;
    }
    lastCounters.set(distinctName.toLowerCase(), 1);
    lastCounters.set(fileName.toLowerCase(), counter);
    return distinctName;
  };
}
