import { expect, test } from '@playwright/test';
import { openTab, pressButton } from '../support/companySteps';
import { createCompany, openAppAs } from '../support/factories';
import { getInvoiceRow, sendKnownInvoice } from '../support/invoiceSteps';
import { getBalance, payDisplayedTopUp } from '../support/walletSteps';

test('Acceptance check 12: Insufficient balance', async ({ page }) => {
  const company = await createCompany({ balanceCents: 0 });
  await sendKnownInvoice(company, { number: 'FA-2027-0014' });
  await openAppAs(page, company.owner);
  await expect(getInvoiceRow(page, 'Top up to view')).toBeVisible();
  await expect(page.getByText('FA-2027-0014')).toHaveCount(0);

  await getInvoiceRow(page, 'Top up to view').click();
  await page.getByRole('radio', { name: '10 €', exact: true }).click();
  await pressButton(page, 'Continue to payment');
  await payDisplayedTopUp(page, 1000);
  await pressButton(page, 'Done');

  await getInvoiceRow(page, 'FA-2027-0014').click();
  await expect(page.getByRole('heading', { name: 'FA-2027-0014' })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Wallet');
  await expect(getBalance(page, '9,90 €')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Invoice fee' })).toContainText('−0,10 €');
});
