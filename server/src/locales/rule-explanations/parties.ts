import type { RuleExplanation } from './rule-explanation.js';

export const PARTY_EXPLANATIONS: RuleExplanation[] = [
  {
    idPattern: /^(BR-06|UBL-SR-(09|10)|PEPPOL-EN16931-R(153|222))$/,
    sk: 'Názov dodávateľa chýba alebo je uvedený viackrát.',
    en: 'The supplier’s name is missing or given more than once.',
  },
  {
    idPattern: /^(BR-07|UBL-SR-(15|40)|PEPPOL-EN16931-R(143|212))$/,
    sk: 'Názov odberateľa chýba alebo je uvedený viackrát.',
    en: 'The buyer’s name is missing or given more than once.',
  },
  {
    idPattern: /^(BR-08|PEPPOL-EN16931-R(156|225))$/,
    sk: 'Adresa dodávateľa chýba alebo je uvedená viackrát.',
    en: 'The supplier’s address is missing or given more than once.',
  },
  {
    idPattern: /^(BR-09|PEPPOL-EN16931-R(15[89]|22[78]))$/,
    sk: 'V adrese dodávateľa nie je uvedená práve jedna krajina.',
    en: 'The supplier’s address does not state exactly one country.',
  },
  {
    idPattern: /^(BR-10|PEPPOL-EN16931-R(146|215))$/,
    sk: 'Adresa odberateľa chýba alebo je uvedená viackrát.',
    en: 'The buyer’s address is missing or given more than once.',
  },
  {
    idPattern: /^(BR-11|PEPPOL-EN16931-R(14[89]|21[78]))$/,
    sk: 'V adrese odberateľa nie je uvedená práve jedna krajina.',
    en: 'The buyer’s address does not state exactly one country.',
  },
  {
    idPattern: /^(BR-62|PEPPOL-EN16931-R(020|160|229))$/,
    sk: 'Adresa dodávateľa v sieti Peppol chýba, je neúplná alebo je uvedená viackrát.',
    en: 'The supplier’s Peppol address is missing, incomplete or given more than once.',
  },
  {
    idPattern: /^(BR-63|PEPPOL-EN16931-R(010|150|219))$/,
    sk: 'Adresa odberateľa v sieti Peppol chýba, je neúplná alebo je uvedená viackrát.',
    en: 'The buyer’s Peppol address is missing, incomplete or given more than once.',
  },
  {
    idPattern: /^(BR-CL-25|PEPPOL-EN16931-CL008)$/,
    sk: 'Elektronická adresa dodávateľa alebo odberateľa je typu, ktorý Peppol nepozná.',
    en: 'The supplier’s or buyer’s electronic address is of a type that Peppol does not know.',
  },
  {
    idPattern: /^BR-CO-26$/,
    sk: 'Dodávateľ neuviedol IČO, IČ DPH ani iné identifikačné číslo.',
    en: 'The supplier gave no company number, VAT number or other identifier.',
  },
  {
    idPattern: /^BR-CO-09$/,
    sk: 'IČ DPH sa nezačína platným kódom krajiny (pravidlá verzie 3.1.0 pre známu chybu odmietajú aj správne grécke čísla s kódom EL).',
    en: 'A VAT number does not start with a valid country code (a known defect in release 3.1.0 of the rules also rejects correct Greek numbers, which start with EL).',
  },
  {
    idPattern: /^(UBL-SR-(1[1-4]|42)|PEPPOL-EN16931-R(15[1245]|22[0134]))$/,
    sk: 'Registračné alebo daňové údaje dodávateľa sú neúplné alebo uvedené viackrát.',
    en: 'The supplier’s registration or tax details are incomplete or given more than once.',
  },
  {
    idPattern: /^(UBL-SR-1[678]|PEPPOL-EN16931-R(14[1245]|21[0134]))$/,
    sk: 'Registračné alebo daňové údaje odberateľa sú neúplné alebo uvedené viackrát.',
    en: 'The buyer’s registration or tax details are incomplete or given more than once.',
  },
  {
    idPattern: /^UBL-SR-53$/,
    sk: 'Pri daňovej registrácii niektorej firmy chýba číslo alebo druh dane.',
    en: 'A company’s tax registration lacks the number or the kind of tax.',
  },
  {
    idPattern: /^UBL-SR-57$/,
    sk: 'Registračné údaje niektorej firmy sú uvedené viackrát.',
    en: 'A company’s registration details are given more than once.',
  },
  {
    idPattern: /^UBL-SR-51$/,
    sk: 'Niektorá adresa má priveľa riadkov.',
    en: 'An address has too many lines.',
  },
  {
    idPattern: /^BR-CL-1[45]$/,
    sk: 'Faktúra používa neznámy kód krajiny.',
    en: 'The invoice uses an unknown country code.',
  },
  {
    idPattern: /^BR-CL-(1[01]|26)$/,
    sk: 'Identifikačné číslo firmy alebo miesta dodania sa odvoláva na neznámy register.',
    en: 'The identifier of a company or delivery location refers to an unknown register.',
  },
  {
    idPattern: /^(BR-17|UBL-SR-(19|2[01])|PEPPOL-EN16931-R(18[78]|25[56]))$/,
    sk: 'Samostatný príjemca platby musí mať jeden názov, najviac jedno IČO a musí sa líšiť od dodávateľa.',
    en: 'A separate payee must have one name and at most one company number, and must differ from the supplier.',
  },
  {
    idPattern: /^(BR-(18|19|20|56)|UBL-SR-2[23]|PEPPOL-EN16931-R(19[3-9]|200|26[1-8]))$/,
    sk: 'Názov, adresa alebo IČ DPH daňového zástupcu dodávateľa chýba alebo sa opakuje.',
    en: 'The name, address or VAT number of the supplier’s tax representative is missing or repeated.',
  },
  {
    idPattern: /^(BR-57|PEPPOL-EN16931-R(18[12]|23[78]))$/,
    sk: 'V adrese dodania nie je uvedená práve jedna krajina.',
    en: 'The delivery address does not state exactly one country.',
  },
  {
    idPattern: /^(UBL-SR-2[45]|PEPPOL-EN16931-R(183|239))$/,
    sk: 'Údaje o dodaní alebo názov príjemcu dodávky sú neúplné alebo uvedené viackrát.',
    en: 'The delivery details or the recipient’s name are incomplete or given more than once.',
  },
  {
    idPattern: /^PEPPOL-COMMON-R040$/,
    sk: 'Globálne lokalizačné číslo (GLN) niektorej firmy nie je platné.',
    en: 'A company’s global location number (GLN) is not valid.',
  },
  {
    idPattern: /^PEPPOL-COMMON-R041$/,
    sk: 'Nórske identifikačné číslo firmy nie je platné.',
    en: 'A Norwegian organisation number is not valid.',
  },
  {
    idPattern: /^PEPPOL-COMMON-R0(42|5[23])$/,
    sk: 'Dánske identifikačné číslo firmy nemá správny tvar.',
    en: 'A Danish company identifier is not in the right format.',
  },
  {
    idPattern: /^PEPPOL-COMMON-R0(43|62)$/,
    sk: 'Belgické identifikačné číslo firmy alebo IČ DPH nie je platné.',
    en: 'A Belgian enterprise number or VAT number is not valid.',
  },
  {
    idPattern: /^PEPPOL-COMMON-R04[4-7]$/,
    sk: 'Talianske identifikačné alebo daňové číslo nie je platné.',
    en: 'An Italian identifier or tax number is not valid.',
  },
  {
    idPattern: /^PEPPOL-COMMON-R049$/,
    sk: 'Švédske identifikačné číslo firmy nie je platné.',
    en: 'A Swedish organisation number is not valid.',
  },
  {
    idPattern: /^PEPPOL-COMMON-R050$/,
    sk: 'Austrálske identifikačné číslo firmy (ABN) nie je platné.',
    en: 'An Australian business number (ABN) is not valid.',
  },
  {
    idPattern: /^PEPPOL-COMMON-R05([457]|6-[12])$/,
    sk: 'Holandské identifikačné číslo firmy alebo IČ DPH nemá správny tvar.',
    en: 'A Dutch company number or VAT number is not in the right format.',
  },
  {
    idPattern: /^PEPPOL-COMMON-R05[89]$/,
    sk: 'Luxemburské identifikačné číslo firmy alebo IČ DPH nie je platné.',
    en: 'A Luxembourg company number or VAT number is not valid.',
  },
];
