import type { XmlElement } from '../../../xml/xml-element.js';
import { forbidAll, requireAll, selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import {
  findAll,
  findText,
  getAttributes,
  getNormalizedText,
  getSingle,
  getText,
  hasElement,
} from '../../ubl-query.js';
import { normalizeSpace, splitWords } from '../../values/text.js';
import { hasIbanChecksum } from '../check-digits.js';
import { PARTY_ID, PAYEE_ACCOUNT_ID, PAYER_ACCOUNT_ID, SELLER } from '../paths.js';

const CASH_DISCOUNT_PATTERN = /^#SKONTO#TAGE=\d+#PROZENT=\d+\.\d\d(?:#BASISBETRAG=-?\d+\.\d\d)?#$/;

const ACCOUNT = 'cac:PayeeFinancialAccount';
const CARD = 'cac:CardAccount';
const MANDATE = 'cac:PaymentMandate';

const selectMeans = selectPaths('/cac:PaymentMeans');

/** `GERMAN_RULES` restricts these to a German seller and buyer. */
export const GERMAN_PAYMENT_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    fatal: { 'DE-R-001': requireAll('cac:PaymentMeans'), 'DE-R-018': areCashDiscountsWellFormed },
  },
  {
    context: selectRoot,
    where: (root) => hasElement(root, `cac:PaymentMeans/${MANDATE}`),
    fatal: { 'DE-R-030': hasCreditorId, 'DE-R-031': requireAll(`cac:PaymentMeans/${PAYER_ACCOUNT_ID}`) },
  },
  {
    context: selectMeans,
    where: matchMeans('30', '58'),
    fatal: { 'DE-R-023-1': requireAll(ACCOUNT), 'DE-R-023-2': forbidAll(CARD, MANDATE) },
  },
  { context: selectMeans, where: matchMeans('58'), warning: { 'DE-R-019': requireIban(PAYEE_ACCOUNT_ID) } },
  {
    context: selectMeans,
    where: matchMeans('48', '54', '55'),
    fatal: { 'DE-R-024-1': requireAll(CARD), 'DE-R-024-2': forbidAll(ACCOUNT, MANDATE) },
  },
  {
    context: selectMeans,
    where: matchMeans('59'),
    fatal: { 'DE-R-025-1': requireAll(MANDATE), 'DE-R-025-2': forbidAll(ACCOUNT, CARD) },
    warning: { 'DE-R-020': requireIban(PAYER_ACCOUNT_ID) },
  },
];

function matchMeans(...codes: string[]): Test {
  return (means) => codes.includes(getNormalizedText(means, 'cbc:PaymentMeansCode'));
}

function requireIban(path: string): Test {
  return (means) => hasIbanChecksum(splitWords(getText(means, path)).join(''));
}

function hasCreditorId(root: XmlElement): boolean {
  return [SELLER, 'cac:PayeeParty'].some((path) =>
    getAttributes(root, `${path}/${PARTY_ID}`, 'schemeID').includes('SEPA'),
  );
}

/** Each line of the payment terms that starts with `#` is a cash discount, and a line break follows the last one. */
function areCashDiscountsWellFormed(root: XmlElement): boolean {
  const notes = findAll(root, 'cac:PaymentTerms').flatMap((terms) => findText(terms, 'cbc:Note') || []);
  const discountLines = notes
    .flatMap((note) => note.split('\n').map(normalizeSpace))
    .filter((line) => line.startsWith('#'));
  if (discountLines.length === 0) return true;
  const trailingText =
    getSingle(notes)
      ?.split(/#[^\r\n]+#/)
      .at(-1) ?? '';
  return discountLines.every((line) => CASH_DISCOUNT_PATTERN.test(line)) && /^[ \t\r]*\n/.test(trailingText);
}
