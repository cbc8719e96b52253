import { z } from 'zod';
import { companyStatusEnum, roleEnum } from './tables.js';

const registrationStepSchema = z.enum([
  'select_provider',
  'verify_email',
  'manual_review',
  'activating',
  'already_registered',
]);

export const companySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    ico: z.string(),
    dic: z.string(),
    peppolId: z.string(),
    status: z.enum(companyStatusEnum.enumValues),
    role: z.enum(roleEnum.enumValues),
    walletBalanceCents: z.int(),
    feeCents: z.int(),
    isBalanceLow: z.boolean(),
    registrationStep: registrationStepSchema.nullable(),
    maskedOfficialEmail: z.string().nullable(),
    notificationsEnabled: z.boolean(),
    isSoleOwner: z.boolean(),
    permissions: z.object({
      canPay: z.boolean(),
      canTopUp: z.boolean(),
      canManage: z.boolean(),
      canRemove: z.boolean(),
    }),
    exportAvailableUntil: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Company' });

export const serviceInfoSchema = z
  .object({ feeCents: z.int(), supportEmail: z.string(), taxPortalUrl: z.string() })
  .meta({ id: 'ServiceInfo' });

export type Company = z.infer<typeof companySchema>;
export type RegistrationStep = z.infer<typeof registrationStepSchema>;
