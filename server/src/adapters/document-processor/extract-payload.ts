import { createHash } from 'node:crypto';
import { DocumentProcessingError, type Payload } from './document-processor.js';

const MAX_XML_BYTES = 50 * 1024 * 1024;

const DECLARED_ENCODING = /^(\uFEFF?<\?xml\s[^>]{1,200}?\sencoding\s*=\s*["'])([^"'>]*)/;

/** Returns the payload of a SAPI-SK fetch response as UTF-8. Only the encoding in its XML declaration may change. */
export function extractPayload(rawResponse: Uint8Array): Payload {
  const xml = new TextEncoder().encode(declareUtf8(parsePayloadText(rawResponse)));
  if (xml.length > MAX_XML_BYTES) {
    throw new DocumentProcessingError('too_large', `payload must be at most ${MAX_XML_BYTES} bytes, has ${xml.length}`);
  }
  return { xml, payloadSha256: computeSha256(xml) };
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function parsePayloadText(rawResponse: Uint8Array): string {
  let response: { payload?: unknown } | null;
  try {
    response = JSON.parse(new TextDecoder().decode(rawResponse));
  } catch {
    // The SyntaxError is dropped because its message quotes document content, which must not reach the log.
    throw new DocumentProcessingError('invalid_response', 'rawResponse is not valid JSON');
  }
  if (typeof response?.payload !== 'string') {
    throw new DocumentProcessingError('invalid_response', 'rawResponse must have a string property "payload"');
  }
  return response.payload;
}

function declareUtf8(text: string): string {
  const [declarationStart = '', prefix, encoding] = DECLARED_ENCODING.exec(text) ?? [];
  if (encoding === undefined || encoding.toUpperCase() === 'UTF-8') return text;
  return `${prefix}UTF-8${text.slice(declarationStart.length)}`;
}
