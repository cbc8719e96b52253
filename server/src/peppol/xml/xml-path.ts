import { internString } from './intern-string.js';
import type { XmlElement } from './xml-element.js';

export interface Step {
  readonly name: string;
  readonly namespaceUri: string;
}

/** Splits a path such as `cac:Party/cbc:EndpointID`, and resolves its prefixes with `namespaceUris`. */
export function parseSteps(path: string, namespaceUris: Readonly<Record<string, string>>): Step[] {
  return path.split('/').map((step) => {
    const colonIndex = step.indexOf(':');
    const namespaceUri = namespaceUris[step.slice(0, Math.max(colonIndex, 0))];
    if (namespaceUri === undefined) throw new Error(`namespaceUris has no entry for the prefix of step "${step}"`);
    return { name: internString(step.slice(colonIndex + 1)), namespaceUri: internString(namespaceUri) };
  });
}

export function matchesStep(element: XmlElement, step: Step): boolean {
  return element.name === step.name && element.namespaceUri === step.namespaceUri;
}
