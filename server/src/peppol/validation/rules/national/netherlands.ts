import type { XmlElement } from '../../../xml/xml-element.js';
import { requireAll, selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { getNormalizedText, hasElement } from '../../ubl-query.js';
import { getDecimal, ZERO } from '../../values/decimal.js';
import { isBlank } from '../../values/text.js';
import { getAddressCountry, isDomestic } from '../party-countries.js';
import { BUYER, LEGAL_ID, PRECEDING_INVOICE, SELLER, TAX_REPRESENTATIVE } from '../paths.js';

/** Chamber of commerce (KvK) and government (OIN) numbers. */
const LEGAL_ID_SCHEMES = ['0106', '0190'];
const PAYMENT_MEANS_CODES = ['30', '48', '49', '57', '58', '59'];

const isAddressComplete = requireAll('cbc:StreetName', 'cbc:CityName', 'cbc:PostalZone');

export const DUTCH_RULES: RuleGroup[] = [
  {
    appliesTo: hasDutchSeller,
    context: selectPaths('cbc:CreditNoteTypeCode'),
    fatal: { 'NL-R-001': (_code, { root }) => hasElement(root, `${PRECEDING_INVOICE}/cbc:ID`) },
  },
  {
    appliesTo: hasDutchSeller,
    context: selectPaths(`${SELLER}/cac:PostalAddress`),
    fatal: { 'NL-R-002': isAddressComplete },
  },
  { appliesTo: hasDutchSeller, context: selectPaths(`${SELLER}/${LEGAL_ID}`), fatal: { 'NL-R-003': isDutchLegalId } },
  {
    appliesTo: isDutchTrade,
    context: selectPaths(`${BUYER}/cac:PostalAddress`),
    fatal: { 'NL-R-004': isAddressComplete },
  },
  { appliesTo: isDutchTrade, context: selectPaths(`${BUYER}/${LEGAL_ID}`), fatal: { 'NL-R-005': isDutchLegalId } },
  {
    appliesTo: (document) => hasDutchSeller(document) && getAddressCountry(document, TAX_REPRESENTATIVE) === 'NL',
    context: selectPaths(`${TAX_REPRESENTATIVE}/cac:PostalAddress`),
    fatal: { 'NL-R-006': isAddressComplete },
  },
  {
    appliesTo: (document) => hasDutchSeller(document) && !document.hasElement('cac:PaymentMeans'),
    context: selectPaths('cac:LegalMonetaryTotal'),
    fatal: { 'NL-R-007': isNothingOwedByBuyer },
  },
  {
    appliesTo: isDutchTrade,
    context: selectPaths('cac:PaymentMeans'),
    fatal: { 'NL-R-008': (means) => PAYMENT_MEANS_CODES.includes(getNormalizedText(means, 'cbc:PaymentMeansCode')) },
  },
  {
    appliesTo: hasDutchSeller,
    context: selectPaths('cac:OrderLineReference/cbc:LineID'),
    fatal: { 'NL-R-009': (_lineId, { root }) => hasElement(root, 'cac:OrderReference/cbc:ID') },
  },
];

function hasDutchSeller(document: UblDocument): boolean {
  return getAddressCountry(document, SELLER) === 'NL';
}

function isDutchTrade(document: UblDocument): boolean {
  return isDomestic(document, 'NL');
}

function isDutchLegalId({ attributes, text }: XmlElement): boolean {
  const schemes = attributes.get('schemeID')?.split(' ') ?? [];
  return schemes.some((scheme) => LEGAL_ID_SCHEMES.includes(scheme)) && !isBlank(text);
}

function isNothingOwedByBuyer(totals: XmlElement, { isCreditNote }: UblDocument): boolean {
  const payable = getDecimal(totals, 'cbc:PayableAmount');
  return payable !== undefined && (isCreditNote ? payable.gte(ZERO) : payable.lte(ZERO));
}
