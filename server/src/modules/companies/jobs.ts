import { z } from 'zod';
import type { Queryable } from '../../infrastructure/database/database.js';
import { enqueueJob } from '../../infrastructure/jobs/enqueue.js';
import { defineJob } from '../../infrastructure/jobs/job.js';

/** Its jobs write the client's complete participant list, so two at once could drop each other's participant. */
const ACTIVATION_QUEUE_NAME = 'activation';

export const receiverSchema = z.object({ companyId: z.uuid(), peppolId: z.string() });

export type Receiver = z.infer<typeof receiverSchema>;

export const syncParticipantsJob = defineJob('sync_participants', z.object({}), { timeoutMs: 60 * 60_000 });
export const activateCompanyJob = defineJob('activate_company', z.object({ companyId: z.uuid() }), {
  timeoutMs: 3 * 60_000,
});
export const writeParticipantAccessJob = defineJob('write_participant_access', z.object({}));
export const renewWebhookJob = defineJob('renew_webhook', z.object({ peppolId: z.string() }));

/** Handled by the ingestion module. */
export const fetchDocumentsJob = defineJob('fetch_documents', receiverSchema, {
  priority: 'fetch',
  timeoutMs: 10 * 60_000,
});

/** A delayed job has its own key, so that it never postpones an immediate one. */
export function enqueueParticipantSync(db: Queryable, delayMs = 0): Promise<void> {
  const { name } = syncParticipantsJob;
  return enqueueJob(
    db,
    syncParticipantsJob,
    {},
    { queueName: name, jobKey: delayMs > 0 ? `${name}:delayed` : name, delayMs },
  );
}

export function enqueueActivation(db: Queryable, companyId: string): Promise<void> {
  return enqueueJob(
    db,
    activateCompanyJob,
    { companyId },
    { queueName: ACTIVATION_QUEUE_NAME, jobKey: `activate:${companyId}` },
  );
}

export function enqueueParticipantAccessWrite(db: Queryable): Promise<void> {
  const jobKey = writeParticipantAccessJob.name;
  return enqueueJob(db, writeParticipantAccessJob, {}, { queueName: ACTIVATION_QUEUE_NAME, jobKey });
}

const FETCH_PRIORITIES = { arrival: 'fetch', retry: 'fetch', backlog: 'acknowledgement', poll: 'default' } as const;

/** Each trigger has its own job key, so that a poll or a retry never postpones the fetch for a webhook. */
export function enqueueFetch(
  db: Queryable,
  receiver: Receiver,
  trigger: keyof typeof FETCH_PRIORITIES,
  delayMs = 0,
): Promise<void> {
  return enqueueJob(db, fetchDocumentsJob, receiver, {
    queueName: receiver.peppolId,
    jobKey: `${trigger}:${receiver.companyId}`,
    priority: FETCH_PRIORITIES[trigger],
    delayMs,
  });
}
