import { expect, test } from '@playwright/test';
import { addMember, createCompany, openAppAs } from '../support/factories';
import { getInvoiceRow, sendKnownInvoice, setPaymentStatus, swipeRow } from '../support/invoiceSteps';

test('Acceptance check 8: Processor view-only', async ({ page }) => {
  const company = await createCompany();
  const invoice = await sendKnownInvoice(company);
  const processor = await addMember(company, 'processor');
  await openAppAs(page, processor);

  await swipeRow(getInvoiceRow(page));

  await expect(page.getByRole('status')).toContainText('View-only access');
  await expect(getInvoiceRow(page)).toContainText('Unpaid');
  await expect(setPaymentStatus(processor, invoice, 'paid')).rejects.toThrow('403');
});
