import { parseXml } from '../xml/parse-xml.js';
import { UBL_NAMESPACES } from '../xml/ubl-namespaces.js';
import type { XmlElement } from '../xml/xml-element.js';
import { XmlError } from '../xml/xml-error.js';
import type { UnparseableReason } from './inspection.js';

const SBDH_NAMESPACE = 'http://www.unece.org/cefact/namespaces/StandardBusinessDocumentHeader';
const UBL_NAMESPACE_PREFIX = 'urn:oasis:names:specification:ubl:schema:xsd:';

type ParseResult = { root: XmlElement } | { unparseableReason: UnparseableReason };

/** Returns the Invoice or CreditNote element of `xml`, without its SBDH envelope, or the reason why there is none. */
export function parseDocument(xml: Uint8Array): ParseResult {
  try {
    return classifyRoot(removeEnvelope(parseXml(xml)));
  } catch (error) {
    if (error instanceof XmlError) return { unparseableReason: error.reason };
    throw error;
  }
}

function removeEnvelope(root: XmlElement): XmlElement {
  if (root.name !== 'StandardBusinessDocument' || root.namespaceUri !== SBDH_NAMESPACE) return root;
  return root.children.find((child) => child.namespaceUri !== SBDH_NAMESPACE) ?? root;
}

function classifyRoot(root: XmlElement): ParseResult {
  const { name, namespaceUri } = root;
  if (name === 'Invoice' && namespaceUri === UBL_NAMESPACES.invoice) return { root };
  if (name === 'CreditNote' && namespaceUri === UBL_NAMESPACES.creditNote) return { root };
  return { unparseableReason: namespaceUri.startsWith(UBL_NAMESPACE_PREFIX) ? 'unsupported_document_type' : 'not_ubl' };
}
