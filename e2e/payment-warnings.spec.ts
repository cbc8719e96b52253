import { expect, test } from '@playwright/test';
import { addMember, createCompany, openAppAs } from './support/factories';
import {
  getInvoiceRow,
  IBAN,
  OTHER_IBAN,
  pressPay,
  readOpenedLink,
  sendKnownInvoice,
  setPaymentStatus,
} from './support/invoiceSteps';

const getConfirmation = (page) => page.getByRole('dialog', { name: 'Before you pay' });

test('Pay asks first when the supplier has changed its account', async ({ page }) => {
  const company = await createCompany();
  await setPaymentStatus(company.owner, await sendKnownInvoice(company, { number: 'FA-1', iban: IBAN }), 'paid');
  await sendKnownInvoice(company, { iban: OTHER_IBAN });
  await openAppAs(page, company.owner);
  await expect(getInvoiceRow(page)).toContainText('Changed account');
  await getInvoiceRow(page).click();

  await pressPay(page);

  await expect(getConfirmation(page)).toContainText('SK75 9999 0000 0020 0033 7905');
  await page.getByRole('button', { name: 'Continue anyway' }).click();
  expect(await readOpenedLink(page)).toMatchObject({ IBAN: OTHER_IBAN });
});

test('Pay asks first when a duplicate is paid, and the detail links to it', async ({ page }) => {
  const company = await createCompany();
  await setPaymentStatus(company.owner, await sendKnownInvoice(company, { amountCents: 10_000 }), 'paid');
  await sendKnownInvoice(company, { amountCents: 12_000 });
  await openAppAs(page, company.owner);
  await expect(page.getByRole('button', { name: 'Possible duplicate' })).toHaveCount(2);
  await getInvoiceRow(page).click();

  await pressPay(page);

  await expect(getConfirmation(page)).toContainText('is already marked paid');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Possible duplicate FA-2027-0014' }).click();
  await expect(page.getByText('This invoice is marked paid.')).toBeVisible();
});

test('Pay asks first when a colleague has opened the invoice in a bank app', async ({ page, browser }) => {
  const company = await createCompany();
  await sendKnownInvoice(company);
  const colleague = await addMember(company, 'operator');
  await openAppAs(page, company.owner);
  await getInvoiceRow(page).click();
  const colleaguePage = await browser.newPage();
  await openAppAs(colleaguePage, colleague);
  await getInvoiceRow(colleaguePage).click();
  await Promise.all([colleaguePage.waitForResponse(/payment-starts$/), pressPay(colleaguePage)]);
  await colleaguePage.close();

  await pressPay(page);

  await expect(getConfirmation(page)).toContainText(`${colleague.email} opened this invoice`);
});

test('a credit note links to its invoice and back, and Pay offers the remainder', async ({ page }) => {
  const company = await createCompany();
  await sendKnownInvoice(company, { number: 'FA-1', amountCents: 10_000 });
  const referencedInvoice = { number: 'FA-1' };
  await sendKnownInvoice(company, {
    documentType: 'credit_note',
    number: 'DB-1',
    amountCents: 3_000,
    referencedInvoice,
  });
  await openAppAs(page, company.owner);
  await getInvoiceRow(page, 'DB-1').click();
  await page.getByRole('button', { name: 'Original invoice FA-1' }).click();
  await expect(page.getByRole('button', { name: 'Credit note DB-1' })).toContainText('30,00 €');

  await pressPay(page);
  await page.getByRole('button', { name: 'Pay the remaining' }).click();

  expect(await readOpenedLink(page)).toMatchObject({ AM: '70.00' });
});
