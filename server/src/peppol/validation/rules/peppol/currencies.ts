import type { XmlElement } from '../../../xml/xml-element.js';
import { memoize } from '../../memoize.js';
import { selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { findAll, getNormalizedText, getTexts, hasElement } from '../../ubl-query.js';
import { getDouble, isNonNegative } from '../../values/double.js';
import { normalizeSpace } from '../../values/text.js';
import { DOCUMENT_CURRENCY_AMOUNTS } from '../paths.js';

const selectAmounts = selectPaths(...DOCUMENT_CURRENCY_AMOUNTS, 'cac:TaxSubtotal/cbc:TaxAmount');
const getDocumentCurrencies = memoize(
  ({ root }: UblDocument) => new Set<string | undefined>(getTexts(root, 'cbc:DocumentCurrencyCode')),
);

export const CURRENCY_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    fatal: {
      'PEPPOL-EN16931-R053': (root) => findAll(root, 'cac:TaxTotal').filter(hasBreakdown).length === 1,
      'PEPPOL-EN16931-R054': (root) =>
        findAll(root, 'cac:TaxTotal').filter((total) => !hasBreakdown(total)).length ===
        (hasAccountingCurrency(root) ? 1 : 0),
      'PEPPOL-EN16931-R055': (root) => !hasAccountingCurrency(root) || haveVatTotalsSameSign(root),
    },
  },
  {
    context: selectPaths('cbc:TaxCurrencyCode'),
    fatal: {
      'PEPPOL-EN16931-R005': ({ text, parent }) =>
        normalizeSpace(text) !== getNormalizedText(parent, 'cbc:DocumentCurrencyCode'),
    },
  },
  {
    context: selectDocumentCurrencyAmounts,
    fatal: {
      'PEPPOL-EN16931-R051': ({ attributes }, document) =>
        getDocumentCurrencies(document).has(attributes.get('currencyID')),
    },
  },
];

function hasBreakdown(taxTotal: XmlElement | undefined): boolean {
  return hasElement(taxTotal, 'cac:TaxSubtotal');
}

function hasAccountingCurrency(root: XmlElement): boolean {
  return hasElement(root, 'cbc:TaxCurrencyCode');
}

/** The VAT total without a breakdown is the one in the accounting currency. */
function selectDocumentCurrencyAmounts(document: UblDocument): readonly XmlElement[] {
  const vatTotals = document.findAll('cac:TaxTotal/cbc:TaxAmount').filter(({ parent }) => hasBreakdown(parent));
  return selectAmounts(document).concat(vatTotals);
}

/** Zero agrees with either sign. */
function haveVatTotalsSameSign(root: XmlElement): boolean {
  const totalsPerCurrency = ['cbc:TaxCurrencyCode', 'cbc:DocumentCurrencyCode'].map((path) => {
    const currency = getNormalizedText(root, path);
    return findAll(root, 'cac:TaxTotal/cbc:TaxAmount').filter(
      ({ attributes }) => attributes.get('currencyID') === currency,
    );
  });
  return (
    totalsPerCurrency.every((totals) => totals.some(isNonNegative)) ||
    totalsPerCurrency.every((totals) => totals.some((total) => getDouble(total) <= 0))
  );
}
