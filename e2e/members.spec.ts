import { expect, test } from '@playwright/test';
import { openTab, pressButton } from './support/companySteps';
import { addMember, createCompany, createEmailAddress, openAppAs } from './support/factories';

test('an owner makes a member an owner and then leaves', async ({ page }) => {
  const company = await createCompany();
  const member = await addMember(company, 'processor');
  await openAppAs(page, company.owner);

  await openTab(page, 'Members');
  await pressButton(page, `Manage ${member.email}`);
  await page.getByRole('radio', { name: /^Owner/ }).click();
  await pressButton(page, 'Change role');
  await pressButton(page, 'Make owner');
  await openTab(page, 'Settings');
  await pressButton(page, /^Leave company/);
  await pressButton(page, 'Leave');

  await expect(page.getByText('No companies yet')).toBeVisible();
  expect((await member.callApi('GET', `/companies/${company.id}/members`)).items).toMatchObject([
    { email: member.email, role: 'owner' },
  ]);
});

test('a removed member loses access', async ({ page }) => {
  const company = await createCompany();
  const member = await addMember(company, 'operator');
  await openAppAs(page, company.owner);

  await openTab(page, 'Members');
  await pressButton(page, `Manage ${member.email}`);
  await pressButton(page, 'Remove from company');
  await pressButton(page, 'Remove');

  await expect(page.getByText('Members · 1')).toBeVisible();
  await expect(member.callApi('GET', `/companies/${company.id}/invoices`)).rejects.toThrow('404');
});

test('an owner revokes an invite', async ({ page }) => {
  const company = await createCompany();
  const email = createEmailAddress('jana');
  await company.owner.callApi('POST', `/companies/${company.id}/invites`, { email, role: 'operator' });
  await openAppAs(page, company.owner);

  await openTab(page, 'Members');
  await pressButton(page, `Manage the invite for ${email}`);
  await pressButton(page, 'Revoke invite');
  await pressButton(page, 'Revoke');

  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
});
