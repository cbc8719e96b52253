import { z } from 'zod';
import type { PushResult } from '../../adapters/push/push-sender.js';
import type { Dependencies } from '../../dependencies.js';
import { enqueueJob } from '../../infrastructure/jobs/enqueue.js';
import { defineJob, handleJob, type JobHandler } from '../../infrastructure/jobs/job.js';
import { deleteUnregisteredDevice } from './devices.js';
import { createPushMessage } from './push-message.js';
import { listPushRecipients, type PushRecipient } from './push-recipients.js';
import { pushSchema, sendPushJob, type Push } from './push.js';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 3_600_000;
/** With the delays above, the last attempt comes about 30 hours after the first. */
const MAX_ATTEMPT_COUNT = 40;

// Its default priority is lower than send_push's, so retries after an outage do not delay new pushes.
const retryPushJob = defineJob('retry_push', pushSchema.extend({ deviceId: z.uuid(), attemptNumber: z.int() }));

function sendToDevice({ pushSender, logger }: Dependencies, push: Push, recipient: PushRecipient): Promise<PushResult> {
  return pushSender.send(createPushMessage(push.payload, recipient)).catch((err: unknown) => {
    logger.warn({ err, deviceId: recipient.deviceId }, 'push request failed');
    return { status: 'retryable', reason: 'no_response' };
  });
}

/** A failure becomes a job for this device alone, so no other device gets the push twice. */
async function deliverPush(
  dependencies: Dependencies,
  push: Push,
  recipient: PushRecipient,
  attemptNumber: number,
): Promise<void> {
  const { db, clock, logger, metrics } = dependencies;
  const { deviceId, platform } = recipient;
  const sentAt = clock.now();
  const result = await sendToDevice(dependencies, push, recipient);
  if (result.status === 'sent') return;

  metrics.pushFailureCount.inc({ platform, reason: result.reason });
  logger.warn({ deviceId, platform, attemptNumber, ...result }, 'push not accepted');
  if (result.status === 'unregistered') await deleteUnregisteredDevice(db, deviceId, result.unregisteredAt ?? sentAt);
  if (result.status === 'retryable' && attemptNumber < MAX_ATTEMPT_COUNT) {
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptNumber - 1), MAX_RETRY_DELAY_MS);
    const delayMs = Math.max(backoffMs, result.retryAfterMs ?? 0);
    await enqueueJob(db, retryPushJob, { ...push, deviceId, attemptNumber: attemptNumber + 1 }, { delayMs });
  }
}

export function createPushJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    handleJob(sendPushJob, async (push) => {
      const recipients = await listPushRecipients(dependencies.db, push);
      await Promise.all(recipients.map((recipient) => deliverPush(dependencies, push, recipient, 1)));
    }),
    handleJob(retryPushJob, async ({ deviceId, attemptNumber, ...push }) => {
      const recipients = await listPushRecipients(dependencies.db, push);
      const recipient = recipients.find((candidate) => candidate.deviceId === deviceId);
      if (recipient) await deliverPush(dependencies, push, recipient, attemptNumber);
    }),
  ];
}
