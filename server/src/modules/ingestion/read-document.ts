import { ResponseTooLargeError } from '../../adapters/access-point/access-point.js';
import {
  DocumentProcessingError,
  type ProcessedDocument,
} from '../../adapters/document-processor/document-processor.js';
import type { Dependencies } from '../../dependencies.js';
import { createUnparseableInspection } from '../../peppol/ubl/inspection.js';
import type { ReleaseName } from '../../peppol/validation/releases.js';
import type { IncomingDocument } from './open-deliveries.js';

const MAX_PROCESSING_FAILURE_COUNT = 2;

/** The response was complete, but reading its XML timed out or ended the worker thread. */
export class ProcessingFailedError extends Error {}

export function isOversizedError(error: unknown): boolean {
  return (
    error instanceof ResponseTooLargeError || (error instanceof DocumentProcessingError && error.reason === 'too_large')
  );
}

/** Downloads and inspects a document. One that failed processing repeatedly is returned as unparseable. */
export async function readDocument(
  { accessPoint, documentProcessor }: Dependencies,
  { peppolId, documentId, openDelivery }: IncomingDocument,
  release: ReleaseName,
): Promise<ProcessedDocument> {
  const response = await accessPoint.documents.fetchDocument(peppolId, documentId);
  if (openDelivery && openDelivery.processingFailureCount >= MAX_PROCESSING_FAILURE_COUNT) {
    const payload = await documentProcessor.extractPayload(response);
    return {
      ...payload,
      contentSha256: payload.payloadSha256,
      inspection: createUnparseableInspection('processing_failed'),
    };
  }
  try {
    return await documentProcessor.processResponse(response, release);
  } catch (error) {
    if (error instanceof DocumentProcessingError && error.reason !== 'timeout') throw error;
    throw new ProcessingFailedError('reading and validating the document failed', { cause: error });
  }
}
