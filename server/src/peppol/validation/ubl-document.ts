import { UBL_NAMESPACES } from '../xml/ubl-namespaces.js';
import type { XmlElement } from '../xml/xml-element.js';
import { matchesStep, parseStep, type Step } from '../xml/xml-path.js';

interface DocumentPath {
  /** '' for the root element; undefined if `lastStep` may be at any depth. */
  readonly parentPath: string | undefined;
  readonly lastStep: Step;
}

const NO_ELEMENTS: readonly XmlElement[] = [];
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
  private readonly matchesByPath = new Map<string, readonly XmlElement[]>();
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
  findAll(path: string): readonly XmlElement[] {
    const { parentPath, lastStep } = parsePath(path);
    const namedElements = this.elementsByName.get(lastStep.name);
    if (!namedElements) return NO_ELEMENTS;
    let matches = this.matchesByPath.get(path);
    if (!matches) {
      matches =
        parentPath === undefined
          ? namedElements.filter((element) => matchesStep(element, lastStep))
          : this.findChildren(parentPath, lastStep);
      this.matchesByPath.set(path, matches);
    }
    return matches;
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

  private findChildren(parentPath: string, step: Step): XmlElement[] {
    const matches: XmlElement[] = [];
    for (const { children } of parentPath === '' ? [this.root] : this.findAll(parentPath)) {
      for (const child of children) if (matchesStep(child, step)) matches.push(child);
    }
    return matches;
  }

  private indexElement(element: XmlElement): void {
    const namedElements = this.elementsByName.get(element.name);
    if (namedElements) namedElements.push(element);
    else this.elementsByName.set(element.name, [element]);
    if (element.attributes.size > 0) this.indexAttributes(element);
    if (element.children.length === 0) this.leafElements.push(element);
    for (const child of element.children) this.indexElement(child);
  }

  private indexAttributes({ attributes }: XmlElement): void {
    for (const name of attributes.keys()) this.attributeCounts.set(name, this.countAttributes(name) + 1);
  }
}

function parsePath(path: string): DocumentPath {
  let parsedPath = parsedPaths.get(path);
  if (!parsedPath) {
    const slashIndex = path.lastIndexOf('/');
    const parentPath = slashIndex === -1 ? undefined : path.slice(0, slashIndex);
    parsedPath = { parentPath, lastStep: parseStep(path.slice(slashIndex + 1), UBL_NAMESPACES) };
    parsedPaths.set(path, parsedPath);
  }
  return parsedPath;
}
