import { noContentSchema } from '../../infrastructure/http/schemas.js';
import type { ServerModule } from '../../server-module.js';
import { deleteAccount } from './delete-account.js';

export const accountDeletionModule: ServerModule = {
  registerRoutes(app, { db }) {
    app.delete('/me', { schema: { response: { 204: noContentSchema } } }, async ({ userId }, reply) => {
      await deleteAccount(db, userId);
      return reply.status(204).send();
    });
  },
};
