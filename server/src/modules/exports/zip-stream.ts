import { Readable, type PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** The checksum is computed on the event loop, one chunk at a time. */
const CHUNK_BYTES = 256 * 1024;

export interface ZipEntry {
  path: string;
  /** The bytes of the file, or its text in parts. */
  content: Uint8Array | Iterable<string> | AsyncIterable<string>;
}

function* splitIntoChunks(bytes: Uint8Array): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) yield bytes.subarray(offset, offset + CHUNK_BYTES);
}

async function writeEntries(
  zipFile: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  mtime: Date,
  signal: AbortSignal,
): Promise<void> {
  // yazl keeps what it was given for each entry until the end, so all entries share one callback and no source is retained.
  let source: Readable;
  const provideSource = (callback: (error: null, stream: Readable) => void): void => callback(null, source);
  for await (const { path, content } of entries) {
    source = Readable.from(content instanceof Uint8Array ? splitIntoChunks(content) : content, { objectMode: false });
    // A PDF is compressed already.
    zipFile.addReadStreamLazy(path, { mtime, compress: !path.endsWith('.pdf') }, provideSource);
    // yazl reads a source only after the previous entry has been written, so this wait is the back-pressure.
    await finished(source, { signal });
  }
  zipFile.end();
}

/**
 * Takes entries only as fast as the returned stream is read, and stops when it is destroyed. If an entry fails, the
 * stream fails before the central directory, so no tool accepts the partial archive. ZIP64 is used where needed.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>, createdAt: Date): Readable {
  const zipFile = new ZipFile();
  const stream = zipFile.outputStream as PassThrough;
  const controller = new AbortController();
  const failStream = (error: Error): void => void stream.destroy(error);
  stream.once('close', () => controller.abort());
  zipFile.on('error', failStream);
  writeEntries(zipFile, entries, createdAt, controller.signal).catch(failStream);
  return stream;
}
