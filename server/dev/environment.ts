import type { Environment } from '../src/infrastructure/config/config.js';
import { ACCOUNT_ENVIRONMENT } from './account-environment.js';

export const BANK_IBAN = 'SK9799990000007310554203';
export const BANK_WEBHOOK_SECRET = 'whsec_ZGV2ZWxvcG1lbnQtYmFuay13ZWJob29rLXNlY3JldA==';

/** The settings of development and tests. These secrets are public and protect nothing. */
export const DEVELOPMENT_ENVIRONMENT = {
  PUBLIC_URL: 'http://127.0.0.1:4000',
  DATABASE_URL: 'postgres://127.0.0.1/prijato',
  SESSION_SECRET: 'development-session-secret-0123456789',
  METRICS_TOKEN: 'development-metrics-token-0123456789',
  ENCRYPTION_KEYS: 'development:ZGV2ZWxvcG1lbnQtZmlsZS1rZXktMDEyMzQ1Njc4OSE=',
  FILE_STORE_DIRECTORY: '.data/files',
  SUPPORT_EMAIL: 'podpora@prijato.example',
  SMTP_URL: 'smtp://127.0.0.1:4025',
  MAIL_FROM: 'Prijato <noreply@prijato.example>',
  ...ACCOUNT_ENVIRONMENT,
  ACCESS_POINT_SAPI_URL: 'http://127.0.0.1:4001/sapi',
  ACCESS_POINT_GATEWAY_URL: 'http://127.0.0.1:4001/v1',
  ACCESS_POINT_CLIENT_ID: 'development-client',
  ACCESS_POINT_CLIENT_SECRET: 'development-client-secret',
  ACCESS_POINT_INTEGRATOR_ID: 'prijato',
  ACCESS_POINT_INTEGRATOR_TOKEN: 'development-integrator-token',
  ACCESS_POINT_REQUESTS_PER_MINUTE: '0',
  TAX_PORTAL_URL: 'http://127.0.0.1:4001/',
  BANK_IBAN,
  BANK_ACCOUNT_HOLDER: 'Prijato s.r.o.',
  BANK_WEBHOOK_SECRET,
} satisfies Environment;
