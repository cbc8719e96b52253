import { expect, type Page, test } from '@playwright/test';
import { createCompany, createEmailAddress, createUser, openApp } from './support/factories';
import { waitForEmailCode } from './support/mockServers';
import { enterCode, requestEmailCode, signInWithEmail } from './support/signInSteps';

async function signInWithProvider(page: Page, provider: 'Apple' | 'Google', email: string) {
  await openApp(page);
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  await page.getByRole('textbox', { name: 'Account email' }).fill(email);
  await page.getByRole('button', { name: 'Use this account' }).click();
}

test('signs in a new user with Apple', async ({ page }) => {
  await signInWithProvider(page, 'Apple', createEmailAddress().replace(/@.*/, '@privaterelay.appleid.com'));

  await expect(page.getByText('No companies yet')).toBeVisible();
});

test('signs in with Google to the account of the same Gmail address', async ({ page }) => {
  const owner = await createUser(createEmailAddress().replace(/@.*/, '@gmail.com'));
  const company = await createCompany({ owner });

  await signInWithProvider(page, 'Google', owner.email);

  await expect(page.getByRole('button', { name: `${company.name}, switch company` })).toBeVisible();
});

test('asks for an emailed code when Google is not authoritative for the address', async ({ page }) => {
  const email = createEmailAddress();
  await signInWithProvider(page, 'Google', email);

  await enterCode(page, await waitForEmailCode(email));

  await expect(page.getByText('No companies yet')).toBeVisible();
});

test('counts down after five wrong codes', async ({ page }) => {
  const email = createEmailAddress();
  await requestEmailCode(page, email);
  const wrongCode = (await waitForEmailCode(email)) === '000000' ? '111111' : '000000';

  for (let attempt = 0; attempt < 5; attempt++) {
    await enterCode(page, wrongCode);
    await expect(page.getByLabel('6-digit code')).toHaveValue('');
  }

  await expect(page.getByText(/You can try again in 14:\d\d/)).toBeVisible();
});

test('accepts the code after the user goes back and submits the same address', async ({ page }) => {
  const email = createEmailAddress();
  await requestEmailCode(page, email);
  await expect(page.getByLabel('6-digit code')).toBeEditable();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeEditable();
  await enterCode(page, await waitForEmailCode(email));

  await expect(page.getByText('No companies yet')).toBeVisible();
});

test('stays signed in after two restarts', async ({ page }) => {
  await signInWithEmail(page, createEmailAddress());
  await expect(page.getByText('No companies yet')).toBeVisible();

  for (let restart = 0; restart < 2; restart++) {
    const companiesResponse = page.waitForResponse('**/companies', { timeout: 0 });
    await page.reload();
    expect((await companiesResponse).status()).toBe(200);
  }

  await expect(page.getByText('No companies yet')).toBeVisible();
});
