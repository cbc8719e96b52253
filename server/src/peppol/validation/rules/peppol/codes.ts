import { CURRENCY_CODES } from '../../code-lists/currencies.js';
import {
  ALLOWANCE_REASON_CODES,
  CHARGE_REASON_CODES,
  MIME_TYPES,
  TAX_POINT_CODES,
} from '../../code-lists/document-codes.js';
import { PEPPOL_ENDPOINT_SCHEMES } from '../../code-lists/identifier-schemes.js';
import { allowCodes, allowExactAttributeCodes, requireAttribute, selectPaths } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import { countElements, getNormalizedText, getText, hasValue } from '../../ubl-query.js';
import { DOCUMENT_CURRENCY_AMOUNTS } from '../paths.js';

const selectReasonCodes = selectPaths('cac:AllowanceCharge/cbc:AllowanceChargeReasonCode');

export const PEPPOL_CODE_RULES: RuleGroup[] = [
  {
    context: selectPaths('cbc:EmbeddedDocumentBinaryObject'),
    where: requireAttribute('mimeCode'),
    fatal: { 'PEPPOL-EN16931-CL001': allowExactAttributeCodes('mimeCode', MIME_TYPES) },
  },
  {
    context: selectReasonCodes,
    where: ({ parent }) => hasValue(parent, 'cbc:ChargeIndicator', 'false'),
    fatal: { 'PEPPOL-EN16931-CL002': allowCodes(ALLOWANCE_REASON_CODES) },
  },
  {
    context: selectReasonCodes,
    where: ({ parent }) => hasValue(parent, 'cbc:ChargeIndicator', 'true'),
    fatal: { 'PEPPOL-EN16931-CL003': allowCodes(CHARGE_REASON_CODES) },
  },
  {
    context: selectPaths('cac:InvoicePeriod/cbc:DescriptionCode'),
    fatal: { 'PEPPOL-EN16931-CL006': allowCodes(TAX_POINT_CODES) },
  },
  {
    context: selectPaths(...DOCUMENT_CURRENCY_AMOUNTS, 'cbc:TaxAmount'),
    fatal: { 'PEPPOL-EN16931-CL007': allowExactAttributeCodes('currencyID', CURRENCY_CODES) },
  },
  {
    context: selectPaths('cbc:EndpointID'),
    where: requireAttribute('schemeID'),
    fatal: { 'PEPPOL-EN16931-CL008': allowExactAttributeCodes('schemeID', PEPPOL_ENDPOINT_SCHEMES) },
  },
  {
    context: selectPaths('cac:TaxCategory'),
    // The official rules skip a category with several exemption codes.
    where: (category) => countElements(category, 'cbc:TaxExemptionReasonCode') === 1,
    fatal: {
      'PEPPOL-EN16931-P0104': requireCategoryFor('VATEX-EU-G', 'G'),
      'PEPPOL-EN16931-P0105': requireCategoryFor('VATEX-EU-O', 'O'),
      'PEPPOL-EN16931-P0106': requireCategoryFor('VATEX-EU-IC', 'K'),
      'PEPPOL-EN16931-P0107': requireCategoryFor('VATEX-EU-AE', 'AE'),
      'PEPPOL-EN16931-P0108': requireCategoryFor('VATEX-EU-D', 'E'),
      'PEPPOL-EN16931-P0109': requireCategoryFor('VATEX-EU-F', 'E'),
      'PEPPOL-EN16931-P0110': requireCategoryFor('VATEX-EU-I', 'E'),
      'PEPPOL-EN16931-P0111': requireCategoryFor('VATEX-EU-J', 'E'),
    },
  },
];

function requireCategoryFor(exemptionCode: string, categoryCode: string): Test {
  return (category) =>
    getText(category, 'cbc:TaxExemptionReasonCode').toUpperCase() !== exemptionCode ||
    getNormalizedText(category, 'cbc:ID') === categoryCode;
}
