import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { serviceUrlSchema } from './setting-schemas.js';

/** PEM text, whose line breaks may be written as \n, the way a service account file has them. */
const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue({ code: 'custom', message: 'must be a private key in PEM format' });
    return z.NEVER;
  }
});

const applePrivateKeySchema = privateKeySchema.refine(
  (key) => key.asymmetricKeyType === 'ec',
  'must be the content of the .p8 file from Apple',
);

const originSchema = serviceUrlSchema.transform((url) => new URL(url).origin);

export const accountSettings = {
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  EMAIL_CODES_PER_CLIENT_PER_HOUR: z.coerce.number().int().min(1).default(60),

  APP_ID: z.string().regex(/^[\w.-]+$/, 'must be the bundle ID and package name of the app, such as sk.prijato.app'),
  APPLE_TEAM_ID: z.string(),
  APPLE_SERVICES_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: applePrivateKeySchema,
  APPLE_URL: originSchema.default('https://appleid.apple.com'),
  GOOGLE_CLIENT_IDS: z.string().transform((list) => list.split(',').map((clientId) => clientId.trim())),
  GOOGLE_KEY_SET_URL: serviceUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),

  APNS_KEY_ID: z.string(),
  APNS_PRIVATE_KEY: applePrivateKeySchema,
  APNS_URL: originSchema.default('https://api.push.apple.com'),
  FCM_PROJECT_ID: z.string(),
  FCM_CLIENT_EMAIL: z.email(),
  FCM_PRIVATE_KEY: privateKeySchema,
  FCM_TOKEN_URL: serviceUrlSchema.default('https://oauth2.googleapis.com/token'),
  FCM_URL: originSchema.default('https://fcm.googleapis.com'),
};
