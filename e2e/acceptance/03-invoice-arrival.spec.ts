import { expect, test } from '@playwright/test';
import { createCompany, openAppAs } from '../support/factories';
import { getInvoiceRow, sendKnownInvoice } from '../support/invoiceSteps';

test('Acceptance check 3: Invoice arrival', async ({ page }) => {
  const company = await createCompany({ balanceCents: 100 });
  const deviceRegistration = page.waitForResponse((response) => response.url().endsWith('/devices'));
  await openAppAs(page, company.owner);
  await deviceRegistration;
  await expect(page.getByText('No invoices yet.')).toBeVisible();

  await sendKnownInvoice(company);

  await expect(page.getByTestId('push-banner')).toContainText('Pražiareň Zrnko');
  await expect(getInvoiceRow(page, 'FA-2027-0014 Due')).toContainText('Unpaid');
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expect(page.getByText('0,90 €', { exact: true })).toBeVisible();
});
