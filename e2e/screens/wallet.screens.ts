import { expect, type Page } from '@playwright/test';
import { LONG_COMPANY_NAME, pressButton } from '../support/companySteps';
import { addMember, createCompany } from '../support/factories';
import { sendKnownInvoice } from '../support/invoiceSteps';
import { sendBankCredit } from '../support/mockServers';
import { failApiCalls, stallApiCalls, test } from '../support/screens';
import { createTopUp, openWallet } from '../support/walletSteps';

const LONG_SUPPLIER_NAME = `${LONG_COMPANY_NAME} ${LONG_COMPANY_NAME} a spol., organizačná zložka`.slice(0, 258);

function pressRow(page: Page, text: string): Promise<void> {
  return page.getByRole('button', { name: text }).first().click();
}

test('wallet', async ({ page, t, capture }) => {
  await openWallet(page, { email: 'zuzana@lipka.example' }, t('common:tabs.wallet'));
  await expect(page.getByText(t('wallet:transactions.fee.description')).first()).toBeVisible();
  await capture('wallet', { isFilled: true });
});

test('top-up', async ({ page, t, capture }) => {
  const company = await createCompany({ balanceCents: 0 });
  await sendKnownInvoice(company);
  await openWallet(page, company.owner, t('common:tabs.wallet'));
  await expect(page.getByText(t('wallet:empty.title'))).toBeVisible();
  await capture('wallet-empty', { isFilled: true });

  await pressButton(page, t('wallet:topUp'));
  await capture('top-up-amount', { isFilled: true });
  await pressButton(page, t('wallet:history.title'));
  await expect(page.getByText(t('wallet:history.emptyTitle'))).toBeVisible();
  await capture('top-up-history-empty');
  await pressButton(page, t('common:actions.back'));
  await page.getByRole('textbox').fill('20,50');
  await pressButton(page, t('wallet:amount.submit'));
  await capture('top-up-amount-invalid');

  await page.getByRole('textbox').fill('20');
  await pressButton(page, t('wallet:amount.submit'));
  const symbolText = await page.getByText(/^\d{10}$/).innerText();
  await capture('top-up-payment', { isFilled: true });
  await pressButton(page, t('common:actions.cancel'));
  await capture('top-up-cancel-dialog', { isFilled: true });
  await pressButton(page, t('wallet:cancel.dismiss'));

  await sendBankCredit({ variableSymbol: symbolText, amountCents: 2000 });
  await expect(page.getByRole('heading', { name: t('wallet:statuses.credited') })).toBeVisible();
  await page.getByTestId('push-banner').waitFor({ state: 'hidden' });
  await capture('top-up-credited', { isFilled: true });
});

test('claim', async ({ page, context, t, capture }) => {
  const company = await createCompany({ balanceCents: 2_500_000_000, name: LONG_COMPANY_NAME });
  await sendKnownInvoice(company, { supplierName: LONG_SUPPLIER_NAME });
  await sendBankCredit({ variableSymbol: (await createTopUp(company, 5000)).variableSymbol, amountCents: 4550 });
  await company.owner.callApi('POST', `/topups/${(await createTopUp(company)).id}/cancel`);
  await createTopUp(company, 100_000);
  await page.clock.setSystemTime(Date.now() + 130_000);
  await openWallet(page, company.owner, t('common:tabs.wallet'));
  await expect(page.getByText(t('wallet:statuses.awaiting'))).toBeVisible();
  await capture('wallet-long', { isFilled: true });

  await pressRow(page, t('wallet:statuses.awaiting'));
  await expect(page.getByText(t('wallet:payment.slowTitle'))).toBeVisible();
  await capture('top-up-slow-transfer', { isFilled: true });
  await pressButton(page, t('common:actions.back'));

  await pressRow(page, t('wallet:history.title'));
  await pressRow(page, t('wallet:statuses.credited'));
  await expect(page.getByRole('heading', { name: t('wallet:statuses.credited') })).toBeVisible();
  await capture('top-up-credited-other-amount');
  await pressButton(page, t('common:actions.done'));
  await pressRow(page, t('wallet:statuses.cancelled'));
  await expect(page.getByRole('heading', { name: t('wallet:statuses.cancelled') })).toBeVisible();
  await capture('top-up-cancelled', { isFilled: true });

  await pressButton(page, t('wallet:claim.title'));
  await capture('claim', { isFilled: true });
  await page.getByRole('textbox').fill('0');
  await pressButton(page, t('wallet:claim.submit'));
  await capture('claim-invalid');
  await page.getByRole('textbox').fill('20');
  await pressButton(page, t('wallet:claim.submit'));
  await expect(page.getByRole('button', { name: t('wallet:claim.edit') })).toBeVisible();
  await capture('top-up-claim-open', { isFilled: true });

  await pressButton(page, t('common:actions.done'));
  await page.getByText(t('wallet:claim.open.toast')).waitFor({ state: 'hidden' });
  await capture('top-up-history', { isFilled: true });
  await pressButton(page, t('common:actions.back'));
  await context.setOffline(true);
  await capture('wallet-offline');
});

test('wallet of a processor', async ({ page, t, capture }) => {
  const company = await createCompany({ balanceCents: 30 });
  await createTopUp(company);
  await openWallet(page, await addMember(company, 'processor'), t('common:tabs.wallet'));
  await expect(page.getByText(t('wallet:statuses.awaiting'))).toBeVisible();
  await capture('wallet-processor', { isFilled: true });

  await pressRow(page, t('wallet:statuses.awaiting'));
  await expect(page.getByText(t('wallet:outcomes.awaiting'))).toBeVisible();
  await capture('top-up-processor');
});

test('expired top-up', async ({ page, t, capture }) => {
  const company = await createCompany();
  const topUp = await createTopUp(company);
  await page.route(`**/topups/${topUp.id}`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...topUp, status: 'expired' } }),
  );
  await openWallet(page, company.owner, t('common:tabs.wallet'));

  await pressRow(page, t('wallet:statuses.awaiting'));
  await expect(page.getByText(t('wallet:outcomes.expired'))).toBeVisible();
  await capture('top-up-expired');
});

test('wallet while loading', async ({ page, t, capture }) => {
  const company = await createCompany();
  await createTopUp(company);
  await stallApiCalls(page, /\/wallet|^\/topups/);
  await openWallet(page, company.owner, t('common:tabs.wallet'));
  await capture('wallet-loading');

  await pressRow(page, t('wallet:statuses.awaiting'));
  await capture('top-up-loading');
});

test('wallet after an error and offline', async ({ page, context, t, capture }) => {
  const company = await createCompany();
  await createTopUp(company);
  await failApiCalls(page, /\/wallet|^\/topups/);
  await openWallet(page, company.owner, t('common:tabs.wallet'));
  await expect(page.getByText(t('common:states.errorTitle'))).toBeVisible();
  await capture('wallet-error');

  await pressRow(page, t('wallet:statuses.awaiting'));
  await expect(page.getByRole('heading', { name: t('common:states.errorTitle') })).toBeVisible();
  await capture('top-up-error');

  await page.unrouteAll();
  await context.setOffline(true);
  await pressButton(page, t('common:actions.retry'));
  await expect(page.getByRole('heading', { name: t('common:states.offlineTitle') })).toBeVisible();
  await capture('top-up-offline');
});
