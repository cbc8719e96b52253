import { z } from 'zod';

export const noContentSchema = z.undefined().describe('No content');

export const companyParamsSchema = z.object({ companyId: z.uuid() });
