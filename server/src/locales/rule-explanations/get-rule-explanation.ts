import type { Language } from '../language.js';

const GENERAL_EXPLANATION: Record<Language, string> = {
  sk: 'Faktúra nespĺňa jedno z pravidiel pre elektronické faktúry.',
  en: 'The invoice breaks one of the rules for electronic invoices.',
};

export function getRuleExplanation(ruleId: string, language: Language): string {
  return `${GENERAL_EXPLANATION[language]} (${ruleId})`;
}
