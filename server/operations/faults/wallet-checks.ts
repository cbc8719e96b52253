import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { companies } from '../../src/modules/companies/tables.js';
import { auditWallets } from '../../src/modules/wallet/audit.js';
import { claims, walletTransactions } from '../../src/modules/wallet/tables.js';
import { FEE_CENTS } from './plan.js';
import type { CheckResults } from './check-results.js';
import type { Run } from './run-plan.js';
import type { Traffic } from './traffic.js';

function getExpectedBalanceCents({ topUps, documents }: Traffic, companyId: string): number {
  const creditedCents = sumBy(topUps, (topUp) => (topUp.companyId === companyId ? topUp.amountCents : 0));
  const documentCount = documents.filter((document) => document.companyId === companyId).length;
  return creditedCents - FEE_CENTS * Math.min(documentCount, Math.floor(creditedCents / FEE_CENTS));
}

export async function checkWallets({ stack, traffic }: Run): Promise<CheckResults> {
  const { db } = stack.dependencies;
  const postings = await db.select().from(walletTransactions).where(eq(walletTransactions.type, 'topup'));

  return {
    'every credit is posted exactly once': traffic.topUps.flatMap(({ id, amountCents }) => {
      const amountsCents = postings.filter(({ topUpId }) => topUpId === id).map((posting) => posting.amountCents);
      const isPostedOnce = amountsCents.length === 1 && amountsCents[0] === amountCents;
      return isPostedOnce ? [] : [`top-up ${id} of ${amountCents} cents is posted as [${amountsCents.join(', ')}]`];
    }),
    'no credit became a claim': (await db.select().from(claims)).map(({ id, reason }) => `claim ${id}: ${reason}`),
    'every balance equals its credits less its fees': (await db.select().from(companies)).flatMap((company) => {
      const { id, walletBalanceCents } = company;
      const expectedCents = getExpectedBalanceCents(traffic, id);
      return walletBalanceCents === expectedCents ? [] : [`${id} has ${walletBalanceCents}, expected ${expectedCents}`];
    }),
    'the wallet audit is clean': (await auditWallets(db)).map(({ problem, subjectId }) => `${problem}: ${subjectId}`),
  };
}
