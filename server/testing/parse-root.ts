import { parseDocument } from '../src/peppol/ubl/parse-document.js';
import { UBL_NAMESPACES } from '../src/peppol/xml/ubl-namespaces.js';
import type { XmlElement } from '../src/peppol/xml/xml-element.js';

/** Returns the Invoice or CreditNote element of `xml`. */
export function parseRoot(xml: string | Uint8Array): XmlElement {
  const result = parseDocument(Buffer.from(xml));
  if ('root' in result) return result.root;
  throw new Error(`xml is unparseable: ${result.unparseableReason}`);
}

/** Returns an Invoice element that holds only `content`, which may use the prefixes cac and cbc. */
export function parseInvoiceContent(content: string): XmlElement {
  const { invoice, cac, cbc } = UBL_NAMESPACES;
  return parseRoot(`<Invoice xmlns="${invoice}" xmlns:cac="${cac}" xmlns:cbc="${cbc}">${content}</Invoice>`);
}
