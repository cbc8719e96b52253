import type { RuleSet } from '../rule-set.js';
import { HEADER_RULES } from './en16931/header.js';
import { PARTY_RULES } from './en16931/parties.js';
import { TOTAL_RULES } from './en16931/totals.js';

export const RULE_SET_3_0_21: RuleSet = {
  usesFirstVatIdentifier: false,
  groups: [...HEADER_RULES, ...PARTY_RULES, ...TOTAL_RULES],
};
