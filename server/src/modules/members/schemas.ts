import { z } from 'zod';
import { companyParamsSchema } from '../../infrastructure/http/schemas.js';
import { roleEnum } from '../companies/tables.js';
import { emailSchema, typedCodeSchema } from '../users/schemas.js';
import { INVITE_CODE_LENGTH } from './invite-code.js';
import { inviteRoleEnum, inviteStatusEnum } from './tables.js';

const roleSchema = z.enum(roleEnum.enumValues);
const inviteRoleSchema = z.enum(inviteRoleEnum.enumValues);

export const memberParamsSchema = companyParamsSchema.extend({ userId: z.uuid().toLowerCase() });

export const roleChangeSchema = z.object({ role: roleSchema });

export const memberSchema = z
  .object({ userId: z.uuid(), email: z.string(), role: roleSchema, createdAt: z.date() })
  .meta({ id: 'Member' });

export const newInviteSchema = z.object({ email: emailSchema, role: inviteRoleSchema });

export const inviteSchema = z
  .object({
    id: z.uuid(),
    companyId: z.uuid(),
    email: z.string(),
    role: inviteRoleSchema,
    status: z.enum([...inviteStatusEnum.enumValues, 'expired']),
    expiresAt: z.date(),
    createdAt: z.date(),
  })
  .meta({ id: 'Invite' });

export const receivedInviteSchema = inviteSchema
  .pick({ id: true, companyId: true, role: true, expiresAt: true })
  .extend({ companyName: z.string(), code: z.string() })
  .meta({ id: 'ReceivedInvite' });

export const inviteAcceptanceSchema = z.object({
  code: typedCodeSchema.toUpperCase().length(INVITE_CODE_LENGTH, 'malformed_invite_code'),
});

export type Member = z.infer<typeof memberSchema>;
export type NewInvite = z.infer<typeof newInviteSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;
