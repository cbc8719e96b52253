import type { XmlElement } from '../../../xml/xml-element.js';
import {
  requireAll,
  requireAny,
  requireAttribute,
  requireText,
  selectInLines,
  selectLines,
  selectPaths,
} from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import { countElements, findAll, hasAttribute, hasElement } from '../../ubl-query.js';
import { hasNonNegativeValue } from '../../values/double.js';
import { ITEM_CLASSIFICATION, ITEM_TAX_CATEGORY, QUANTITY_PATHS } from '../paths.js';
import { requireVatCategoryCode } from './vat-categories.js';

const GROSS_PRICE = 'cac:Price/cac:AllowanceCharge/cbc:BaseAmount';

const hasVatCategory = requireVatCategoryCode(ITEM_TAX_CATEGORY);

export const LINE_RULES: RuleGroup[] = [
  {
    context: selectLines,
    fatal: {
      'BR-21': requireText('cbc:ID'),
      'BR-22': requireAny(...QUANTITY_PATHS),
      'BR-23': (line) => QUANTITY_PATHS.some((path) => hasAttribute(line, path, 'unitCode')),
      'BR-24': requireAll('cbc:LineExtensionAmount'),
      'BR-25': requireText('cac:Item/cbc:Name'),
      'BR-26': requireAll('cac:Price/cbc:PriceAmount'),
      'BR-27': (line) => hasNonNegativeValue(line, 'cac:Price/cbc:PriceAmount'),
      'BR-28': (line) => !hasElement(line, GROSS_PRICE) || hasNonNegativeValue(line, GROSS_PRICE),
      'BR-CO-04': (line, document) =>
        hasVatCategory(line, document) && findAll(line, ITEM_TAX_CATEGORY).some(hasSingleScheme),
    },
  },
  { context: selectPaths('cac:AdditionalItemProperty'), fatal: { 'BR-54': requireAll('cbc:Name', 'cbc:Value') } },
  {
    context: selectInLines('cac:Item/cac:StandardItemIdentification/cbc:ID'),
    fatal: { 'BR-64': requireAttribute('schemeID') },
  },
  { context: selectInLines(ITEM_CLASSIFICATION), fatal: { 'BR-65': requireAttribute('listID') } },
];

/** The official rule raises an error on a repeated tax scheme. */
function hasSingleScheme(category: XmlElement): boolean {
  return countElements(category, 'cac:TaxScheme') <= 1;
}
