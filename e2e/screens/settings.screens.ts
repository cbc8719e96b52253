import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/companySteps';
import { addMember, createCompany, createUser, openAppAs } from '../support/factories';
import { test } from '../support/screens';

test('settings', async ({ page, t, capture }) => {
  const { owner } = await createCompany({ name: 'Stolárstvo Buk s.r.o.' });
  await createCompany({ owner });
  await openAppAs(page, owner);

  await openTab(page, t('common:tabs.settings'));
  await capture('settings', { isFilled: true });
  await page.getByRole('button', { name: t('settings:notifications.byCompany') }).click();
  await capture('settings-company-notifications', { isFilled: true });
  await pressButton(page, t('common:actions.close'));
  await page.getByRole('button', { name: t('settings:language.title') }).click();
  await capture('settings-language');
  await pressButton(page, t('common:actions.close'));

  await page.getByText(/^Prijato \d/).scrollIntoViewIfNeeded();
  await capture('settings-account', { isFilled: true });
  await pressButton(page, t('settings:signOut.action'));
  await capture('settings-sign-out-dialog');
  await pressButton(page, t('common:actions.cancel'));
  await pressButton(page, t('settings:privacy.title'));
  await capture('privacy', { isFilled: true });
});

test('settings with a refused permission', async ({ page, t, capture }) => {
  await page.addInitScript(() =>
    localStorage.setItem('devSettings', JSON.stringify({ state: { pushPermission: 'denied' }, version: 0 })),
  );
  await openAppAs(page, await addMember(await createCompany(), 'operator'));

  await openTab(page, t('common:tabs.settings'));
  await expect(page.getByText(t('settings:notifications.deniedTitle'))).toBeVisible();
  await capture('settings-permission-refused');
  await page.getByRole('button', { name: t('settings:leave.action') }).click();
  await capture('settings-leave-dialog');
});

test('settings without a company', async ({ page, t, capture }) => {
  await openAppAs(page, await createUser());

  await pressButton(page, t('common:tabs.settings'));
  await capture('settings-without-company');
});

test('account deletion', async ({ page, t, capture }) => {
  const company = await createCompany();
  const successor = await addMember(company, 'operator');
  await openAppAs(page, company.owner);
  await openTab(page, t('common:tabs.settings'));

  await pressButton(page, t('settings:deletion.title'));
  await capture('account-deletion-blocked', { isFilled: true });
  await page.getByRole('button', { name: t('settings:deletion.transferOwnership') }).click();
  await expect(page.getByText(successor.email)).toBeVisible();
  await capture('account-deletion-ownership-transfer');
  await page.getByText(successor.email).click();
  await capture('promotion-dialog');
  await pressButton(page, t('common:promotion.confirm'));
  await expect(page.getByText(t('settings:deletion.exportTitle'))).toBeVisible();
  await capture('account-deletion', { isFilled: true });
  await pressButton(page, t('settings:deletion.action'));
  await capture('account-deletion-dialog');
});
