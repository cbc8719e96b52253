import type { z } from 'zod';

/** A lower number runs first. */
export const JOB_PRIORITIES = { push: 0, fetch: 1, acknowledgement: 2, default: 3 };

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
