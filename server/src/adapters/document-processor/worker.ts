import { move, transferableSymbol, valueSymbol } from 'piscina';
import { DocumentProcessingError, type DocumentProcessingErrorReason } from './document-processor.js';
import { OPERATIONS, type Operations } from './operations.js';

export interface Task {
  operationName: keyof Operations;
  parameters: unknown[];
}

/** A DocumentProcessingError is returned as data, because a thrown error loses its class and `reason` in transit. */
export type TaskResult = { value: unknown } | { reason: DocumentProcessingErrorReason; message: string };

/** The entry point of a worker thread. */
export async function runTask({ operationName, parameters }: Task): Promise<unknown> {
  try {
    const value: unknown = await Reflect.apply(OPERATIONS[operationName], undefined, parameters);
    const result: TaskResult = { value };
    return hasXml(value) ? move({ [transferableSymbol]: [value.xml.buffer], [valueSymbol]: result }) : result;
  } catch (error) {
    if (!(error instanceof DocumentProcessingError)) throw error;
    return { reason: error.reason, message: error.message } satisfies TaskResult;
  }
}

function hasXml(value: unknown): value is { xml: Uint8Array } {
  return value instanceof Object && 'xml' in value;
}
