import type { RuleExplanation } from './rule-explanation.js';

export const AMOUNT_EXPLANATIONS: RuleExplanation[] = [
  {
    idPattern: /^(BR-12|PEPPOL-EN16931-R(184|252))$/,
    sk: 'Súčet položiek chýba alebo je uvedený viackrát.',
    en: 'The sum of the lines is missing or given more than once.',
  },
  {
    idPattern: /^(BR-13|PEPPOL-EN16931-R(185|253))$/,
    sk: 'Celková suma bez DPH chýba alebo je uvedená viackrát.',
    en: 'The total without VAT is missing or given more than once.',
  },
  {
    idPattern: /^(BR-14|PEPPOL-EN16931-R(186|254))$/,
    sk: 'Celková suma s DPH chýba alebo je uvedená viackrát.',
    en: 'The total with VAT is missing or given more than once.',
  },
  {
    idPattern: /^BR-15$/,
    sk: 'Chýba suma na úhradu.',
    en: 'The amount to pay is missing.',
  },
  {
    idPattern: /^BR-CO-10$/,
    sk: 'Uvedený súčet položiek nezodpovedá sumám jednotlivých položiek.',
    en: 'The stated sum of the lines does not match the amounts of the lines.',
  },
  {
    idPattern: /^BR-CO-11$/,
    sk: 'Uvedený súčet zliav nezodpovedá jednotlivým zľavám.',
    en: 'The stated total of discounts does not match the individual discounts.',
  },
  {
    idPattern: /^BR-CO-12$/,
    sk: 'Uvedený súčet príplatkov nezodpovedá jednotlivým príplatkom.',
    en: 'The stated total of charges does not match the individual charges.',
  },
  {
    idPattern: /^BR-CO-13$/,
    sk: 'Celková suma bez DPH nezodpovedá súčtu položiek po zľavách a príplatkoch.',
    en: 'The total without VAT does not match the lines after discounts and charges.',
  },
  {
    idPattern: /^BR-CO-15$/,
    sk: 'Celková suma s DPH sa nerovná súčtu sumy bez DPH a dane.',
    en: 'The total with VAT does not equal the total without VAT plus the VAT.',
  },
  {
    idPattern: /^BR-CO-16$/,
    sk: 'Suma na úhradu nezodpovedá celkovej sume po odpočítaní záloh a zaokrúhlení.',
    en: 'The amount to pay does not match the total after advance payments and rounding.',
  },
  {
    idPattern: /^(BR-DEC-\d\d|UBL-DT-01)$/,
    sk: 'Niektorá suma má viac ako dve desatinné miesta alebo je nesprávne zapísaná.',
    en: 'An amount has more than two decimal places or is written incorrectly.',
  },
  {
    idPattern: /^BR-(31|41)$/,
    sk: 'Pri niektorej zľave chýba suma.',
    en: 'A discount has no amount.',
  },
  {
    idPattern: /^BR-(36|43)$/,
    sk: 'Pri niektorom príplatku chýba suma.',
    en: 'A charge has no amount.',
  },
  {
    idPattern: /^(BR-(33|42)|BR-CO-2[13])$/,
    sk: 'Pri niektorej zľave chýba dôvod.',
    en: 'A discount has no reason.',
  },
  {
    idPattern: /^(BR-(38|44)|BR-CO-2[24])$/,
    sk: 'Pri niektorom príplatku chýba dôvod.',
    en: 'A charge has no reason.',
  },
  {
    idPattern: /^UBL-SR-3[01]$/,
    sk: 'Niektorá zľava alebo príplatok má viac ako jeden dôvod.',
    en: 'A discount or charge has more than one reason.',
  },
  {
    idPattern: /^(BR-CL-(19|20)|PEPPOL-EN16931-CL00[23])$/,
    sk: 'Dôvod zľavy alebo príplatku má neznámy kód.',
    en: 'The reason for a discount or charge has an unknown code.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R040$/,
    sk: 'Suma zľavy alebo príplatku nezodpovedá uvedenému percentu zo základu.',
    en: 'The amount of a discount or charge does not match its percentage of the base amount.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R04[12]$/,
    sk: 'Percentuálna zľava alebo príplatok musí uvádzať percento aj základ.',
    en: 'A percentage discount or charge must state both the percentage and the base amount.',
  },
  {
    idPattern: /^PEPPOL-EN16931-R043$/,
    sk: 'Pri niektorej sume nie je správne uvedené, či ide o zľavu alebo príplatok.',
    en: 'An amount is not correctly marked as either a discount or a charge.',
  },
];
