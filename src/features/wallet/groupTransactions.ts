import type { Schemas } from '../../shared/api/schemas';
import { getLocalDate } from '../../shared/format/dates';

export type TransactionListItem = Schemas['WalletTransaction'] & { isFirstOfDay: boolean; isLastOfDay: boolean };

/** Marks where each Bratislava day starts and ends, so that the rows of a flat list draw one card per day. */
export function groupTransactions(transactions: Schemas['WalletTransaction'][]): TransactionListItem[] {
  const dates = transactions.map(({ createdAt }) => getLocalDate(createdAt));
  return transactions.map((transaction, index) => ({
    ...transaction,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}
