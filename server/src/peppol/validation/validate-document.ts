import type { XmlElement } from '../xml/xml-element.js';
import { evaluateRules, type Finding } from './evaluate-rules.js';
import type { ReleaseName } from './releases.js';
import type { RuleSet } from './rule-set.js';
import { RULE_SET_3_0_21 } from './rules/release-3.0.21.js';
import { RULE_SET_3_1_0 } from './rules/release-3.1.0.js';
import { UblDocument } from './ubl-document.js';

export interface ValidationResult {
  readonly status: 'valid' | 'warnings' | 'invalid';
  /** One entry per failed assertion, sorted by ID. An ID repeats when several elements fail it. */
  readonly findings: Finding[];
}

export const RULE_SETS: Readonly<Record<ReleaseName, RuleSet>> = {
  '3.0.21': RULE_SET_3_0_21,
  '3.1.0': RULE_SET_3_1_0,
};

/**
 * Checks `root`, a UBL Invoice or CreditNote element, against EN 16931 and Peppol BIS Billing.
 * A rule that cannot be evaluated is reported as fatal under its own ID.
 */
export function validateDocument(root: XmlElement, release: ReleaseName): ValidationResult {
  const ruleSet = RULE_SETS[release];
  const findings = evaluateRules(ruleSet.groups, new UblDocument(root, ruleSet));
  return { status: getStatus(findings), findings };
}

function getStatus(findings: readonly Finding[]): ValidationResult['status'] {
  if (findings.some(({ flag }) => flag === 'fatal')) return 'invalid';
  return findings.length > 0 ? 'warnings' : 'valid';
}
