import { requireAll, requireText, selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import { getNormalizedText, hasElement, hasValue } from '../../ubl-query.js';
import { countCharacters, normalizeSpace } from '../../values/text.js';
import { PAYEE_ACCOUNT_ID } from '../paths.js';

const CREDIT_TRANSFER_CODES = ['30', '58'];
/** The first 6 and the last 4 digits. */
const MAX_CARD_NUMBER_LENGTH = 10;

export const PAYMENT_RULES: RuleGroup[] = [
  {
    context: selectPaths('cac:PaymentMeans'),
    fatal: {
      'BR-49': requireAll('cbc:PaymentMeansCode'),
      'BR-61': (means) =>
        !CREDIT_TRANSFER_CODES.includes(getNormalizedText(means, 'cbc:PaymentMeansCode')) ||
        hasElement(means, PAYEE_ACCOUNT_ID),
    },
  },
  {
    context: selectPaths('cac:PaymentMeans/cac:PayeeFinancialAccount'),
    where: ({ parent }) => CREDIT_TRANSFER_CODES.some((code) => hasValue(parent, 'cbc:PaymentMeansCode', code)),
    fatal: { 'BR-50': requireText('cbc:ID') },
  },
  {
    context: selectPaths('cac:PaymentMeans/cac:CardAccount/cbc:PrimaryAccountNumberID'),
    warning: { 'BR-51': ({ text }) => countCharacters(normalizeSpace(text)) <= MAX_CARD_NUMBER_LENGTH },
  },
];
