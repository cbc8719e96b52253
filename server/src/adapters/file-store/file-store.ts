import { randomUUID } from 'node:crypto';
import { validate as isUuid } from 'uuid';
import { reencrypt, type Cipher } from '../../infrastructure/cipher.js';
import type { ObjectStore } from './object-store.js';

/** Encrypts files at rest, each bound to its storage key. */
export interface FileStore {
  /** Stores `content` durably under a new random storage key, and returns that key. */
  create(companyId: string, content: Uint8Array): Promise<string>;
  read(storageKey: string): Promise<Buffer>;
  delete(storageKey: string): Promise<void>;
  /** Deletes the files created for `companyId`, including those that a crash left without a database row. */
  deleteCompanyFiles(companyId: string): Promise<void>;
  /** Rewrites the file with the active key, unless it already has that key. */
  reencrypt(storageKey: string): Promise<void>;
}

/** An empty `companyId` would make the prefix match the whole directory store. */
function getCompanyPrefix(companyId: string): `${string}/` {
  if (!isUuid(companyId)) throw new Error(`companyId must be a UUID, received "${companyId}"`);
  return `${companyId}/`;
}

export function createFileStore(objectStore: ObjectStore, cipher: Cipher): FileStore {
  return {
    async create(companyId, content) {
      const storageKey = getCompanyPrefix(companyId) + randomUUID();
      await objectStore.put(storageKey, await cipher.encrypt(content, storageKey));
      return storageKey;
    },
    read: async (storageKey) => cipher.decrypt(await objectStore.get(storageKey), storageKey),
    delete: (storageKey) => objectStore.delete(storageKey),
    deleteCompanyFiles: async (companyId) => objectStore.deleteByPrefix(getCompanyPrefix(companyId)),
    async reencrypt(storageKey) {
      const encrypted = await reencrypt(cipher, await objectStore.get(storageKey), storageKey);
      if (encrypted) await objectStore.put(storageKey, encrypted);
    },
  };
}
