import { expect, test } from '@playwright/test';
import { pressButton } from '../support/companySteps';
import { createCompany } from '../support/factories';
import { getBalance, listTopUps, openWallet, payDisplayedTopUp } from '../support/walletSteps';

test('Acceptance check 10: Top-up credit', async ({ page }) => {
  const company = await createCompany({ balanceCents: 150 });
  await openWallet(page, company.owner);
  await pressButton(page, 'Top up');
  await page.getByRole('textbox', { name: 'Amount' }).fill(' 20,00 ');
  await pressButton(page, 'Continue to payment');

  await payDisplayedTopUp(page, 2000);

  await expect(page.getByRole('heading', { name: 'Credited' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getBalance(page, '21,50 €')).toBeVisible();
  expect(await listTopUps(company)).toMatchObject([{ status: 'credited', amountCents: 2000 }]);
});
