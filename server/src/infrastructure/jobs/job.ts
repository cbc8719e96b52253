import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import { cacheStatement, type Queryable } from '../database/database.js';

/** A lower number runs first. */
const JOB_PRIORITIES = { push: 0, fetch: 1, acknowledgement: 2, default: 3 };

export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  priority: keyof typeof JOB_PRIORITIES;
  timeoutMs: number;
}

export interface JobContext {
  /** Aborts when the job's timeoutMs has passed. */
  signal: AbortSignal;
  /** 1 on the first run. */
  attemptNumber: number;
}

export interface JobHandler {
  name: string;
  priority: number;
  timeoutMs: number;
  /** A cron expression in UTC. */
  schedule?: string;
  run(payload: unknown, context: JobContext): Promise<unknown>;
}

interface EnqueueOptions {
  /** Replaces a waiting job with the same key. It does not exclude concurrent runs. */
  jobKey?: string;
  jobKeyMode?: 'replace' | 'preserve_run_at';
  /** Jobs with the same queue name run one at a time. */
  queueName?: string;
  delayMs?: number;
  priority?: keyof typeof JOB_PRIORITIES;
}

export function defineJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  options: Partial<Pick<JobDefinition<Payload>, 'priority' | 'timeoutMs'>> = {},
): JobDefinition<Payload> {
  return { name, payloadSchema, priority: 'default', timeoutMs: 60_000, ...options };
}

/** `run` must be idempotent: a job runs at least once, with 25 attempts over about three days. */
export function handleJob<Payload>(
  { name, payloadSchema, priority, timeoutMs }: JobDefinition<Payload>,
  run: (payload: Payload, context: JobContext) => Promise<unknown>,
): JobHandler {
  return {
    name,
    priority: JOB_PRIORITIES[priority],
    timeoutMs,
    run: (payload, context) => run(payloadSchema.parse(payload), context),
  };
}

/** A job without a payload that one of the processes runs at each time of `schedule`, a cron expression in UTC. */
export function scheduleJob(
  name: string,
  schedule: string,
  run: (context: JobContext) => Promise<unknown>,
): JobHandler {
  return {
    name,
    schedule,
    priority: JOB_PRIORITIES.default,
    timeoutMs: 10 * 60_000,
    run: (_payload, context) => run(context),
  };
}

const getEnqueueStatement = cacheStatement((db) => {
  const { placeholder } = sql;
  const addedJob = sql`graphile_worker.add_job(
    ${placeholder('name')}, ${placeholder('payload')}::json, queue_name => ${placeholder('queueName')},
    job_key => ${placeholder('jobKey')}, job_key_mode => ${placeholder('jobKeyMode')},
    priority => ${placeholder('priority')}, run_at => now() + make_interval(secs => ${placeholder('delaySeconds')}))`;
  return db
    .select({ id: sql`id` })
    .from(addedJob)
    .prepare('enqueue_job');
});

/** With a transaction as `db`, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Queryable,
  job: JobDefinition<Payload>,
  payload: Payload,
  { jobKey, jobKeyMode = 'replace', queueName, delayMs = 0, priority = job.priority }: EnqueueOptions = {},
): Promise<void> {
  await getEnqueueStatement(db).execute({
    name: job.name,
    payload: JSON.stringify(payload),
    queueName: queueName ?? null,
    jobKey: jobKey ?? null,
    jobKeyMode,
    priority: JOB_PRIORITIES[priority],
    delaySeconds: delayMs / 1000,
  });
}
