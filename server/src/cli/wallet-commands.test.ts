import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { buildCamtEntry, buildCamtMessage } from '../../dev/mock-bank.js';
import { createCompany } from '../../testing/factories.js';
import { createInvoice } from '../../testing/invoice-factories.js';
import { startTestServer } from '../../testing/test-server.js';
import { createTopUp, fundWallet, getWalletBalanceCents, postBankCredit } from '../../testing/wallet-factories.js';
import { companies } from '../modules/companies/tables.js';
import { administratorActions } from './tables.js';

const server = await startTestServer();
const REASON = ['--reason', 'ticket 42'];
let company;

beforeEach(async () => {
  await server.db.delete(administratorActions);
  company = await createCompany(server, { feeCents: 10 });
});

async function listClaims(values) {
  const claims = await server.runCommand('list-claims');
  return claims.filter((claim) => Object.entries(values).every(([name, value]) => claim[name] === value));
}

it('records an action with its arguments and reason', async () => {
  await server.runCommand('adjust', company.id, '500', ...REASON);

  expect(await server.db.select().from(administratorActions)).toMatchObject([
    { command: 'adjust', parameters: { arguments: [company.id, '500'] }, reason: 'ticket 42' },
  ]);
});

it('refuses an action without a reason', async () => {
  await expect(server.runCommand('adjust', company.id, '500')).rejects.toThrow('--reason');
});

it('refuses an amount that is not in cents', async () => {
  await expect(server.runCommand('adjust', company.id, '5,00', ...REASON)).rejects.toThrow('whole number of cents');
});

it.each([
  ['adjust', '-300'],
  ['refund', '300'],
])('%s %s deducts 300 cents', async (command, cents) => {
  await fundWallet(server, company, 1000);

  expect(await server.runCommand(command, company.id, cents, ...REASON)).toMatchObject([{ balanceCents: 700 }]);
});

it('refuses a refund above the balance', async () => {
  await fundWallet(server, company, 1000);

  await expect(server.runCommand('refund', company.id, '1001', ...REASON)).rejects.toThrow(
    'exceeds the balance of 1000',
  );
});

it("resolves a closed company's refund claim when the balance is paid back", async () => {
  await fundWallet(server, company, 1000);
  await server.request(company.owner, 'DELETE', `/companies/${company.id}`);
  expect(await listClaims({ companyId: company.id })).toMatchObject([{ reason: 'closing_refund', amountCents: 1000 }]);

  await server.runCommand('refund', company.id, '1000', ...REASON);

  expect(await listClaims({ companyId: company.id })).toEqual([]);
});

it('charges uncharged invoices when a lower fee makes them affordable', async () => {
  await fundWallet(server, company, 7);
  await createInvoice(server, company, { feeCharged: false });

  expect(await server.runCommand('set-fee', company.id, '5', ...REASON)).toMatchObject([
    { balanceCents: 2, unchargedCount: 0 },
  ]);
});

it("credits a payment with a mistyped symbol to the user's top-up", async () => {
  const topUp = await createTopUp(server, company, 2000);
  await postBankCredit(server, { variableSymbol: '77', amountCents: 2000 });
  const [claim] = await listClaims({ variableSymbol: '77' });

  await server.runCommand('resolve-claim', claim.id, '--company', company.id, '--top-up', topUp.id, ...REASON);

  const response = await server.request(company.owner, 'GET', `/topups/${topUp.id}`);
  expect(response.json()).toMatchObject({ status: 'credited', creditedCents: 2000 });
});

it('refuses to credit a closed claim', async () => {
  await postBankCredit(server, { variableSymbol: '88', amountCents: 2000 });
  const [claim] = await listClaims({ variableSymbol: '88' });
  await server.runCommand('resolve-claim', claim.id, '--close', ...REASON);

  await expect(server.runCommand('resolve-claim', claim.id, '--company', company.id, ...REASON)).rejects.toThrow(
    'no open claim',
  );
});

async function importStatementFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'prijato-statement-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'statement.xml'), content);
  return server.runCommand('import-statement', join(directory, 'statement.xml'), ...REASON);
}

it('imports a statement file', async () => {
  await importStatementFile(buildCamtMessage([buildCamtEntry(await createTopUp(server, company, 2000))]));

  expect(await getWalletBalanceCents(server, company)).toBe(2000);
});

it('records an import that fails, since its payments commit one by one', async () => {
  await expect(importStatementFile('<Document')).rejects.toThrow();

  expect(await server.db.select().from(administratorActions)).toMatchObject([{ command: 'import-statement' }]);
});

it('fails the audit when a balance differs from its transactions', async () => {
  expect(await server.runCommand('audit-wallets')).toEqual([{ findingCount: 0 }]);

  await server.db.update(companies).set({ walletBalanceCents: 1 }).where(eq(companies.id, company.id));

  await expect(server.runCommand('audit-wallets')).rejects.toThrow('findingCount 1');
});
