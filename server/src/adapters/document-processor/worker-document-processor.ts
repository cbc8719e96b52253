import { availableParallelism } from 'node:os';
import type { DocumentProcessor } from './document-processor.js';
import type { Operations } from './operations.js';
import { createWorkerPool, type WorkerPool } from './worker-pool.js';

const TASK_TIMEOUT_MS = 30_000;
const MAX_SMALL_INPUT_BYTES = 128 * 1024;
const MAX_MEDIUM_INPUT_BYTES = 4 * 1024 * 1024;
const MEDIUM_IDLE_TIMEOUT_MS = 60_000;
/** Far above what a small document needs. With its default limits, V8 collects late and a busy thread doubles in size. */
const SMALL_POOL_LIMITS = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 12 };

/** Runs each operation in a worker thread. Each input size has its own pool, so no document waits for a far larger one. */
export function createWorkerDocumentProcessor(taskTimeoutMs = TASK_TIMEOUT_MS): DocumentProcessor {
  const threadCount = Math.max(2, Math.floor(availableParallelism() / 2));
  const smallPool = createWorkerPool({
    threadCount,
    idleTimeoutMs: Infinity,
    taskTimeoutMs,
    resourceLimits: SMALL_POOL_LIMITS,
  });
  const mediumPool = createWorkerPool({ threadCount, idleTimeoutMs: MEDIUM_IDLE_TIMEOUT_MS, taskTimeoutMs });
  // WebAssembly memory never shrinks, so the thread that parsed a large document ends as soon as it is idle.
  const largePool = createWorkerPool({ threadCount: 1, idleTimeoutMs: 0, taskTimeoutMs });

  function selectPool({ byteLength }: Uint8Array): WorkerPool {
    if (byteLength <= MAX_SMALL_INPUT_BYTES) return smallPool;
    return byteLength <= MAX_MEDIUM_INPUT_BYTES ? mediumPool : largePool;
  }

  function runOperation<Name extends keyof Operations>(
    operationName: Name,
    parameters: Parameters<Operations[Name]>,
    transferList: ArrayBuffer[] = [],
  ): Promise<Awaited<ReturnType<Operations[Name]>>> {
    const result = selectPool(parameters[0]).run({ operationName, parameters }, transferList);
    return result as Promise<Awaited<ReturnType<Operations[Name]>>>;
  }

  return {
    processResponse: (response, release) =>
      runOperation('processResponse', [response, release], getTransferList(response)),
    extractPayload: (response) => runOperation('extractPayload', [response], getTransferList(response)),
    inspectXml: (xml, release) => runOperation('inspectXml', [xml, release]),
    readFields: (xml) => runOperation('readFields', [xml]),
    renderPdf: (xml) => runOperation('renderPdf', [xml]),
    readAttachment: (xml, index) => runOperation('readAttachment', [xml, index]),
    readAllAttachments: (xml) => runOperation('readAllAttachments', [xml]),
    async close() {
      await Promise.all([smallPool.close(), mediumPool.close(), largePool.close()]);
    },
  };
}

/** A view of a larger buffer, such as Node's Buffer pool, is copied, because a transfer would detach the other views. */
function getTransferList({ buffer, byteLength }: Uint8Array): ArrayBuffer[] {
  return buffer instanceof ArrayBuffer && buffer.byteLength === byteLength ? [buffer] : [];
}
