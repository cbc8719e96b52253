import { XmlElement as NativeElement, type XmlNode, XmlText, XmlTreeNode } from 'libxml2-wasm';
import { internString } from './intern-string.js';
import type { XmlElement } from './xml-element.js';
import { XmlError } from './xml-error.js';

const MAX_DEPTH = 100;
const MAX_ELEMENT_COUNT = 1_000_000;

const NO_ATTRIBUTES: ReadonlyMap<string, string> = new Map();

/** Copies a libxml2 tree into plain objects. Every node access crosses into WebAssembly, so each node is read once. */
export function copyTree(nativeRoot: NativeElement): XmlElement {
  if (nativeRoot.get(`descendant-or-self::*[${MAX_ELEMENT_COUNT + 1}]`)) {
    throw new XmlError('too_many_elements', `element count must be at most ${MAX_ELEMENT_COUNT}`);
  }
  const getInterned = createInterner();

  function copyElement(source: NativeElement, parent: XmlElement | undefined, depth: number): XmlElement {
    if (depth > MAX_DEPTH) throw new XmlError('too_deep', `element depth must be at most ${MAX_DEPTH}`);
    const name = getInterned(source.name);
    const namespaceUri = getInterned(source.namespaceUri);
    const children: XmlElement[] = [];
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

function createInterner(): (text: string) => string {
  const internedStrings = new Map<string, string>();
  return (text) => {
    let interned = internedStrings.get(text);
    if (interned === undefined) {
      interned = internString(text);
      internedStrings.set(text, interned);
    }
    return interned;
  };
}

function copyAttributes({ attrs }: NativeElement): ReadonlyMap<string, string> {
  if (attrs.length === 0) return NO_ATTRIBUTES;
  const attributes = new Map<string, string>();
  for (const { name, namespaceUri, value } of attrs) {
    attributes.set(namespaceUri ? `{${namespaceUri}}${name}` : name, value);
  }
  return attributes;
}
