import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { companyParamsSchema, noContentSchema } from '../../infrastructure/http/schemas.js';
import { requirePermission } from '../companies/permissions.js';
import { changeMemberRole, listMembers, removeMember } from './members.js';
import { memberParamsSchema, memberSchema, roleChangeSchema } from './schemas.js';

export function registerMemberRoutes(app: App, { db }: Dependencies): void {
  app.get(
    '/companies/:companyId/members',
    { schema: { params: companyParamsSchema, response: { 200: z.object({ items: z.array(memberSchema) }) } } },
    async ({ userId, params }) => {
      await requirePermission(db, userId, params.companyId, 'manage');
      return { items: await listMembers(db, params.companyId) };
    },
  );

  app.patch(
    '/companies/:companyId/members/:userId',
    { schema: { params: memberParamsSchema, body: roleChangeSchema, response: { 200: memberSchema } } },
    ({ userId, params, body }) => changeMemberRole(db, userId, params, body.role),
  );

  app.delete(
    '/companies/:companyId/members/:userId',
    { schema: { params: memberParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await removeMember(db, userId, params);
      return reply.status(204).send();
    },
  );
}
