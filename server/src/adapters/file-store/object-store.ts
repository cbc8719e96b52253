/** Stores opaque bytes under keys. The directory store and the S3 store implement it. */
export interface ObjectStore {
  /** Resolves once `bytes` is durable. Replaces an existing object atomically. */
  put(storageKey: string, bytes: Buffer): Promise<void>;
  /** Rejects with ObjectNotFoundError for an unknown `storageKey`. */
  get(storageKey: string): Promise<Buffer>;
  /** Succeeds for an unknown `storageKey` too. */
  delete(storageKey: string): Promise<void>;
  /** Deletes every object whose key starts with `prefix`. */
  deleteByPrefix(prefix: `${string}/`): Promise<void>;
}

export class ObjectNotFoundError extends Error {
  constructor(storageKey: string) {
    super(`no object has the storageKey ${storageKey}`);
  }
}
