import { z } from 'zod';

/** The claims that both providers send. Apple writes booleans as booleans or as strings. */
export const identityClaimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  email: z.string().toLowerCase().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});
