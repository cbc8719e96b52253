import { isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { secretSchema } from './setting-schemas.js';

export const CAMT_MESSAGE_TYPES = ['camt.052', 'camt.053', 'camt.054'] as const;

export type CamtMessageType = (typeof CAMT_MESSAGE_TYPES)[number];

export const bankSettings = {
  BANK_IBAN: z
    .string()
    .transform((iban) => iban.replaceAll(/\s/g, '').toUpperCase())
    .refine((iban) => isValidIBAN(iban), 'must be a valid IBAN'),
  BANK_ACCOUNT_HOLDER: z.string().trim().min(1).max(70),
  BANK_WEBHOOK_SECRET: secretSchema.regex(/^whsec_[A-Za-z0-9+/]+=*$/, 'must be "whsec_" followed by base64'),
  BANK_CREDITING_MESSAGE_TYPE: z.enum(CAMT_MESSAGE_TYPES).default('camt.054'),
};
