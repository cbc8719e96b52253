import { expect } from '@playwright/test';
import { pressButton } from '../support/companySteps';
import { createCompany, openAppAs } from '../support/factories';
import { sendKnownInvoice } from '../support/invoiceSteps';
import { failApiCalls, stallApiCalls, test } from '../support/screens';

test('export', async ({ page, t, capture }) => {
  await openAppAs(page, { email: 'zuzana@lipka.example' });
  await pressButton(page, t('invoices:inbox.export'));
  await expect(page.getByRole('button', { name: t('export:share') })).toBeEnabled();
  await capture('export', { isFilled: true });

  await stallApiCalls(page, /\/export$/);
  await pressButton(page, t('export:share'));
  await capture('export-progress', { isFilled: true });
  await pressButton(page, t('common:actions.cancel'));

  await failApiCalls(page, /\/export$/);
  await pressButton(page, t('export:share'));
  await expect(page.getByText(t('export:failed'))).toBeVisible();
  await capture('export-failed');

  await page.unrouteAll();
  await page.getByRole('radio', { name: t('export:periodTypes.everything'), exact: true }).click();
  await pressButton(page, t('export:share'));
  await pressButton(page, 'Back to Prijato');
  await capture('export-everything-ready', { isFilled: true });
});

test('export with uncharged invoices, and its other states', async ({ page, context, t, capture }) => {
  const company = await createCompany({ balanceCents: 10 });
  await sendKnownInvoice(company);
  await sendKnownInvoice(company, { number: 'FA-2027-0015' });
  await openAppAs(page, company.owner);
  await pressButton(page, t('invoices:inbox.export'));
  await page.getByRole('radio', { name: t('export:periodTypes.range') }).click();
  await expect(page.getByText(t('export:omittedReason'))).toBeVisible();
  await capture('export-range-uncharged', { isFilled: true });

  await page.getByRole('radio', { name: t('export:periodTypes.month'), exact: true }).click();
  await pressButton(page, t('export:previousMonth'));
  await expect(page.getByText(t('export:empty'))).toBeVisible();
  await capture('export-empty');

  await stallApiCalls(page, /\/export-summary$/);
  await pressButton(page, t('export:previousMonth'));
  await capture('export-loading');

  await failApiCalls(page, /\/export-summary$/);
  await pressButton(page, t('export:previousMonth'));
  await expect(page.getByText(t('common:states.errorTitle'))).toBeVisible();
  await capture('export-error');

  await page.unrouteAll();
  await context.setOffline(true);
  await pressButton(page, t('common:actions.retry'));
  await expect(page.getByText(t('common:states.offlineTitle'))).toBeVisible();
  await capture('export-offline');
});
