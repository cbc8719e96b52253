import {
  ParseOption,
  XmlDocument,
  XmlElement as NativeElement,
  type XmlNode,
  XmlParseError,
  XmlText,
  XmlTreeNode,
} from 'libxml2-wasm';
import type { XmlElement } from './xml-element.js';
import { XmlError } from './xml-error.js';

const MAX_DEPTH = 100;
const MAX_ELEMENT_COUNT = 1_000_000;

// XML_PARSE_HUGE lifts libxml2's 10 MB limit on a text node, which an embedded attachment can exceed.
const PARSE_OPTIONS = ParseOption.XML_PARSE_HUGE | ParseOption.XML_PARSE_NO_XXE | ParseOption.XML_PARSE_NOCDATA;

const NO_ATTRIBUTES: ReadonlyMap<string, string> = new Map();

/**
 * Parses `bytes` in the encoding that they declare, and returns the root element as a plain tree.
 * No entity or external resource is loaded.
 *
 * @throws XmlError if the document is malformed, has a DTD or exceeds MAX_DEPTH or MAX_ELEMENT_COUNT.
 */
export function parseXml(bytes: Uint8Array): XmlElement {
  const document = parseNativeDocument(bytes);
  try {
    if (document.dtd) {
      throw new XmlError('dtd_not_allowed', 'document must not have a document type declaration');
    }
    return copyTree(document.root);
  } finally {
    document.dispose();
  }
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

/** Every access to a libxml2 node crosses into WebAssembly, so each node is read exactly once. */
function copyTree(nativeRoot: NativeElement): XmlElement {
  let elementCount = 0;

  function copyElement(source: NativeElement, parent: XmlElement | undefined, depth: number): XmlElement {
    if (depth > MAX_DEPTH) {
      throw new XmlError('too_deep', `element depth must be at most ${MAX_DEPTH}`);
    }
    if (++elementCount > MAX_ELEMENT_COUNT) {
      throw new XmlError('too_many_elements', `element count must be at most ${MAX_ELEMENT_COUNT}`);
    }
    const children: XmlElement[] = [];
    const { name, namespaceUri } = source;
    const element = { name, namespaceUri, attributes: copyAttributes(source), text: '', children, parent };
    for (let node: XmlNode | null = source.firstChild; node; node = getNextSibling(node)) {
      if (node instanceof NativeElement) children.push(copyElement(node, element, depth + 1));
      else if (node instanceof XmlText) element.text += node.content;
    }
    return element;
  }

  return copyElement(nativeRoot, undefined, 1);
}

/** libxml2-wasm gives a processing instruction no `next` property. */
function getNextSibling(node: XmlNode): XmlNode | null {
  return node instanceof XmlTreeNode ? node.next : node.get('following-sibling::node()[1]');
}

function copyAttributes({ attrs }: NativeElement): ReadonlyMap<string, string> {
  if (attrs.length === 0) return NO_ATTRIBUTES;
  const attributes = new Map<string, string>();
  for (const { name, namespaceUri, value } of attrs) {
    attributes.set(namespaceUri ? `{${namespaceUri}}${name}` : name, value);
  }
  return attributes;
}
