import { expect } from '@playwright/test';
import { createPendingCompany, LONG_COMPANY_NAME, openTab, pressButton } from '../support/companySteps';
import {
  addMember,
  createCompany,
  createDic,
  createEmailAddress,
  createUser,
  openAppAs,
  sendInvoice,
} from '../support/factories';
import { callConsole, waitForEmailCode } from '../support/mockServers';
import { patchResponses, test } from '../support/screens';

async function openRegistration(page, t, owner, company) {
  await owner.callApi('PUT', '/me/active-company', { companyId: company.id });
  await openAppAs(page, owner);
  await openTab(page, t('common:tabs.settings'));
  await page.getByRole('button', { name: t('settings:company.registrationDescription') }).click();
}

function patchCompanies(page, changes) {
  return patchResponses(page, '/companies', ({ items }) => ({ items: items.map((item) => ({ ...item, ...changes })) }));
}

test('first company', async ({ page, t, capture }) => {
  const dic = createDic();
  const officialEmail = createEmailAddress('konatel');
  await openAppAs(page, await createUser());
  await expect(page.getByText(t('companies:picker.emptyTitle'))).toBeVisible();
  await capture('company-picker-empty', { isFilled: true });

  await pressButton(page, t('companies:invite.enterCode'));
  await page.getByRole('textbox', { name: t('companies:invite.codeLabel') }).fill('K7MP4XA3');
  await pressButton(page, t('companies:invite.join'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('invite-code-error', { isFilled: true });
  await pressButton(page, t('common:actions.close'));

  await pressButton(page, t('companies:picker.add'));
  await capture('company-setup-empty');
  await page.getByLabel(t('companies:setup.name')).fill('Penzión Jarabina s.r.o.');
  await page.getByLabel('DIČ').fill('2120');
  await page.getByLabel('IČO').fill('12345678');
  await capture('company-setup-errors');
  await pressButton(page, t('common:actions.back'));
  await capture('discard-dialog');
  await pressButton(page, t('common:discard.cancel'));
  await page.getByLabel('IČO').fill('31 333 532');
  await page.getByLabel('DIČ').fill(dic);
  await capture('company-setup', { isFilled: true });

  await pressButton(page, t('companies:setup.save'));
  await expect(page.getByText(t('companies:registration.provider.title'))).toBeVisible();
  await capture('registration-provider', { isFilled: true });
  await callConsole('POST', '/participants', { dic, legalName: 'Penzión Jarabina', companyEmail: officialEmail });
  await pressButton(page, t('companies:registration.provider.check'));
  await expect(page.getByText(t('companies:registration.proof.send'))).toBeVisible();
  await capture('registration-proof');
  await pressButton(page, t('companies:registration.proof.send'));
  const code = await waitForEmailCode(officialEmail);
  const codeField = page.getByLabel(t('companies:registration.proof.codeLabel'));
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('registration-code-error', { isFilled: true });
  await codeField.fill(code);
  await expect(page.getByText(t('companies:registration.summary.active.title'))).toBeVisible();
  await capture('registration-active', { isFilled: true });
  await pressButton(page, t('common:actions.back'));
  await capture('company-picker', { isFilled: true });
});

test('registration without access to the official address', async ({ page, t, capture }) => {
  const owner = await createUser();
  await openRegistration(page, t, owner, await createPendingCompany(owner, { officialEmail: createEmailAddress() }));

  await pressButton(page, t('companies:registration.proof.noAccess'));
  await capture('registration-review-dialog');
  await pressButton(page, t('companies:registration.proof.reviewConfirm'));
  await expect(page.getByText(t('companies:registration.proof.inReview'))).toBeVisible();
  await capture('registration-review', { isFilled: true });
});

test('registration of an active DIČ', async ({ page, t, capture }) => {
  const { dic } = await createCompany();
  const stranger = await createUser();
  await openRegistration(page, t, stranger, await createPendingCompany(stranger, { dic }));

  await expect(page.getByText(t('companies:registration.summary.already_registered.title'))).toBeVisible();
  await capture('registration-taken');
  await pressButton(page, t('companies:remove.title'));
  await expect(page.getByText(t('companies:remove.heading'))).toBeVisible();
  await capture('company-removal');
});

test('registration while activating', async ({ page, t, capture }) => {
  const owner = await createUser();
  await patchCompanies(page, { registrationStep: 'activating' });
  await openRegistration(page, t, owner, await createPendingCompany(owner));

  await expect(page.getByText(t('companies:registration.summary.activating.title'))).toBeVisible();
  await capture('registration-activating', { isFilled: true });
});

test('registration of a suspended company', async ({ page, t, capture }) => {
  const company = await createCompany();
  await patchCompanies(page, { status: 'suspended' });
  await openAppAs(page, company.owner);

  await page.getByRole('button', { name: t('invoices:inbox.contactSupport') }).click();
  await expect(page.getByText(t('companies:registration.summary.suspended.title'))).toBeVisible();
  await capture('registration-suspended', { isFilled: true });
});

test('picker sheet', async ({ page, t, capture }) => {
  const company = await createCompany({ balanceCents: 20 });
  const { owner } = company;
  for (const dueDate of ['2099-01-31', '2026-01-31', '2099-02-28']) await sendInvoice(company, { dueDate });
  await addMember(await createCompany({ name: 'Stolárstvo Buk s.r.o.' }), 'processor', owner);
  await createPendingCompany(owner);
  const inviter = await createCompany({ name: 'Ateliér Vŕba s.r.o.' });
  await inviter.owner.callApi('POST', `/companies/${inviter.id}/invites`, { email: owner.email, role: 'operator' });
  await owner.callApi('PUT', '/me/active-company', { companyId: company.id });
  await openAppAs(page, owner);
  const switchLabel = t('common:actions.switchCompany', { name: company.name });

  await pressButton(page, switchLabel);
  await expect(page.getByText(inviter.name)).toBeVisible();
  await capture('company-picker-sheet', { isFilled: true });

  await pressButton(page, t('common:actions.close'));
  for (const name of [LONG_COMPANY_NAME, 'Kvety Púpava', 'Obaly Šíravka', 'Pekáreň Klások', 'Tlačiareň Javor']) {
    await createPendingCompany(owner, { name });
  }
  await pressButton(page, switchLabel);
  await expect(page.getByLabel(t('companies:picker.search'))).toBeVisible();
  await capture('company-picker-sheet-many', { isFilled: true });
  await page.getByLabel(t('companies:picker.search')).fill('xyz');
  await capture('company-picker-sheet-no-match');
});

test('closing', async ({ page, t, capture }) => {
  const company = await createCompany();
  await addMember(company, 'processor');
  await openAppAs(page, company.owner);
  await openTab(page, t('common:tabs.settings'));

  await pressButton(page, t('settings:company.close'));
  await expect(page.getByText(t('companies:close.archiveTitle'))).toBeVisible();
  await capture('company-closure', { isFilled: true });
  await pressButton(page, t('companies:close.title'));
  await capture('company-closure-dialog', { isFilled: true });
  await pressButton(page, t('companies:close.confirm'));
  await expect(page.getByRole('button', { name: t('companies:closed.export'), exact: true })).toBeVisible();
  await capture('company-closed', { isFilled: true });
});
