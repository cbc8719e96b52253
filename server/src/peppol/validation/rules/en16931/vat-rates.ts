// Rules 05 to 10 of each VAT category: its rate, and its amounts and exemption reason in the VAT breakdown.
import type { XmlElement } from '../../../xml/xml-element.js';
import { forbidAll, requireAny } from '../../rule-builders.js';
import type { RuleGroup, Selector, Test } from '../../rule.js';
import { findAll } from '../../ubl-query.js';
import { areEqual, getDecimal, ZERO } from '../../values/decimal.js';
import { getDouble, hasNonNegativeValue } from '../../values/double.js';
import { matchesRate } from './vat-breakdown.js';
import {
  type CategoryList,
  filterByVatCode,
  listAllowanceCategories,
  listBreakdownCategories,
  listChargeCategories,
  listLineCategories,
} from './vat-categories.js';
import {
  requireExactTaxableAmount,
  requireTaxableAmountPerRate,
  requireTaxableAmountPerUsedRate,
} from './vat-taxable-amount.js';

interface CategoryTests {
  readonly rate: Test;
  readonly createTaxableAmountTest: (code: string) => Test;
  readonly vatAmount: Test;
  readonly exemptionReason: Test;
}

const EXEMPTION_REASON_PATHS = ['cbc:TaxExemptionReason', 'cbc:TaxExemptionReasonCode'];

const EXEMPT: CategoryTests = {
  rate: (category) => areEqual(getDecimal(category, 'cbc:Percent'), ZERO),
  createTaxableAmountTest: requireExactTaxableAmount,
  vatAmount: ({ parent }) => areEqual(getDecimal(parent, 'cbc:TaxAmount'), ZERO),
  exemptionReason: requireAny(...EXEMPTION_REASON_PATHS),
};

const TAXED: CategoryTests = {
  rate: (category) => hasNonNegativeValue(category, 'cbc:Percent'),
  createTaxableAmountTest: requireTaxableAmountPerRate,
  vatAmount: (category) => matchesRate(category.parent, getDecimal(category, 'cbc:Percent')),
  exemptionReason: forbidAll(...EXEMPTION_REASON_PATHS),
};

export const VAT_RATE_RULES: RuleGroup[] = [
  ...createCategoryRules('BR-S', 'S', {
    ...TAXED,
    rate: hasPositiveRate,
    createTaxableAmountTest: requireTaxableAmountPerUsedRate,
  }),
  ...createCategoryRules('BR-Z', 'Z', { ...EXEMPT, exemptionReason: TAXED.exemptionReason }),
  ...createCategoryRules('BR-E', 'E', EXEMPT),
  ...createCategoryRules('BR-AE', 'AE', EXEMPT),
  ...createCategoryRules('BR-IC', 'K', EXEMPT),
  ...createCategoryRules('BR-G', 'G', EXEMPT),
  ...createCategoryRules('BR-O', 'O', { ...EXEMPT, rate: forbidAll('cbc:Percent') }),
  ...createCategoryRules('BR-AF', 'L', TAXED),
  ...createCategoryRules('BR-AG', 'M', TAXED),
];

function createCategoryRules(idPrefix: string, code: string, tests: CategoryTests): RuleGroup[] {
  function selectFrom(listCategories: CategoryList): Selector {
    return (document) => filterByVatCode(listCategories(document), code);
  }

  return [
    { context: selectFrom(listLineCategories), fatal: { [`${idPrefix}-05`]: tests.rate } },
    { context: selectFrom(listAllowanceCategories), fatal: { [`${idPrefix}-06`]: tests.rate } },
    { context: selectFrom(listChargeCategories), fatal: { [`${idPrefix}-07`]: tests.rate } },
    {
      context: selectFrom(listBreakdownCategories),
      fatal: {
        [`${idPrefix}-08`]: tests.createTaxableAmountTest(code),
        [`${idPrefix}-09`]: tests.vatAmount,
        [`${idPrefix}-10`]: tests.exemptionReason,
      },
    },
  ];
}

function hasPositiveRate(category: XmlElement): boolean {
  return findAll(category, 'cbc:Percent').some((rate) => getDouble(rate) > 0);
}
