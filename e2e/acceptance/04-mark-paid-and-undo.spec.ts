import { expect, test } from '@playwright/test';
import { createCompany, openAppAs } from '../support/factories';
import { getInvoiceRow, sendKnownInvoice, swipeRow } from '../support/invoiceSteps';

test('Acceptance check 4: Mark paid and undo', async ({ page }) => {
  const company = await createCompany();
  const invoice = await sendKnownInvoice(company);
  const paidRequests = [];
  page.on('request', (request) => request.url().endsWith('/paid') && paidRequests.push(request));
  await page.clock.install();
  await openAppAs(page, company.owner);

  await swipeRow(getInvoiceRow(page));
  await expect(getInvoiceRow(page)).toContainText('Paid');
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.clock.fastForward(10_000);

  await expect(getInvoiceRow(page)).toContainText('Unpaid');
  expect(await company.owner.callApi('GET', `/invoices/${invoice.id}`)).toMatchObject({
    paymentStatus: 'unpaid',
    paidAt: null,
  });
  expect(paidRequests).toEqual([]);
});
