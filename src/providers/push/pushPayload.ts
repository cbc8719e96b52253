import { z } from 'zod/v3';

const pushPayloadSchema = z.object({
  // Not an enum: a type that a later server adds still opens its company.
  type: z.string(),
  companyId: z.string(),
  invoiceId: z.string().optional(),
});

export type PushPayload = z.infer<typeof pushPayloadSchema>;

export function parsePushPayload(payload: unknown): PushPayload | null {
  return pushPayloadSchema.safeParse(payload).data ?? null;
}
