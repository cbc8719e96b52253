import { screen, within } from '@testing-library/react-native';
import { createInvite, createMember, fillField, pressControl } from '../testing/companySteps';
import { createCompany, createTokenPair, createUser } from '../testing/factories';
import { createErrorReply, fakeApi } from '../testing/fakeApi';
import { renderSignedInApp } from '../testing/renderApp';
import { enterCode, requestEmailCode } from '../testing/signInSteps';

const INVITE_CODE = 'K7MP4XQ2';

function serveInvitee(invites) {
  const companies = [];
  fakeApi.setRoute('POST /auth/email/start', { resendAfterSeconds: 30 });
  fakeApi.setRoute('POST /auth/email/verify', createTokenPair({ userId: 'user-2' }));
  fakeApi.setRoute('GET /me', createUser({ id: 'user-2', email: invites[0].email, activeCompanyId: null }));
  fakeApi.setRoute('GET /companies', { items: companies });
  fakeApi.setRoute('POST /invites/accept', ({ body }) => {
    if (body.code !== INVITE_CODE) return createErrorReply(404, 'invite_not_found');
    companies.push(createCompany({ role: invites[0].role }));
    return { companyId: 'company-1' };
  });
}

it('Acceptance check 9: Invite', async () => {
  const invites = [];
  fakeApi.setRoute('GET /companies/:companyId/members', { items: [createMember()] });
  fakeApi.setRoute('GET /companies/:companyId/invites', { items: invites });
  fakeApi.setRoute('POST /companies/:companyId/invites', ({ body }) => invites[invites.push(createInvite(body)) - 1]);
  await renderSignedInApp();

  await pressControl('Members', 'tab');
  await pressControl('Invite');
  await fillField('Email address', 'marek@lipka.sk');
  await pressControl(/^Operator/, 'radio');
  await pressControl('Send invite');
  await pressControl('Settings', 'tab');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  serveInvitee(invites);
  await requestEmailCode('marek@lipka.sk');
  await enterCode('123456');
  await pressControl('Enter invite code');
  await fillField('Invite code', INVITE_CODE);
  await pressControl('Join company');

  const card = await screen.findByRole('button', { name: /Kaviareň Lipka/ });
  expect(within(card).getByText('Operator')).toBeOnTheScreen();
});
