import { expect, test } from '@playwright/test';
import { createCompany, openAppAs } from './support/factories';
import { getInvoiceRow, sendKnownInvoice } from './support/invoiceSteps';
import { failApiCalls } from './support/screens';

test('the XML fields replace a PDF that cannot be loaded, until a retry succeeds', async ({ page }) => {
  const company = await createCompany();
  await sendKnownInvoice(company, { lines: [{ name: 'Servis mlynčeka', quantity: 2.5, unitPriceCents: 4_000 }] });
  await failApiCalls(page, /\/pdf$/);
  await openAppAs(page, company.owner);

  await getInvoiceRow(page).click();

  await expect(page.getByText('Servis mlynčeka')).toBeVisible();
  await expect(page.getByText('2,5 × 40,00 €')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'The PDF could not be loaded' }).click();
  await expect(page.getByRole('img', { name: 'FA-2027-0014.pdf' }).locator('canvas')).toBeVisible();
});
