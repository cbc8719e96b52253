import type { Language, LocalizedText } from '../language.js';
import { AMOUNT_EXPLANATIONS } from './amounts.js';
import { DOCUMENT_EXPLANATIONS } from './document.js';
import { LINE_EXPLANATIONS } from './lines.js';
import { NATIONAL_EXPLANATIONS } from './national.js';
import { PARTY_EXPLANATIONS } from './parties.js';
import { PAYMENT_EXPLANATIONS } from './payment.js';
import { UNUSED_DATA_EXPLANATIONS } from './unused-data.js';
import { VAT_EXPLANATIONS } from './vat.js';

/** The first match wins, so the wide patterns of UNUSED_DATA_EXPLANATIONS come last. */
const EXPLANATIONS = [
  ...DOCUMENT_EXPLANATIONS,
  ...PARTY_EXPLANATIONS,
  ...PAYMENT_EXPLANATIONS,
  ...LINE_EXPLANATIONS,
  ...AMOUNT_EXPLANATIONS,
  ...VAT_EXPLANATIONS,
  ...NATIONAL_EXPLANATIONS,
  ...UNUSED_DATA_EXPLANATIONS,
];

/** For a stored finding whose rule no supported release has any more. */
const GENERAL_EXPLANATION: LocalizedText = {
  sk: 'Faktúra nespĺňa jedno z pravidiel pre elektronické faktúry.',
  en: 'The invoice breaks one of the rules for electronic invoices.',
};

export function getRuleExplanation(ruleId: string, language: Language): string {
  return (EXPLANATIONS.find(({ idPattern }) => idPattern.test(ruleId)) ?? GENERAL_EXPLANATION)[language];
}
