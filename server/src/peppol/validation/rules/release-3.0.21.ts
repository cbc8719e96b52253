// Peppol BIS Billing 3.0.21, with the EN 16931 validation artefacts 1.3.16.
import { amendCodeList } from '../code-lists/code-list.js';
import { CURRENCY_CODES } from '../code-lists/currencies.js';
import { PEPPOL_INVOICE_TYPE_CODES } from '../code-lists/document-codes.js';
import { EXEMPTION_REASON_CODES } from '../code-lists/exemption-reasons.js';
import { ENDPOINT_SCHEMES, ORGANIZATION_SCHEMES } from '../code-lists/identifier-schemes.js';
import { NOTE_SUBJECT_CODES } from '../code-lists/note-subjects.js';
import type { RuleSet } from '../rule-set.js';
import { ALLOWANCE_RULES } from './en16931/allowances.js';
import { CARDINALITY_RULES } from './en16931/cardinality.js';
import { createCodeRules } from './en16931/codes.js';
import { DECIMAL_RULES } from './en16931/decimals.js';
import { DOCUMENT_REFERENCE_RULES } from './en16931/document-references.js';
import { HEADER_RULES } from './en16931/header.js';
import { LINE_RULES } from './en16931/lines.js';
import { PARTY_RULES } from './en16931/parties.js';
import { PAYMENT_RULES } from './en16931/payment.js';
import { PERIOD_RULES } from './en16931/periods.js';
import { TOTAL_RULES } from './en16931/totals.js';
import { UNUSED_ATTRIBUTE_RULES } from './en16931/unused-attributes.js';
import { UNUSED_ELEMENT_RULES } from './en16931/unused-elements.js';
import { VAT_BREAKDOWN_PRESENCE_RULES } from './en16931/vat-breakdown-presence.js';
import { VAT_BREAKDOWN_RULES } from './en16931/vat-breakdown.js';
import { VAT_PARTY_IDENTIFIER_RULES } from './en16931/vat-party-identifiers.js';
import { VAT_RATE_RULES } from './en16931/vat-rates.js';
import { VAT_SPECIAL_CASE_RULES } from './en16931/vat-special-cases.js';
import { DANISH_RULES } from './national/denmark.js';
import { GERMAN_RULES } from './national/germany.js';
import { GREEK_RULES } from './national/greece.js';
import { ICELANDIC_RULES } from './national/iceland.js';
import { ITALIAN_RULES } from './national/italy.js';
import { DUTCH_RULES } from './national/netherlands.js';
import { NORWEGIAN_RULES } from './national/norway.js';
import { SWEDISH_RULES } from './national/sweden.js';
import { CALCULATION_RULES } from './peppol/calculations.js';
import { PEPPOL_CODE_RULES } from './peppol/codes.js';
import { CURRENCY_RULES } from './peppol/currencies.js';
import { PEPPOL_HEADER_RULES } from './peppol/header.js';
import { createIdentifierRules, IDENTIFIER_FORMATS } from './peppol/identifiers.js';
import { PEPPOL_LINE_RULES } from './peppol/lines.js';
import { createInvoiceTypeRules, PROFILE_RULES } from './peppol/profiles.js';

export const RULE_SET_3_0_21: RuleSet = {
  usesFirstVatIdentifier: false,
  groups: [
    HEADER_RULES,
    PARTY_RULES,
    DOCUMENT_REFERENCE_RULES,
    PERIOD_RULES,
    PAYMENT_RULES,
    ALLOWANCE_RULES,
    LINE_RULES,
    TOTAL_RULES,
    DECIMAL_RULES,
    VAT_BREAKDOWN_RULES,
    VAT_BREAKDOWN_PRESENCE_RULES,
    VAT_PARTY_IDENTIFIER_RULES,
    VAT_RATE_RULES,
    VAT_SPECIAL_CASE_RULES,
    CARDINALITY_RULES,
    UNUSED_ELEMENT_RULES,
    UNUSED_ATTRIBUTE_RULES,
    createCodeRules({
      currencies: amendCodeList(CURRENCY_CODES, { added: 'STD', removed: 'STN' }),
      organizationSchemes: ORGANIZATION_SCHEMES,
      endpointSchemes: ENDPOINT_SCHEMES,
      exemptionReasons: EXEMPTION_REASON_CODES,
      noteSubjects: NOTE_SUBJECT_CODES,
    }),

    PROFILE_RULES,
    createInvoiceTypeRules({ typeCodes: PEPPOL_INVOICE_TYPE_CODES, germanTypeCodes: ['326', '384'] }),
    PEPPOL_HEADER_RULES,
    PEPPOL_LINE_RULES,
    PEPPOL_CODE_RULES,
    CURRENCY_RULES,
    CALCULATION_RULES,
    createIdentifierRules(IDENTIFIER_FORMATS),

    DANISH_RULES,
    DUTCH_RULES,
    GERMAN_RULES,
    GREEK_RULES,
    ICELANDIC_RULES,
    ITALIAN_RULES,
    NORWEGIAN_RULES,
    SWEDISH_RULES,
  ].flat(),
};
