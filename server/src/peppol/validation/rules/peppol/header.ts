import { requireAll, requireAny, selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import { countElements, findAll, getNormalizedText } from '../../ubl-query.js';
import { isPlainDate } from '../../values/date.js';
import { isBlank } from '../../values/text.js';
import { isProjectReference } from '../en16931/document-references.js';
import { isDomestic } from '../party-countries.js';
import { BUYER, SELLER } from '../paths.js';

const DIRECT_DEBIT_CODES = ['49', '59'];

export const PEPPOL_HEADER_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    fatal: {
      'PEPPOL-EN16931-R002': (root, document) => countElements(root, 'cbc:Note') <= 1 || isDomestic(document, 'DE'),
      'PEPPOL-EN16931-R003': requireAny('cbc:BuyerReference', 'cac:OrderReference/cbc:ID'),
      'PEPPOL-EN16931-R080': (root, { isCreditNote }) =>
        !isCreditNote || findAll(root, 'cac:AdditionalDocumentReference').filter(isProjectReference).length <= 1,
    },
  },
  { context: (document) => document.leafElements, fatal: { 'PEPPOL-EN16931-R008': ({ text }) => !isBlank(text) } },
  { context: selectPaths(BUYER), fatal: { 'PEPPOL-EN16931-R010': requireAll('cbc:EndpointID') } },
  { context: selectPaths(SELLER), fatal: { 'PEPPOL-EN16931-R020': requireAll('cbc:EndpointID') } },
  {
    context: selectPaths('cac:PaymentMeans'),
    where: (means) => DIRECT_DEBIT_CODES.includes(getNormalizedText(means, 'cbc:PaymentMeansCode')),
    fatal: { 'PEPPOL-EN16931-R061': requireAll('cac:PaymentMandate/cbc:ID') },
  },
  {
    context: selectPaths(
      'cbc:IssueDate',
      'cbc:DueDate',
      'cbc:TaxPointDate',
      'cbc:StartDate',
      'cbc:EndDate',
      'cbc:ActualDeliveryDate',
    ),
    fatal: { 'PEPPOL-EN16931-F001': ({ text }) => isPlainDate(text) },
  },
];
