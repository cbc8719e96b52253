import type { RuleExplanation } from './rule-explanation.js';

export const DOCUMENT_EXPLANATIONS: RuleExplanation[] = [
  {
    idPattern: /^(BR-01|PEPPOL-EN16931-R004|PEPPOL-EN16931-R(206|273))$/,
    sk: 'Faktúra neuvádza správne, podľa ktorej normy Peppol bola vystavená.',
    en: 'The invoice does not correctly state which Peppol standard it follows.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R(001|007|208|276)$/,
    sk: 'Faktúra neuvádza fakturačný postup, ktorý sieť Peppol pozná.',
    en: 'The invoice does not state a billing process that the Peppol network knows.',
  },
  {
    idPattern: /^BR-02$/,
    sk: 'Číslo faktúry chýba alebo je uvedené viackrát.',
    en: 'The invoice number is missing or given more than once.',
  },
  {
    idPattern: /^BR-03$/,
    sk: 'Dátum vystavenia chýba alebo je uvedený viackrát.',
    en: 'The issue date is missing or given more than once.',
  },
  {
    idPattern: /^(BR-04|PEPPOL-EN16931-R(205|275))$/,
    sk: 'Druh dokladu, napríklad faktúra alebo dobropis, chýba alebo je uvedený viackrát.',
    en: 'The document type, such as invoice or credit note, is missing or given more than once.',
  },
  {
    idPattern: /^(BR-CL-01|PEPPOL-EN16931-P010[01])$/,
    sk: 'Tento druh dokladu nie je povolený.',
    en: 'This type of document is not allowed.',
  },
  {
    idPattern: /^PEPPOL-EN16931-P0112$/,
    sk: 'Tento druh dokladu, napríklad opravnú alebo čiastkovú faktúru, nemožno medzi týmito firmami poslať cez Peppol.',
    en: 'This type of document, such as a corrected or partial invoice, cannot be sent over Peppol between these companies.',
  },
  {
    idPattern: /^(BR-05|PEPPOL-EN16931-R(207|274))$/,
    sk: 'Mena faktúry chýba alebo je uvedená viackrát.',
    en: 'The invoice currency is missing or given more than once.',
  },
  {
    idPattern: /^(BR-CL-0[345]|PEPPOL-EN16931-CL007)$/,
    sk: 'Faktúra používa neznámy kód meny alebo pri niektorej sume mena chýba.',
    en: 'The invoice uses an unknown currency code, or an amount has no currency.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R051$/,
    sk: 'Niektorá suma je v inej mene ako faktúra.',
    en: 'An amount is in a different currency from the invoice.',
  },
  {
    idPattern: /^PEPPOL-EN16931-F001$/,
    sk: 'Niektorý dátum neexistuje alebo nie je zapísaný v predpísanom tvare.',
    en: 'A date does not exist or is not written in the required format.',
  },
  {
    idPattern: /^BR-29$/,
    sk: 'Fakturované obdobie sa končí skôr, ako sa začína, alebo má neplatný dátum.',
    en: 'The billing period ends before it starts, or has an invalid date.',
  },
  {
    idPattern: /^BR-CO-19$/,
    sk: 'Fakturované obdobie nemá začiatok ani koniec.',
    en: 'The billing period has neither a start nor an end date.',
  },
  {
    idPattern: /^UBL-SR-08$/,
    sk: 'Faktúra uvádza viac ako jedno fakturované obdobie.',
    en: 'The invoice states more than one billing period.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R002$/,
    sk: 'Faktúra má viac ako jednu poznámku.',
    en: 'The invoice has more than one note.',
  },
  {
    idPattern: /^BR-CL-08$/,
    sk: 'Poznámka je označená neznámym kódom témy.',
    en: 'A note is marked with an unknown subject code.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R003$/,
    sk: 'Chýba číslo vašej objednávky alebo vaša referencia.',
    en: 'Your order number or your reference is missing.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R008$/,
    sk: 'Faktúra obsahuje prázdne pole.',
    en: 'The invoice contains an empty field.',
  },
  {
    idPattern: /^(BR-55|UBL-SR-0[67]|PEPPOL-EN16931-R(166|235))$/,
    sk: 'Odkaz na predchádzajúcu faktúru neobsahuje práve jedno číslo faktúry.',
    en: 'A reference to an earlier invoice does not contain exactly one invoice number.',
  },
  {
    idPattern: /^(UBL-SR-(0[1-4]|39|56)|PEPPOL-EN16931-R080)$/,
    sk: 'Odkaz na zmluvu, dodací list, projekt alebo podobný dokument je uvedený viackrát.',
    en: 'A reference to a contract, delivery note, project or similar document is given more than once.',
  },
  {
    idPattern: /^BR-52$/,
    sk: 'Príloha alebo súvisiaci dokument nemá označenie.',
    en: 'An attachment or related document has no reference.',
  },
  {
    idPattern: /^(UBL-SR-(33|43)|UBL-CR-(666|673)|BR-CL-07)$/,
    sk: 'Odkaz na súvisiaci dokument obsahuje údaje, ktoré doň nepatria.',
    en: 'A reference to a related document contains details that do not belong in it.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R(161|230)$/,
    sk: 'Odkaz na externý dokument neobsahuje práve jednu webovú adresu.',
    en: 'A link to an external document does not contain exactly one web address.',
  },
  {
    idPattern: /^UBL-DT-0[67]$/,
    sk: 'Prílohe chýba názov alebo typ súboru.',
    en: 'An attachment has no file name or no file type.',
  },
  {
    idPattern: /^(BR-CL-24|PEPPOL-EN16931-CL001)$/,
    sk: 'Príloha má typ súboru, ktorý nie je povolený.',
    en: 'An attachment has a file type that is not allowed.',
  },
];
