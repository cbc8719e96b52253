import { z } from 'zod';
import { emailCodeSchema } from '../users/schemas.js';

const tokenSchema = z.string().min(1).max(8192);

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), userId: z.uuid() })
  .meta({ id: 'TokenPair' });

export const refreshTokenBodySchema = z.object({ refreshToken: z.string() });

export const signOutBodySchema = refreshTokenBodySchema
  .partial()
  .nullish()
  .describe('Without refreshToken, the bearer token identifies the session.');

export const googleSignInSchema = z.object({ identityToken: tokenSchema, emailCode: emailCodeSchema.optional() });

export const appleSignInSchema = googleSignInSchema.extend({ authorizationCode: tokenSchema, nonce: tokenSchema });

export const appleCallbackSchema = z
  .object({ id_token: tokenSchema, code: tokenSchema, state: tokenSchema, error: tokenSchema })
  .partial();

export const appleNotificationSchema = z.object({ payload: tokenSchema });
