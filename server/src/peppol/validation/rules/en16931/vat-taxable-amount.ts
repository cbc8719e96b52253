// Rule 08 of each VAT category: the taxable amount is the sum of its lines and charges, less its allowances.
import type Big from 'big.js';
import type { XmlElement } from '../../../xml/xml-element.js';
import { memoize } from '../../memoize.js';
import type { Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { findAll, getSingle } from '../../ubl-query.js';
import { areEqual, getDecimal, ZERO } from '../../values/decimal.js';
import { convertToDecimal, getDouble } from '../../values/double.js';
import { isAllowance, isCharge } from '../charge-indicator.js';
import { ITEM_TAX_CATEGORY, LINE_PATHS } from '../paths.js';
import { getCategoryCode } from './vat-categories.js';

/** A line, a charge or an allowance. */
interface Contribution {
  /** Negated for an allowance. */
  readonly amount: Big;
  readonly categories: readonly XmlElement[];
}

/** For the categories without a rate: the sum must match exactly. */
export function requireExactTaxableAmount(code: string): Test {
  const getSums = memoize((document: UblDocument) =>
    LINE_PATHS.filter((linePath) => document.hasElement(linePath)).map((linePath) =>
      [...findLines(document, linePath, code), ...findAllowanceCharges(document, code)].reduce(
        (sum, { amount }) => sum.plus(amount),
        ZERO,
      ),
    ),
  );
  return (category, document) =>
    getSums(document).some((sum) => areEqual(getDecimal(category.parent, 'cbc:TaxableAmount'), sum));
}

/** For IGIC and IPSI: the sum at the breakdown's rate, which is 0 if nothing uses that rate. */
export function requireTaxableAmountPerRate(code: string): Test {
  const getSums = createSumsByRate(code);
  return createRateTest((rate, document) =>
    LINE_PATHS.filter((linePath) => document.hasElement(linePath)).map(
      (linePath) => getSums(document).get(linePath)?.get(rate) ?? ZERO,
    ),
  );
}

/**
 * For the standard rate: a line, an allowance or a charge must use the breakdown's rate.
 * Like the official rule, it tries the sum over each kind of line, even the kind that the document lacks.
 */
export function requireTaxableAmountPerUsedRate(code: string): Test {
  const getSums = createSumsByRate(code);
  return createRateTest((rate, document) =>
    LINE_PATHS.flatMap((linePath) => getSums(document).get(linePath)?.get(rate) ?? []),
  );
}

function createRateTest(getCandidateSums: (rate: string, document: UblDocument) => Big[]): Test {
  return (category, document) => {
    const rate = getDecimal(category, 'cbc:Percent');
    if (!rate) return true;
    const taxableElement = getSingle(findAll(category.parent, 'cbc:TaxableAmount'));
    if (!taxableElement) return false;
    // The official bounds are computed in floating point, which decides a difference of exactly 1.00.
    const taxableAmount = getDouble(taxableElement);
    const lowerBound = convertToDecimal(taxableAmount - 1);
    const upperBound = convertToDecimal(taxableAmount + 1);
    return getCandidateSums(rate.toString(), document).some((sum) => sum.gt(lowerBound) && sum.lt(upperBound));
  };
}

/** Returns sums keyed by line path, then by rate, so that many breakdowns share one pass over the lines. */
function createSumsByRate(code: string): (document: UblDocument) => Map<string, Map<string, Big>> {
  return memoize((document: UblDocument) => {
    const allowanceCharges = findAllowanceCharges(document, code);
    return new Map(
      LINE_PATHS.map((linePath) => [
        linePath,
        sumByRate([...findLines(document, linePath, code), ...allowanceCharges]),
      ]),
    );
  });
}

function sumByRate(contributions: readonly Contribution[]): Map<string, Big> {
  const sums = new Map<string, Big>();
  for (const { amount, categories } of contributions) {
    const rates = new Set(categories.flatMap((category) => getDecimal(category, 'cbc:Percent')?.toString() ?? []));
    for (const rate of rates) sums.set(rate, amount.plus(sums.get(rate) ?? ZERO));
  }
  return sums;
}

function findLines(document: UblDocument, linePath: string, code: string): Contribution[] {
  return document.findAll(`/${linePath}`).flatMap((line) => {
    const categories = findAll(line, ITEM_TAX_CATEGORY);
    return includesCode(categories, code)
      ? { amount: getDecimal(line, 'cbc:LineExtensionAmount') ?? ZERO, categories }
      : [];
  });
}

/** An allowance or charge below the document level contributes no amount, but it does use its rate. */
function findAllowanceCharges(document: UblDocument, code: string): Contribution[] {
  return document.findAll('cac:AllowanceCharge').flatMap((allowanceCharge) => {
    const categories = findAll(allowanceCharge, 'cac:TaxCategory');
    if (!includesCode(categories, code)) return [];
    return { amount: allowanceCharge.parent === document.root ? getSignedAmount(allowanceCharge) : ZERO, categories };
  });
}

function getSignedAmount(allowanceCharge: XmlElement): Big {
  const sign = Number(isCharge(allowanceCharge)) - Number(isAllowance(allowanceCharge));
  return (getDecimal(allowanceCharge, 'cbc:Amount') ?? ZERO).times(sign);
}

function includesCode(categories: readonly XmlElement[], code: string): boolean {
  return categories.some((category) => getCategoryCode(category) === code);
}
