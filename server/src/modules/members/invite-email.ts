import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { renderEmail } from '../../adapters/mail/render-email.js';
import type { Dependencies } from '../../dependencies.js';
import { defineJob, handleJob, type JobHandler } from '../../infrastructure/jobs/job.js';
import { INVITE_TEXTS } from '../../locales/emails/invite.js';
import { companies } from '../companies/tables.js';
import { userEmails, users } from '../users/tables.js';
import { getInviteStatus } from './invite-status.js';
import { invites } from './tables.js';

export const sendInviteJob = defineJob('send_invite', z.object({ inviteId: z.uuid() }));

const inviters = alias(users, 'inviters');

/** An invitee without an account gets the inviter's language. */
export function createInviteEmailJobHandler({ db, clock, mailSender }: Dependencies): JobHandler {
  return handleJob(sendInviteJob, async ({ inviteId }) => {
    const [row] = await db
      .select({ invite: invites, companyName: companies.name, inviter: inviters, inviteeLanguage: users.language })
      .from(invites)
      .innerJoin(companies, eq(companies.id, invites.companyId))
      .leftJoin(inviters, eq(inviters.id, invites.invitedBy))
      .leftJoin(userEmails, eq(userEmails.email, invites.email))
      .leftJoin(users, eq(users.id, userEmails.userId))
      .where(eq(invites.id, inviteId));
    if (!row || getInviteStatus(row.invite, clock) !== 'pending') return;

    const { invite, companyName, inviter, inviteeLanguage } = row;
    const language = inviteeLanguage ?? inviter?.language ?? 'sk';
    const texts = INVITE_TEXTS[language];
    const content = {
      subject: texts.describeSubject(companyName),
      heading: texts.heading,
      paragraphs: [
        texts.describeInvite(inviter?.email, companyName),
        texts.roles[invite.role],
        texts.describeNextStep(invite.email),
      ],
      code: invite.code,
      footnote: texts.footnote,
    };
    await mailSender.send(renderEmail(invite.email, language, content));
  });
}
