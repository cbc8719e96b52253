import { randomBytes, randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { ObjectNotFoundError, type ObjectStore } from '../src/adapters/file-store/object-store.js';

/** Declares the tests that every ObjectStore must pass. */
export function testObjectStoreContract(store: ObjectStore): void {
  it.each([0, 1, 6_000_000])('returns the %i bytes that were put', async (byteCount) => {
    const [storageKey, bytes] = [randomUUID(), randomBytes(byteCount)];

    await store.put(storageKey, bytes);

    expect((await store.get(storageKey)).equals(bytes)).toBe(true);
  });

  it('replaces an existing object', async () => {
    const storageKey = randomUUID();
    await store.put(storageKey, Buffer.from('first version'));

    await store.put(storageKey, Buffer.from('second'));

    expect(String(await store.get(storageKey))).toBe('second');
  });

  it('rejects an unknown key with ObjectNotFoundError', async () => {
    await expect(store.get(randomUUID())).rejects.toThrow(ObjectNotFoundError);
  });

  it('deletes an object', async () => {
    const storageKey = randomUUID();
    await store.put(storageKey, Buffer.from('content'));

    await store.delete(storageKey);

    await expect(store.get(storageKey)).rejects.toThrow(ObjectNotFoundError);
  });

  it('deletes the objects of a prefix', async () => {
    const prefix = `${randomUUID()}/` as const;
    await store.put(`${prefix}first`, Buffer.from('content'));

    await store.deleteByPrefix(prefix);

    await expect(store.get(`${prefix}first`)).rejects.toThrow(ObjectNotFoundError);
  });

  it('keeps the objects of a similar prefix', async () => {
    const name = randomUUID();
    await store.put(`${name}0/first`, Buffer.from('content'));

    await store.deleteByPrefix(`${name}/`);

    expect(String(await store.get(`${name}0/first`))).toBe('content');
  });

  it('accepts the deletion of an unknown key', async () => {
    await expect(store.delete(randomUUID())).resolves.toBeUndefined();
  });
}
