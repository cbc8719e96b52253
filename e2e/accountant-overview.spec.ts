import { expect, test } from '@playwright/test';
import { createPendingCompany, openTab, pressButton } from './support/companySteps';
import { addMember, createCompany, openAppAs, sendInvoice } from './support/factories';

test('the picker shows the counts of each company and finds one among eight', async ({ page }) => {
  const client = await createCompany({ name: 'Pražiareň Zrnko s.r.o.', balanceCents: 20 });
  await sendInvoice(client, { dueDate: '2099-01-31' });
  await sendInvoice(client, { dueDate: '2026-01-31' });
  await sendInvoice(client);
  const accountant = await addMember(client, 'processor');
  for (let number = 2; number <= 8; number++) await createPendingCompany(accountant, { name: `Firma ${number}` });
  await openAppAs(page, accountant);

  await pressButton(page, /switch company/);
  await page.getByLabel('Search name, IČO or DIČ').fill('praziaren');

  const cards = page.getByRole('dialog').getByRole('button', { name: '0245:' });
  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText(/2 unpaid.*1 overdue.*1 needs a top-up/);
});

test('notifications are turned off for one company, and reminders separately', async ({ page }) => {
  const { owner } = await createCompany();
  const mutedCompany = await createCompany({ owner, name: 'Stolárstvo Buk s.r.o.' });
  await openAppAs(page, owner);
  await openTab(page, 'Settings');

  await page.getByRole('switch', { name: 'Due date reminders' }).click();
  await pressButton(page, /^Notifications by company/);
  await page.getByRole('switch', { name: mutedCompany.name }).click();

  await expect(page.getByText('On for 1 of 2')).toBeVisible();
  expect(await owner.callApi('GET', `/companies/${mutedCompany.id}`)).toMatchObject({ notificationsEnabled: false });
  expect(await owner.callApi('GET', '/me')).toMatchObject({
    invoiceNotificationsEnabled: true,
    reminderNotificationsEnabled: false,
  });
});
