import { screen, within } from '@testing-library/react-native';
import { createInvite, createMember, createPendingCompany } from '../testing/companySteps';
import { fillField, pressControl } from '../testing/controlSteps';
import { createCompany, createTokenPair, createUser } from '../testing/factories';
import { createErrorReply, fakeApi } from '../testing/fakeApi';
import { renderApp, renderSignedInApp, serveAccount } from '../testing/renderApp';
import { enterCode, requestEmailCode } from '../testing/signInSteps';

it('Acceptance check 1: Email sign-in', async () => {
  serveAccount({ companies: [] });
  fakeApi.setRoute('POST /auth/email/start', { resendAfterSeconds: 30 });
  fakeApi.setRoute('POST /auth/email/verify', createTokenPair());
  await renderApp();

  await requestEmailCode('jana@lipka.sk');
  await enterCode('123456');

  expect(await screen.findByText('No companies yet')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/email/verify')).toMatchObject([
    { body: { email: 'jana@lipka.sk', code: '123456' } },
  ]);
});

it('Acceptance check 2: Add company', async () => {
  const companies = [];
  fakeApi.setRoute('POST /companies', ({ body }) => {
    companies.push(createPendingCompany(body));
    return companies[0];
  });
  await renderSignedInApp({ companies });

  await pressControl('Add company');
  await fillField('Company name', 'Penzión Jarabina s.r.o.');
  await fillField('IČO', '52 104 873');
  await fillField('DIČ', 'SK2120000014');
  await pressControl('Save company');
  await pressControl('Back');

  const card = screen.getByRole('button', { name: /Penzión Jarabina/ });
  expect(within(card).getByText('Pending registration')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /companies').map(({ body }) => body)).toEqual([
    { name: 'Penzión Jarabina s.r.o.', ico: '52104873', dic: '2120000014', peppolId: '0245:2120000014' },
  ]);
});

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
