import { z } from 'zod';
import { serviceUrlSchema } from './setting-schemas.js';

const MIN_REQUESTS_PER_MINUTE = 60;

export const accessPointSettings = {
  ACCESS_POINT_SAPI_URL: serviceUrlSchema,
  ACCESS_POINT_CLIENT_ID: z.string(),
  ACCESS_POINT_CLIENT_SECRET: z.string(),
  ACCESS_POINT_GATEWAY_URL: serviceUrlSchema,
  ACCESS_POINT_INTEGRATOR_ID: z.string(),
  ACCESS_POINT_INTEGRATOR_TOKEN: z.string(),
  ACCESS_POINT_REQUESTS_PER_MINUTE: z.coerce
    .number()
    .int()
    .refine(
      (limit) => limit === 0 || limit >= MIN_REQUESTS_PER_MINUTE,
      `must be 0 (no limit) or at least ${MIN_REQUESTS_PER_MINUTE}`,
    )
    .default(200),
  ACCESS_POINT_TIMEOUT_MS: z.coerce.number().int().min(1).max(30_000).default(15_000),
  TAX_PORTAL_URL: serviceUrlSchema,
};
