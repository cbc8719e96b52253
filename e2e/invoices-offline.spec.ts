import { expect, test } from '@playwright/test';
import { API_URL } from './support/addresses';
import { addMember, createCompany, openAppAs } from './support/factories';
import { getInvoiceRow, sendKnownInvoice, setPaymentStatus, swipeRow } from './support/invoiceSteps';
import { failApiCalls } from './support/screens';

test("an offline swipe does not overwrite a colleague's later change", async ({ page, context }) => {
  const company = await createCompany();
  const invoice = await sendKnownInvoice(company);
  const colleague = await addMember(company, 'operator');
  await setPaymentStatus(company.owner, invoice, 'paid');
  await openAppAs(page, company.owner);
  await expect(getInvoiceRow(page)).toContainText('Paid');
  await context.setOffline(true);
  const failedWrite = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/paid'));
  await swipeRow(getInvoiceRow(page));
  await failedWrite;

  await setPaymentStatus(colleague, invoice, 'unpaid');
  await setPaymentStatus(colleague, invoice, 'paid');
  await context.setOffline(false);

  await expect(page.getByRole('status')).toContainText('was changed later by someone else');
  await expect(getInvoiceRow(page)).toContainText('Paid');
  expect(await colleague.callApi('GET', `/invoices/${invoice.id}`)).toMatchObject({ paidBy: colleague.id });
});

test('the XML fields that replaced a PDF are shown after a restart without the server', async ({ page }) => {
  const company = await createCompany();
  await sendKnownInvoice(company);
  await failApiCalls(page, /\/pdf$/);
  await openAppAs(page, company.owner);
  await getInvoiceRow(page).click();
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('Espresso zmes')));

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await getInvoiceRow(page).click();

  await expect(page.getByText('Espresso zmes')).toBeVisible();
});

test('the Inbox, its filters, an opened detail and its PDF work after a restart without the server', async ({
  page,
}) => {
  const company = await createCompany();
  await setPaymentStatus(company.owner, await sendKnownInvoice(company, { number: 'FA-PAID' }), 'paid');
  await sendKnownInvoice(company);
  await openAppAs(page, company.owner);
  await getInvoiceRow(page).click();
  const pdfPage = page.getByRole('img', { name: 'FA-2027-0014.pdf' }).locator('canvas');
  await expect(pdfPage).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('fileBaseName')));

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('alert')).toContainText('Offline');
  await page.getByRole('radio', { name: 'Paid', exact: true }).click();
  await expect(getInvoiceRow(page, 'FA-PAID')).toBeVisible();
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await getInvoiceRow(page).click();
  await expect(page.getByRole('button', { name: 'Copy Variable symbol' })).toContainText('20270014');
  await expect(pdfPage).toBeVisible();
});
