import type { XmlElement } from '../../../xml/xml-element.js';
import { requireAny, selectInLines, selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import { hasElement, isAggregate } from '../../ubl-query.js';
import { getEpochMsAt } from '../../values/date.js';

export const PERIOD_RULES: RuleGroup[] = [
  {
    context: selectPaths('cac:InvoicePeriod'),
    where: ({ parent }) => !isAggregate(parent, 'InvoiceLine') && !isAggregate(parent, 'CreditNoteLine'),
    fatal: { 'BR-29': isChronological, 'BR-CO-19': requireAny('cbc:StartDate', 'cbc:EndDate', 'cbc:DescriptionCode') },
  },
  {
    context: selectInLines('cac:InvoicePeriod'),
    fatal: { 'BR-30': isChronological, 'BR-CO-20': requireAny('cbc:StartDate', 'cbc:EndDate') },
  },
];

function isChronological(period: XmlElement): boolean {
  if (!hasElement(period, 'cbc:StartDate') || !hasElement(period, 'cbc:EndDate')) return true;
  return getEpochMsAt(period, 'cbc:StartDate') <= getEpochMsAt(period, 'cbc:EndDate');
}
