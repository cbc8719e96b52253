import { expect } from '@playwright/test';
import { createCompany, createEmailAddress, createUser, openApp, openAppAs } from '../support/factories';
import { waitForEmailCode } from '../support/mockServers';
import { failApiCalls, stallApiCalls, test } from '../support/screens';

test('Sign-in by email', async ({ page, t, capture }) => {
  const email = createEmailAddress();
  const emailField = page.getByRole('textbox', { name: t('auth:email.label') });
  const codeField = page.getByLabel(t('auth:code.label'));
  await openApp(page);
  await expect(page.getByText(t('auth:subline'))).toBeVisible();
  await capture('sign-in', { isFilled: true });

  await page.getByRole('button', { name: t('auth:continueWithEmail') }).click();
  await emailField.fill('zuzana@lipka');
  await emailField.press('Enter');
  await capture('sign-in-email-error');
  await emailField.fill(email);
  await capture('sign-in-email', { isFilled: true });

  await emailField.press('Enter');
  await codeField.fill('481');
  await capture('sign-in-code', { isFilled: true });

  const wrongCode = (await waitForEmailCode(email)) === '000000' ? '111111' : '000000';
  for (let attempt = 0; attempt < 5; attempt++) {
    await codeField.fill(wrongCode);
    await expect(codeField).toHaveValue('');
    if (attempt === 0) await capture('sign-in-code-error');
  }
  await capture('sign-in-code-locked');
});

test('Sign-in without a network', async ({ page, context, t, capture }) => {
  await openApp(page);
  await expect(page.getByText(t('auth:subline'))).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: t('auth:continueWithApple') }).click();
  await expect(page.getByText(t('common:errors.network'))).toBeVisible();
  await capture('sign-in-offline');
});

test('Add an email', async ({ page, context, t, capture }) => {
  const owner = await createUser(createEmailAddress().replace(/@.*/, '@privaterelay.appleid.com'));
  await createCompany({ owner });
  await openAppAs(page, owner);
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
  await page.getByText(t('settings:addEmail')).click();
  await capture('add-email', { isFilled: true });
  await page.getByRole('textbox', { name: t('auth:email.label') }).fill(createEmailAddress());
  await page.getByRole('button', { name: t('auth:email.submit') }).click();
  await expect(page.getByLabel(t('auth:code.label'))).toBeAttached();
  await capture('add-email-code', { isFilled: true });

  await context.setOffline(true);
  await page.getByLabel(t('auth:code.label')).fill('481516');
  await expect(page.getByText(t('common:errors.network'))).toBeVisible();
  await capture('add-email-code-offline');
});

test('Launch', async ({ page, t, capture }) => {
  await stallApiCalls(page, /^\/me$/);
  await openAppAs(page, await createUser());
  await expect(page.getByLabel(t('common:loading')).first()).toBeVisible();
  await capture('launch-loading');

  await failApiCalls(page, /^\/me$/);
  await page.reload();
  await expect(page.getByRole('button', { name: t('app:signOut') })).toBeVisible();
  await capture('launch-error');
});

test('Notification prompt', async ({ page, t, capture }) => {
  await page.addInitScript(() => {
    localStorage.setItem('devSettings', JSON.stringify({ state: { pushPermission: 'undetermined' }, version: 0 }));
  });
  await openAppAs(page, (await createCompany()).owner);
  await expect(page.getByText(t('app:push.promptTitle'))).toBeVisible();
  await capture('notification-prompt', { isFilled: true });
});
