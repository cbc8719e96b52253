import type { RuleExplanation } from './rule-explanation.js';

export const VAT_EXPLANATIONS: RuleExplanation[] = [
  {
    idPattern: /^(BR-CO-18|PEPPOL-EN16931-R053)$/,
    sk: 'Rekapitulácia DPH chýba alebo je uvedená viackrát.',
    en: 'The VAT summary is missing or given more than once.',
  },
  {
    idPattern: /^(BR-4[5-8]|PEPPOL-EN16931-R(20[234]|27[012]))$/,
    sk: 'V rekapitulácii DPH chýba alebo sa opakuje základ dane, suma dane, kategória alebo sadzba.',
    en: 'In the VAT summary, a taxable amount, VAT amount, category or rate is missing or repeated.',
  },
  {
    idPattern: /^BR-CO-14$/,
    sk: 'Celková DPH nezodpovedá súčtu súm v rekapitulácii DPH.',
    en: 'The total VAT does not match the amounts in the VAT summary.',
  },
  {
    idPattern: /^(BR-CO-17|BR-(S|AF|AG|IG|IP)-09)$/,
    sk: 'Suma dane nezodpovedá základu dane a sadzbe.',
    en: 'A tax amount does not match its taxable amount and rate.',
  },
  {
    idPattern: /^(BR-CO-04|UBL-SR-48|PEPPOL-EN16931-R(17[023]|24[245]))$/,
    sk: 'Niektorá položka nemá práve jednu kategóriu DPH.',
    en: 'A line does not have exactly one VAT category.',
  },
  {
    idPattern: /^(BR-3[27]|PEPPOL-EN16931-R(16[245]|23[134]))$/,
    sk: 'Niektorá zľava alebo príplatok nemá práve jednu kategóriu DPH.',
    en: 'A discount or charge does not have exactly one VAT category.',
  },
  {
    idPattern: /^BR-CL-1[78]$/,
    sk: 'Faktúra používa neznámu kategóriu DPH.',
    en: 'The invoice uses an unknown VAT category.',
  },
  {
    idPattern: /^(BR-CO-03|UBL-SR-49)$/,
    sk: 'Deň vzniku daňovej povinnosti je určený viac ako jedným spôsobom.',
    en: 'The date on which VAT becomes due is stated in more than one way.',
  },
  {
    idPattern: /^(BR-CL-06|PEPPOL-EN16931-CL006)$/,
    sk: 'Deň vzniku daňovej povinnosti je určený neznámym kódom.',
    en: 'The date on which VAT becomes due is stated with an unknown code.',
  },
  {
    idPattern: /^(BR-53|PEPPOL-EN16931-R054)$/,
    sk: 'Celková DPH v druhej mene chýba alebo je uvedená navyše.',
    en: 'The VAT total in the second currency is missing or should not be there.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R005$/,
    sk: 'Druhá mena pre DPH je rovnaká ako mena faktúry.',
    en: 'The second currency for VAT is the same as the invoice currency.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R055$/,
    sk: 'Celková DPH musí byť uvedená v oboch menách a s rovnakým znamienkom.',
    en: 'The total VAT must be given in both currencies, with the same sign.',
  },
  {
    idPattern: /^BR-(S|Z|E|AE|IC|G|O|AF|AG|IG|IP)-01$/,
    sk: 'Kategórie DPH v rekapitulácii nezodpovedajú kategóriám položiek, zliav a príplatkov.',
    en: 'The VAT categories in the VAT summary do not match those of the lines, discounts and charges.',
  },
  {
    idPattern: /^BR-(S|Z|E|G|AF|AG|IG|IP)-0[234]$/,
    sk: 'Pri použitej kategórii DPH musí dodávateľ uviesť svoje IČ DPH alebo daňové číslo.',
    en: 'The VAT category used requires the supplier’s VAT number or tax number.',
  },
  {
    idPattern: /^BR-AE-0[234]$/,
    sk: 'Pri prenesení daňovej povinnosti chýba daňové číslo dodávateľa alebo identifikácia odberateľa.',
    en: 'The reverse charge lacks the supplier’s tax number or the buyer’s identifier.',
  },
  {
    idPattern: /^BR-IC-0[234]$/,
    sk: 'Pri dodaní do iného štátu EÚ chýba IČ DPH dodávateľa alebo odberateľa.',
    en: 'The supply to another EU country lacks the supplier’s or the buyer’s VAT number.',
  },
  {
    idPattern: /^BR-O-0[234]$/,
    sk: 'Faktúra za plnenie, ktoré nie je predmetom DPH, nesmie uvádzať IČ DPH.',
    en: 'An invoice for a supply outside the scope of VAT must not state a VAT number.',
  },
  {
    idPattern: /^BR-S-0[567]$/,
    sk: 'Zdaňovaná položka, zľava alebo príplatok nemá sadzbu DPH vyššiu ako nula.',
    en: 'A taxable line, discount or charge does not have a VAT rate above zero.',
  },
  {
    idPattern: /^BR-(Z|E|AE|IC|G)-0[567]$/,
    sk: 'Položka, zľava alebo príplatok, pri ktorých sa DPH neúčtuje, musí mať sadzbu 0 %.',
    en: 'A line, discount or charge on which no VAT is charged must have a rate of 0%.',
  },
  {
    idPattern: /^BR-O-0[567]$/,
    sk: 'Plnenie, ktoré nie je predmetom DPH, nesmie mať sadzbu DPH.',
    en: 'A supply outside the scope of VAT must not have a VAT rate.',
  },
  {
    idPattern: /^BR-(AF|AG|IG|IP)-0[567]$/,
    sk: 'Sadzba španielskej miestnej dane (IGIC alebo IPSI) chýba alebo je záporná.',
    en: 'The rate of a Spanish local tax (IGIC or IPSI) is missing or negative.',
  },
  {
    idPattern: /^BR-(S|Z|E|AE|IC|G|O|AF|AG|IG|IP)-08$/,
    sk: 'Základ dane v rekapitulácii nezodpovedá položkám, zľavám a príplatkom s rovnakou sadzbou.',
    en: 'A taxable amount in the VAT summary does not match the lines, discounts and charges at that rate.',
  },
  {
    idPattern: /^BR-(Z|E|AE|IC|G|O)-09$/,
    sk: 'Pri plnení, pri ktorom sa DPH neúčtuje, musí byť suma dane nula.',
    en: 'The VAT amount must be zero for a supply on which no VAT is charged.',
  },
  {
    idPattern: /^BR-(E|AE|IC|G|O)-10$/,
    sk: 'Chýba dôvod, prečo sa DPH neúčtuje.',
    en: 'The reason why no VAT is charged is missing.',
  },
  {
    idPattern: /^BR-(S|Z|AF|AG|IG|IP)-10$/,
    sk: 'Dôvod oslobodenia od DPH je uvedený pri plnení, ktoré oslobodené nie je.',
    en: 'A VAT exemption reason is given for a supply that is not exempt.',
  },
  {
    idPattern: /^UBL-SR-32$/,
    sk: 'Dôvod oslobodenia od DPH je uvedený viackrát.',
    en: 'The VAT exemption reason is given more than once.',
  },
  {
    idPattern: /^BR-CL-22$/,
    sk: 'Dôvod oslobodenia od DPH má neznámy kód.',
    en: 'The VAT exemption reason has an unknown code.',
  },
  {
    idPattern: /^PEPPOL-EN16931-P01(0[4-9]|1[01])$/,
    sk: 'Dôvod oslobodenia od DPH nezodpovedá použitej kategórii DPH.',
    en: 'The VAT exemption reason does not match the VAT category used.',
  },
  {
    idPattern: /^BR-IC-11$/,
    sk: 'Pri dodaní do iného štátu EÚ chýba dátum dodania alebo fakturované obdobie.',
    en: 'The supply to another EU country has no delivery date or billing period.',
  },
  {
    idPattern: /^BR-IC-12$/,
    sk: 'Pri dodaní do iného štátu EÚ chýba krajina dodania.',
    en: 'The supply to another EU country has no country of delivery.',
  },
  {
    idPattern: /^BR-O-1[1-4]$/,
    sk: 'Plnenie, ktoré nie je predmetom DPH, nesmie byť na jednej faktúre s inými kategóriami DPH.',
    en: 'A supply outside the scope of VAT must not share an invoice with other VAT categories.',
  },
  {
    idPattern: /^BR-B-01$/,
    sk: 'Rozdelenú platbu DPH možno použiť len na tuzemskej talianskej faktúre.',
    en: 'Split payment of VAT may be used only on a domestic Italian invoice.',
  },
  {
    idPattern: /^BR-B-02$/,
    sk: 'Rozdelená platba DPH nesmie byť na jednej faktúre s bežnou DPH.',
    en: 'Split payment of VAT must not share an invoice with standard VAT.',
  },
];
