import { z } from 'zod/v3';

/** Parses a typed email address to its trimmed, lower-case form. */
export function createEmailSchema(errorMessage: string): z.ZodString {
  return z.string().trim().toLowerCase().email(errorMessage);
}
