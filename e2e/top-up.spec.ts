import { expect, test } from '@playwright/test';
import { decode } from 'bysquare/pay';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { pressButton } from './support/companySteps';
import { createCompany } from './support/factories';
import { getDateFromToday, readOpenedLink } from './support/invoiceSteps';
import { createTopUp, listTopUps, openWallet, payDisplayedTopUp, pickDate } from './support/walletSteps';

test('the QR code in a screenshot and the bank link carry the IBAN, amount and symbol', async ({ page }) => {
  const company = await createCompany();
  const { iban, variableSymbol } = await createTopUp(company, 3500);
  await page.emulateMedia({ colorScheme: 'dark' });
  await openWallet(page, company.owner);
  await pressButton(page, /Waiting for payment/);

  const { data, width, height } = PNG.sync.read(await page.getByRole('img', { name: 'PAY by square' }).screenshot());
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' });
  await pressButton(page, 'Open bank app');

  expect(decode(qrCode.data).payments).toMatchObject([
    { bankAccounts: [{ iban }], amount: 35, currencyCode: 'EUR', variableSymbol },
  ]);
  expect(await readOpenedLink(page)).toMatchObject({ IBAN: iban, AM: '35.00', PI: `/VS${variableSymbol}/SS/KS` });
});

test('a retry after a lost response creates one top-up', async ({ page }) => {
  const company = await createCompany();
  await openWallet(page, company.owner);
  await pressButton(page, 'Top up');
  await page.route(
    ({ pathname }) => pathname === '/topups',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await pressButton(page, 'Continue to payment');
  await expect(page.getByText('No connection to the server.')).toBeVisible();

  await pressButton(page, 'Continue to payment');

  await expect(page.getByRole('button', { name: 'Open bank app' })).toBeVisible();
  expect(await listTopUps(company)).toHaveLength(1);
});

test('a payment reported for a cancelled top-up stays visible until the credit resolves it', async ({ page }) => {
  const company = await createCompany();
  const topUp = await createTopUp(company, 2000);
  await company.owner.callApi('POST', `/topups/${topUp.id}/cancel`);
  const deviceRegistration = page.waitForResponse('**/devices');
  await openWallet(page, company.owner);
  await deviceRegistration;
  await pressButton(page, /Top-up history/);
  await pressButton(page, /Cancelled/);
  await pressButton(page, 'Resolve a sent payment');

  await pickDate(page, 'Payment date', getDateFromToday(-1));
  await page.getByRole('textbox', { name: 'Amount sent' }).fill('20,50');
  await pressButton(page, 'Report payment');

  await expect(page.getByText(/Reported: 20,50\s€.*Do not pay again/)).toBeVisible();
  expect(await listTopUps(company)).toMatchObject([
    { claim: { status: 'open', amountCents: 2050, paidOn: getDateFromToday(-1) } },
  ]);

  await payDisplayedTopUp(page, 2050);

  await expect(page.getByRole('heading', { name: 'Credited' })).toBeVisible();
  await expect(page.getByText('Payment report resolved', { exact: true })).toBeVisible();
});
