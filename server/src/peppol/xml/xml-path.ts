import { internString } from './intern-string.js';
import type { XmlElement } from './xml-element.js';

export interface Step {
  readonly name: string;
  readonly namespaceUri: string;
}

/** Resolves the prefix of a step such as `cac:Party` with `namespaceUris`. */
export function parseStep(step: string, namespaceUris: Readonly<Record<string, string>>): Step {
  const { prefix, name } = splitQualifiedName(step);
  const namespaceUri = namespaceUris[prefix];
  if (namespaceUri === undefined) throw new Error(`namespaceUris has no entry for the prefix of step "${step}"`);
  return { name: internString(name), namespaceUri: internString(namespaceUri) };
}

export function matchesStep(element: XmlElement, step: Step): boolean {
  return element.name === step.name && element.namespaceUri === step.namespaceUri;
}

/** The prefix of a name without a colon is ''. */
export function splitQualifiedName(qualifiedName: string): { prefix: string; name: string } {
  const colonIndex = qualifiedName.indexOf(':');
  return { prefix: qualifiedName.slice(0, Math.max(colonIndex, 0)), name: qualifiedName.slice(colonIndex + 1) };
}
