import type { XmlElement } from './xml-element.js';

interface Step {
  readonly name: string;
  readonly namespaceUri: string;
}

/** A path is a list of child steps, such as `cac:Party/cbc:EndpointID`. A missing `element` matches nothing. */
export interface XmlQuery {
  /** Returns the elements at `path`, in document order. */
  readonly findAll: (element: XmlElement | undefined, path: string) => XmlElement[];
  readonly findFirst: (element: XmlElement | undefined, path: string) => XmlElement | undefined;
  /** Returns the untrimmed text of the first element at `path`. */
  readonly findText: (element: XmlElement | undefined, path: string) => string | undefined;
}

/** Binds the query functions to `namespaceUris`, keyed by prefix. The key `''` applies to steps without a prefix. */
export function createXmlQuery(namespaceUris: Readonly<Record<string, string>>): XmlQuery {
  const stepsByPath = new Map<string, Step[]>();

  function parseStep(step: string): Step {
    const colonIndex = step.indexOf(':');
    const prefix = step.slice(0, Math.max(colonIndex, 0));
    const namespaceUri = namespaceUris[prefix];
    if (namespaceUri === undefined) throw new Error(`namespaceUris has no entry for the prefix of step "${step}"`);
    return { name: step.slice(colonIndex + 1), namespaceUri };
  }

  function getSteps(path: string): Step[] {
    let steps = stepsByPath.get(path);
    if (!steps) {
      steps = path.split('/').map(parseStep);
      stepsByPath.set(path, steps);
    }
    return steps;
  }

  function findAll(element: XmlElement | undefined, path: string): XmlElement[] {
    const matches: XmlElement[] = [];
    if (element) collectMatches(element, getSteps(path), 0, matches);
    return matches;
  }

  function findFirst(element: XmlElement | undefined, path: string): XmlElement | undefined {
    return element && findFirstMatch(element, getSteps(path), 0);
  }

  return { findAll, findFirst, findText: (element, path) => findFirst(element, path)?.text };
}

function matchesStep(element: XmlElement, step: Step): boolean {
  return element.name === step.name && element.namespaceUri === step.namespaceUri;
}

function collectMatches(element: XmlElement, steps: Step[], stepIndex: number, matches: XmlElement[]): void {
  const step = steps[stepIndex];
  if (!step) {
    matches.push(element);
    return;
  }
  for (const child of element.children) {
    if (matchesStep(child, step)) collectMatches(child, steps, stepIndex + 1, matches);
  }
}

function findFirstMatch(element: XmlElement, steps: Step[], stepIndex: number): XmlElement | undefined {
  const step = steps[stepIndex];
  if (!step) return element;
  for (const child of element.children) {
    const match = matchesStep(child, step) && findFirstMatch(child, steps, stepIndex + 1);
    if (match) return match;
  }
  return undefined;
}
