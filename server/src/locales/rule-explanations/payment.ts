import type { RuleExplanation } from './rule-explanation.js';

export const PAYMENT_EXPLANATIONS: RuleExplanation[] = [
  {
    idPattern: /^(BR-49|BR-CL-16)$/,
    sk: 'Spôsob platby chýba alebo má neznámy kód.',
    en: 'The payment method is missing or has an unknown code.',
  },
  {
    idPattern: /^UBL-SR-(27|4[67])$/,
    sk: 'Faktúra uvádza viac ako jeden spôsob platby.',
    en: 'The invoice states more than one payment method.',
  },
  {
    idPattern: /^(BR-(50|61)|UBL-SR-59|PEPPOL-EN16931-R(190|258))$/,
    sk: 'Číslo účtu, na ktorý sa má platiť, chýba alebo nie je jednoznačné.',
    en: 'The account number to pay to is missing or ambiguous.',
  },
  {
    idPattern: /^(UBL-SR-58|PEPPOL-EN16931-R(189|257))$/,
    sk: 'Pri banke príjemcu nie je uvedený práve jeden kód banky (BIC).',
    en: 'The payee’s bank does not have exactly one bank code (BIC).',
  },
  {
    idPattern: /^UBL-SR-(26|44)$/,
    sk: 'Faktúra uvádza viac ako jeden variabilný symbol alebo referenciu platby.',
    en: 'The invoice states more than one variable symbol or payment reference.',
  },
  {
    idPattern: /^UBL-SR-45$/,
    sk: 'Dátum splatnosti je uvedený viackrát.',
    en: 'The due date is given more than once.',
  },
  {
    idPattern: /^(UBL-SR-05|PEPPOL-EN16931-R(192|260))$/,
    sk: 'Platobné podmienky sú prázdne alebo uvedené viackrát.',
    en: 'The payment terms are empty or given more than once.',
  },
  {
    idPattern: /^BR-51$/,
    sk: 'Faktúra ukazuje z čísla platobnej karty viac číslic, ako je bezpečné.',
    en: 'The invoice shows more digits of a payment card number than is safe.',
  },
  {
    idPattern: /^UBL-SR-54$/,
    sk: 'Faktúra uvádza viac ako jednu platobnú kartu.',
    en: 'The invoice states more than one payment card.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R061$/,
    sk: 'Pri platbe inkasom chýba číslo súhlasu s inkasom.',
    en: 'The direct debit has no mandate reference.',
  },
  {
    idPattern: /^(UBL-SR-(2[89]|55)|PEPPOL-EN16931-R(191|259))$/,
    sk: 'Údaje o inkase sú neúplné alebo uvedené viackrát.',
    en: 'The direct debit details are incomplete or given more than once.',
  },
];
