import { Readable } from 'node:stream';
import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';

export interface ZipEntry {
  path: string;
  /** The bytes of the file, or its text in parts. */
  content: Uint8Array | Iterable<string> | AsyncIterable<string>;
}

function createContentReader(content: ZipEntry['content']): Uint8ArrayReader | ReadableStream {
  if (content instanceof Uint8Array) return new Uint8ArrayReader(content);
  return Readable.toWeb(Readable.from(content, { objectMode: false }));
}

async function writeEntries(
  entries: AsyncIterable<ZipEntry>,
  writable: WritableStream,
  lastModDate: Date,
): Promise<void> {
  const zipWriter = new ZipWriter(writable, { lastModDate, useWebWorkers: false });
  for await (const { path, content } of entries) await zipWriter.add(path, createContentReader(content));
  await zipWriter.close();
}

/**
 * Takes entries only as fast as the returned stream is read, and stops when it is destroyed. If an entry fails, the
 * stream fails before the central directory, so no tool accepts the partial archive. ZIP64 is used where needed.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>, createdAt: Date): Readable {
  const { readable, writable } = new TransformStream();
  const stream = Readable.fromWeb(readable);
  writeEntries(entries, writable, createdAt).catch((error: Error) => stream.destroy(error));
  return stream;
}
