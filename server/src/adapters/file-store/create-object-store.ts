import type { FileStoreSettings } from '../../infrastructure/config/file-store-settings.js';
import { createDirectoryStore } from './directory-store.js';
import type { ObjectStore } from './object-store.js';
import { createS3Store } from './s3-store.js';

export function createObjectStore(settings: FileStoreSettings): ObjectStore {
  const {
    S3_URL: url,
    S3_REGION: region,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY: accessKey,
    S3_SECRET_KEY: secretKey,
  } = settings;
  if (url && bucket && accessKey && secretKey) return createS3Store({ url, region, bucket, accessKey, secretKey });
  if (settings.FILE_STORE_DIRECTORY) return createDirectoryStore(settings.FILE_STORE_DIRECTORY);
  throw new Error('settings must have FILE_STORE_DIRECTORY or all S3 settings');
}
