import { expect, type Page, test } from '@playwright/test';
import { addMember, createCompany, openAppAs, type TestUser } from './support/factories';
import { sendKnownInvoice } from './support/invoiceSteps';
import { sendBankCredit } from './support/mockServers';

async function openAppWithPushes(page: Page, user: TestUser) {
  // The wait spans the loading of the app, so only the test's own timeout limits it.
  const registration = page.waitForResponse('**/devices', { timeout: 0 });
  await openAppAs(page, user);
  await registration;
}

test('a push for another company switches to it and opens the invoice', async ({ page }) => {
  const bakery = await createCompany({ name: 'Pekáreň Klások s.r.o.' });
  await createCompany({ owner: bakery.owner });
  await openAppWithPushes(page, bakery.owner);

  await sendKnownInvoice(bakery, { number: 'FA-2027-0031' });
  await page.getByTestId('push-banner').filter({ hasText: 'Pražiareň Zrnko' }).click();

  await expect(page.getByText('Switched to Pekáreň Klások s.r.o.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'FA-2027-0031' })).toBeVisible();
});

test('a push for a credited top-up opens the Wallet', async ({ page }) => {
  const company = await createCompany();
  await openAppWithPushes(page, company.owner);
  const topUp = await company.owner.callApi('POST', '/topups', { companyId: company.id, amountCents: 2000 });

  await sendBankCredit({ variableSymbol: topUp.variableSymbol, amountCents: 2000 });
  await page.getByTestId('push-banner').filter({ hasText: '20' }).click();

  await expect(page.getByRole('tab', { name: 'Wallet', selected: true })).toBeVisible();
});

test('a push that a removed member taps explains the lost access', async ({ page }) => {
  const company = await createCompany();
  const member = await addMember(company, 'operator');
  await openAppWithPushes(page, member);
  await sendKnownInvoice(company);
  await expect(page.getByTestId('push-banner')).toBeVisible();

  await company.owner.callApi('DELETE', `/companies/${company.id}/members/${member.id}`);
  await page.getByTestId('push-banner').click();

  await expect(page.getByText(/no longer/)).toBeVisible();
  await expect(page.getByText('No companies yet')).toBeVisible();
});
