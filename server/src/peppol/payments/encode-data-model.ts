import { createRequire } from 'node:module';
import { crc32 } from 'node:zlib';
import { base32hexnopad } from '@scure/base';
import { Version } from 'bysquare';
import { removeDiacritics, serialize, type DataModel } from 'bysquare/pay';

// An import would make tsc check lzma1's TypeScript source, which the package publishes instead of declarations.
const require = createRequire(import.meta.url);
const { compress } = require('lzma1') as { compress(data: Uint8Array, mode: number): Uint8Array };

/** A dictionary of 64 KiB. */
const LZMA_MODE = 1;
const LZMA_HEADER_BYTES = 13;
/** Type PAY, the version, and document type 0. Format 1.1.0 is the newest that every Slovak bank app reads. */
const BY_SQUARE_HEADER = Buffer.from([Version['1.1.0'], 0]);

/**
 * Does what bysquare's encode does without validation. That function fixes the LZMA dictionary at 2 MiB and so
 * allocates 24 MB for each code, which doubles the memory of a thread that renders PDFs.
 */
export function encodeDataModel(model: DataModel): string {
  removeDiacritics(model);
  const text = Buffer.from(serialize(model));
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(crc32(text));
  const payload = Buffer.concat([checksum, text]);
  const payloadLength = Buffer.alloc(2);
  payloadLength.writeUInt16LE(payload.length);
  const compressedPayload = compress(payload, LZMA_MODE).subarray(LZMA_HEADER_BYTES);
  return base32hexnopad.encode(Buffer.concat([BY_SQUARE_HEADER, payloadLength, compressedPayload]));
}
