import { expect, test } from '@playwright/test';
import { openTab, pressButton } from './support/companySteps';
import { addMember, createCompany, openAppAs, sendInvoice } from './support/factories';

test('a sole owner transfers one company, closes the other and deletes the account', async ({ page }) => {
  const continuedCompany = await createCompany();
  const { owner } = continuedCompany;
  const successor = await addMember(continuedCompany, 'operator');
  await sendInvoice(continuedCompany);
  const closedCompany = await createCompany({ owner, name: 'Ateliér Vŕba s.r.o.' });
  await openAppAs(page, owner);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await pressButton(page, `Hand over: ${continuedCompany.name}`);
  await page.getByRole('button', { name: successor.email }).click();
  await pressButton(page, 'Make owner');
  await pressButton(page, `Close company: ${closedCompany.name}`);
  await pressButton(page, 'Close company');
  await pressButton(page, 'Close for good');
  await expect(page.getByRole('button', { name: 'Export everything', exact: true })).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect(owner.callApi('GET', '/me')).rejects.toThrow('401');
  expect((await successor.callApi('GET', `/companies/${continuedCompany.id}/invoices`)).items).toHaveLength(1);
});
