import { handleJob, scheduleJob } from '../../infrastructure/jobs/job.js';
import type { ServerModule } from '../../server-module.js';
import { deleteInvitesJob } from '../users/delete-user.js';
import { createInviteEmailJobHandler } from './invite-email.js';
import { registerInviteRoutes } from './invite-routes.js';
import { deleteInvites, deleteOldInvites } from './invites.js';
import { registerMemberRoutes } from './member-routes.js';

export const membersModule: ServerModule = {
  registerRoutes(app, dependencies) {
    registerMemberRoutes(app, dependencies);
    registerInviteRoutes(app, dependencies);
  },
  createJobHandlers(dependencies) {
    const { db, clock } = dependencies;
    return [
      createInviteEmailJobHandler(dependencies),
      handleJob(deleteInvitesJob, ({ inviteIds }) => deleteInvites(db, inviteIds)),
      scheduleJob('delete_old_invites', '37 2 * * *', () => deleteOldInvites(db, clock)),
    ];
  },
};
