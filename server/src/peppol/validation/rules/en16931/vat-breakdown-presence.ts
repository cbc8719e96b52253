// Rule 01 of each VAT category: a category that the document uses appears in the VAT breakdown.
import { selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { hasValue } from '../../ubl-query.js';
import {
  filterByVatCode,
  hasCode,
  hasVatCode,
  listAllowanceChargeCategories,
  listBreakdownCategories,
  listItemCategories,
  listTaxCategories,
  type TaxCategory,
} from './vat-categories.js';

export const VAT_BREAKDOWN_PRESENCE_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    fatal: {
      'BR-S-01': (_root, document) =>
        hasCode(listUsedCategories(document), 'S') === hasCode(listBreakdownCategories(document), 'S'),
      'BR-Z-01': requireSingleBreakdown('Z'),
      'BR-E-01': requireSingleBreakdown('E'),
      'BR-AE-01': requireSingleBreakdown('AE'),
      'BR-IC-01': requireSingleBreakdown('K'),
      'BR-G-01': requireSingleBreakdown('G'),
      'BR-O-01': requireSingleBreakdown('O'),
      // These two official rules do not trim the breakdown's code, and the first ignores its tax scheme.
      'BR-AF-01': requireBreakdownIfUsed('L', ({ element }) => hasValue(element, 'cbc:ID', 'L')),
      'BR-AG-01': requireBreakdownIfUsed('M', ({ element, isVat }) => isVat && hasValue(element, 'cbc:ID', 'M')),
    },
  },
];

function listUsedCategories(document: UblDocument): TaxCategory[] {
  return listItemCategories(document).concat(listAllowanceChargeCategories(document));
}

function requireSingleBreakdown(code: string): Test {
  return (_root, document) => {
    const isMentioned = hasVatCode(listItemCategories(document), code) || hasVatCode(listTaxCategories(document), code);
    return !isMentioned || filterByVatCode(listBreakdownCategories(document), code).length === 1;
  };
}

/** An unused category must not be in the breakdown. */
function requireBreakdownIfUsed(code: string, isMatchingBreakdown: (category: TaxCategory) => boolean): Test {
  return (_root, document) => {
    const breakdown = listBreakdownCategories(document);
    return hasVatCode(listUsedCategories(document), code)
      ? breakdown.some(isMatchingBreakdown)
      : !hasVatCode(breakdown, code);
  };
}
