import { mkdir, open, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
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

export function createDirectoryStore(rootDirectory: string): ObjectStore {
  const getFilePath = (storageKey: string): string => join(rootDirectory, storageKey.slice(0, 2), storageKey);

  return {
    async put(storageKey, bytes) {
      const filePath = getFilePath(storageKey);
      const createdDirectory = await mkdir(dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFileAtomic(filePath, bytes, { mode: 0o600 });
      await syncDirectory(dirname(filePath));
      if (createdDirectory) await syncDirectory(rootDirectory);
    },
    async get(storageKey) {
      try {
        return await readFile(getFilePath(storageKey));
      } catch (error) {
        throw (error as NodeJS.ErrnoException).code === 'ENOENT' ? new ObjectNotFoundError(storageKey) : error;
      }
    },
    delete: (storageKey) => rm(getFilePath(storageKey), { force: true }),
  };
}
