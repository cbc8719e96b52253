import type { RuleSet } from '../rule-set.js';
import { RULE_SET_3_0_21 } from './release-3.0.21.js';

export const RULE_SET_3_1_0: RuleSet = { ...RULE_SET_3_0_21, usesFirstVatIdentifier: true };
