import { z } from 'zod';
import { LANGUAGES } from '../../locales/language.js';
import { authProviderEnum } from './tables.js';

export const emailSchema = z.string().trim().toLowerCase().max(254, 'invalid_email').pipe(z.email('invalid_email'));

/** A code without the spaces and hyphens that people type or paste with it. */
export const typedCodeSchema = z.string().overwrite((code) => code.replaceAll(/[\s-]/g, ''));

export const emailCodeSchema = typedCodeSchema.pipe(z.string().regex(/^\d{6}$/, 'malformed_code'));

export const emailCodeRequestSchema = z.object({ email: emailSchema });

export const emailCodeAttemptSchema = z.object({ email: emailSchema, code: emailCodeSchema });

export const codeSentSchema = z.object({ resendAfterSeconds: z.int() }).meta({ id: 'CodeSent' });

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    emails: z.array(z.string()),
    hasRelayEmail: z.boolean(),
    authProvider: z.enum(authProviderEnum.enumValues),
    language: z.enum(LANGUAGES),
    activeCompanyId: z.uuid().nullable(),
    invoiceNotificationsEnabled: z.boolean(),
    reminderNotificationsEnabled: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'User' });

export const userPreferencesSchema = userSchema
  .pick({ language: true, invoiceNotificationsEnabled: true, reminderNotificationsEnabled: true })
  .partial();

export type User = z.infer<typeof userSchema>;
export type UserPreferences = z.infer<typeof userPreferencesSchema>;
