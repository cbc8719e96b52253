import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { emailContentSchema, renderEmail } from '../../adapters/mail/render-email.js';
import type { Dependencies } from '../../dependencies.js';
import type { Queryable } from '../../infrastructure/database/database.js';
import { enqueueJob } from '../../infrastructure/jobs/enqueue.js';
import { defineJob, handleJob, type JobHandler } from '../../infrastructure/jobs/job.js';
import { LANGUAGES } from '../../locales/language.js';
import { users } from '../users/tables.js';

const queuedEmailSchema = z.object({
  /** "support" is SUPPORT_EMAIL, which gets the English content. */
  recipient: z.union([z.object({ userId: z.uuid() }), z.literal('support')]),
  content: z.record(z.enum(LANGUAGES), emailContentSchema),
});

type QueuedEmail = z.infer<typeof queuedEmailSchema>;

const sendEmailJob = defineJob('send_email', queuedEmailSchema);

/** The address and language are read when the job runs, so the job holds no address and a deleted user gets nothing. */
export function enqueueEmail(tx: Queryable, email: QueuedEmail): Promise<void> {
  return enqueueJob(tx, sendEmailJob, email);
}

export function createEmailJobHandler({ db, config, mailSender }: Dependencies): JobHandler {
  return handleJob(sendEmailJob, async ({ recipient, content }) => {
    if (recipient === 'support') return mailSender.send(renderEmail(config.SUPPORT_EMAIL, 'en', content.en));

    const [user] = await db.select().from(users).where(eq(users.id, recipient.userId));
    if (user) await mailSender.send(renderEmail(user.email, user.language, content[user.language]));
  });
}
