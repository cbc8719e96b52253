import { UBL_NAMESPACES } from '../xml/ubl-namespaces.js';
import type { XmlElement } from '../xml/xml-element.js';
import { matchesStep, parseSteps, type Step } from '../xml/xml-path.js';

interface DocumentPath {
  /** A path is matched from its last step upwards. */
  readonly reversedSteps: readonly Step[];
  readonly lastName: string;
  readonly isAnchored: boolean;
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
    const parsedPath = parsePath(path);
    const namedElements = this.elementsByName.get(parsedPath.lastName);
    if (!namedElements) return NO_ELEMENTS;
    let matches = this.matchesByPath.get(path);
    if (!matches) {
      matches = namedElements.filter((element) => this.matchesPath(element, parsedPath));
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

  private matchesPath(element: XmlElement, { reversedSteps, isAnchored }: DocumentPath): boolean {
    let current: XmlElement | undefined = element;
    for (const step of reversedSteps) {
      if (!current || !matchesStep(current, step)) return false;
      current = current.parent;
    }
    return !isAnchored || current === this.root;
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
    const isAnchored = path.startsWith('/');
    const reversedSteps = parseSteps(isAnchored ? path.slice(1) : path, UBL_NAMESPACES).reverse();
    parsedPath = { reversedSteps, lastName: reversedSteps[0]?.name ?? '', isAnchored };
    parsedPaths.set(path, parsedPath);
  }
  return parsedPath;
}
