import { UBL_NAMESPACES } from '../xml/ubl-namespaces.js';
import type { XmlElement } from '../xml/xml-element.js';
import { createXmlQuery } from '../xml/xml-query.js';
import { UnevaluableError } from './rule.js';
import { isBlank, normalizeSpace } from './values/text.js';

type Context = XmlElement | undefined;

const ublQuery = createXmlQuery(UBL_NAMESPACES);

export const { findAll, findText } = ublQuery;

export function hasElement(element: Context, path: string): boolean {
  return ublQuery.findFirst(element, path) !== undefined;
}

export function countElements(element: Context, path: string): number {
  return findAll(element, path).length;
}

export function getTexts(element: Context, path: string): string[] {
  return findAll(element, path).map(({ text }) => text);
}

/** Compares without trimming, and accepts any of several elements at `path`. */
export function hasValue(element: Context, path: string, value: string): boolean {
  return findAll(element, path).some(({ text }) => text === value);
}

export function getAttributes(element: Context, path: string, name: string): string[] {
  return findAll(element, path).flatMap(({ attributes }) => attributes.get(name) ?? []);
}

export function hasAttribute(element: Context, path: string, name: string): boolean {
  return findAll(element, path).some(({ attributes }) => attributes.has(name));
}

export function hasNonBlankElement(element: Context, path: string): boolean {
  return findAll(element, path).some(({ text }) => !isBlank(text));
}

/** @throws UnevaluableError if `items` has more than one entry. */
export function getSingle<Item>(items: readonly Item[]): Item | undefined {
  if (items.length > 1) throw new UnevaluableError(`expected at most 1 item, received ${items.length}`);
  return items[0];
}

/** Returns the untrimmed text of the only element at `path`, or '' if there is none. */
export function getText(element: Context, path: string): string {
  return getSingle(findAll(element, path))?.text ?? '';
}

export function getNormalizedText(element: Context, path: string): string {
  return normalizeSpace(getText(element, path));
}

export function getNormalizedAttribute(element: Context, name: string): string {
  return normalizeSpace(element?.attributes.get(name) ?? '');
}

export function isAggregate(element: Context, name: string): boolean {
  return element?.name === name && element.namespaceUri === UBL_NAMESPACES.cac;
}

export function hasAncestor(element: XmlElement, predicate: (ancestor: XmlElement) => boolean): boolean {
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (predicate(ancestor)) return true;
  }
  return false;
}
