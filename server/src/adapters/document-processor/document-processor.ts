import type { Attachment, DocumentFields } from '../../peppol/ubl/document-fields.js';
import type { Inspection } from '../../peppol/ubl/inspection.js';
import type { ReleaseName } from '../../peppol/validation/releases.js';

export interface Payload {
  /** The exact bytes to store. */
  xml: Uint8Array;
  /** The SHA-256 of `xml`, in hexadecimal. */
  payloadSha256: string;
}

export interface InspectedDocument {
  /** Equal for the same business document in different envelopes. Hexadecimal. */
  contentSha256: string;
  inspection: Inspection;
}

export type ProcessedDocument = Payload & InspectedDocument;

/**
 * The CPU-bound work on documents. `rawResponse` is the JSON body of a SAPI-SK fetch; its buffer may be transferred,
 * so the caller must not use it after the call. `xml` stays usable. Every method can reject with a
 * DocumentProcessingError.
 */
export interface DocumentProcessor {
  /** An unparseable document resolves, with `documentType: 'unparseable'`. */
  processResponse(rawResponse: Uint8Array, release: ReleaseName): Promise<ProcessedDocument>;
  /** Does not parse the XML, so it succeeds for a document on which processResponse times out. */
  extractPayload(rawResponse: Uint8Array): Promise<Payload>;
  inspectXml(xml: Uint8Array, release: ReleaseName): Promise<InspectedDocument>;
  readFields(xml: Uint8Array): Promise<DocumentFields>;
  renderPdf(xml: Uint8Array): Promise<Uint8Array>;
  /** Resolves to null if the document has no attachment at `index`. */
  readAttachment(xml: Uint8Array, index: number): Promise<Attachment | null>;
  readAllAttachments(xml: Uint8Array): Promise<Attachment[]>;
  close(): Promise<void>;
}

export type DocumentProcessingErrorReason = 'timeout' | 'invalid_response' | 'too_large' | 'unparseable';

/** Callers branch on `reason`. Only readFields, renderPdf and the attachment methods reject with 'unparseable'. */
export class DocumentProcessingError extends Error {
  override readonly name = 'DocumentProcessingError';
  readonly reason: DocumentProcessingErrorReason;

  constructor(reason: DocumentProcessingErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
