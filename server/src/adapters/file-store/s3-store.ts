import { buffer } from 'node:stream/consumers';
import { Client, S3Error, type BucketItem } from 'minio';
import pTimeout from 'p-timeout';
import { ObjectNotFoundError, type ObjectStore } from './object-store.js';

const REQUEST_TIMEOUT_MS = 30_000;

interface S3Options {
  url: string;
  region: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
}

export function createS3Client({ url, region, accessKey, secretKey }: S3Options): Client {
  const { hostname, port, protocol } = new URL(url);
  return new Client({
    endPoint: hostname,
    port: Number(port),
    useSSL: protocol === 'https:',
    region,
    accessKey,
    secretKey,
  });
}

function limitDuration<Result>(request: Promise<Result>): Promise<Result> {
  return pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
}

export function createS3Store(options: S3Options): ObjectStore {
  const client = createS3Client(options);
  const { bucket } = options;
  const deleteObject = (storageKey: string): Promise<void> => limitDuration(client.removeObject(bucket, storageKey));
  return {
    async put(storageKey, bytes) {
      await limitDuration(client.putObject(bucket, storageKey, bytes));
    },
    async get(storageKey) {
      try {
        return await limitDuration(client.getObject(bucket, storageKey).then(buffer));
      } catch (error) {
        throw error instanceof S3Error && error.code === 'NoSuchKey' ? new ObjectNotFoundError(storageKey) : error;
      }
    },
    delete: deleteObject,
    async deleteByPrefix(prefix) {
      const objects = await limitDuration<BucketItem[]>(client.listObjectsV2(bucket, prefix, true).toArray());
      for (const { name } of objects) if (name) await deleteObject(name);
    },
  };
}
