import { randomUUID } from 'node:crypto';
import { reencrypt, type Cipher } from '../../infrastructure/cipher.js';
import type { ObjectStore } from './object-store.js';

/** Encrypts files at rest, each bound to its storage key. */
export interface FileStore {
  /** Stores `content` durably under a new random storage key, and returns that key. */
  create(content: Uint8Array): Promise<string>;
  read(storageKey: string): Promise<Buffer>;
  delete(storageKey: string): Promise<void>;
  /** Rewrites the file with the active key, unless it already has that key. */
  reencrypt(storageKey: string): Promise<void>;
}

export function createFileStore(objectStore: ObjectStore, cipher: Cipher): FileStore {
  return {
    async create(content) {
      const storageKey = randomUUID();
      await objectStore.put(storageKey, await cipher.encrypt(content, storageKey));
      return storageKey;
    },
    read: async (storageKey) => cipher.decrypt(await objectStore.get(storageKey), storageKey),
    delete: (storageKey) => objectStore.delete(storageKey),
    async reencrypt(storageKey) {
      const encrypted = await reencrypt(cipher, await objectStore.get(storageKey), storageKey);
      if (encrypted) await objectStore.put(storageKey, encrypted);
    },
  };
}
