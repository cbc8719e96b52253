import { expect, it } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';
import { loadConfig } from './config.js';

it('accepts a private key with escaped line breaks', () => {
  const APNS_PRIVATE_KEY = DEVELOPMENT_ENVIRONMENT.APNS_PRIVATE_KEY.replaceAll('\n', '\\n');

  expect(loadConfig({ ...DEVELOPMENT_ENVIRONMENT, APNS_PRIVATE_KEY }).APNS_PRIVATE_KEY.type).toBe('private');
});

it('names a private key setting that holds no key', () => {
  expect(() => loadConfig({ ...DEVELOPMENT_ENVIRONMENT, APPLE_PRIVATE_KEY: 'AuthKey.p8' })).toThrow(
    'APPLE_PRIVATE_KEY: must be a private key in PEM format',
  );
});

it('reads GOOGLE_CLIENT_IDS with spaces after the commas', () => {
  expect(loadConfig({ ...DEVELOPMENT_ENVIRONMENT, GOOGLE_CLIENT_IDS: 'web, ios' }).GOOGLE_CLIENT_IDS).toEqual([
    'web',
    'ios',
  ]);
});
