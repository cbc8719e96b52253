import { expect, test } from '@playwright/test';
import { createCompany, openAppAs } from '../support/factories';
import { getInvoiceRow, IBAN, pressPay, readOpenedLink, sendKnownInvoice } from '../support/invoiceSteps';

test('Acceptance check 6: Pay', async ({ page }) => {
  const company = await createCompany();
  await sendKnownInvoice(company, { iban: IBAN, amountCents: 124_050, variableSymbol: '0020270014' });
  await openAppAs(page, company.owner);
  await getInvoiceRow(page).click();

  await pressPay(page);

  expect(await readOpenedLink(page)).toMatchObject({
    origin: 'https://payme.sk',
    IBAN,
    AM: '1240.50',
    CC: 'EUR',
    VS: '0020270014',
    PI: '/VS0020270014/SS/KS',
  });
});
