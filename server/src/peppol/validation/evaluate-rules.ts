import type { XmlElement } from '../xml/xml-element.js';
import { memoize } from './memoize.js';
import { type Flag, isSatisfied, type RuleGroup, type Test, UnevaluableError } from './rule.js';
import type { UblDocument } from './ubl-document.js';

export interface Finding {
  readonly id: string;
  readonly flag: Flag;
}

const FLAGS: readonly Flag[] = ['fatal', 'warning'];

const listRules = memoize((group: RuleGroup) =>
  FLAGS.flatMap((flag) => Object.entries(group[flag] ?? {}).map(([id, test]) => ({ id, flag, test }))),
);

/** Returns one finding per rule and element that fails it, sorted by rule ID. */
export function evaluateRules(groups: readonly RuleGroup[], document: UblDocument): Finding[] {
  const findings: Finding[] = [];
  for (const group of groups) {
    const elements = selectContext(group, document);
    if (elements.length === 0) continue;
    const rules = listRules(group);
    for (const element of elements) {
      for (const { id, flag, test } of rules) {
        const outcome = runTest(test, element, document);
        if (outcome !== 'passed') findings.push({ id, flag: outcome === 'unevaluable' ? 'fatal' : flag });
      }
    }
  }
  return findings.sort((left, right) => Number(left.id > right.id) - Number(left.id < right.id));
}

function selectContext({ appliesTo, context, where }: RuleGroup, document: UblDocument): readonly XmlElement[] {
  if (appliesTo && !isSatisfied(() => appliesTo(document))) return [];
  const elements = context(document);
  return where ? elements.filter((element) => isSatisfied(() => where(element, document))) : elements;
}

function runTest(test: Test, element: XmlElement, document: UblDocument): 'passed' | 'failed' | 'unevaluable' {
  try {
    return test(element, document) ? 'passed' : 'failed';
  } catch (error) {
    if (error instanceof UnevaluableError) return 'unevaluable';
    throw error;
  }
}
