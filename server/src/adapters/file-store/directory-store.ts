import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ObjectNotFoundError, type ObjectStore } from './object-store.js';

/** A new directory entry survives a power loss only after its directory is synced. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** write-file-atomic makes twice as many system calls, which cost a tenth of the CPU time of ingestion. */
async function writeFileAtomically(filePath: string, bytes: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  try {
    await writeFile(temporaryPath, bytes, { mode: 0o600, flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}

export function createDirectoryStore(rootDirectory: string): ObjectStore {
  const getShardDirectory = (storageKey: string): string => join(rootDirectory, storageKey.slice(0, 2));
  const getPath = (storageKey: string): string => join(getShardDirectory(storageKey), storageKey);

  return {
    async put(storageKey, bytes) {
      const filePath = getPath(storageKey);
      const createdDirectory = await mkdir(dirname(filePath), { recursive: true, mode: 0o700 });
      if (createdDirectory) await Promise.all([rootDirectory, getShardDirectory(storageKey)].map(syncDirectory));
      await writeFileAtomically(filePath, bytes);
      await syncDirectory(dirname(filePath));
    },
    async get(storageKey) {
      try {
        return await readFile(getPath(storageKey));
      } catch (error) {
        throw (error as NodeJS.ErrnoException).code === 'ENOENT' ? new ObjectNotFoundError(storageKey) : error;
      }
    },
    delete: (storageKey) => rm(getPath(storageKey), { force: true }),
    deleteByPrefix: (prefix) => rm(getPath(prefix), { recursive: true, force: true }),
  };
}
