import type Big from 'big.js';
import type { XmlElement } from '../../../xml/xml-element.js';
import { requireAll, selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import { findAll, getSingle, hasElement } from '../../ubl-query.js';
import { applyPercent, getDecimal, ONE, roundToCents, roundToInteger, ZERO } from '../../values/decimal.js';
import { VAT_BREAKDOWN } from '../paths.js';
import { hasVatScheme } from '../tax-schemes.js';
import { getCategoryCode, requireVatCategoryCode } from './vat-categories.js';

export const VAT_BREAKDOWN_RULES: RuleGroup[] = [
  {
    context: selectPaths(VAT_BREAKDOWN),
    fatal: {
      'BR-45': requireAll('cbc:TaxableAmount'),
      'BR-46': requireAll('cbc:TaxAmount'),
      'BR-47': requireVatCategoryCode('cac:TaxCategory'),
      'BR-48': (subtotal) =>
        findVatCategories(subtotal).some(
          (category) => hasElement(category, 'cbc:Percent') || getCategoryCode(category) === 'O',
        ),
      'BR-CO-17': isVatAmountCorrect,
    },
  },
];

/** The VAT amount may differ from the taxable amount times `rate` by less than one currency unit. Signs are ignored. */
export function matchesRate(subtotal: XmlElement | undefined, rate: Big | undefined): boolean {
  const vatAmount = getDecimal(subtotal, 'cbc:TaxAmount');
  const taxableAmount = getDecimal(subtotal, 'cbc:TaxableAmount');
  if (!vatAmount || !taxableAmount || !rate) return false;
  const expected = roundToCents(applyPercent(taxableAmount.abs(), rate));
  return vatAmount.abs().minus(expected).abs().lt(ONE);
}

function findVatCategories(subtotal: XmlElement): XmlElement[] {
  return findAll(subtotal, 'cac:TaxCategory').filter(hasVatScheme);
}

/** A rate that rounds to 0 % counts as no rate, and then the VAT amount must round to 0. */
function isVatAmountCorrect(subtotal: XmlElement): boolean {
  const rate = getSingle(findVatCategories(subtotal).flatMap((category) => getDecimal(category, 'cbc:Percent') ?? []));
  if (rate && !roundToInteger(rate).eq(ZERO)) return matchesRate(subtotal, rate);
  const vatAmount = getDecimal(subtotal, 'cbc:TaxAmount');
  return vatAmount !== undefined && roundToInteger(vatAmount).eq(ZERO);
}
