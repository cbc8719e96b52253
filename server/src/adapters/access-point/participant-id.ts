import { z } from 'zod';

/** An identifier of the provider that PostgreSQL can store and index. */
export const identifierSchema = z
  .string()
  .min(1)
  .max(255)
  .refine((text) => text.isWellFormed() && !text.includes('\0'));

/** Peppol participant IDs ignore case, and some providers prefix the identifier scheme. */
export const participantIdSchema = identifierSchema.transform((text) =>
  text
    .trim()
    .toLowerCase()
    .replace(/^iso6523-actorid-upis::/, ''),
);
