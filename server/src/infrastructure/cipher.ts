import { createCipheriv, createDecipheriv, randomBytes, type CipherGCM, type DecipherGCM } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const FORMAT_VERSION = 1;
const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
const SLICE_LENGTH = 64 * 1024;

export interface EncryptionKey {
  id: string;
  bytes: Buffer;
}

/**
 * AES-256-GCM. `context` (a storage key, or a column name and row ID) is authenticated, so a ciphertext decrypts only
 * where it was written. Layout: format version, key ID length, key ID, IV, ciphertext, tag.
 */
export interface Cipher {
  readonly activeKeyId: string;
  encrypt(plaintext: Uint8Array, context: string): Promise<Buffer>;
  decrypt(encrypted: Buffer, context: string): Promise<Buffer>;
}

function getKeyId(encrypted: Buffer): string {
  if (encrypted[0] !== FORMAT_VERSION) {
    throw new Error(`encryption format version must be ${FORMAT_VERSION}, received ${encrypted[0]}`);
  }
  return encrypted.toString('ascii', 2, 2 + encrypted.readUInt8(1));
}

/** Works in slices, so that a large file does not block the event loop. Web Crypto would copy it in one step. */
async function transformInto(output: Buffer, input: Uint8Array, transform: CipherGCM | DecipherGCM): Promise<void> {
  for (let offset = 0; offset < input.length; offset += SLICE_LENGTH) {
    if (offset > 0) await yieldToEventLoop();
    output.set(transform.update(input.subarray(offset, offset + SLICE_LENGTH)), offset);
  }
  transform.final();
}

/** Encrypts with the first of `keys` and decrypts with any. */
export function createCipher(keys: readonly [EncryptionKey, ...EncryptionKey[]]): Cipher {
  const { id: activeKeyId, bytes: activeKey } = keys[0];
  const header = Buffer.from([FORMAT_VERSION, activeKeyId.length, ...Buffer.from(activeKeyId, 'ascii')]);

  function getKey(keyId: string): Buffer {
    const key = keys.find(({ id }) => id === keyId);
    if (!key) throw new Error(`ENCRYPTION_KEYS has no key with the ID "${keyId}"`);
    return key.bytes;
  }

  return {
    activeKeyId,
    async encrypt(plaintext, context) {
      const iv = randomBytes(IV_LENGTH);
      const cipher = createCipheriv(ALGORITHM, activeKey, iv).setAAD(Buffer.from(context));
      const prefix = Buffer.concat([header, iv]);
      const encrypted = Buffer.alloc(prefix.length + plaintext.length + TAG_LENGTH);
      encrypted.set(prefix);
      await transformInto(encrypted.subarray(prefix.length), plaintext, cipher);
      encrypted.set(cipher.getAuthTag(), encrypted.length - TAG_LENGTH);
      return encrypted;
    },
    async decrypt(encrypted, context) {
      const keyId = getKeyId(encrypted);
      const body = encrypted.subarray(2 + keyId.length);
      const decipher = createDecipheriv(ALGORITHM, getKey(keyId), body.subarray(0, IV_LENGTH), {
        authTagLength: TAG_LENGTH,
      });
      decipher.setAAD(Buffer.from(context)).setAuthTag(body.subarray(-TAG_LENGTH));
      const ciphertext = body.subarray(IV_LENGTH, -TAG_LENGTH);
      const plaintext = Buffer.alloc(ciphertext.length);
      await transformInto(plaintext, ciphertext, decipher);
      return plaintext;
    },
  };
}

export async function encryptText(cipher: Cipher, text: string, context: string): Promise<string> {
  return (await cipher.encrypt(Buffer.from(text), context)).toString('base64');
}

export async function decryptText(cipher: Cipher, encryptedText: string, context: string): Promise<string> {
  return (await cipher.decrypt(Buffer.from(encryptedText, 'base64'), context)).toString();
}

/** Returns `encrypted` under the active key, or null if it already has that key. */
export async function reencrypt(cipher: Cipher, encrypted: Buffer, context: string): Promise<Buffer | null> {
  if (getKeyId(encrypted) === cipher.activeKeyId) return null;
  return cipher.encrypt(await cipher.decrypt(encrypted, context), context);
}
