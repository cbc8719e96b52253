import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../../../testing/test-server.js';
import { recordHeartbeat, unlockAbandonedJobs, unlockUnstartedJobs } from './heartbeat.js';
import { startJobRunner } from './job-runner.js';
import { enqueueJob } from './enqueue.js';
import { defineJob, handleJob } from './job.js';

const { db, dependencies } = await startTestServer();
const exampleJob = defineJob('example', z.object({ value: z.int() }), { timeoutMs: 200 });
const WAIT_OPTIONS = { timeout: 15_000 };

function startRunner(run, job = exampleJob) {
  const runner = startJobRunner([handleJob(job, run)], dependencies.config, dependencies.logger);
  onTestFinished(() => runner.stop());
  return runner;
}

async function listJobs() {
  return (await db.execute(sql`select locked_by, last_error from graphile_worker.jobs`)).rows;
}

it('drops the job of a transaction that rolls back', async () => {
  const transaction = db.transaction(async (tx) => {
    await enqueueJob(tx, exampleJob, { value: 1 });
    tx.rollback();
  });

  await expect(transaction).rejects.toThrow();
  expect(await listJobs()).toEqual([]);
});

it('runs a job with its payload', async () => {
  const run = vi.fn(async () => {});
  startRunner(run);

  await enqueueJob(db, exampleJob, { value: 7 });

  await vi.waitFor(() => expect(run).toHaveBeenCalledWith({ value: 7 }, expect.anything()), WAIT_OPTIONS);
});

it('fails a job that exceeds its timeout', async () => {
  startRunner(() => new Promise(() => {}));

  await enqueueJob(db, exampleJob, { value: 1 });

  await expect.poll(listJobs, WAIT_OPTIONS).toMatchObject([{ last_error: 'job example exceeded timeoutMs 200' }]);
});

it('finishes the job in flight before it stops', async () => {
  let finishJob;
  const runner = startRunner(() => new Promise((resolve) => (finishJob = resolve)), {
    ...exampleJob,
    timeoutMs: 20_000,
  });
  await enqueueJob(db, exampleJob, { value: 1 });
  await vi.waitUntil(() => finishJob, WAIT_OPTIONS);

  const stopping = runner.stop();
  setTimeout(finishJob, 100);
  await stopping;

  expect(await listJobs()).toEqual([]);
});

describe('a job that a pool locked 61 s ago', () => {
  async function lockJob(poolId) {
    await enqueueJob(db, exampleJob, { value: 1 }, { queueName: 'example' });
    const lock = sql`locked_by = ${poolId}, locked_at = now() - interval '61 seconds'`;
    await db.execute(sql`update graphile_worker._private_job_queues set ${lock}`);
    return (await db.execute(sql`update graphile_worker._private_jobs set ${lock} returning id`)).rows[0].id;
  }

  it('is unlocked when that pool is silent', async () => {
    await lockJob('silent-pool');

    await unlockAbandonedJobs(db);

    expect(await listJobs()).toMatchObject([{ locked_by: null }]);
  });

  it('stays locked while that pool writes heartbeats', async () => {
    await lockJob('live-pool');
    await recordHeartbeat(db, 'live-pool');

    await unlockAbandonedJobs(db);

    expect(await listJobs()).toMatchObject([{ locked_by: 'live-pool' }]);
  });

  it('is resumed by a new pool without waiting for the heartbeat interval', async () => {
    await lockJob('silent-pool');
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());

    await new Promise((resolve) => startRunner(async () => resolve()));

    await expect.poll(listJobs, WAIT_OPTIONS).toEqual([]);
  });

  it('runs again when that pool is alive but never started it', async () => {
    await lockJob('live-pool');
    await recordHeartbeat(db, 'live-pool');

    await unlockUnstartedJobs(db, 'live-pool', []);

    startRunner(async () => {});
    await expect.poll(listJobs, WAIT_OPTIONS).toEqual([]);
  });

  it('stays locked while that pool runs it', async () => {
    const jobId = await lockJob('live-pool');

    await unlockUnstartedJobs(db, 'live-pool', [jobId]);

    expect(await listJobs()).toMatchObject([{ locked_by: 'live-pool' }]);
  });
});
