import { expect, test } from '@playwright/test';
import { createCompany, openAppAs } from '../support/factories';
import { getInvoiceRow, sendKnownInvoice, swipeRow } from '../support/invoiceSteps';

test('Acceptance check 5: Offline mark paid', async ({ page, context }) => {
  const company = await createCompany();
  const invoice = await sendKnownInvoice(company);
  const readInvoice = () => company.owner.callApi('GET', `/invoices/${invoice.id}`);
  await openAppAs(page, company.owner);
  await expect(getInvoiceRow(page)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Offline');

  const failedWrite = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/paid'));
  await swipeRow(getInvoiceRow(page));
  await failedWrite;
  await expect(getInvoiceRow(page)).toContainText('Paid');
  await context.setOffline(false);

  await expect.poll(readInvoice).toMatchObject({ paymentStatus: 'paid', paidAt: expect.any(String) });
});
