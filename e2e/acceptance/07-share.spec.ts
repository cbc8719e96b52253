import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { createCompany, openAppAs } from '../support/factories';
import { getInvoiceRow, sendKnownInvoice } from '../support/invoiceSteps';

test('Acceptance check 7: Share', async ({ page }) => {
  const company = await createCompany();
  await sendKnownInvoice(company, { number: 'FV/2027/01' });
  await openAppAs(page, company.owner);
  await getInvoiceRow(page, 'FV/2027/01').click();

  await page.getByRole('button', { name: 'Share', exact: true }).click();

  const fileButtons = page.getByRole('dialog', { name: 'Share sheet' }).getByRole('button', { name: /\.\w+$/ });
  await expect(fileButtons).toContainText(['FV-2027-01.pdf', 'FV-2027-01.xml']);
  const contents = [];
  for (const button of await fileButtons.all()) {
    const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
    contents.push(await readFile(await download.path(), 'utf8'));
  }
  expect(contents).toEqual([expect.stringMatching(/^%PDF-/), expect.stringContaining('<cbc:ID>FV/2027/01</cbc:ID>')]);
});
