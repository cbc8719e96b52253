import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { testObjectStoreContract } from '../../../testing/object-store-contract.js';
import { createCipher } from '../../infrastructure/cipher.js';
import { createDirectoryStore } from './directory-store.js';
import { createFileStore } from './file-store.js';

const directory = await mkdtemp(join(tmpdir(), 'prijato-files-'));
const objectStore = createDirectoryStore(directory);
const oldKey = { id: 'old', bytes: randomBytes(32) };
const newKey = { id: 'new', bytes: randomBytes(32) };
const fileStore = createFileStore(objectStore, createCipher([oldKey]));
const companyId = randomUUID();
const content = Buffer.from('<Invoice>Pražiareň</Invoice>');

afterAll(() => rm(directory, { recursive: true }));

describe('directory store', () => testObjectStoreContract(objectStore));

it('keeps the directory layout that stored files have', async () => {
  await objectStore.put('abc/def', content);

  expect(await readFile(join(directory, 'ab', 'abc', 'def'))).toEqual(content);
});

it('refuses to delete the files of an empty companyId', async () => {
  await expect(fileStore.deleteCompanyFiles('')).rejects.toThrow('companyId must be a UUID');
});

describe('encryption', () => {
  it('reads back the stored content', async () => {
    expect(await fileStore.read(await fileStore.create(companyId, content))).toEqual(content);
  });

  it('reads back a file that is encrypted in many slices', async () => {
    const largeContent = randomBytes(1_000_001);

    expect((await fileStore.read(await fileStore.create(companyId, largeContent))).equals(largeContent)).toBe(true);
  });

  it('stores no plaintext', async () => {
    const storedBytes = await objectStore.get(await fileStore.create(companyId, content));

    expect(storedBytes.includes('Invoice')).toBe(false);
  });

  it('refuses a file that was copied to another storage key', async () => {
    await objectStore.put('other-key', await objectStore.get(await fileStore.create(companyId, content)));

    await expect(fileStore.read('other-key')).rejects.toThrow();
  });

  it('refuses a modified file', async () => {
    const storageKey = await fileStore.create(companyId, content);
    const storedBytes = await objectStore.get(storageKey);
    storedBytes[20] ^= 1;
    await objectStore.put(storageKey, storedBytes);

    await expect(fileStore.read(storageKey)).rejects.toThrow();
  });

  it('reads a file of an earlier key', async () => {
    const storageKey = await fileStore.create(companyId, content);

    expect(await createFileStore(objectStore, createCipher([newKey, oldKey])).read(storageKey)).toEqual(content);
  });

  it('names the key that is missing', async () => {
    const storageKey = await fileStore.create(companyId, content);

    await expect(createFileStore(objectStore, createCipher([newKey])).read(storageKey)).rejects.toThrow(
      'no key with the ID "old"',
    );
  });
});
