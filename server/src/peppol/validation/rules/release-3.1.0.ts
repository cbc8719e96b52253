// Peppol BIS Billing 3.1.0, with the EN 16931 validation artefacts 1.3.17, as its difference from 3.0.21.
import { amendCodeList } from '../code-lists/code-list.js';
import { COUNTRY_CODES } from '../code-lists/countries.js';
import { CURRENCY_CODES } from '../code-lists/currencies.js';
import { PEPPOL_INVOICE_TYPE_CODES } from '../code-lists/document-codes.js';
import { EXEMPTION_REASON_CODES } from '../code-lists/exemption-reasons.js';
import { ENDPOINT_SCHEMES, ORGANIZATION_SCHEMES } from '../code-lists/identifier-schemes.js';
import { NOTE_SUBJECT_CODES } from '../code-lists/note-subjects.js';
import { selectPaths, selectRoot } from '../rule-builders.js';
import { applyRuleChanges, type RuleSet } from '../rule-set.js';
import type { RuleGroup, Test } from '../rule.js';
import { countElements, getNormalizedText, hasElement } from '../ubl-query.js';
import {
  hasGs1CheckDigit,
  isBelgianEnterpriseNumber,
  isLuxembourgRegisterNumber,
  isLuxembourgVatNumber,
} from './check-digits.js';
import { createCodeRules } from './en16931/codes.js';
import { createVatPrefixRule } from './en16931/parties.js';
import { createGermanUrlRule } from './national/germany.js';
import { isSlovakCorrection, SLOVAK_RULES } from './national/slovakia.js';
import { createSwedishRateRule } from './national/sweden.js';
import { BUYER, PARTY_NAME, SELLER, TAX_REPRESENTATIVE } from './paths.js';
import {
  createFormat,
  createIdentifierRules,
  IDENTIFIER_FORMATS,
  type IdentifierFormat,
  matchScheme,
  matchVatPrefix,
} from './peppol/identifiers.js';
import { MANDATORY_ELEMENT_RULES } from './peppol/mandatory-elements.js';
import { createInvoiceTypeRules } from './peppol/profiles.js';
import { RULE_SET_3_0_21 } from './release-3.0.21.js';

const CODE_RULES = createCodeRules({
  currencies: CURRENCY_CODES,
  organizationSchemes: amendCodeList(ORGANIZATION_SCHEMES, { added: '0249 0250 0251' }),
  endpointSchemes: amendCodeList(ENDPOINT_SCHEMES, { added: '9960', removed: '0219 0220' }),
  exemptionReasons: amendCodeList(EXEMPTION_REASON_CODES, {
    added: `VATEX-ES-IGIC11 VATEX-ES-IGIC12 VATEX-ES-IGIC13 VATEX-ES-IGIC1TR VATEX-ES-IGIC25 VATEX-ES-IGIC47
      VATEX-ES-IGIC90 VATEX-ES-IPSI7 VATEX-ES-IPSI8 VATEX-ES-IVA140BIS VATEX-ES-IVA20 VATEX-ES-IVA21 VATEX-ES-IVA22
      VATEX-ES-IVA23/24 VATEX-ES-IVA25 VATEX-ES-N1 VATEX-ES-N2 VATEX-ES-OTROS`,
  }),
  noteSubjects: amendCodeList(NOTE_SUBJECT_CODES, {
    added: 'BAT BAU BAV BAW BAX BAY BAZ BBA BBB BMF BMG BMH CCJ CCK CCL CCM CCN CCO',
  }),
});

const CARDINALITY_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    fatal: {
      'UBL-SR-57': (root) =>
        [SELLER, BUYER, 'cac:PayeeParty', TAX_REPRESENTATIVE].every(
          (party) => countElements(root, `${party}/cac:PartyLegalEntity`) <= 1,
        ),
    },
  },
  {
    context: selectPaths('cac:Delivery'),
    fatal: { 'UBL-SR-25': requireOneIfPresent('cac:DeliveryParty', PARTY_NAME) },
  },
  {
    context: selectPaths('cac:PaymentMeans'),
    fatal: {
      'UBL-SR-58': requireOneIfPresent('cac:PayeeFinancialAccount/cac:FinancialInstitutionBranch', 'cbc:ID'),
      'UBL-SR-59': requireOneIfPresent('cac:PayeeFinancialAccount', 'cbc:ID'),
    },
  },
];

export const RULE_SET_3_1_0: RuleSet = {
  usesFirstVatIdentifier: true,
  groups: applyRuleChanges(RULE_SET_3_0_21.groups, {
    removedIds: ['GR-R-001-5'],
    renameId: (id) => id.replace('BR-AF-', 'BR-IG-').replace('BR-AG-', 'BR-IP-'),
    groups: [
      CODE_RULES,
      CARDINALITY_RULES,
      // As published, the list lacks EL, so every Greek VAT identifier fails. CEN restored it after this release.
      createVatPrefixRule((prefix) => COUNTRY_CODES.has(prefix)),
      MANDATORY_ELEMENT_RULES,
      createInvoiceTypeRules({
        typeCodes: amendCodeList(PEPPOL_INVOICE_TYPE_CODES, { added: '389' }),
        germanTypeCodes: ['326', '384', '389'],
        isException: isSlovakCorrection,
      }),
      createIdentifierRules(IDENTIFIER_FORMATS.flatMap(reviseFormat)),
      createGermanUrlRule('fatal', getNormalizedText),
      createSwedishRateRule({ requiresSwedishBuyer: true }),
      SLOVAK_RULES,
    ].flat(),
  }),
};

function requireOneIfPresent(parentPath: string, childPath: string): Test {
  const path = `${parentPath}/${childPath}`;
  return (element) => !hasElement(element, parentPath) || countElements(element, path) === 1;
}

/** Returns the formats that take the position of `format` in the official order. */
function reviseFormat(format: IdentifierFormat): IdentifierFormat[] {
  switch (format.id) {
    case 'PEPPOL-COMMON-R040':
      return [{ ...format, isValid: (value) => value.length === 13 && hasGs1CheckDigit(value) }];
    case 'PEPPOL-COMMON-R043':
      return [
        { ...format, isValid: isCurrentBelgianEnterpriseNumber },
        createFormat('R062', 'warning', matchVatPrefix(/^BE/i), (value) =>
          isCurrentBelgianEnterpriseNumber(value.slice(2)),
        ),
      ];
    case 'PEPPOL-COMMON-R054':
    case 'PEPPOL-COMMON-R055':
    case 'PEPPOL-COMMON-R056-1':
    case 'PEPPOL-COMMON-R056-2':
      return [{ ...format, flag: 'fatal' }];
    case 'PEPPOL-COMMON-R057':
      return [
        { ...format, flag: 'fatal' },
        createFormat('R058', 'warning', matchVatPrefix(/^LU/i), (value) => isLuxembourgVatNumber(value.toUpperCase())),
        createFormat('R059', 'warning', matchScheme('0240'), isLuxembourgRegisterNumber),
      ];
    default:
      return [format];
  }
}

function isCurrentBelgianEnterpriseNumber(value: string): boolean {
  return /^[01]/.test(value) && isBelgianEnterpriseNumber(value);
}
