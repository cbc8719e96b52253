import type { XmlElement } from '../xml/xml-element.js';
import type { CodeList } from './code-lists/code-list.js';
import type { Selector, Test } from './rule.js';
import type { UblDocument } from './ubl-document.js';
import { countElements, getNormalizedAttribute, getText, hasElement, hasNonBlankElement } from './ubl-query.js';
import { isBlank, normalizeSpace } from './values/text.js';

export function selectRoot(document: UblDocument): XmlElement[] {
  return [document.root];
}

/** See `UblDocument.findAll` for the form of `paths`. */
export function selectPaths(...paths: string[]): Selector {
  // `concat` is several times faster than `flatMap` on long arrays.
  return (document) => paths.reduce<readonly XmlElement[]>((all, path) => all.concat(document.findAll(path)), []);
}

/** Selects `path` below every invoice line and credit note line. */
export function selectInLines(path: string): Selector {
  return selectPaths(`cac:InvoiceLine/${path}`, `cac:CreditNoteLine/${path}`);
}

export const selectLines = selectPaths('cac:InvoiceLine', 'cac:CreditNoteLine');

export function requireAll(...paths: string[]): Test {
  return (element) => paths.every((path) => hasElement(element, path));
}

export function requireAny(...paths: string[]): Test {
  return (element) => paths.some((path) => hasElement(element, path));
}

export function forbidAll(...paths: string[]): Test {
  return (element) => !paths.some((path) => hasElement(element, path));
}

/** Requires exactly one element at `path`, with more than whitespace in it. */
export function requireText(path: string): Test {
  return (element) => !isBlank(getText(element, path));
}

/** Like `requireText`, but tolerates a repeated element. */
export function requireAnyText(path: string): Test {
  return (element) => hasNonBlankElement(element, path);
}

export function requireAttribute(name: string): Test {
  return (element) => element.attributes.has(name);
}

export function requireExactlyOne(path: string): Test {
  return (element) => countElements(element, path) === 1;
}

export function allowAtMostOne(path: string): Test {
  return (element) => countElements(element, path) <= 1;
}

export function allowCodes(codes: CodeList): Test {
  return ({ text }) => codes.has(normalizeSpace(text));
}

export function allowAttributeCodes(name: string, codes: CodeList): Test {
  return (element) => codes.has(getNormalizedAttribute(element, name));
}

/** Like `allowAttributeCodes`, but does not trim the value. */
export function allowExactAttributeCodes(name: string, codes: CodeList): Test {
  return ({ attributes }) => codes.has(attributes.get(name) ?? '');
}
