import { UBL_NAMESPACES } from '../xml/ubl-namespaces.js';
import type { XmlElement } from '../xml/xml-element.js';
import { createXmlQuery } from '../xml/xml-query.js';
import type { Period } from './document-fields.js';
import { parseCents, parseDate, parseDecimal, parseMultilineText, parseText } from './parse-values.js';

const MAX_IDENTIFIER_LENGTH = 140;
const MAX_NAME_LENGTH = 500;
const MAX_FREE_TEXT_LENGTH = 10_000;
/** The limit on every repeated group other than the document lines. */
export const MAX_LIST_LENGTH = 1_000;

type OptionalElement = XmlElement | undefined;

export const { findAll, findFirst, findText } = createXmlQuery(UBL_NAMESPACES);

export function readIdentifier(element: OptionalElement, path: string): string | null {
  return parseText(findText(element, path), MAX_IDENTIFIER_LENGTH);
}

/** Reads an identifier in which spaces and letter case have no meaning, such as an IBAN or a code list value. */
export function readCode(element: OptionalElement, path: string): string | null {
  return readIdentifier(element, path)?.replaceAll(' ', '').toUpperCase() ?? null;
}

export function readName(element: OptionalElement, path: string): string | null {
  return parseText(findText(element, path), MAX_NAME_LENGTH);
}

/** Reads all elements at `path` as one text, each on its own line. */
export function readFreeText(element: OptionalElement, path: string): string | null {
  const texts = findAll(element, path).map(({ text }) => text);
  return parseMultilineText(texts.join('\n'), MAX_FREE_TEXT_LENGTH);
}

export function readNotes(root: XmlElement): string[] {
  return readList(root, 'cbc:Note', ({ text }) => parseMultilineText(text, MAX_FREE_TEXT_LENGTH));
}

export function readDecimal(element: OptionalElement, path: string): string | null {
  return parseDecimal(findText(element, path));
}

export function readCents(element: OptionalElement, path: string): number | null {
  return parseCents(findText(element, path));
}

export function readDate(element: OptionalElement, path: string): string | null {
  return parseDate(findText(element, path));
}

export function readCurrency(element: OptionalElement, path: string): string | null {
  const code = readCode(element, path);
  return code !== null && /^[A-Z]{3}$/.test(code) ? code : null;
}

export function readAttributeCode(element: OptionalElement, name: string): string | null {
  return parseText(element?.attributes.get(name), MAX_IDENTIFIER_LENGTH)?.toUpperCase() ?? null;
}

export function readPeriod(element: XmlElement): Period | null {
  const startDate = readDate(element, 'cac:InvoicePeriod/cbc:StartDate');
  const endDate = readDate(element, 'cac:InvoicePeriod/cbc:EndDate');
  return startDate === null && endDate === null ? null : { startDate, endDate };
}

/** Applies `readItem` to the first MAX_LIST_LENGTH elements at `path`, and drops null results. */
export function readList<Item>(
  element: OptionalElement,
  path: string,
  readItem: (item: XmlElement) => Item | null,
): Item[] {
  const items = findAll(element, path).slice(0, MAX_LIST_LENGTH).map(readItem);
  return items.filter((item) => item !== null);
}
