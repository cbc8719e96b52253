import { randomBytes, subtle, type webcrypto } from 'node:crypto';

const FORMAT_VERSION = 1;
const IV_LENGTH = 12;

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

/** Encrypts with the first of `keys` and decrypts with any. Web Crypto keeps large files off the event loop. */
export function createCipher(keys: readonly [EncryptionKey, ...EncryptionKey[]]): Cipher {
  const activeKeyId = keys[0].id;
  const header = Buffer.from([FORMAT_VERSION, activeKeyId.length, ...Buffer.from(activeKeyId, 'ascii')]);
  const cryptoKeysById = new Map(
    keys.map(({ id, bytes }) => [id, subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt'])]),
  );

  function getCryptoKey(keyId: string): Promise<webcrypto.CryptoKey> {
    const cryptoKey = cryptoKeysById.get(keyId);
    if (!cryptoKey) throw new Error(`ENCRYPTION_KEYS has no key with the ID "${keyId}"`);
    return cryptoKey;
  }

  return {
    activeKeyId,
    async encrypt(plaintext, context) {
      const iv = randomBytes(IV_LENGTH);
      const algorithm = { name: 'AES-GCM', iv, additionalData: Buffer.from(context) };
      const ciphertext = await subtle.encrypt(algorithm, await getCryptoKey(activeKeyId), plaintext);
      return Buffer.concat([header, iv, new Uint8Array(ciphertext)]);
    },
    async decrypt(encrypted, context) {
      const keyId = getKeyId(encrypted);
      const body = encrypted.subarray(2 + keyId.length);
      const algorithm = { name: 'AES-GCM', iv: body.subarray(0, IV_LENGTH), additionalData: Buffer.from(context) };
      return Buffer.from(await subtle.decrypt(algorithm, await getCryptoKey(keyId), body.subarray(IV_LENGTH)));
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
