import { expect, type Page, test } from '@playwright/test';
import { openTab } from './support/companySteps';
import { addMember, createCompany, openAppAs, type TestUser } from './support/factories';
import { getDateFromToday, getInvoiceRow, sendKnownInvoice, setPaymentStatus } from './support/invoiceSteps';
import { callConsole, waitForValue } from './support/mockServers';

async function createCompanyWithDueInvoice() {
  const company = await createCompany();
  await sendKnownInvoice(company, { number: 'DUE-1', dueDate: getDateFromToday(1) });
  return company;
}

/** Returns the push token that the app registers. */
async function openAppWithPushes(page: Page, user: TestUser): Promise<string> {
  const registration = page.waitForResponse('**/devices');
  await openAppAs(page, user);
  return (await registration).request().postDataJSON().pushToken;
}

async function listReminders(pushToken: string) {
  const pushes = await callConsole('GET', `/pushes?pushToken=${pushToken}`);
  return pushes.filter(({ payload }) => payload.type === 'reminder');
}

test('a reminder push opens the Unpaid list', async ({ page }) => {
  const company = await createCompanyWithDueInvoice();
  await setPaymentStatus(company.owner, await sendKnownInvoice(company, { number: 'PAID-1' }), 'paid');
  await openAppWithPushes(page, company.owner);
  await openTab(page, 'Settings');

  await callConsole('POST', '/reminders', { companyId: company.id });
  await page.getByTestId('push-banner').filter({ hasText: 'Payment due soon' }).click();

  await expect(page.getByRole('radio', { name: 'Unpaid' })).toBeChecked();
  await expect(getInvoiceRow(page, 'DUE-1')).toBeVisible();
  await expect(getInvoiceRow(page, 'PAID-1')).toBeHidden();
});

test('the reminder toggle stops the reminder for that user only', async ({ page }) => {
  const company = await createCompanyWithDueInvoice();
  const operator = await addMember(company, 'operator');
  const operatorToken = `token-${operator.id}`;
  await operator.callApi('PUT', '/devices', { pushToken: operatorToken, platform: 'android' });
  const ownerToken = await openAppWithPushes(page, company.owner);
  await openTab(page, 'Settings');

  await page.getByRole('switch', { name: 'Due date reminders' }).click();
  await waitForValue(async () => !(await company.owner.callApi('GET', '/me')).reminderNotificationsEnabled);
  await callConsole('POST', '/reminders', { companyId: company.id });

  await expect.poll(() => listReminders(operatorToken)).toHaveLength(1);
  expect(await listReminders(ownerToken)).toEqual([]);
});
