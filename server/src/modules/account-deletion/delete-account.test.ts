import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  addEmail,
  createDevice,
  createEmailAddress,
  createInvite,
  signInByEmail,
} from '../../../testing/account-factories.js';
import { addMember, createCompany, createUser } from '../../../testing/factories.js';
import { createInvoice } from '../../../testing/invoice-factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { companies } from '../companies/tables.js';
import { invoices } from '../invoices/tables.js';

const server = await startTestServer();

const deleteAccount = (user) => server.request(user, 'DELETE', '/me');
const markPaid = (user, invoice) =>
  server.request(user, 'PUT', `/invoices/${invoice.id}/paid`, { paymentStatus: 'paid' });

/** Searches every table, so that a table added later is covered too. */
async function listTablesContaining(values) {
  const { rows: tables } = await server.db.execute(
    sql`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const content = JSON.stringify((await server.db.execute(sql.raw(`select * from ${name}`))).rows);
    if (values.some((value) => content.includes(value))) tableNames.push(name);
  }
  return tableNames;
}

it.each(['pending_registration', 'active', 'suspended'])(
  'is refused to the only owner of a company that is %s',
  async (status) => {
    const company = await createCompany(server, { status });
    await addMember(server, company, 'operator');

    const response = await deleteAccount(company.owner);

    expect([response.statusCode, response.json().error.code]).toEqual([409, 'sole_owner']);
  },
);

it('is allowed after the company is closed', async () => {
  const company = await createCompany(server);

  await server.request(company.owner, 'DELETE', `/companies/${company.id}`);

  expect((await deleteAccount(company.owner)).statusCode).toBe(204);
});

it('ends the session at once', async () => {
  const user = await createUser(server);

  await deleteAccount(user);

  expect((await server.request(user, 'GET', '/me')).statusCode).toBe(401);
});

it('keeps the records of a company that has another owner', async () => {
  const company = await createCompany(server);
  const secondOwner = await addMember(server, company, 'owner');
  const invoice = await createInvoice(server, company);
  await markPaid(company.owner, invoice);

  await deleteAccount(company.owner);

  const response = await server.request(secondOwner, 'GET', `/invoices/${invoice.id}`);
  expect(response.json()).toMatchObject({ paymentStatus: 'paid', paidBy: null });
});

it('leaves no address, ID or push token of the user in any table', async () => {
  const company = await createCompany(server);
  const [user, secondEmail, unverifiedEmail] = [company.owner, createEmailAddress(), createEmailAddress()];
  const invoice = await createInvoice(server, company);
  const { pushToken } = await createDevice(server, user);
  await server.db.update(companies).set({ registrantId: user.id }).where(eq(companies.id, company.id));
  await addMember(server, company, 'owner');
  await addEmail(server, user, secondEmail);
  await server.request(user, 'POST', '/me/emails/start', { email: unverifiedEmail });
  await server.request(null, 'POST', '/auth/email/start', { email: user.email });
  await server.request(user, 'POST', `/invoices/${invoice.id}/payment-starts`);
  await markPaid(user, invoice);
  await createInvite(server, company);
  await createInvite(server, await createCompany(server), secondEmail);
  const personalValues = [user.id, user.email, secondEmail, unverifiedEmail, pushToken];
  expect(await listTablesContaining(personalValues)).toContain('public.invites');

  await deleteAccount(user);
  await server.runJobs();

  expect(await listTablesContaining(personalValues)).toEqual([]);
});

it('gives a later sign-in with the same address a new account', async () => {
  const user = await createUser(server);

  await deleteAccount(user);

  expect((await signInByEmail(server, user.email)).userId).toEqual(expect.not.stringContaining(user.id));
});

it('does not deadlock with a payment that the user is recording', async () => {
  const company = await createCompany(server);
  const user = await addMember(server, company, 'operator');
  await createInvoice(server, company);
  const isWaitingForLock = sql`datname = current_database() and wait_event_type = 'Lock'`;
  let deletion;

  await server.db.transaction(async (tx) => {
    await getCompanyForUpdate(tx, company.id);
    deletion = deleteAccount(user);
    await expect.poll(() => server.db.$count(sql`pg_stat_activity`, isWaitingForLock), { timeout: 15_000 }).toBe(1);
    await tx.update(invoices).set({ paymentStartedAt: new Date(), paymentStartedBy: user.id });
  });

  expect((await deletion).statusCode).toBe(204);
});
