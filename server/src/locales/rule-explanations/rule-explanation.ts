import type { LocalizedText } from '../language.js';

/** One sentence for a business owner, shared by all rules whose ID matches `idPattern`. */
export interface RuleExplanation extends LocalizedText {
  readonly idPattern: RegExp;
}
