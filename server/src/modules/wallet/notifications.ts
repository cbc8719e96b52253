import type { Transaction } from '../../infrastructure/database/database.js';
import { isBalanceLow } from '../companies/company-rows.js';
import type { CompanyRow, Role } from '../companies/tables.js';
import { enqueuePush } from '../notifications/push.js';

const RECIPIENT_ROLES: Role[] = ['owner', 'operator'];

export function notifyOfCredit(
  tx: Transaction,
  companyId: string,
  topUpId: string,
  amountCents: number,
): Promise<void> {
  return enqueuePush(tx, {
    roles: RECIPIENT_ROLES,
    payload: { type: 'top_up_credited', companyId, topUpId, amountCents },
  });
}

/** Pushes only when the threshold is crossed, so further fees below it push nothing. */
export async function notifyIfBalanceBecameLow(tx: Transaction, before: CompanyRow, after: CompanyRow): Promise<void> {
  if (isBalanceLow(before) || !isBalanceLow(after) || after.status === 'closed') return;
  await enqueuePush(tx, { roles: RECIPIENT_ROLES, payload: { type: 'low_balance', companyId: after.id } });
}
