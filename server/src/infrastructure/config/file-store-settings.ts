import { z } from 'zod';
import { serviceUrlSchema } from './setting-schemas.js';

export const fileStoreSettings = {
  FILE_STORE_DIRECTORY: z.string().optional(),
  S3_URL: serviceUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
};

export type FileStoreSettings = z.infer<z.ZodObject<typeof fileStoreSettings>>;

/** Requires exactly one store, and all the settings of that store. */
export function checkFileStoreSettings(settings: FileStoreSettings, context: z.RefinementCtx): void {
  const addIssue = (name: string, message: string): void => context.addIssue({ code: 'custom', path: [name], message });

  if (!settings.S3_URL === !settings.FILE_STORE_DIRECTORY)
    addIssue('FILE_STORE_DIRECTORY', 'set either this or S3_URL');
  for (const name of ['S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'] as const) {
    if (settings.S3_URL && !settings[name]) addIssue(name, 'is required with S3_URL');
  }
}
