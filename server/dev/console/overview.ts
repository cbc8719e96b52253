import { desc, ne } from 'drizzle-orm';
import { companies } from '../../src/modules/companies/tables.js';
import { topUps } from '../../src/modules/wallet/tables.js';
import { LOGINS } from '../demo/scenario.js';
import type { DevStack } from '../dev-stack.js';

const MAX_ROW_COUNT = 30;

/** Everything that the console page shows. Mail, pushes and top-ups are newest first. */
export async function getOverview({ dependencies: { db }, emails, pushes }: DevStack): Promise<object> {
  const { id, name, peppolId, walletBalanceCents: balanceCents } = companies;
  return {
    logins: Object.values(LOGINS),
    companies: await db
      .select({ id, name, peppolId, balanceCents })
      .from(companies)
      .where(ne(companies.status, 'closed'))
      .orderBy(companies.createdAt),
    topUps: await db.select().from(topUps).orderBy(desc(topUps.createdAt)).limit(MAX_ROW_COUNT),
    emails: emails
      .slice(-MAX_ROW_COUNT)
      .toReversed()
      .map(({ to, subject, text }) => ({ to, subject, text })),
    pushes: pushes.slice(-MAX_ROW_COUNT).toReversed(),
  };
}
