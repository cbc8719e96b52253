import { expect, test } from '@playwright/test';
import { createCompany, openAppAs } from './support/factories';
import { getInvoiceRow, sendKnownInvoice } from './support/invoiceSteps';

test('search finds a supplier without diacritics, an amount, a number and a variable symbol', async ({ page }) => {
  const company = await createCompany();
  await sendKnownInvoice(company, { supplierName: 'Pražiareň Zrnko s.r.o.', number: 'FA-1', variableSymbol: '771100' });
  await sendKnownInvoice(company, { supplierName: 'Mliekareň a.s.', number: 'FA-2', amountCents: 28_462 });
  await openAppAs(page, company.owner);

  for (const [text, expectedNumber, otherNumber] of [
    ['praziaren', 'FA-1', 'FA-2'],
    ['284,62', 'FA-2', 'FA-1'],
    ['771100', 'FA-1', 'FA-2'],
    [' fa-2 ', 'FA-2', 'FA-1'],
  ]) {
    await page.getByRole('searchbox').fill(text);

    await expect(getInvoiceRow(page, otherNumber)).toBeHidden();
    await expect(getInvoiceRow(page, expectedNumber)).toBeVisible();
  }
});
