import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Config } from '../config/config.js';
import { createDatabase, createPool, type Database } from '../database/database.js';
import { recordHeartbeat, unlockAbandonedJobs, unlockUnstartedJobs } from './heartbeat.js';
import type { JobHandler } from './job.js';
import { pollAfterJobs } from './named-queues.js';
import { createTaskList } from './task-list.js';

const HEARTBEAT_INTERVAL_MS = 10_000;
const RESTART_DELAY_MS = 1_000;
const POLL_INTERVAL_MS = 1_000;
const RUNNER_POOL_SIZE = 6;

export interface JobRunner {
  /** Resolves when the jobs in flight have finished. */
  stop(): Promise<void>;
}

interface PoolOptions {
  db: Database;
  handlers: JobHandler[];
  concurrency: number;
  logger: Logger;
  stopSignal: AbortSignal;
}

function startHeartbeat(db: Database, events: WorkerEvents, poolId: string, logger: Logger): NodeJS.Timeout {
  const runningJobIds = new Set<string>();
  events.on('job:start', ({ job }) => runningJobIds.add(job.id));
  events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));

  function sendHeartbeat(): void {
    recordHeartbeat(db, poolId)
      .then(() => unlockAbandonedJobs(db))
      .then(() => unlockUnstartedJobs(db, poolId, [...runningJobIds]))
      .catch((err: unknown) => logger.warn({ err }, 'job heartbeat failed'));
  }
  // Pools that are replaced more often than the interval must still release abandoned jobs.
  sendHeartbeat();
  return setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
}

/** Runs one graphile-worker pool until `stopSignal` aborts or the pool fails. */
async function runPool({ db, handlers, concurrency, logger, stopSignal }: PoolOptions): Promise<void> {
  const events = new EventEmitter() as WorkerEvents;
  let heartbeatTimer: NodeJS.Timeout | undefined;
  events.once('pool:create', ({ workerPool }) => {
    logger.info({ poolId: workerPool.id }, 'job pool started');
    heartbeatTimer = startHeartbeat(db, events, workerPool.id, logger);
    pollAfterJobs(events, workerPool);
  });
  const poolEnd = new AbortController();
  const endSignal = AbortSignal.any([stopSignal, poolEnd.signal]);
  // After either event a finished job can stay locked. It is released once this pool's heartbeat has stopped.
  const endPool = ({ error }: { error: unknown }): void => {
    logger.warn({ err: error }, 'job result not saved, replacing the pool');
    poolEnd.abort();
  };
  events.once('pool:fatalError', endPool).once('worker:fatalError', endPool);

  try {
    const runner = await run({
      pgPool: db.$client,
      taskList: createTaskList(handlers, logger),
      parsedCronItems: parseCronItems(
        handlers.flatMap(({ name, schedule, priority }) =>
          schedule ? [{ task: name, match: schedule, options: { priority, jobKey: name } }] : [],
        ),
      ),
      concurrency,
      events,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      // Only with batching does stop() wait until the results of finished jobs are written.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      // Its messages repeat job errors without redaction; createTaskList logs those.
      logger: new WorkerLogger(() => () => {}),
    });
    const hasEndedByItself = await Promise.race([
      runner.promise.then(() => true),
      endSignal.aborted ? false : once(endSignal, 'abort').then(() => false),
    ]);
    if (!hasEndedByItself) await runner.stop();
  } finally {
    clearInterval(heartbeatTimer);
  }
}

/** Runs `handlers` until stopped, and replaces the pool whenever a database outage ends it. */
export function startJobRunner(handlers: JobHandler[], config: Config, logger: Logger): JobRunner {
  // Separate connections keep the heartbeat going while requests and handlers exhaust the main pool.
  const db = createDatabase(createPool(config.DATABASE_URL, RUNNER_POOL_SIZE, logger));
  const stopController = new AbortController();
  const stopSignal = stopController.signal;

  async function runUntilStopped(): Promise<void> {
    while (!stopSignal.aborted) {
      await runPool({ db, handlers, concurrency: config.JOB_CONCURRENCY, logger, stopSignal }).catch((err: unknown) =>
        logger.error({ err }, 'job pool failed'),
      );
      if (!stopSignal.aborted) await sleep(RESTART_DELAY_MS);
    }
    await db.$client.end();
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
