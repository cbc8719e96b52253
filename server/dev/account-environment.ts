import { generateKeyPairSync } from 'node:crypto';
import type { Environment } from '../src/infrastructure/config/config.js';

/** Nothing listens here. The dev entry and the tests replace it with the address of a mock server where they need one. */
const UNUSED_LOOPBACK_URL = 'http://127.0.0.1:4009';

const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export({ type: 'pkcs8', format: 'pem' })
  .toString();

/** The sign-in and push settings of development and tests. */
export const ACCOUNT_ENVIRONMENT = {
  EMAIL_CODES_PER_CLIENT_PER_HOUR: '1000',
  APP_ID: 'sk.prijato.app',
  APPLE_TEAM_ID: 'DEVTEAM123',
  APPLE_SERVICES_ID: 'sk.prijato.web',
  APPLE_KEY_ID: 'DEVSIGNIN1',
  APPLE_PRIVATE_KEY: privateKey,
  APPLE_URL: UNUSED_LOOPBACK_URL,
  GOOGLE_CLIENT_IDS: 'development.apps.googleusercontent.com',
  GOOGLE_KEY_SET_URL: UNUSED_LOOPBACK_URL,
  APNS_KEY_ID: 'DEVPUSH123',
  APNS_PRIVATE_KEY: privateKey,
  APNS_URL: UNUSED_LOOPBACK_URL,
  FCM_PROJECT_ID: 'prijato-development',
  FCM_CLIENT_EMAIL: 'push@prijato.example',
  FCM_PRIVATE_KEY: privateKey,
  FCM_TOKEN_URL: UNUSED_LOOPBACK_URL,
  FCM_URL: UNUSED_LOOPBACK_URL,
} satisfies Environment;
