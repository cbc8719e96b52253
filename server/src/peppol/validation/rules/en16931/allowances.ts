import { requireAll, requireAny, selectInLines, selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import { isAllowance, isCharge } from '../charge-indicator.js';
import { requireVatCategoryCode } from './vat-categories.js';

const selectOnDocument = selectPaths('/cac:AllowanceCharge');
const selectOnLines = selectInLines('cac:AllowanceCharge');

const hasAmount = requireAll('cbc:Amount');
const hasCategory = requireVatCategoryCode('cac:TaxCategory');
const hasReason = requireAny('cbc:AllowanceChargeReason', 'cbc:AllowanceChargeReasonCode');

// BR-CO-05 to BR-CO-08 ask that a reason text and its code mean the same. Their official test is the constant true.
export const ALLOWANCE_RULES: RuleGroup[] = [
  {
    context: selectOnDocument,
    where: isAllowance,
    fatal: { 'BR-31': hasAmount, 'BR-32': hasCategory, 'BR-33': hasReason, 'BR-CO-21': hasReason },
  },
  {
    context: selectOnDocument,
    where: isCharge,
    fatal: { 'BR-36': hasAmount, 'BR-37': hasCategory, 'BR-38': hasReason, 'BR-CO-22': hasReason },
  },
  {
    context: selectOnLines,
    where: isAllowance,
    fatal: { 'BR-41': hasAmount, 'BR-42': hasReason, 'BR-CO-23': hasReason },
  },
  { context: selectOnLines, where: isCharge, fatal: { 'BR-43': hasAmount, 'BR-44': hasReason, 'BR-CO-24': hasReason } },
];
