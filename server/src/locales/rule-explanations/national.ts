import type { RuleExplanation } from './rule-explanation.js';

export const NATIONAL_EXPLANATIONS: RuleExplanation[] = [
  {
    idPattern: /^SK-R-001$/,
    sk: 'Opravná faktúra neuvádza, ktorú faktúru opravuje.',
    en: 'The corrected invoice does not say which invoice it corrects.',
  },
  {
    idPattern: /^SK-R-00[234]$/,
    sk: 'V adrese slovenského dodávateľa chýba ulica, obec alebo PSČ.',
    en: 'The Slovak supplier’s address lacks the street, town or postcode.',
  },
  {
    idPattern: /^SK-R-00[567]$/,
    sk: 'V adrese slovenského odberateľa chýba ulica, obec alebo PSČ.',
    en: 'The Slovak buyer’s address lacks the street, town or postcode.',
  },
  {
    idPattern: /^DE-R-001$/,
    sk: 'Nemecká faktúra musí obsahovať platobné údaje.',
    en: 'A German invoice must contain payment details.',
  },
  {
    idPattern: /^DE-R-0(0[2567]|2[78])$/,
    sk: 'Meno, telefón alebo e-mail kontaktnej osoby nemeckého dodávateľa chýba alebo má nesprávny tvar.',
    en: 'The name, phone number or email of the German supplier’s contact is missing or malformed.',
  },
  {
    idPattern: /^DE-R-0(0[3489]|1[01])$/,
    sk: 'V niektorej adrese na nemeckej faktúre chýba obec alebo PSČ.',
    en: 'An address on the German invoice lacks the town or postcode.',
  },
  {
    idPattern: /^DE-R-014$/,
    sk: 'V rekapitulácii DPH na nemeckej faktúre chýba sadzba.',
    en: 'The VAT summary of the German invoice lacks a rate.',
  },
  {
    idPattern: /^DE-R-015$/,
    sk: 'Nemecká faktúra musí uvádzať referenciu odberateľa.',
    en: 'A German invoice must state the buyer’s reference.',
  },
  {
    idPattern: /^DE-R-016$/,
    sk: 'Nemecký dodávateľ neuviedol IČ DPH, daňové číslo ani daňového zástupcu.',
    en: 'The German supplier gave no VAT number, tax number or tax representative.',
  },
  {
    idPattern: /^(DE-R-017|IS-R-001)$/,
    sk: 'Tento druh dokladu sa v krajine dodávateľa nemá používať.',
    en: 'This type of document should not be used in the supplier’s country.',
  },
  {
    idPattern: /^DE-R-018$/,
    sk: 'Zľava za skorú úhradu (skonto) nie je zapísaná v tvare predpísanom v Nemecku.',
    en: 'The early payment discount is not written in the format required in Germany.',
  },
  {
    idPattern: /^DE-R-0(19|20)$/,
    sk: 'Číslo účtu pre platbu SEPA nie je platný IBAN.',
    en: 'The account number for the SEPA payment is not a valid IBAN.',
  },
  {
    idPattern: /^DE-R-022$/,
    sk: 'Dve prílohy majú rovnaký názov súboru.',
    en: 'Two attachments have the same file name.',
  },
  {
    idPattern: /^DE-R-02[345]-[12]$/,
    sk: 'Platobné údaje nezodpovedajú zvolenému spôsobu platby.',
    en: 'The payment details do not match the chosen payment method.',
  },
  {
    idPattern: /^(DE-R-026|NL-R-001)$/,
    sk: 'Opravný doklad neuvádza, ktorú faktúru opravuje.',
    en: 'The correcting document does not say which invoice it corrects.',
  },
  {
    idPattern: /^(DE-R-03[01]|DK-R-007)$/,
    sk: 'Pri platbe inkasom chýba identifikátor príjemcu, číslo súhlasu alebo účet platiteľa.',
    en: 'The direct debit lacks the creditor identifier, the mandate reference or the payer’s account.',
  },
  {
    idPattern: /^DE-R-T02$/,
    sk: 'Odkaz na externý dokument nie je úplná webová adresa.',
    en: 'The link to an external document is not a complete web address.',
  },
  {
    idPattern: /^DK-R-0(02|14|17)$/,
    sk: 'Dánska firma musí byť označená svojím číslom z registra CVR.',
    en: 'A Danish company must be identified by its CVR number.',
  },
  {
    idPattern: /^DK-R-003$/,
    sk: 'Kód tovaru pochádza z verzie číselníka UNSPSC, ktorá sa v Dánsku nepoužíva.',
    en: 'A product code comes from a version of UNSPSC that is not used in Denmark.',
  },
  {
    idPattern: /^DK-R-004$/,
    sk: 'Pri dánskej dani inej ako DPH nie je správne uvedený jej druh.',
    en: 'A Danish tax other than VAT does not correctly state its kind.',
  },
  {
    idPattern: /^(DK-R-005|NL-R-008|SE-R-01[12])$/,
    sk: 'Tento spôsob platby sa v krajine dodávateľa nemá používať.',
    en: 'This payment method should not be used in the supplier’s country.',
  },
  {
    idPattern: /^DK-R-006$/,
    sk: 'Pri dánskom bankovom prevode chýba číslo účtu alebo kód banky.',
    en: 'The Danish bank transfer lacks the account number or the bank code.',
  },
  {
    idPattern: /^DK-R-0(0[89]|1[01])$/,
    sk: 'Údaje dánskej platobnej poukážky (Giro alebo FIK) nemajú správny tvar.',
    en: 'The details of the Danish payment slip (Giro or FIK) are not in the right format.',
  },
  {
    idPattern: /^DK-R-013$/,
    sk: 'Pri identifikačnom čísle dánskej firmy chýba, z ktorého registra pochádza.',
    en: 'A Danish company’s identifier does not say which register it comes from.',
  },
  {
    idPattern: /^DK-R-016$/,
    sk: 'Dánsky dobropis nesmie mať zápornú sumu.',
    en: 'A Danish credit note must not have a negative total.',
  },
  {
    idPattern: /^GR-R-001-[1-7]$/,
    sk: 'Číslo gréckej faktúry nemá šesť predpísaných častí alebo niektorá z nich nie je správna.',
    en: 'The Greek invoice number does not have its six required parts, or one of them is wrong.',
  },
  {
    idPattern: /^GR-R-00[25]$/,
    sk: 'Na gréckej faktúre chýba obchodné meno dodávateľa alebo odberateľa.',
    en: 'The Greek invoice lacks the supplier’s or the buyer’s trading name.',
  },
  {
    idPattern: /^(GR-R-00[36]|GR-S-011)$/,
    sk: 'Grécke IČ DPH chýba alebo nie je platné.',
    en: 'A Greek VAT number is missing or not valid.',
  },
  {
    idPattern: /^GR-R-004-[12]$/,
    sk: 'Grécka faktúra nemá práve jedno platné evidenčné číslo daňovej správy (MARK).',
    en: 'The Greek invoice does not have exactly one valid tax authority registration number (MARK).',
  },
  {
    idPattern: /^(GR-S-008-1|GR-R-008-[23])$/,
    sk: 'Grécka faktúra nemá práve jeden odkaz na svoju webovú podobu.',
    en: 'The Greek invoice does not have exactly one link to its online copy.',
  },
  {
    idPattern: /^GR-R-0(09|10)$/,
    sk: 'Adresou gréckej firmy v sieti Peppol musí byť jej platné daňové číslo.',
    en: 'A Greek company’s Peppol address must be its valid tax number.',
  },
  {
    idPattern: /^IS-R-00[24]$/,
    sk: 'Islandská firma musí byť označená svojím identifikačným číslom (kennitala).',
    en: 'An Icelandic company must be identified by its registration number (kennitala).',
  },
  {
    idPattern: /^IS-R-00[35]$/,
    sk: 'V adrese islandskej firmy chýba ulica alebo PSČ.',
    en: 'An Icelandic company’s address lacks the street or postcode.',
  },
  {
    idPattern: /^IS-R-00[67]$/,
    sk: 'Islandské číslo účtu musí mať 12 číslic.',
    en: 'An Icelandic account number must have 12 digits.',
  },
  {
    idPattern: /^IS-R-0(0[89]|10)$/,
    sk: 'Konečný termín úhrady (eindagi) musí byť platný dátum, ktorý nie je skôr ako uvedený dátum splatnosti.',
    en: 'The final payment date (eindagi) must be a valid date that is not before the stated due date.',
  },
  {
    idPattern: /^IT-R-001$/,
    sk: 'Daňové číslo talianskeho dodávateľa nemá správny tvar.',
    en: 'The Italian supplier’s tax number is not in the right format.',
  },
  {
    idPattern: /^IT-R-00[234]$/,
    sk: 'V adrese talianskeho dodávateľa chýba ulica, obec alebo PSČ.',
    en: 'The Italian supplier’s address lacks the street, town or postcode.',
  },
  {
    idPattern: /^NL-R-00[246]$/,
    sk: 'V adrese holandskej firmy chýba ulica, obec alebo PSČ.',
    en: 'A Dutch company’s address lacks the street, town or postcode.',
  },
  {
    idPattern: /^NL-R-00[35]$/,
    sk: 'Holandská firma musí byť označená číslom KvK alebo OIN.',
    en: 'A Dutch company must be identified by its KvK or OIN number.',
  },
  {
    idPattern: /^NL-R-007$/,
    sk: 'Holandský dodávateľ neuviedol, ako sa má faktúra zaplatiť.',
    en: 'The Dutch supplier did not say how the invoice is to be paid.',
  },
  {
    idPattern: /^NL-R-009$/,
    sk: 'Položka sa odkazuje na riadok objednávky, ale číslo objednávky chýba.',
    en: 'A line refers to an order line, but the order number is missing.',
  },
  {
    idPattern: /^NO-R-001$/,
    sk: 'IČ DPH nórskeho dodávateľa nie je platné.',
    en: 'The Norwegian supplier’s VAT number is not valid.',
  },
  {
    idPattern: /^NO-R-002$/,
    sk: 'Nórsky dodávateľ neuviedol, že je zapísaný v obchodnom registri (Foretaksregisteret).',
    en: 'The Norwegian supplier did not state that it is in the business register (Foretaksregisteret).',
  },
  {
    idPattern: /^SE-R-00[12]$/,
    sk: 'IČ DPH švédskeho dodávateľa nemá správny tvar.',
    en: 'The Swedish supplier’s VAT number is not in the right format.',
  },
  {
    idPattern: /^SE-R-0(0[34]|13)$/,
    sk: 'Identifikačné číslo švédskeho dodávateľa nie je platné.',
    en: 'The Swedish supplier’s organisation number is not valid.',
  },
  {
    idPattern: /^SE-R-005$/,
    sk: 'Švédsky dodávateľ neuviedol svoju daňovú registráciu (F-skatt) predpísaným textom.',
    en: 'The Swedish supplier did not state its tax registration (F-skatt) in the required words.',
  },
  {
    idPattern: /^SE-R-006$/,
    sk: 'Švédska sadzba DPH musí byť 6, 12 alebo 25 %.',
    en: 'A Swedish VAT rate must be 6, 12 or 25%.',
  },
  {
    idPattern: /^SE-R-0(0[789]|10)$/,
    sk: 'Číslo švédskeho účtu Bankgiro alebo Plusgiro nemá správny tvar.',
    en: 'The Swedish Bankgiro or Plusgiro account number is not in the right format.',
  },
];
