import { z } from 'zod';
import type { EncryptionKey } from '../cipher.js';

const LOOPBACK_HOSTNAMES = ['', 'localhost', '127.0.0.1', '[::1]'];
const MIN_DISTINCT_CHARACTER_COUNT = 12;
const GENERATION_HINT = 'generate one with "openssl rand -base64 32"';

function isStrongSecret(value: string): boolean {
  return value.length >= 32 && new Set(value).size >= MIN_DISTINCT_CHARACTER_COUNT;
}

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
}

function isLocalOrEncryptedDatabase(databaseUrl: string): boolean {
  const { searchParams } = new URL(databaseUrl);
  const hostParameter = searchParams.get('host');
  const isLocal = hostParameter === null ? isLoopbackUrl(databaseUrl) : hostParameter.startsWith('/');
  return isLocal || ['require', 'verify-ca', 'verify-full'].includes(searchParams.get('sslmode') ?? '');
}

export const secretSchema = z
  .string()
  .refine(isStrongSecret, `must be at least 32 random characters; ${GENERATION_HINT}`);

/** The address of an outside service: https, or http on this machine. */
export const serviceUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), 'must use https unless it is on this machine');

export const databaseUrlSchema = z
  .url({ protocol: /^postgres(ql)?$/, abort: true })
  .refine(isLocalOrEncryptedDatabase, 'must have "?sslmode=verify-full" unless PostgreSQL is on this machine');

const encryptionKeySchema = z
  .string()
  .trim()
  .refine(
    (entry) => /^[\w-]{1,32}:[A-Za-z0-9+/]{43}=$/.test(entry) && isStrongSecret(entry.slice(-44)),
    `must be "<key ID>:<32 random bytes in base64>"; ${GENERATION_HINT}`,
  )
  .transform((entry): EncryptionKey => ({ id: entry.slice(0, -45), bytes: Buffer.from(entry.slice(-44), 'base64') }));

export const encryptionKeysSchema = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.tuple([encryptionKeySchema], encryptionKeySchema))
  .refine((keys) => new Set(keys.map(({ id }) => id)).size === keys.length, 'must have distinct key IDs');
