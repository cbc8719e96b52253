import { sql } from 'drizzle-orm';
import type { Queryable } from '../../infrastructure/database/database.js';

export type AuditFinding = {
  companyId: string | null;
  problem:
    'balance_differs_from_sum' | 'affordable_invoice_uncharged' | 'fee_differs_from_invoice' | 'entry_unaccounted';
  /** The ID of the company, invoice or bank entry concerned. */
  subjectId: string;
};

/** Checks the invariants that no constraint enforces. One statement reads one snapshot, despite concurrent writes. */
export async function auditWallets(db: Queryable): Promise<AuditFinding[]> {
  const { rows } = await db.execute<AuditFinding>(sql`
    select c.id as "companyId", 'balance_differs_from_sum' as problem, c.id as "subjectId"
    from companies c
    where c.wallet_balance_cents <> (select coalesce(sum(amount_cents), 0) from wallet_transactions where company_id = c.id)
    union all
    select c.id, 'affordable_invoice_uncharged', i.id
    from invoices i join companies c on c.id = i.company_id
    where not i.fee_charged and c.wallet_balance_cents >= c.fee_cents
    union all
    select i.company_id, 'fee_differs_from_invoice', i.id
    from invoices i left join wallet_transactions t on t.invoice_id = i.id
    where i.document_type <> 'oversized' and i.fee_charged <> (t.id is not null)
    union all
    select t.company_id, 'entry_unaccounted', e.id
    from bank_entries e
      left join wallet_transactions t on t.bank_entry_id = e.id
      left join claims on claims.bank_entry_id = e.id
    where (t.id is null and claims.id is null) or t.amount_cents <> e.amount_cents`);
  return rows;
}
