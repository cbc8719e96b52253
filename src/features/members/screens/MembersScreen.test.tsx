import { screen } from '@testing-library/react-native';
import { createInvite, createMember } from '../../../testing/companySteps';
import { fillField, pressControl } from '../../../testing/controlSteps';
import { createCompany } from '../../../testing/factories';
import { fakeApi, hangRequest } from '../../../testing/fakeApi';
import { advanceTime, setNetworkConnected } from '../../../testing/phoneEvents';
import { renderSignedInApp } from '../../../testing/renderApp';

const MEMBERS_ROUTE = 'GET /companies/:companyId/members';
const ROLE_ROUTE = 'PATCH /companies/company-1/members/user-2';
const COLLEAGUE = createMember({ userId: 'user-2', email: 'eva@ucto.sk', role: 'processor' });

beforeEach(() => {
  fakeApi.setRoute(MEMBERS_ROUTE, { items: [createMember(), COLLEAGUE] });
  fakeApi.setRoute('GET /companies/:companyId/invites', { items: [createInvite()] });
});

async function openMembers() {
  await renderSignedInApp();
  await pressControl('Members', 'tab');
}

it('has no Members tab for an operator', async () => {
  await renderSignedInApp({ companies: [createCompany({ role: 'operator' })] });

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Members' })).toBeNull();
});

it('rejects an incomplete email address', async () => {
  await openMembers();
  await pressControl('Invite');

  await fillField('Email address', 'marek@lipka');
  await pressControl('Send invite');

  expect(screen.getByRole('alert', { name: /Enter an email address/ })).toBeOnTheScreen();
});

it('makes a member an owner only after a confirmation', async () => {
  fakeApi.setRoute(ROLE_ROUTE, { ...COLLEAGUE, role: 'owner' });
  await openMembers();
  await pressControl('Manage eva@ucto.sk');
  await pressControl(/^Owner/, 'radio');

  await pressControl('Change role');
  expect(fakeApi.getRequests(ROLE_ROUTE)).toEqual([]);
  await pressControl('Make owner');

  expect(fakeApi.getRequests(ROLE_ROUTE)).toMatchObject([{ body: { role: 'owner' } }]);
});

it('shows an invite as revoked after the owner revokes it', async () => {
  fakeApi.setRoute('DELETE /invites/invite-1', () =>
    fakeApi.setRoute('GET /companies/:companyId/invites', { items: [createInvite({ status: 'revoked' })] }),
  );
  await openMembers();

  await pressControl('Manage the invite for marek@lipka.sk');
  await pressControl('Revoke invite');
  await pressControl('Revoke');

  expect(screen.getByText('Revoked')).toBeOnTheScreen();
});

it('shows a new member when the tab is opened again', async () => {
  await openMembers();
  await pressControl('Settings', 'tab');

  fakeApi.setRoute(MEMBERS_ROUTE, {
    items: [createMember(), createMember({ userId: 'user-3', email: 'ivan@lipka.sk' })],
  });
  await pressControl('Members', 'tab');

  expect(screen.getByText('ivan@lipka.sk')).toBeOnTheScreen();
});

it('offers a retry after 15 s without an answer', async () => {
  fakeApi.setRoute(MEMBERS_ROUTE, hangRequest);
  await openMembers();

  await advanceTime(15_100);

  expect(screen.getByText('This is taking longer than usual')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('explains that uncached members need a connection', async () => {
  await renderSignedInApp();
  await setNetworkConnected(false);

  await pressControl('Members', 'tab');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});
