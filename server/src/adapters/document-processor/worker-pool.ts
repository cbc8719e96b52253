import type { ResourceLimits } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { DocumentProcessingError } from './document-processor.js';
import type { Task, TaskResult } from './worker.js';

const WORKER_URL = new URL('./worker.js', import.meta.url).href;

interface WorkerPoolOptions {
  threadCount: number;
  idleTimeoutMs: number;
  taskTimeoutMs: number;
  resourceLimits?: ResourceLimits;
}

export interface WorkerPool {
  run(task: Task, transferList: ArrayBuffer[]): Promise<unknown>;
  close(): Promise<void>;
}

/** Threads start on demand. A task that exceeds `taskTimeoutMs` has its thread terminated. */
export function createWorkerPool({
  threadCount,
  idleTimeoutMs,
  taskTimeoutMs,
  resourceLimits,
}: WorkerPoolOptions): WorkerPool {
  const piscina = new Piscina<Task, TaskResult>({
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: idleTimeoutMs,
    resourceLimits,
  });
  // Tasks queue here instead of in Piscina, so that time spent waiting does not count towards their timeout.
  const limitConcurrency = pLimit(threadCount);

  async function runWithTimeout(task: Task, transferList: ArrayBuffer[]): Promise<TaskResult> {
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => controller.abort(), taskTimeoutMs);
    try {
      return await piscina.run(task, { filename: WORKER_URL, name: 'runTask', transferList, signal });
    } catch (error) {
      if (!signal.aborted) throw error;
      throw new DocumentProcessingError('timeout', `${task.operationName} exceeded ${taskTimeoutMs} ms`);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async run(task, transferList) {
      const result = await limitConcurrency(runWithTimeout, task, transferList);
      if ('reason' in result) throw new DocumentProcessingError(result.reason, result.message);
      return result.value;
    },
    close: () => piscina.close(),
  };
}
