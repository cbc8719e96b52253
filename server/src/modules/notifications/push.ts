import { z } from 'zod';
import type { Queryable } from '../../infrastructure/database/database.js';
import { createJobSpec, enqueueJobs, type JobSpec } from '../../infrastructure/jobs/enqueue.js';
import { defineJob } from '../../infrastructure/jobs/job.js';
import { roleEnum } from '../companies/tables.js';

const companyId = z.uuid();

const pushPayloadSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('invoice'),
    companyId,
    invoiceId: z.uuid(),
    supplierName: z.string().nullable(),
    totalCents: z.int().nullable(),
    currency: z.string().nullable(),
  }),
  z.object({ type: z.literal('reminder'), companyId, invoiceCount: z.int() }),
  z.object({ type: z.literal('top_up_credited'), companyId, topUpId: z.uuid(), amountCents: z.int() }),
  z.object({ type: z.literal('low_balance'), companyId }),
  z.object({ type: z.literal('company_activated'), companyId }),
]);

export const pushSchema = z.object({
  /** The members of payload.companyId who get the push; all of them by default. */
  roles: z.array(z.enum(roleEnum.enumValues)).optional(),
  payload: pushPayloadSchema,
});

export type PushPayload = z.infer<typeof pushPayloadSchema>;
export type Push = z.infer<typeof pushSchema>;

export const sendPushJob = defineJob('send_push', pushSchema, { priority: 'push' });

/** Recipients are resolved when the job runs, so a member who was removed meanwhile gets nothing. */
export function createPushSpec(push: Push): JobSpec {
  return createJobSpec(sendPushJob, push);
}

export function enqueuePush(tx: Queryable, push: Push): Promise<void> {
  return enqueueJobs(tx, [createPushSpec(push)]);
}
