import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { z } from 'zod';
import { createS3Client, createS3Store } from '../src/adapters/file-store/s3-store.js';
import { parseSettings } from '../src/infrastructure/config/config.js';
import { testObjectStoreContract } from '../testing/object-store-contract.js';

const settings = parseSettings(
  z.object({ S3_URL: z.url(), S3_ACCESS_KEY: z.string(), S3_SECRET_KEY: z.string() }),
  process.env,
);
const bucket = `prijato-test-${randomUUID()}`;
const options = {
  url: settings.S3_URL,
  region: 'us-east-1',
  bucket,
  accessKey: settings.S3_ACCESS_KEY,
  secretKey: settings.S3_SECRET_KEY,
};
const client = createS3Client(options);
await client.makeBucket(bucket);

afterAll(async () => {
  for await (const { name } of client.listObjectsV2(bucket, '', true)) await client.removeObject(bucket, name);
  await client.removeBucket(bucket);
});

testObjectStoreContract(createS3Store(options));
