import type { RuleExplanation } from './rule-explanation.js';

export const LINE_EXPLANATIONS: RuleExplanation[] = [
  {
    idPattern: /^BR-16$/,
    sk: 'Faktúra nemá žiadnu položku.',
    en: 'The invoice has no lines.',
  },
  {
    idPattern: /^BR-21$/,
    sk: 'Niektorá položka nemá poradové číslo.',
    en: 'A line has no line number.',
  },
  {
    idPattern: /^(BR-22|PEPPOL-EN16931-R(178|250))$/,
    sk: 'Pri niektorej položke množstvo chýba alebo je uvedené viackrát.',
    en: 'A line’s quantity is missing or given more than once.',
  },
  {
    idPattern: /^(BR-23|BR-CL-23)$/,
    sk: 'Pri niektorej položke merná jednotka chýba alebo má neznámy kód.',
    en: 'A line’s unit of measure is missing or has an unknown code.',
  },
  {
    idPattern: /^(BR-24|PEPPOL-EN16931-R179)$/,
    sk: 'Pri niektorej položke suma chýba alebo je uvedená viackrát.',
    en: 'A line’s amount is missing or given more than once.',
  },
  {
    idPattern: /^(BR-25|PEPPOL-EN16931-R(168|176|248))$/,
    sk: 'Pri niektorej položke názov tovaru alebo služby chýba alebo je uvedený viackrát.',
    en: 'A line’s product or service name is missing or given more than once.',
  },
  {
    idPattern: /^(BR-26|PEPPOL-EN16931-R(177|249))$/,
    sk: 'Pri niektorej položke cena chýba alebo je uvedená viackrát.',
    en: 'A line’s price is missing or given more than once.',
  },
  {
    idPattern: /^BR-2[78]$/,
    sk: 'Cena niektorej položky je záporná, chýba alebo nie je číslo.',
    en: 'A line’s price is negative, missing or not a number.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R120$/,
    sk: 'Suma niektorej položky nezodpovedá množstvu a cene po zľavách a príplatkoch.',
    en: 'A line’s amount does not match its quantity and price after discounts and charges.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R121$/,
    sk: 'Množstvo, na ktoré sa vzťahuje cena položky, nie je kladné číslo.',
    en: 'The quantity that a line’s price applies to is not a positive number.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R130$/,
    sk: 'Cena niektorej položky je za inú mernú jednotku, ako má jej množstvo.',
    en: 'A line’s price is for a different unit from its quantity.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R044$/,
    sk: 'V cene položky je započítaný príplatok, hoci povolená je len zľava.',
    en: 'A line’s price includes a charge, where only a discount is allowed.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R046$/,
    sk: 'Cena niektorej položky sa nerovná pôvodnej cene zníženej o zľavu.',
    en: 'A line’s price does not equal the original price less the discount.',
  },
  {
    idPattern: /^BR-30$/,
    sk: 'Obdobie niektorej položky sa končí skôr, ako sa začína, alebo má neplatný dátum.',
    en: 'A line’s period ends before it starts, or has an invalid date.',
  },
  {
    idPattern: /^BR-CO-20$/,
    sk: 'Obdobie niektorej položky nemá začiatok ani koniec.',
    en: 'A line’s period has neither a start nor an end date.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R11[01]$/,
    sk: 'Obdobie niektorej položky je mimo obdobia celej faktúry.',
    en: 'A line’s period falls outside the period of the whole invoice.',
  },
  {
    idPattern: /^(BR-54|PEPPOL-EN16931-R(169|241))$/,
    sk: 'Vlastnosť niektorého tovaru nemá názov alebo práve jednu hodnotu.',
    en: 'A product attribute lacks a name or does not have exactly one value.',
  },
  {
    idPattern: /^(BR-6[45]|BR-CL-(13|21)|PEPPOL-EN16931-R(174|246))$/,
    sk: 'Pri kóde niektorého tovaru nie je jasné, z ktorého číselníka pochádza.',
    en: 'It is not clear which catalogue or classification a product code comes from.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R(175|247)$/,
    sk: 'Pôvod niektorého tovaru neuvádza práve jednu krajinu.',
    en: 'A product’s origin does not state exactly one country.',
  },
  {
    idPattern: /^(UBL-SR-(3[4-7]|5[02])|PEPPOL-EN16931-R100)$/,
    sk: 'Niektorá položka má viackrát poznámku, popis, obdobie, zľavu z ceny alebo odkaz.',
    en: 'A line has more than one note, description, period, price discount or reference.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R(101|167|240)$/,
    sk: 'Niektorá položka sa odkazuje na druh dokumentu, ktorý pri položke nie je povolený.',
    en: 'A line refers to a kind of document that is not allowed on a line.',
  },
];
