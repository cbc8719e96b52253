import { describe, expect, it } from 'vitest';
import { listRuleIds } from '../../peppol/validation/rule-set.js';
import { RULE_SETS } from '../../peppol/validation/validate-document.js';
import { LANGUAGES } from '../language.js';
import { getRuleExplanation } from './get-rule-explanation.js';

const ruleIds = Object.values(RULE_SETS).flatMap(({ groups }) => listRuleIds(groups));

describe.each(LANGUAGES)('getRuleExplanation in %s', (language) => {
  it('has a specific explanation for every rule of every release', () => {
    const generalExplanation = getRuleExplanation('UNKNOWN-RULE', language);

    expect(ruleIds.filter((id) => getRuleExplanation(id, language) === generalExplanation)).toEqual([]);
  });

  it('explains every rule in one sentence', () => {
    const explanations = ruleIds.map((id) => getRuleExplanation(id, language));

    expect(explanations.filter((text) => !text.endsWith('.') || text.includes('. '))).toEqual([]);
  });

  it('mentions the defect of 3.1.0 for Greek VAT numbers', () => {
    expect(getRuleExplanation('BR-CO-09', language)).toMatch(/3\.1\.0.*\bEL\b/);
  });
});

it('prefers the explanation of a rule to that of its family', () => {
  expect(getRuleExplanation('UBL-DT-01', 'en')).toContain('decimal places');
});
