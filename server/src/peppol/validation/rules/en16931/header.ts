import { requireAll, requireAny, requireText, selectRoot } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import { getNormalizedText, getTexts, hasElement } from '../../ubl-query.js';
import { BUYER, LINE_PATHS, REGISTRATION_NAME, SELLER, TYPE_CODE_PATHS, VAT_BREAKDOWN } from '../paths.js';
import type { XmlElement } from '../../../xml/xml-element.js';
import type { UblDocument } from '../../ubl-document.js';

export const HEADER_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    fatal: {
      'BR-01': requireText('cbc:CustomizationID'),
      'BR-02': requireText('cbc:ID'),
      'BR-03': requireText('cbc:IssueDate'),
      'BR-04': (root) => TYPE_CODE_PATHS.some((path) => getNormalizedText(root, path) !== ''),
      'BR-05': requireText('cbc:DocumentCurrencyCode'),
      'BR-06': requireText(`${SELLER}/${REGISTRATION_NAME}`),
      'BR-07': requireText(`${BUYER}/${REGISTRATION_NAME}`),
      'BR-08': requireAll(`${SELLER}/cac:PostalAddress`),
      'BR-10': requireAll(`${BUYER}/cac:PostalAddress`),
      'BR-16': requireAny(...LINE_PATHS),
      'BR-53': hasVatTotalInAccountingCurrency,
      'BR-CO-03': (root) =>
        !(hasElement(root, 'cbc:TaxPointDate') && hasElement(root, 'cac:InvoicePeriod/cbc:DescriptionCode')),
      'BR-CO-18': requireAll(VAT_BREAKDOWN),
    },
  },
];

function hasVatTotalInAccountingCurrency(root: XmlElement, document: UblDocument): boolean {
  const vatTotals = document.findAll('cac:TaxTotal/cbc:TaxAmount');
  const currencies = new Set(vatTotals.map(({ attributes }) => attributes.get('currencyID')));
  return getTexts(root, 'cbc:TaxCurrencyCode').every((currency) => currencies.has(currency));
}
