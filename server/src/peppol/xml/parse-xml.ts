import { ParseOption, XmlDocument, XmlParseError } from 'libxml2-wasm';
import { buildTree } from './build-tree.js';
import type { XmlElement } from './xml-element.js';
import { XmlError } from './xml-error.js';

const MAX_ELEMENT_COUNT = 1_000_000;

const PARSE_OPTIONS =
  ParseOption.XML_PARSE_NO_XXE |
  ParseOption.XML_PARSE_NOCDATA |
  // Lifts the 10 MB limit on a text node, which an embedded attachment can exceed.
  ParseOption.XML_PARSE_HUGE |
  // Indentation is half of all nodes; without it, parsing takes half the time.
  ParseOption.XML_PARSE_NOBLANKS;

/**
 * Parses `bytes` in the encoding that they declare, and returns the root element as a plain tree.
 * No entity or external resource is loaded.
 *
 * @throws XmlError if the document is malformed, has a DTD, or exceeds 100 levels or 1,000,000 elements.
 */
export function parseXml(bytes: Uint8Array): XmlElement {
  return buildTree(normalizeXml(bytes));
}

/**
 * libxml2 decodes and checks the document, then writes it out again for `buildTree`.
 * Visiting its nodes instead takes several times as long, because each access crosses into WebAssembly.
 */
function normalizeXml(bytes: Uint8Array): string {
  const document = parseNativeDocument(bytes);
  try {
    if (document.dtd) throw new XmlError('dtd_not_allowed', 'document must not have a document type declaration');
    if (document.get(`/descendant::*[${MAX_ELEMENT_COUNT + 1}]`)) {
      throw new XmlError('too_many_elements', `element count must be at most ${MAX_ELEMENT_COUNT}`);
    }
    return serializeRoot(document);
  } finally {
    document.dispose();
  }
}

function serializeRoot({ root }: XmlDocument): string {
  const chunks: Buffer[] = [];
  function write(chunk: Uint8Array): number {
    // `chunk` is a view of WebAssembly memory, which the next chunk overwrites.
    chunks.push(Buffer.from(chunk));
    return chunk.length;
  }
  root.save({ write, close: () => true }, { format: false, encoding: 'utf-8' });
  return Buffer.concat(chunks).toString();
}

function parseNativeDocument(bytes: Uint8Array): XmlDocument {
  try {
    return XmlDocument.fromBuffer(bytes, { option: PARSE_OPTIONS });
  } catch (error) {
    if (!(error instanceof XmlParseError)) throw error;
    const firstMessage = (error.details[0] ?? error).message.trim();
    // libxml2 stops at its own depth limit of 2,048, and reports that only through the message.
    const reason = firstMessage.startsWith('Excessive depth') ? 'too_deep' : 'malformed';
    throw new XmlError(reason, `libxml2 rejected the document: ${firstMessage}`, { cause: error });
  }
}
