import { expect, test } from '@playwright/test';
import { pressButton } from '../support/companySteps';
import { createCompany } from '../support/factories';
import { createTopUp, getBalance, openWallet, payDisplayedTopUp } from '../support/walletSteps';

test('Acceptance check 11: Cancelled top-up later paid', async ({ page }) => {
  const company = await createCompany({ balanceCents: 150 });
  await createTopUp(company, 2000);
  const deviceRegistration = page.waitForResponse('**/devices');
  await openWallet(page, company.owner);
  await deviceRegistration;
  await pressButton(page, /Waiting for payment/);
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toContainText(
    'If you already sent money, it will be credited when it arrives. Cancel anyway?',
  );
  await pressButton(page, 'Cancel top-up');
  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();

  await payDisplayedTopUp(page, 2000);

  await expect(page.getByRole('heading', { name: 'Credited' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getBalance(page, '21,50 €')).toBeVisible();
});
