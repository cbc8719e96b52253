import { expect, test } from '@playwright/test';
import { INVITE_CODE_PATTERN, openTab, pressButton } from '../support/companySteps';
import { createCompany, createEmailAddress, openAppAs } from '../support/factories';
import { waitForEmailCode, waitForEmailedText } from '../support/mockServers';

test('Acceptance check 9: Invite', async ({ page }) => {
  const company = await createCompany();
  const inviteeEmail = createEmailAddress('marek');
  await openAppAs(page, company.owner);

  await openTab(page, 'Members');
  await pressButton(page, 'Invite');
  await page.getByLabel('Email address').fill(inviteeEmail);
  await page.getByRole('radio', { name: /^Operator/ }).click();
  await pressButton(page, 'Send invite');
  const inviteCode = await waitForEmailedText(inviteeEmail, INVITE_CODE_PATTERN);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');

  await pressButton(page, 'Continue with email');
  await page.getByRole('textbox', { name: 'Email' }).fill(inviteeEmail);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill(await waitForEmailCode(inviteeEmail));
  await pressButton(page, 'Enter invite code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode.toLowerCase());
  await pressButton(page, 'Join company');

  await expect(page.getByRole('button', { name: company.peppolId })).toContainText('Operator');
});
