import type { XmlElement } from './xml-element.js';
import { matchesStep, parseStep, type Step } from './xml-path.js';

const MAX_SCANNED_CHILD_COUNT = 64;
const childIndexes = new WeakMap<XmlElement, Map<string, XmlElement[]>>();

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

  function getSteps(path: string): Step[] {
    let steps = stepsByPath.get(path);
    if (!steps) {
      steps = path.split('/').map((step) => parseStep(step, namespaceUris));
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

/** Indexes the children of a wide element, so that a query on the root does not visit thousands of lines. */
function getCandidates(element: XmlElement, step: Step): readonly XmlElement[] {
  if (element.children.length <= MAX_SCANNED_CHILD_COUNT) return element.children;
  let childrenByName = childIndexes.get(element);
  if (!childrenByName) {
    childrenByName = new Map();
    for (const child of element.children) {
      const namedChildren = childrenByName.get(child.name);
      if (namedChildren) namedChildren.push(child);
      else childrenByName.set(child.name, [child]);
    }
    childIndexes.set(element, childrenByName);
  }
  return childrenByName.get(step.name) ?? [];
}

function collectMatches(element: XmlElement, steps: Step[], stepIndex: number, matches: XmlElement[]): void {
  const step = steps[stepIndex];
  if (!step) {
    matches.push(element);
    return;
  }
  for (const child of getCandidates(element, step)) {
    if (matchesStep(child, step)) collectMatches(child, steps, stepIndex + 1, matches);
  }
}

function findFirstMatch(element: XmlElement, steps: Step[], stepIndex: number): XmlElement | undefined {
  const step = steps[stepIndex];
  if (!step) return element;
  for (const child of getCandidates(element, step)) {
    const match = matchesStep(child, step) && findFirstMatch(child, steps, stepIndex + 1);
    if (match) return match;
  }
  return undefined;
}
