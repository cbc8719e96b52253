import { expect } from '@playwright/test';
import { LONG_COMPANY_NAME, openTab, pressButton } from '../support/companySteps';
import { addMember, createCompany, createEmailAddress, createUser, openAppAs } from '../support/factories';
import { failApiCalls, patchResponses, stallApiCalls, test } from '../support/screens';

test('members', async ({ page, t, capture }) => {
  const company = await createCompany();
  const inviteEmail = (email) =>
    company.owner.callApi('POST', `/companies/${company.id}/invites`, { email, role: 'operator' });
  const operator = await addMember(company, 'operator');
  await addMember(company, 'processor');
  await company.owner.callApi('DELETE', `/invites/${(await inviteEmail(createEmailAddress('tomas'))).id}`);
  const { email } = await inviteEmail(createEmailAddress('jana'));
  await openAppAs(page, company.owner);

  await openTab(page, t('common:tabs.members'));
  await expect(page.getByText(email)).toBeVisible();
  await capture('members', { isFilled: true });

  await pressButton(page, t('members:invite.action'));
  await capture('members-invite-sheet', { isFilled: true });
  await page.getByLabel(t('members:invite.email')).fill(operator.email);
  await pressButton(page, t('members:invite.send'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('members-invite-error');
  await pressButton(page, t('common:actions.close'));

  await pressButton(page, t('members:manage', { email: operator.email }));
  await capture('members-member-sheet', { isFilled: true });
  await pressButton(page, t('members:remove.action'));
  await capture('members-remove-dialog');
  await pressButton(page, t('common:actions.cancel'));
  await pressButton(page, t('common:actions.close'));

  await pressButton(page, t('members:manageInvite', { email }));
  await capture('members-invite-actions', { isFilled: true });
  await pressButton(page, t('members:revoke.action'));
  await capture('members-revoke-dialog');
});

test('members with long names', async ({ page, t, capture }) => {
  const owner = await createUser(createEmailAddress('maria.magdalena.podhradska-kovacikova.uctaren'));
  await createCompany({ owner, name: LONG_COMPANY_NAME });
  await openAppAs(page, owner);

  await openTab(page, t('common:tabs.members'));
  await expect(page.getByText(t('members:noInvitesTitle'))).toBeVisible();
  await capture('members-long', { isFilled: true });
  await openTab(page, t('common:tabs.settings'));
  await capture('settings-long', { isFilled: true });
});

test('sheet with a 258-character title', async ({ page, t, capture }) => {
  const email = `${'maria.magdalena.podhradska'.repeat(10).slice(0, 244)}@lipka.example`;
  const company = await createCompany();
  await company.owner.callApi('POST', `/companies/${company.id}/invites`, {
    email: createEmailAddress(),
    role: 'operator',
  });
  await patchResponses(page, `/companies/${company.id}/invites`, ({ items }) => ({ items: [{ ...items[0], email }] }));
  await openAppAs(page, company.owner);
  await openTab(page, t('common:tabs.members'));

  await pressButton(page, t('members:manageInvite', { email }));
  await expect(page.getByRole('button', { name: t('common:actions.close'), exact: true })).toBeInViewport({ ratio: 1 });
  await capture('members-sheet-long-title', { isFilled: true });
});

test('members while loading', async ({ page, t, capture }) => {
  await stallApiCalls(page, /\/members$/);
  await openAppAs(page, (await createCompany()).owner);

  await openTab(page, t('common:tabs.members'));
  await capture('members-loading');
});

test('members after an error and offline', async ({ page, context, t, capture }) => {
  await failApiCalls(page, /\/members$/);
  await openAppAs(page, (await createCompany()).owner);

  await openTab(page, t('common:tabs.members'));
  await expect(page.getByText(t('common:states.errorTitle'))).toBeVisible();
  await capture('members-error');

  await page.unrouteAll();
  await context.setOffline(true);
  await pressButton(page, t('common:actions.retry'));
  await expect(page.getByText(t('common:states.offlineTitle'))).toBeVisible();
  await capture('members-offline');
});
