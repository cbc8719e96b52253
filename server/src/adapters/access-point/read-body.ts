import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sumBy } from 'es-toolkit/math';
import { errors, type Dispatcher } from 'undici';

export const MAX_RESPONSE_BYTES = 110 * 1024 * 1024;

type Chunks = AsyncIterable<Buffer> | Buffer[];

/** Takes one chunk in each iteration of the event loop. Node would take megabytes, and delay every API request. */
async function forEachChunk(chunks: Chunks, handleChunk: (chunk: Buffer) => void): Promise<void> {
  for await (const chunk of chunks) {
    handleChunk(chunk);
    await yieldToEventLoop();
  }
}

async function joinChunks(chunks: Chunks, byteCount: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  await forEachChunk(chunks, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return bytes;
}

/** Refuses a Content-Length over MAX_RESPONSE_BYTES at once. The agent's maxResponseSize limits any other body. */
export async function readBody({ headers, body }: Dispatcher.ResponseData): Promise<Uint8Array> {
  const declaredBytes = Number(headers['content-length']);
  if (declaredBytes > MAX_RESPONSE_BYTES) {
    await body.dump({ limit: 1 });
    throw new errors.ResponseExceededMaxSizeError();
  }
  if (!Number.isNaN(declaredBytes)) return joinChunks(body, declaredBytes);

  const chunks: Buffer[] = [];
  await forEachChunk(body, (chunk) => chunks.push(chunk));
  return joinChunks(
    chunks,
    sumBy(chunks, ({ length }) => length),
  );
}
