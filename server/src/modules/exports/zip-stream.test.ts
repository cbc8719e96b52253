import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { readArchive } from '../../../testing/read-archive.js';
import { createZipStream } from './zip-stream.js';

const CREATED_AT = new Date('2027-01-15T10:00:00Z');
const ENTRY_BYTES = 100_000;

function createEndlessArchive() {
  const progress = { entryCount: 0, isStopped: false };
  async function* generateEntries() {
    try {
      for (;;) yield { path: `${++progress.entryCount}.bin`, content: randomBytes(ENTRY_BYTES) };
    } finally {
      progress.isStopped = true;
    }
  }
  return { progress, stream: createZipStream(generateEntries(), CREATED_AT) };
}

it('takes entries only as fast as the stream is read', async () => {
  const { progress, stream } = createEndlessArchive();
  let receivedBytes = 0;

  for await (const chunk of stream) {
    receivedBytes += chunk.length;
    if (receivedBytes > 10 * ENTRY_BYTES) break;
    for (let turn = 0; turn < 1_000; turn++) await setImmediate();
  }

  expect(progress.entryCount).toBeLessThanOrEqual(13);
});

it('stops taking entries when the stream is destroyed', async () => {
  const { progress, stream } = createEndlessArchive();
  await once(stream, 'readable');

  stream.destroy();

  await vi.waitFor(() => expect(progress.isStopped).toBe(true));
});

async function* failAfterFirstPart(part) {
  yield part;
  throw new Error('read failed');
}

it.each([
  ['between entries', () => failAfterFirstPart({ path: 'a.txt', content: Buffer.from('a') })],
  ['inside an entry', () => [{ path: 'a.txt', content: failAfterFirstPart('a') }]],
])('fails without a readable archive after an error %s', async (_name, createEntries) => {
  const chunks = [];

  const reading = createZipStream(createEntries(), CREATED_AT).forEach((chunk) => chunks.push(chunk));

  await expect(reading).rejects.toThrow('read failed');
  await expect(readArchive(Buffer.concat(chunks))).rejects.toThrow(/central directory/);
});
