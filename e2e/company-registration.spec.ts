import { expect, test, type Page } from '@playwright/test';
import { createPendingCompany, openTab, pressButton } from './support/companySteps';
import { createDic, createEmailAddress, createUser, openAppAs } from './support/factories';
import { callConsole, waitForEmailCode } from './support/mockServers';

async function openRegistration(page: Page) {
  await pressButton(page, /Penzión Jarabina/);
  await openTab(page, 'Settings');
  await pressButton(page, /^Registration/);
}

test('an owner proves ownership with the code sent to the official address', async ({ page }) => {
  const owner = await createUser();
  const officialEmail = createEmailAddress('konatel');
  const { dic, name } = await createPendingCompany(owner);
  await openAppAs(page, owner);
  await openRegistration(page);

  await callConsole('POST', '/participants', { dic, legalName: name, companyEmail: officialEmail });
  await pressButton(page, 'I have selected Prijato');
  await pressButton(page, 'Send the code');
  await page.getByLabel('Confirmation code').fill(await waitForEmailCode(officialEmail));

  await expect(page.getByText('Ready to receive invoices')).toBeVisible();
  await pressButton(page, 'Open Inbox');
  await expect(page.getByText('No invoices yet.')).toBeVisible();
});

test('an owner corrects the DIČ of a pending company', async ({ page }) => {
  const owner = await createUser();
  const { id } = await createPendingCompany(owner);
  const correctedDic = createDic();
  await openAppAs(page, owner);
  await openRegistration(page);

  await pressButton(page, 'Correct company details');
  await page.getByRole('textbox', { name: 'DIČ' }).fill(correctedDic);
  await pressButton(page, 'Save company');

  await expect(page.getByRole('heading', { name: 'Three steps to your first invoice' })).toBeVisible();
  expect(await owner.callApi('GET', `/companies/${id}`)).toMatchObject({ peppolId: `0245:${correctedDic}` });
});

test('the top-up step opens the top-up of a company that was not selected', async ({ page }) => {
  await openAppAs(page, await createUser());
  await pressButton(page, 'Add company');
  await page.getByLabel('Company name').fill('Ateliér Vŕba s.r.o.');
  await page.getByLabel('IČO').fill('31333532');
  await page.getByLabel('DIČ').fill(createDic());
  await pressButton(page, 'Save company');

  await pressButton(page, 'Top up');

  await expect(page.getByRole('heading', { name: 'Top up wallet' })).toBeVisible();
});
