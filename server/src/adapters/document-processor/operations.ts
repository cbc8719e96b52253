import { computeContentSha256 } from '../../peppol/ubl/content-hash.js';
import type { Attachment, DocumentFields } from '../../peppol/ubl/document-fields.js';
import { inspectDocument } from '../../peppol/ubl/inspect-document.js';
import { createUnparseableInspection } from '../../peppol/ubl/inspection.js';
import { parseDocument } from '../../peppol/ubl/parse-document.js';
import { readAttachments } from '../../peppol/ubl/read-attachments.js';
import { readDocumentFields } from '../../peppol/ubl/read-document.js';
import type { ReleaseName } from '../../peppol/validation/releases.js';
import { validateDocument } from '../../peppol/validation/validate-document.js';
import type { XmlElement } from '../../peppol/xml/xml-element.js';
import { DocumentProcessingError, type InspectedDocument, type ProcessedDocument } from './document-processor.js';
import { computeSha256, extractPayload } from './extract-payload.js';

/** The methods of DocumentProcessor, as they run inside a worker thread. */
export const OPERATIONS = {
  processResponse,
  extractPayload,
  inspectXml,
  readFields,
  renderPdf,
  readAttachment,
  readAllAttachments,
};

export type Operations = typeof OPERATIONS;

function processResponse(rawResponse: Uint8Array, release: ReleaseName): ProcessedDocument {
  const payload = extractPayload(rawResponse);
  return { ...payload, ...inspectXml(payload.xml, release) };
}

function inspectXml(xml: Uint8Array, release: ReleaseName): InspectedDocument {
  const result = parseDocument(xml);
  if ('unparseableReason' in result) {
    return { contentSha256: computeSha256(xml), inspection: createUnparseableInspection(result.unparseableReason) };
  }
  const { root } = result;
  return {
    contentSha256: computeContentSha256(root),
    inspection: inspectDocument(root, validateDocument(root, release)),
  };
}

function readFields(xml: Uint8Array): DocumentFields {
  return readDocumentFields(requireRoot(xml));
}

async function renderPdf(xml: Uint8Array): Promise<Uint8Array> {
  const fields = readFields(xml);
  // Loaded on first use, so that a thread that only inspects documents starts sooner.
  const { renderDocumentPdf } = await import('../../peppol/pdf/render-document-pdf.js');
  return renderDocumentPdf(fields);
}

function readAttachment(xml: Uint8Array, index: number): Attachment | null {
  return readAllAttachments(xml)[index] ?? null;
}

function readAllAttachments(xml: Uint8Array): Attachment[] {
  return readAttachments(requireRoot(xml));
}

function requireRoot(xml: Uint8Array): XmlElement {
  const result = parseDocument(xml);
  if ('root' in result) return result.root;
  throw new DocumentProcessingError('unparseable', `xml is not an invoice or credit note: ${result.unparseableReason}`);
}
