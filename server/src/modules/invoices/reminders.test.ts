import { expect, it } from 'vitest';
import { createDevice } from '../../../testing/account-factories.js';
import { addMember, createCompany } from '../../../testing/factories.js';
import { createInvoice } from '../../../testing/invoice-factories.js';
import { markInvoice } from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';
import { enqueueReminders } from './reminders.js';

const server = await startTestServer();

/** 08:00 in Bratislava. */
const MORNING = '2027-01-20T07:00:00Z';

async function createCompanyWithInvoice(invoiceValues = {}, companyValues = {}) {
  const company = await createCompany(server, companyValues);
  await createDevice(server, company.owner);
  return { company, invoice: await createInvoice(server, company, { dueDate: '2027-01-20', ...invoiceValues }) };
}

function listReminders(company) {
  return server.pushes.filter(({ payload }) => payload.companyId === company.id);
}

async function runRemindersAt(time, company) {
  server.clock.set(time);
  await server.runScheduledJob('enqueue_reminders');
  return listReminders(company);
}

it('sends one push for all invoices that are due, counting identical copies once', async () => {
  const { company } = await createCompanyWithInvoice({ number: '1', contentSha256: 'same' });
  await createInvoice(server, company, { number: '1', contentSha256: 'same', dueDate: '2027-01-20' });
  await createInvoice(server, company, { dueDate: '2027-01-21' });

  expect(await runRemindersAt(MORNING, company)).toMatchObject([
    { payload: { type: 'reminder', companyId: company.id, invoiceCount: 2 } },
  ]);
});

it.each([
  [1, { dueDate: '2027-01-20' }],
  [1, { dueDate: '2027-01-21' }],
  [1, { paymentDisabledReason: 'currency_not_eur' }],
  [0, { dueDate: '2027-01-19' }],
  [0, { dueDate: '2027-01-22' }],
  [0, { dueDate: null }],
  [0, { paymentDisabledReason: 'direct_debit' }],
  [0, { paymentDisabledReason: 'paid_by_card' }],
  [0, { paymentDisabledReason: 'credit_note' }],
  [0, { feeCharged: false }],
])('on 20 January sends %d reminders for %j', async (expectedCount, invoiceValues) => {
  const { company } = await createCompanyWithInvoice(invoiceValues);

  expect(await runRemindersAt(MORNING, company)).toHaveLength(expectedCount);
});

it('sends none for a paid invoice', async () => {
  const { company, invoice } = await createCompanyWithInvoice();
  await markInvoice(server, company.owner, invoice, 'paid');

  expect(await runRemindersAt(MORNING, company)).toEqual([]);
});

it('sends none to a suspended company', async () => {
  const { company } = await createCompanyWithInvoice({}, { status: 'suspended' });

  expect(await runRemindersAt(MORNING, company)).toEqual([]);
});

it.each([
  ['operator', 2],
  ['processor', 1],
])('with an owner and a member who is %s sends %d pushes', async (role, expectedCount) => {
  const { company } = await createCompanyWithInvoice();
  await createDevice(server, await addMember(server, company, role));

  expect(await runRemindersAt(MORNING, company)).toHaveLength(expectedCount);
});

it.each([
  ['the day before summer time', '2027-03-27', '06:45', '07:00'],
  ['the first day of summer time', '2027-03-28', '05:45', '06:00'],
  ['the first day of winter time', '2027-10-31', '06:45', '07:00'],
])('sends at 08:00 local time on %s', async (_name, date, utcTimeBefore, utcTime) => {
  const { company } = await createCompanyWithInvoice({ dueDate: date });

  expect(await runRemindersAt(`${date}T${utcTimeBefore}Z`, company)).toHaveLength(0);
  expect(await runRemindersAt(`${date}T${utcTime}Z`, company)).toHaveLength(1);
});

it('sends once when several processes run at the same time', async () => {
  const { company } = await createCompanyWithInvoice();
  server.clock.set(MORNING);

  await Promise.all(Array.from({ length: 4 }, () => enqueueReminders(server.db, server.clock)));
  await server.runJobs();

  expect(listReminders(company)).toHaveLength(1);
});

it('does not repeat the reminder later that day', async () => {
  const { company } = await createCompanyWithInvoice();
  await runRemindersAt(MORNING, company);

  expect(await runRemindersAt('2027-01-20T07:15:00Z', company)).toHaveLength(1);
});

it('reminds again on the due date', async () => {
  const { company } = await createCompanyWithInvoice({ dueDate: '2027-01-21' });
  await runRemindersAt(MORNING, company);

  expect(await runRemindersAt('2027-01-21T07:00:00Z', company)).toHaveLength(2);
});

it.each([
  ['10:30', 1],
  ['21:00', 0],
])('after an outage that ends at %s UTC sends %d reminders', async (utcTime, expectedCount) => {
  const { company } = await createCompanyWithInvoice();

  expect(await runRemindersAt(`2027-01-20T${utcTime}Z`, company)).toHaveLength(expectedCount);
});

it('sends none for an invoice that arrived after 08:00', async () => {
  const { company } = await createCompanyWithInvoice({ receivedAt: new Date('2027-01-20T08:10:00Z') });

  expect(await runRemindersAt('2027-01-20T08:15:00Z', company)).toEqual([]);
});
