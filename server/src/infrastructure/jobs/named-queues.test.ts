import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../../../testing/test-server.js';
import { enqueueJob } from './enqueue.js';
import { defineJob } from './job.js';
import { deleteEmptyQueues } from './named-queues.js';

const { db } = await startTestServer();

const exampleJob = defineJob('example', z.object({}));

async function createEmptyQueue(queueName) {
  await enqueueJob(db, exampleJob, {}, { queueName });
  await db.execute(sql`delete from graphile_worker._private_jobs`);
}

async function listQueueNames() {
  return (await db.execute(sql`select queue_name from graphile_worker._private_job_queues`)).rows.map(
    (row) => row.queue_name,
  );
}

it('deletes only the queues without a job', async () => {
  await createEmptyQueue('empty');
  await enqueueJob(db, exampleJob, {}, { queueName: 'used' });

  await deleteEmptyQueues(db);

  expect(await listQueueNames()).toEqual(['used']);
});

it('keeps the queue of a job that is not committed yet', async () => {
  await createEmptyQueue('reused');

  await db.transaction(async (tx) => {
    await enqueueJob(tx, exampleJob, {}, { queueName: 'reused' });
    await expect(deleteEmptyQueues(db)).rejects.toThrow();
  });

  expect(await listQueueNames()).toContain('reused');
});
