import { readFile } from 'node:fs/promises';
import { expect, type Page, test } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { openTab, pressButton } from './support/companySteps';
import { addMember, createCompany, openAppAs, sendInvoice } from './support/factories';
import { readFieldInvoice, sendKnownInvoice } from './support/invoiceSteps';
import { pickDate } from './support/walletSteps';

/** Shares the export, and returns the content of each file in the ZIP by its path. */
async function shareArchive(page: Page) {
  await pressButton(page, 'Share ZIP');
  const fileButton = page.getByRole('dialog', { name: 'Share sheet' }).getByRole('button', { name: /\.zip$/ });
  const [download] = await Promise.all([page.waitForEvent('download'), fileButton.click()]);
  return unzipSync(await readFile(await download.path()));
}

function findFile(archive, extension: string) {
  return archive[Object.keys(archive).find((path) => path.endsWith(extension))];
}

test('a processor shares this month as one ZIP, without the uncharged invoice', async ({ page }) => {
  const company = await createCompany({ balanceCents: 10 });
  const originalXml = readFieldInvoice('sbdh-envelope.xml');
  const { number } = await sendInvoice(company, originalXml);
  await sendKnownInvoice(company, { number: 'UNCHARGED-1' });
  await openAppAs(page, await addMember(company, 'processor'));
  await pressButton(page, 'Export for the accountant');
  await expect(page.getByText('1 invoice', { exact: true })).toBeVisible();
  await expect(page.getByText('1 invoice is left out')).toBeVisible();

  const archive = await shareArchive(page);

  expect(Buffer.from(findFile(archive, '.xml')).equals(originalXml)).toBe(true);
  expect(strFromU8(findFile(archive, '.pdf'))).toMatch(/^%PDF-/);
  expect(strFromU8(archive['invoices.csv'])).toContain(number);
  expect(strFromU8(archive['invoices.csv'])).not.toContain('UNCHARGED-1');
  expect(strFromU8(archive['wallet.csv'])).toContain('-0,10');
});

test('a date range selects invoices by their issue date', async ({ page }) => {
  const company = await createCompany();
  await sendKnownInvoice(company, { number: 'MARCH-1', issueDate: '2026-03-31' });
  await sendKnownInvoice(company, { number: 'APRIL-1', issueDate: '2026-04-01' });
  await openAppAs(page, company.owner);
  await pressButton(page, 'Export for the accountant');

  await page.getByRole('radio', { name: 'Date range' }).click();
  await pickDate(page, 'From', '2026-01-01');
  await pickDate(page, 'To', '2026-03-31');
  await page.getByRole('radio', { name: 'Issue date' }).click();
  const archive = await shareArchive(page);

  expect(Object.keys(archive).filter((path) => path.endsWith('.xml'))).toEqual([expect.stringContaining('MARCH-1')]);
});

test('a closed company exports everything, including what was uncharged', async ({ page }) => {
  const company = await createCompany({ balanceCents: 0 });
  await sendKnownInvoice(company, { number: 'FA-2027-0014' });
  await company.owner.callApi('DELETE', `/companies/${company.id}`);
  await openAppAs(page, company.owner);
  await openTab(page, 'Settings');
  await pressButton(page, /Export for the accountant.+/);
  await expect(page.getByRole('radio', { name: 'Everything' })).toBeChecked();

  const archive = await shareArchive(page);

  expect(strFromU8(findFile(archive, '.xml'))).toContain('<cbc:ID>FA-2027-0014</cbc:ID>');
});

test('the account deletion flow exports everything of a closed company that is not the active one', async ({
  page,
}) => {
  const closedCompany = await createCompany({ name: 'Ateliér Vŕba s.r.o.' });
  const { owner } = closedCompany;
  await sendKnownInvoice(closedCompany, { number: 'CLOSED-1' });
  await owner.callApi('DELETE', `/companies/${closedCompany.id}`);
  await addMember(await createCompany(), 'processor', owner);
  await openAppAs(page, owner);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, /Ateliér Vŕba/);

  const archive = await shareArchive(page);

  expect(strFromU8(archive['invoices.csv'])).toContain('CLOSED-1');
});
