import { createRootScope, getStartTag, type NamespaceScope } from './start-tag.js';
import { unescapeText } from './unescape-text.js';
import type { XmlElement } from './xml-element.js';
import { XmlError } from './xml-error.js';

const MAX_DEPTH = 100;

const NO_CHILDREN: readonly XmlElement[] = [];

/**
 * Builds the tree from an element as libxml2 serializes it. That text is well-formed and regular:
 * attributes have double quotes, `<` and `>` in values are escaped, and there is no CDATA section.
 */
export function buildTree(xml: string): XmlElement {
  let index = 0;

  /** Returns the text before the next `delimiter`, and moves past both. */
  function readUntil(delimiter: string): string {
    const startIndex = index;
    const endIndex = xml.indexOf(delimiter, startIndex);
    if (endIndex === -1) throw new Error(`xml must contain "${delimiter}" after index ${startIndex}`);
    index = endIndex + delimiter.length;
    return xml.slice(startIndex, endIndex);
  }

  /** Starts after the `<` of a start tag. */
  function readElement(parent: XmlElement | undefined, parentScope: NamespaceScope, depth: number): XmlElement {
    if (depth > MAX_DEPTH) throw new XmlError('too_deep', `element depth must be at most ${MAX_DEPTH}`);
    const tagText = readUntil('>');
    const isEmpty = xml[index - 2] === '/';
    const { name, namespaceUri, attributes, scope } = getStartTag(
      isEmpty ? tagText.slice(0, -1) : tagText,
      parentScope,
    );
    const element = { name, namespaceUri, attributes, text: '', children: NO_CHILDREN, parent };
    if (isEmpty) return element;

    let children: XmlElement[] | undefined;
    for (;;) {
      if (xml[index] === '<') index++;
      else element.text += unescapeText(readUntil('<'));
      const marker = xml[index];
      if (marker === '/') break;
      if (marker === '?') readUntil('?>');
      else if (marker === '!') skipComment();
      else (children ??= []).push(readElement(element, scope, depth + 1));
    }
    index = xml.indexOf('>', index) + 1;
    if (children) element.children = children;
    return element;
  }

  function skipComment(): void {
    index += '!--'.length;
    readUntil('-->');
  }

  readUntil('<');
  return readElement(undefined, createRootScope(), 1);
}
