import { and, desc, eq, inArray, sum } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { getSingleRow, type Queryable } from '../../infrastructure/database/database.js';
import { createPage, type Page, type PageQuery } from '../../infrastructure/http/pagination.js';
import { encodePayBySquare } from '../../peppol/payments/pay-by-square.js';
import { isOlderThanCursor } from './cursor-condition.js';
import type { TopUp, TopUpSummary } from './schemas.js';
import { claims, topUps, walletTransactions, type TopUpRow } from './tables.js';

const PAYMENT_NOTE = 'Dobitie Prijato';

export async function getCreditedCentsByTopUp(db: Queryable, topUpIds: string[]): Promise<Map<string | null, number>> {
  const rows = await db
    .select({ topUpId: walletTransactions.topUpId, creditedCents: sum(walletTransactions.amountCents).mapWith(Number) })
    .from(walletTransactions)
    .where(inArray(walletTransactions.topUpId, topUpIds))
    .groupBy(walletTransactions.topUpId);
  return new Map(rows.map(({ topUpId, creditedCents }) => [topUpId, creditedCents]));
}

async function summarizeTopUps(db: Queryable, rows: TopUpRow[]): Promise<TopUpSummary[]> {
  const topUpIds = rows.map(({ id }) => id);
  const [creditedCentsByTopUp, claimRows] = await Promise.all([
    getCreditedCentsByTopUp(db, topUpIds),
    db.select().from(claims).where(inArray(claims.topUpId, topUpIds)).orderBy(desc(claims.createdAt)),
  ]);
  return rows.map((row) => ({
    ...row,
    creditedCents: creditedCentsByTopUp.get(row.id) ?? 0,
    claim: claimRows.find(({ topUpId }) => topUpId === row.id) ?? null,
  }));
}

export async function describeTopUp({ db, config }: Dependencies, row: TopUpRow): Promise<TopUp> {
  const { amountCents, variableSymbol } = row;
  const payee = { iban: config.BANK_IBAN, payeeName: config.BANK_ACCOUNT_HOLDER };
  const payBySquare = encodePayBySquare({ ...payee, amountCents, variableSymbol, note: PAYMENT_NOTE });
  return { ...getSingleRow(await summarizeTopUps(db, [row])), ...payee, payBySquare };
}

/** Newest first. */
export async function listTopUps(
  db: Queryable,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TopUpSummary>> {
  const { id, createdAt } = topUps;
  const rows = await db
    .select()
    .from(topUps)
    .where(and(eq(topUps.companyId, companyId), isOlderThanCursor(topUps, cursor)))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);

  const { items, nextCursor } = createPage(rows, limit, (row) => ({ timestamp: row.createdAt, id: row.id }));
  return { items: await summarizeTopUps(db, items), nextCursor };
}
