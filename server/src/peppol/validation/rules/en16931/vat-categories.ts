// Where a document uses VAT categories. Each list is read once, however many categories ask about it.
import type { XmlElement } from '../../../xml/xml-element.js';
import { memoize } from '../../memoize.js';
import { selectInLines, selectPaths } from '../../rule-builders.js';
import { isSatisfied, type Selector, type Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { findAll, findText, getSingle } from '../../ubl-query.js';
import { normalizeSpace } from '../../values/text.js';
import { isAllowance, isCharge } from '../charge-indicator.js';
import { ITEM_TAX_CATEGORY, VAT_BREAKDOWN } from '../paths.js';
import { hasVatScheme } from '../tax-schemes.js';

export interface TaxCategory {
  readonly element: XmlElement;
  /** Trimmed; '' if absent. */
  readonly code: string;
  readonly isVat: boolean;
}

export type CategoryList = (document: UblDocument) => readonly TaxCategory[];

export function getCategoryCode(category: XmlElement): string {
  return normalizeSpace(findText(category, 'cbc:ID') ?? '');
}

/**
 * The only test that rejects a repeated code or scheme ID. The lists below tolerate one,
 * so that a single repeated element is not reported under the rules of all nine categories.
 */
export function requireVatCategoryCode(categoryPath: string): Test {
  return (element) =>
    findAll(element, categoryPath).filter(
      (category) => hasVatScheme(category) && getSingle(findAll(category, 'cbc:ID')),
    ).length > 0;
}

function createCategoryList(selectCategories: Selector): CategoryList {
  return memoize((document: UblDocument) =>
    selectCategories(document).map((element) => ({
      element,
      code: getCategoryCode(element),
      isVat: isSatisfied(() => hasVatScheme(element)),
    })),
  );
}

function filterCategoryList(
  listCategories: CategoryList,
  hasOwner: (owner: XmlElement | undefined) => boolean,
): CategoryList {
  return memoize((document: UblDocument) => listCategories(document).filter(({ element }) => hasOwner(element.parent)));
}

export const listTaxCategories = createCategoryList(selectPaths('cac:TaxCategory'));
export const listBreakdownCategories = createCategoryList(selectPaths(`/${VAT_BREAKDOWN}/cac:TaxCategory`));
/** Includes the items of sub-lines. */
export const listItemCategories = createCategoryList(selectPaths('cac:ClassifiedTaxCategory'));
export const listLineCategories = createCategoryList(selectInLines(ITEM_TAX_CATEGORY));
export const listAllowanceChargeCategories = createCategoryList(selectPaths('cac:AllowanceCharge/cac:TaxCategory'));
export const listAllowanceCategories = filterCategoryList(listAllowanceChargeCategories, isAllowance);
export const listChargeCategories = filterCategoryList(listAllowanceChargeCategories, isCharge);

export function filterByVatCode(categories: readonly TaxCategory[], code: string): XmlElement[] {
  return categories.filter((category) => category.isVat && category.code === code).map(({ element }) => element);
}

export function hasVatCode(categories: readonly TaxCategory[], code: string): boolean {
  return categories.some((category) => category.isVat && category.code === code);
}

/** Accepts `code` under any tax scheme. */
export function hasCode(categories: readonly TaxCategory[], code: string): boolean {
  return categories.some((category) => category.code === code);
}
