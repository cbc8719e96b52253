import type Big from 'big.js';
import type { XmlElement } from '../../../xml/xml-element.js';
import { memoize } from '../../memoize.js';
import { requireAll, selectLines, selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { findAll, getTexts } from '../../ubl-query.js';
import { areEqual, getDecimal, parseDecimal, roundToCents, sumDecimals, ZERO } from '../../values/decimal.js';
import { isAllowance, isCharge } from '../charge-indicator.js';

const sumLines = memoize((document: UblDocument) =>
  roundToCents(sumDecimals(selectLines(document), 'cbc:LineExtensionAmount')),
);

export const TOTAL_RULES: RuleGroup[] = [
  {
    context: selectPaths('cac:LegalMonetaryTotal'),
    fatal: {
      'BR-12': requireAll('cbc:LineExtensionAmount'),
      'BR-13': requireAll('cbc:TaxExclusiveAmount'),
      'BR-14': requireAll('cbc:TaxInclusiveAmount'),
      'BR-15': requireAll('cbc:PayableAmount'),
      'BR-CO-10': (totals, document) => areEqual(getDecimal(totals, 'cbc:LineExtensionAmount'), sumLines(document)),
      'BR-CO-11': requireSumOf(isAllowance, 'cbc:AllowanceTotalAmount'),
      'BR-CO-12': requireSumOf(isCharge, 'cbc:ChargeTotalAmount'),
      'BR-CO-13': (totals) => areEqual(getDecimal(totals, 'cbc:TaxExclusiveAmount'), calculateNetTotal(totals)),
      'BR-CO-16': isPayableAmountCorrect,
    },
  },
  { context: selectPaths('/cac:TaxTotal'), fatal: { 'BR-CO-14': isVatTotalCorrect } },
  {
    context: selectRoot,
    fatal: {
      'BR-CO-15': (root) =>
        getTexts(root, 'cbc:DocumentCurrencyCode').every((currency) => isGrossTotalCorrect(root, currency)),
    },
  },
];

/** The total at `totalPath` may be absent only if no document-level allowance or charge satisfies `isIncluded`. */
function requireSumOf(isIncluded: (allowanceCharge: XmlElement) => boolean, totalPath: string): Test {
  const sumIncluded = memoize((document: UblDocument) => {
    const included = document.findAll('/cac:AllowanceCharge').filter(isIncluded);
    return included.length > 0 ? roundToCents(sumDecimals(included, 'cbc:Amount')) : undefined;
  });
  return (totals, document) => {
    const total = getDecimal(totals, totalPath);
    const sum = sumIncluded(document);
    return total ? total.eq(sum ?? ZERO) : sum === undefined;
  };
}

function calculateNetTotal(totals: XmlElement): Big | undefined {
  const lineTotal = getDecimal(totals, 'cbc:LineExtensionAmount');
  const chargeTotal = getDecimal(totals, 'cbc:ChargeTotalAmount');
  const allowanceTotal = getDecimal(totals, 'cbc:AllowanceTotalAmount');
  if (!lineTotal || (!chargeTotal && !allowanceTotal)) return lineTotal;
  return roundToCents(lineTotal.plus(chargeTotal ?? ZERO).minus(allowanceTotal ?? ZERO));
}

function isPayableAmountCorrect(totals: XmlElement): boolean {
  const unroundedPayable = subtractOptional(totals, 'cbc:PayableAmount', 'cbc:PayableRoundingAmount');
  return areEqual(unroundedPayable, subtractOptional(totals, 'cbc:TaxInclusiveAmount', 'cbc:PrepaidAmount'));
}

/** The result is rounded only if there is something to subtract. */
function subtractOptional(totals: XmlElement, minuendPath: string, subtrahendPath: string): Big | undefined {
  const minuend = getDecimal(totals, minuendPath);
  const subtrahend = getDecimal(totals, subtrahendPath);
  return minuend && subtrahend ? roundToCents(minuend.minus(subtrahend)) : minuend;
}

function isVatTotalCorrect(taxTotal: XmlElement): boolean {
  const vatTotal = getDecimal(taxTotal, 'cbc:TaxAmount');
  const subtotals = findAll(taxTotal, 'cac:TaxSubtotal');
  return subtotals.length === 0 || areEqual(vatTotal, roundToCents(sumDecimals(subtotals, 'cbc:TaxAmount')));
}

function isGrossTotalCorrect(root: XmlElement, currency: string): boolean {
  const [vatTotal, ...otherVatTotals] = findAll(root, 'cac:TaxTotal/cbc:TaxAmount').filter(
    ({ attributes }) => attributes.get('currencyID') === currency,
  );
  if (!vatTotal || otherVatTotals.length > 0) return false;
  const netTotal = getDecimal(root, 'cac:LegalMonetaryTotal/cbc:TaxExclusiveAmount');
  const expected = netTotal && roundToCents(netTotal.plus(parseDecimal(vatTotal.text)));
  return findAll(root, 'cac:LegalMonetaryTotal').some((totals) =>
    areEqual(getDecimal(totals, 'cbc:TaxInclusiveAmount'), expected),
  );
}
