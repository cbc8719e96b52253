import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { companyParamsSchema, noContentSchema } from '../../infrastructure/http/schemas.js';
import { requirePermission } from '../companies/permissions.js';
import { createInvite, listInvites } from './invites.js';
import { acceptInvite, listReceivedInvites } from './received-invites.js';
import { revokeInvite } from './revoke-invites.js';
import { inviteAcceptanceSchema, inviteSchema, newInviteSchema, receivedInviteSchema } from './schemas.js';

export function registerInviteRoutes(app: App, { db, clock }: Dependencies): void {
  app.get(
    '/companies/:companyId/invites',
    { schema: { params: companyParamsSchema, response: { 200: z.object({ items: z.array(inviteSchema) }) } } },
    async ({ userId, params }) => {
      await requirePermission(db, userId, params.companyId, 'manage');
      return { items: await listInvites(db, clock, params.companyId) };
    },
  );

  app.post(
    '/companies/:companyId/invites',
    { schema: { params: companyParamsSchema, body: newInviteSchema, response: { 201: inviteSchema } } },
    async ({ userId, params, body }, reply) =>
      reply.status(201).send(await createInvite(db, clock, userId, params.companyId, body)),
  );

  app.delete(
    '/invites/:inviteId',
    { schema: { params: z.object({ inviteId: z.uuid() }), response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await revokeInvite(db, userId, params.inviteId);
      return reply.status(204).send();
    },
  );

  app.get(
    '/invites',
    { schema: { response: { 200: z.object({ items: z.array(receivedInviteSchema) }) } } },
    async ({ userId }) => ({ items: await listReceivedInvites(db, clock, userId) }),
  );

  app.post(
    '/invites/accept',
    { schema: { body: inviteAcceptanceSchema, response: { 200: z.object({ companyId: z.uuid() }) } } },
    ({ userId, body }) => acceptInvite(db, clock, userId, body.code),
  );
}
