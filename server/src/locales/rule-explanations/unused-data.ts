import type { RuleExplanation } from './rule-explanation.js';

export const UNUSED_DATA_EXPLANATIONS: RuleExplanation[] = [
  {
    idPattern: /^UBL-CR-002$/,
    sk: 'Faktúra uvádza inú verziu formátu, ako predpisuje európska norma.',
    en: 'The invoice states a different format version from the one that the European standard requires.',
  },
  {
    idPattern: /^UBL-CR-412$/,
    sk: 'Dátum splatnosti je uvedený pri platobných údajoch namiesto hlavičky faktúry.',
    en: 'The due date is given with the payment details instead of in the invoice header.',
  },
  {
    idPattern: /^(UBL-CR-\d+|UBL-DT-\d+)$/,
    sk: 'Faktúra obsahuje údaj navyše, ktorý európska norma nepoužíva a účtovný softvér ho môže ignorovať.',
    en: 'The invoice contains an extra detail that the European standard does not use, which accounting software may ignore.',
  },
];
