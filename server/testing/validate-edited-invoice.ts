import type { ReleaseName } from '../src/peppol/validation/releases.js';
import { validateDocument, type ValidationResult } from '../src/peppol/validation/validate-document.js';
import { parseXml } from '../src/peppol/xml/parse-xml.js';
import { UBL_NAMESPACES } from '../src/peppol/xml/ubl-namespaces.js';
import type { XmlElement } from '../src/peppol/xml/xml-element.js';
import { buildInvoiceXml, type InvoiceXmlOptions } from './build-invoice-xml.js';

/**
 * New values keyed by path, such as `cac:PaymentMeans[2]/cbc:PaymentID` or `cbc:ID/@schemeID`.
 * A missing element is created, and `null` removes an element or an attribute.
 */
export type InvoiceEdits = Record<string, string | null>;

interface EditOptions extends InvoiceXmlOptions {
  release?: ReleaseName;
}

interface EditableElement extends XmlElement {
  text: string;
  attributes: Map<string, string>;
  children: EditableElement[];
  parent: EditableElement | undefined;
}

/** Validates the default invoice (one line, 100.00 EUR plus 23 % VAT) after applying `edits`. */
export function validateEditedInvoice(
  edits: InvoiceEdits,
  { release = '3.0.21', ...options }: EditOptions = {},
): ValidationResult {
  const root = parseXml(Buffer.from(buildInvoiceXml(options))) as EditableElement;
  for (const [path, value] of Object.entries(edits)) applyEdit(root, path, value);
  return validateDocument(root, release);
}

export function getFailedRuleIds(edits: InvoiceEdits, options?: EditOptions): string[] {
  return validateEditedInvoice(edits, options).findings.map(({ id }) => id);
}

function applyEdit(root: EditableElement, path: string, value: string | null): void {
  const [elementPath = '', attributeName] = path.split('/@');
  const element = elementPath.split('/').reduce(findOrCreateChild, root);
  if (attributeName) {
    // Elements with the same start tag share one map.
    element.attributes = new Map(element.attributes);
    if (value === null) element.attributes.delete(attributeName);
    else element.attributes.set(attributeName, value);
  } else if (value === null) {
    element.parent?.children.splice(element.parent.children.indexOf(element), 1);
  } else {
    element.text = value;
  }
}

function findOrCreateChild(parent: EditableElement, step: string): EditableElement {
  const [, prefix, name = '', position = '1'] = /^(cac|cbc):(\w+)(?:\[(\d)\])?$/.exec(step) ?? [];
  if (!prefix) throw new Error(`step must look like cac:Name or cbc:Name[2], received "${step}"`);
  const existingChild = parent.children.filter((child) => child.name === name)[Number(position) - 1];
  if (existingChild) return existingChild;
  const namespaceUri = prefix === 'cac' ? UBL_NAMESPACES.cac : UBL_NAMESPACES.cbc;
  const child: EditableElement = { name, namespaceUri, attributes: new Map(), text: '', children: [], parent };
  // Elements without children share one array.
  parent.children = [...parent.children, child];
  return child;
}
