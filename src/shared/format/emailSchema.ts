import { z } from 'zod';

/** Parses a typed email address to its trimmed, lower-case form. */
export function createEmailSchema(errorMessage: string): z.ZodType<string, string> {
  return z.string().trim().toLowerCase().pipe(z.email(errorMessage));
}
