import Big from 'big.js';
import type { XmlElement } from '../../../xml/xml-element.js';
import { selectLines, selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { findAll, getNormalizedText, hasElement } from '../../ubl-query.js';
import {
  applyPercent,
  areEqual,
  divideDecimals,
  getDecimal,
  ONE,
  parseDecimal,
  roundToCents,
  ZERO,
} from '../../values/decimal.js';

const TOLERANCE = new Big('0.02');

export const CALCULATION_RULES: RuleGroup[] = [
  {
    context: selectAllowanceCharges,
    fatal: {
      'PEPPOL-EN16931-R041': (element) => !hasPercentage(element) || hasBaseAmount(element),
      'PEPPOL-EN16931-R042': (element) => !hasBaseAmount(element) || hasPercentage(element),
    },
  },
  {
    context: selectAllowanceCharges,
    // The official rules stop at R041 or R042 for an element that fails one of them.
    where: (element) => hasPercentage(element) === hasBaseAmount(element),
    fatal: {
      'PEPPOL-EN16931-R040': isPercentageAmountCorrect,
      'PEPPOL-EN16931-R043': (element) => ['true', 'false'].includes(getIndicator(element)),
    },
  },
  {
    context: selectPaths('cac:Price/cac:AllowanceCharge'),
    fatal: {
      'PEPPOL-EN16931-R044': (discount) => getIndicator(discount) === 'false',
      'PEPPOL-EN16931-R046': isNetPriceCorrect,
    },
  },
  {
    context: selectLines,
    fatal: {
      'PEPPOL-EN16931-R120': isLineAmountCorrect,
      'PEPPOL-EN16931-R121': (line) => getDecimal(line, 'cac:Price/cbc:BaseQuantity')?.gt(ZERO) ?? true,
    },
  },
];

function selectAllowanceCharges(document: UblDocument): XmlElement[] {
  return [
    ...document.findAll('/cac:AllowanceCharge'),
    ...document.findAll(`/${document.linePath}/cac:AllowanceCharge`),
  ];
}

function hasPercentage(allowanceCharge: XmlElement): boolean {
  return hasElement(allowanceCharge, 'cbc:MultiplierFactorNumeric');
}

function hasBaseAmount(allowanceCharge: XmlElement): boolean {
  return hasElement(allowanceCharge, 'cbc:BaseAmount');
}

function getIndicator(allowanceCharge: XmlElement | undefined): string {
  return getNormalizedText(allowanceCharge, 'cbc:ChargeIndicator');
}

function isWithinTolerance(actual: Big | undefined, expected: Big): boolean {
  return expected
    .minus(actual ?? ZERO)
    .abs()
    .lte(TOLERANCE);
}

function isPercentageAmountCorrect(allowanceCharge: XmlElement): boolean {
  const baseAmount = getDecimal(allowanceCharge, 'cbc:BaseAmount');
  const percent = getDecimal(allowanceCharge, 'cbc:MultiplierFactorNumeric');
  if (!baseAmount || !percent) return true;
  return isWithinTolerance(getDecimal(allowanceCharge, 'cbc:Amount'), applyPercent(baseAmount, percent));
}

function isNetPriceCorrect(discount: XmlElement): boolean {
  const grossPrice = getDecimal(discount, 'cbc:BaseAmount');
  if (!grossPrice) return true;
  const discountAmount = getDecimal(discount, 'cbc:Amount');
  return areEqual(getDecimal(discount.parent, 'cbc:PriceAmount'), discountAmount && grossPrice.minus(discountAmount));
}

function isLineAmountCorrect(line: XmlElement, document: UblDocument): boolean {
  const quantity = getDecimal(line, document.quantityPath) ?? ONE;
  const price = getDecimal(line, 'cac:Price/cbc:PriceAmount') ?? ZERO;
  const baseQuantity = getDecimal(line, 'cac:Price/cbc:BaseQuantity') ?? ONE;
  const unitPrice = baseQuantity.eq(ZERO) ? price : divideDecimals(price, baseQuantity);
  const expected = quantity.times(unitPrice).plus(sumByIndicator(line, 'true')).minus(sumByIndicator(line, 'false'));
  return isWithinTolerance(getDecimal(line, 'cbc:LineExtensionAmount'), expected);
}

function sumByIndicator(line: XmlElement, indicator: 'true' | 'false'): Big {
  const amounts = findAll(line, 'cac:AllowanceCharge/cbc:Amount').filter(
    ({ parent }) => getIndicator(parent) === indicator,
  );
  if (amounts.length === 0) return ZERO;
  return roundToCents(amounts.reduce((sum, { text }) => sum.plus(parseDecimal(text)), ZERO));
}
