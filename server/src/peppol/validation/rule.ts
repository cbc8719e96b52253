import type { XmlElement } from '../xml/xml-element.js';
import type { UblDocument } from './ubl-document.js';

export type Flag = 'fatal' | 'warning';

/** Returns true if `element` satisfies the rule. May throw UnevaluableError. */
export type Test = (element: XmlElement, document: UblDocument) => boolean;

export type Selector = (document: UblDocument) => readonly XmlElement[];

/** The rules that run on each element of one context. `fatal` and `warning` are keyed by the official rule ID. */
export interface RuleGroup {
  /** Skips the whole group, for example for a supplier from another country. */
  readonly appliesTo?: (document: UblDocument) => boolean;
  readonly context: Selector;
  /** Narrows `context`. */
  readonly where?: Test;
  readonly fatal?: Readonly<Record<string, Test>>;
  readonly warning?: Readonly<Record<string, Test>>;
}

/** A rule needs a value that is malformed (an amount that is not a number) or ambiguous (a repeated element). */
export class UnevaluableError extends Error {
  override readonly name = 'UnevaluableError';
}

/** Returns false where `condition` cannot be evaluated. XSLT treats an error in a match pattern the same way. */
export function isSatisfied(condition: () => boolean): boolean {
  try {
    return condition();
  } catch (error) {
    if (error instanceof UnevaluableError) return false;
    throw error;
  }
}
