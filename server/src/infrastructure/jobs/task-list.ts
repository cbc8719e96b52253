import type { Task, TaskList } from 'graphile-worker';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';
import { describeError } from '../logger.js';
import type { JobHandler } from './job.js';

function createTask({ name, timeoutMs, run }: JobHandler, logger: Logger): Task {
  return async (payload, { job }) => {
    const controller = new AbortController();
    try {
      await pTimeout(run(payload, { signal: controller.signal, attemptNumber: job.attempts }), {
        milliseconds: timeoutMs,
        message: `job ${name} exceeded timeoutMs ${timeoutMs}`,
      });
    } catch (error) {
      controller.abort(error);
      logger.warn({ err: error, jobName: name, jobId: job.id, attemptNumber: job.attempts }, 'job failed');
      // graphile-worker stores the message in the job row, so it gets the redacted one.
      throw new Error(describeError(error).message, { cause: error });
    }
  };
}

export function createTaskList(handlers: JobHandler[], logger: Logger): TaskList {
  return Object.fromEntries(handlers.map((handler) => [handler.name, createTask(handler, logger)]));
}
