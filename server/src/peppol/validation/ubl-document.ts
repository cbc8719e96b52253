import { UBL_NAMESPACES } from '../xml/ubl-namespaces.js';
import type { XmlElement } from '../xml/xml-element.js';
import { findAll } from './ubl-query.js';

interface DocumentPath {
  /** Undefined for a path that starts at the root element. */
  readonly start: { readonly name: string; readonly namespaceUri: string | undefined } | undefined;
  /** The steps below the start; '' if there are none. */
  readonly childPath: string;
  readonly lastName: string;
}

const NAMESPACE_URIS: Readonly<Record<string, string>> = UBL_NAMESPACES;
const parsedPaths = new Map<string, DocumentPath>();

/** An invoice or credit note, indexed in one pass so that no rule has to search the whole tree. */
export class UblDocument {
  readonly root: XmlElement;
  readonly isCreditNote: boolean;
  readonly linePath: string;
  readonly quantityPath: string;
  /** Whether a party with several VAT identifiers takes its country from the first one, or has none. */
  readonly usesFirstVatIdentifier: boolean;
  readonly leafElements: XmlElement[] = [];
  /** Keyed by local name, whatever the namespace. */
  private readonly elementsByName = new Map<string, XmlElement[]>();
  private readonly attributeCounts = new Map<string, number>();

  constructor(root: XmlElement, { usesFirstVatIdentifier }: { usesFirstVatIdentifier: boolean }) {
    this.root = root;
    this.isCreditNote = root.name === 'CreditNote';
    this.linePath = this.isCreditNote ? 'cac:CreditNoteLine' : 'cac:InvoiceLine';
    this.quantityPath = this.isCreditNote ? 'cbc:CreditedQuantity' : 'cbc:InvoicedQuantity';
    this.usesFirstVatIdentifier = usesFirstVatIdentifier;
    this.indexElement(root);
  }

  /** A `path` with a leading slash starts below the root element. Any other matches at every depth. */
  findAll(path: string): XmlElement[] {
    const { start, childPath, lastName } = parsePath(path);
    if (!this.elementsByName.has(lastName)) return [];
    if (!start) return findAll(this.root, childPath);
    const namedElements = this.elementsByName.get(start.name) ?? [];
    const startElements = namedElements.filter(({ namespaceUri }) => namespaceUri === start.namespaceUri);
    return childPath ? startElements.flatMap((element) => findAll(element, childPath)) : startElements;
  }

  /** Returns the elements of any namespace whose local name satisfies `predicate`. */
  findByName(predicate: (name: string) => boolean): XmlElement[] {
    return [...this.elementsByName].flatMap(([name, elements]) => (predicate(name) ? elements : []));
  }

  hasElement(path: string): boolean {
    return this.findAll(path).length > 0;
  }

  countAttributes(name: string): number {
    return this.attributeCounts.get(name) ?? 0;
  }

  private indexElement(element: XmlElement): void {
    const namedElements = this.elementsByName.get(element.name);
    if (namedElements) namedElements.push(element);
    else this.elementsByName.set(element.name, [element]);
    for (const name of element.attributes.keys()) this.attributeCounts.set(name, this.countAttributes(name) + 1);
    if (element.children.length === 0) this.leafElements.push(element);
    for (const child of element.children) this.indexElement(child);
  }
}

function parsePath(path: string): DocumentPath {
  let parsedPath = parsedPaths.get(path);
  if (!parsedPath) {
    const [firstStep = '', ...childSteps] = path.split('/');
    const [prefix = '', name] = firstStep.split(':');
    parsedPath = {
      start: name === undefined ? undefined : { name, namespaceUri: NAMESPACE_URIS[prefix] },
      childPath: childSteps.join('/'),
      lastName: path.slice(path.lastIndexOf(':') + 1),
    };
    parsedPaths.set(path, parsedPath);
  }
  return parsedPath;
}
