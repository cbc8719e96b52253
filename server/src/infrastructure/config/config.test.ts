import { expect, it } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';
import { loadConfig } from './config.js';

function loadWith(settings) {
  return loadConfig({ ...DEVELOPMENT_ENVIRONMENT, ...settings });
}

it.each([
  ['SESSION_SECRET', undefined, 'is required'],
  ['SESSION_SECRET', '', 'is required'],
  ['SESSION_SECRET', 'short', 'must be at least 32 random characters'],
  ['METRICS_TOKEN', 'a'.repeat(64), 'must be at least 32 random characters'],
  ['ENCRYPTION_KEYS', `key:${Buffer.alloc(32).toString('base64')}`, 'must be "<key ID>:'],
  ['ENCRYPTION_KEYS', 'no-key-id', 'must be "<key ID>:'],
  ['DATABASE_URL', 'postgres://db.example/prijato', 'must have "?sslmode=verify-full"'],
  ['DATABASE_URL', 'postgres://db.example/prijato?sslmode=disable', 'must have "?sslmode=verify-full"'],
  ['DATABASE_URL', 'postgres://localhost/prijato?host=db.example', 'must have "?sslmode=verify-full"'],
  ['FILE_STORE_DIRECTORY', undefined, 'set either this or S3_URL'],
  ['PUBLIC_URL', 'http://api.example', 'must use https'],
  ['BANK_IBAN', 'SK00 9999 0000 0027 1000 0004', 'must be a valid IBAN'],
])('refuses %s=%s and names the setting', (name, value, problem) => {
  expect(() => loadWith({ [name]: value })).toThrow(`${name}: ${problem}`);
});

it('keeps a refused secret out of the error', () => {
  expect(() => loadWith({ SESSION_SECRET: 'hunter2' })).toThrow(/^(?!.*hunter2)/s);
});

it('accepts a remote database with TLS', () => {
  const DATABASE_URL = 'postgres://db.example/prijato?sslmode=verify-full';

  expect(loadWith({ DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

it('normalizes an IBAN with spaces and lower case', () => {
  expect(loadWith({ BANK_IBAN: 'sk69 9999 0000 0027 1000 0004' }).BANK_IBAN).toBe('SK6999990000002710000004');
});
