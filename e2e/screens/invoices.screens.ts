import { expect } from '@playwright/test';
import { addMember, createCompany, createDic, createUser, openAppAs, sendInvoice } from '../support/factories';
import {
  dragRow,
  getDateFromToday,
  getInvoiceRow,
  OTHER_IBAN,
  readFieldInvoice,
  sendKnownInvoice,
  setPaymentStatus,
} from '../support/invoiceSteps';

import { failApiCalls, patchResponses, stallApiCalls, test } from '../support/screens';

const LONG_NAME = 'Stredoslovenská vodárenská prevádzková a stavebná spoločnosť '.repeat(5).slice(0, 258);

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const pressPay = (page, t) => pressButton(page, new RegExp(`^${t('invoices:pay.action')}( \\d.*)?$`));
const goBack = (page, t) => pressButton(page, new RegExp(`^${t('common:actions.back')}$`));
const closeSheet = (page, t) => pressButton(page, new RegExp(`^${t('common:actions.close')}$`));

async function openInvoice(page, text) {
  await getInvoiceRow(page, text).click();
  await expect(page.locator('canvas').last()).toBeAttached();
}

test('Inbox', async ({ page, context, t, capture }) => {
  const company = await createCompany();
  const paidInvoice = await sendKnownInvoice(company, {
    supplierName: 'Obaly Šíravka s.r.o.',
    number: '260944',
    amountCents: 9_240,
  });
  await setPaymentStatus(company.owner, paidInvoice, 'paid');
  await sendKnownInvoice(company, {
    supplierName: 'Tlačiareň Javor s.r.o.',
    number: 'VF-26-1187',
    amountCents: 21_480,
    dueDate: getDateFromToday(-1),
  });
  await sendKnownInvoice(company, {
    supplierName: 'Mliekareň Podhora a.s.',
    number: '2027000318',
    amountCents: 38_620,
  });
  await sendKnownInvoice(company);
  await openAppAs(page, company.owner);
  await expect(getInvoiceRow(page)).toBeVisible();
  await capture('inbox', { isFilled: true });

  await dragRow(getInvoiceRow(page, '2027000318'));
  await capture('inbox-swipe');
  await page.mouse.up();
  await capture('inbox-undo');

  await page.getByRole('radio', { name: t('invoices:inbox.filters.overdue') }).click();
  await page.getByRole('searchbox').fill('pekáreň');
  await expect(page.getByText(t('invoices:empty.search.title'))).toBeVisible();
  await capture('inbox-search-empty');
  await context.setOffline(true);
  await capture('inbox-search-offline');
  await page.getByRole('searchbox').clear();
  await expect(getInvoiceRow(page, 'VF-26-1187')).toBeVisible();
  await capture('inbox-offline');
});

test('Inbox without rows', async ({ page, t, capture }) => {
  const company = await createCompany();
  await openAppAs(page, company.owner);
  await expect(page.getByText(t('invoices:empty.all.title'))).toBeVisible();
  await capture('inbox-empty', { isFilled: true });

  const unfundedCompany = await createCompany({ balanceCents: 0 });
  await sendKnownInvoice(unfundedCompany);
  await openAppAs(page, unfundedCompany.owner);
  await expect(page.getByText(t('invoices:uncharged.title'))).toBeVisible();
  await capture('inbox-uncharged', { isFilled: true });
  await page.getByRole('radio', { name: t('invoices:inbox.filters.overdue') }).click();
  await capture('inbox-filter-empty');

  await sendKnownInvoice(unfundedCompany, { number: 'FA-2027-0015' });
  await page.getByTestId('push-banner').click();
  await expect(page.getByText(t('invoices:uncharged.description'))).toBeVisible();
  await capture('invoice-detail-uncharged');
});

test('Inbox of a company that is not registered yet', async ({ page, t, capture }) => {
  const owner = await createUser();
  const dic = createDic();
  const details = { name: 'Ateliér Vŕba s.r.o.', ico: '52104873', dic, peppolId: `0245:${dic}` };
  const { id } = await owner.callApi('POST', '/companies', details);
  await owner.callApi('PUT', '/me/active-company', { companyId: id });
  await openAppAs(page, owner);
  await expect(page.getByText(t('invoices:inbox.pendingTitle'))).toBeVisible();
  await capture('inbox-pending-registration');
});

test('Inbox of a suspended and of a closed company', async ({ page, t, capture }) => {
  const company = await createCompany();
  await sendKnownInvoice(company);
  await patchResponses(page, '/companies', ({ items = [] }) => ({
    items: items.map((item) => ({ ...item, status: 'suspended' })),
  }));
  await openAppAs(page, company.owner);
  await expect(page.getByText(t('invoices:inbox.suspendedTitle'))).toBeVisible();
  await expect(getInvoiceRow(page)).toBeVisible();
  await capture('inbox-suspended');

  await page.unrouteAll();
  await company.owner.callApi('DELETE', `/companies/${company.id}`);
  await page.reload();
  await expect(page.getByText(t('invoices:inbox.closedTitle'))).toBeVisible();
  await capture('inbox-closed');
});

test('Inbox while loading and after an error', async ({ page, t, capture }) => {
  const company = await createCompany();
  await stallApiCalls(page, /\/(invoices|invoice-summary)$/);
  await openAppAs(page, company.owner);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('inbox-loading');

  await failApiCalls(page, /\/(invoices|invoice-summary)$/);
  await page.reload();
  await expect(page.getByText(t('common:states.errorTitle'))).toBeVisible();
  await capture('inbox-error');
});

test('Invoice detail, PDF, fields and Pay', async ({ page, t, capture }) => {
  const company = await createCompany();
  const attachments = [{ fileName: 'dodaci-list.csv', mimeType: 'text/csv', content: 'Espresso zmes;36' }];
  await sendKnownInvoice(company, { attachments, note: 'Ďakujeme za objednávku.' });
  await openAppAs(page, company.owner);
  await openInvoice(page, 'FA-2027-0014');
  await capture('invoice-detail', { isFilled: true });

  await page.getByText('dodaci-list.csv').scrollIntoViewIfNeeded();
  await capture('invoice-detail-attachments');
  await pressButton(page, t('invoices:fields.title'));
  await expect(page.getByText(t('invoices:fields.buyer'), { exact: true })).toBeVisible();
  await capture('invoice-fields', { isFilled: true });
  await page.getByText(t('invoices:fields.notes')).scrollIntoViewIfNeeded();
  await capture('invoice-fields-totals');
  await goBack(page, t);
  await pressButton(page, 'FA-2027-0014.pdf');
  await expect(page.locator('canvas').last()).toBeVisible();
  await capture('invoice-pdf', { isFilled: true });
  await goBack(page, t);

  await pressButton(page, t('invoices:payment.showQrCode'));
  await expect(page.getByRole('img', { name: t('invoices:pay.qrLabel') })).toBeVisible();
  await capture('payment-sheet', { isFilled: true });
  await closeSheet(page, t);
  await pressPay(page, t);
  await pressButton(page, 'Back to Prijato');
  await capture('bank-return-dialog', { isFilled: true });
  await pressButton(page, t('invoices:paid.markPaid'));
  await page.getByText(t('invoices:detail.firstFromSupplier')).scrollIntoViewIfNeeded();
  await capture('invoice-detail-paid');
});

test('Invoice detail while loading and after errors', async ({ page, context, t, capture }) => {
  const company = await createCompany();
  const invoice = await sendKnownInvoice(company);
  const detailPath = new RegExp(`${invoice.id}$`);
  await openAppAs(page, await addMember(company, 'processor'));
  await stallApiCalls(page, detailPath);
  await getInvoiceRow(page).click();
  await capture('invoice-detail-loading');
  await goBack(page, t);

  await failApiCalls(page, detailPath);
  await getInvoiceRow(page).click();
  await expect(page.getByText(t('common:states.errorTitle'))).toBeVisible();
  await capture('invoice-detail-error');

  await page.unrouteAll();
  await context.setOffline(true);
  await pressButton(page, t('common:actions.retry'));
  await expect(page.getByText(t('common:states.offlineTitle'))).toBeVisible();
  await capture('invoice-detail-offline');

  await failApiCalls(page, /\/pdf$/);
  await context.setOffline(false);
  await expect(page.getByText(t('invoices:fields.buyer'), { exact: true })).toBeVisible();
  await capture('invoice-detail-processor-without-pdf');
});

test('Oversized document', async ({ page, t, capture }) => {
  const company = await createCompany();
  const { id } = await sendInvoice(company, readFieldInvoice('baseline.xml').subarray(0, -200));
  await patchResponses(page, `/invoices/${id}`, (detail) => ({ ...detail, documentType: 'oversized', hasXml: false }));
  await openAppAs(page, company.owner);
  await getInvoiceRow(page, t('invoices:status.unparseable')).click();
  await expect(page.getByText(t('invoices:detail.oversizedTitle'))).toBeVisible();
  await capture('invoice-detail-oversized');
});

test('Payment sheet on Android 10', async ({ page, t, capture }) => {
  const company = await createCompany();
  await sendKnownInvoice(company);
  const devSettings = JSON.stringify({ state: { canExcludeBrowsers: false }, version: 0 });
  await page.addInitScript((value) => localStorage.setItem('devSettings', value), devSettings);
  await openAppAs(page, company.owner);
  await openInvoice(page, 'FA-2027-0014');
  await pressPay(page, t);
  await expect(page.getByText(t('invoices:pay.openLink'))).toBeVisible();
  await capture('payment-sheet-android-10');
});

test('Warnings and extreme values', async ({ page, t, capture }) => {
  const company = await createCompany();
  await createCompany({ owner: company.owner, name: 'Stolárstvo Buk s.r.o.' });
  await company.owner.callApi('PUT', '/me/active-company', { companyId: company.id });
  await setPaymentStatus(company.owner, await sendKnownInvoice(company, { number: 'FA-2026-0871' }), 'paid');
  await sendKnownInvoice(company, { iban: OTHER_IBAN });
  const referencedInvoice = { number: 'FA-2027-0014' };
  await sendKnownInvoice(company, {
    documentType: 'credit_note',
    number: 'DB-0002',
    amountCents: 24_050,
    referencedInvoice,
  });
  const longSupplier = { supplierName: LONG_NAME, dic: '2122935958' };
  await sendKnownInvoice(company, {
    ...longSupplier,
    number: 'SVS-2027-000000118',
    amountCents: 2_500_000_000,
    dueDate: getDateFromToday(-1),
  });
  await sendKnownInvoice(company, { supplierName: 'Čaje Orient s.r.o.', number: 'EX-7', currency: 'CZK' });
  await openAppAs(page, company.owner);
  await expect(getInvoiceRow(page)).toBeVisible();
  await capture('inbox-extreme', { isFilled: true });

  await openInvoice(page, 'SVS-2027');
  await capture('invoice-detail-extreme', { isFilled: true });
  await pressPay(page, t);
  await expect(page.getByText(t('invoices:pay.sheetReasons.over_limit'))).toBeVisible();
  await capture('payment-sheet-over-limit');
  await closeSheet(page, t);
  await goBack(page, t);

  await openInvoice(page, 'FA-2027-0014');
  await capture('invoice-detail-warnings', { isFilled: true });
  await pressPay(page, t);
  await expect(page.getByText(t('invoices:pay.confirmTitle'))).toBeVisible();
  await capture('pay-confirmation', { isFilled: true });
  await closeSheet(page, t);
  await pressButton(page, `${t('invoices:related.creditNote')} DB-0002`);
  await expect(page.getByText(t('invoices:related.original'))).toBeVisible();
  await capture('invoice-detail-credit-note');
});

test('Documents that are invalid, unreadable or not paid by transfer', async ({ page, t, capture }) => {
  const company = await createCompany();
  await sendKnownInvoice(company, { number: 'Z-1', prepaidCents: 124_050 });
  await sendKnownInvoice(company, {
    supplierName: 'Energia Hronec a.s.',
    number: '5520270001',
    paymentMeansCode: '59',
  });
  const invalidInvoice = await sendInvoice(company, readFieldInvoice('payable-mismatch.xml'));
  await sendInvoice(company, readFieldInvoice('baseline.xml').subarray(0, -200));
  await openAppAs(page, company.owner);
  await expect(getInvoiceRow(page, 'Z-1')).toBeVisible();
  await capture('inbox-document-types');

  await openInvoice(page, invalidInvoice.number);
  await capture('invoice-detail-invalid', { isFilled: true });
  await goBack(page, t);
  await openInvoice(page, '5520270001');
  await capture('invoice-detail-direct-debit');
  await goBack(page, t);
  await getInvoiceRow(page, t('invoices:status.unparseable')).click();
  await expect(page.getByText(t('invoices:detail.unparseableTitle'))).toBeVisible();
  await capture('invoice-detail-unreadable');
});
