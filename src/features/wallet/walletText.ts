import type { TFunction } from 'i18next';
import { formatInteger } from '../../shared/format/money';

/** The count that follows "Enough for", which Slovak puts in the accusative. */
export function formatCoverage(t: TFunction<'wallet'>, count: number): string {
  return t('balance.invoiceCount', { count, countText: formatInteger(count) });
}
