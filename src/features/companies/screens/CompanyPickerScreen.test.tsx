import { screen, within } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../testing/controlSteps';
import { createCompany, createUser } from '../../../testing/factories';
import { createErrorReply, fakeApi } from '../../../testing/fakeApi';
import { advanceTime, openPush } from '../../../testing/phoneEvents';
import { renderSignedInApp } from '../../../testing/renderApp';

const SEARCH_LABEL = 'Search name, IČO or DIČ';

function createCompanies(companyCount) {
  return Array.from({ length: companyCount }, (_, index) =>
    createCompany({ id: `company-${index + 1}`, name: index === 0 ? 'Pražiareň Zrnko' : `Firma ${index + 1}` }),
  );
}

async function openPicker(companies) {
  await renderSignedInApp({ companies, user: createUser({ activeCompanyId: null }) });
  await screen.findByText('Your companies');
}

it('shows the unpaid, overdue and uncharged counts of each company', async () => {
  const counts = { companyId: 'company-2', unpaidCount: 5, overdueCount: 2, unchargedCount: 1 };
  fakeApi.setRoute('GET /invoice-counts', { items: [counts] });

  await openPicker(createCompanies(2));

  const card = within(screen.getByRole('button', { name: /Firma 2/ }));
  for (const text of ['5 unpaid', '2 overdue', '1 needs a top-up'])
    expect(await card.findByText(text)).toBeOnTheScreen();
});

it('has no search field for seven companies', async () => {
  await openPicker(createCompanies(7));

  expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
});

it('searches eight companies, ignoring case and diacritics', async () => {
  await openPicker(createCompanies(8));

  await fillField(SEARCH_LABEL, ' PRAZIAREN ');

  expect(screen.getByText('Pražiareň Zrnko')).toBeOnTheScreen();
  expect(screen.queryByText('Firma 2')).toBeNull();
});

it('lists the company of an accepted invite', async () => {
  const invite = {
    id: 'invite-1',
    companyName: 'Ateliér Vŕba',
    role: 'processor',
    code: 'K7MP4XQ2',
    expiresAt: '2027-01-15',
  };
  fakeApi.setRoute('GET /invites', { items: [invite] });
  fakeApi.setRoute('POST /invites/accept', () => {
    fakeApi.setRoute('GET /invites', { items: [] });
    fakeApi.setRoute('GET /companies', { items: [createCompany({ name: 'Ateliér Vŕba', role: 'processor' })] });
  });
  await openPicker([]);

  await pressControl('Accept the invite to Ateliér Vŕba');

  expect(screen.getByText('0245:2120000014')).toBeOnTheScreen();
  expect(screen.queryByText('Pending invite')).toBeNull();
});

it('normalizes a typed invite code and shows its refusal under the field', async () => {
  fakeApi.setRoute('POST /invites/accept', createErrorReply(410, 'invite_expired', { message: 'It has expired.' }));
  await openPicker([]);
  await pressControl('Enter invite code');

  await fillField('Invite code', ' k7mp-4xq2 ');
  await pressControl('Join company');

  expect(screen.getByRole('alert', { name: 'It has expired.' })).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /invites/accept')).toMatchObject([{ body: { code: 'K7MP4XQ2' } }]);
});

it('closes the picker sheet when a tapped push opens a screen', async () => {
  await renderSignedInApp();
  await pressControl(/Kaviareň Lipka/);
  expect(await screen.findByText('Your companies')).toBeOnTheScreen();

  await openPush({ type: 'low_balance', companyId: 'company-1' });
  await advanceTime(50);

  expect(await screen.findByRole('tab', { name: 'Wallet', selected: true })).toBeOnTheScreen();
});

it('offers the export of a closed company', async () => {
  await openPicker([createCompany({ status: 'closed', exportAvailableUntil: '2027-02-09T10:00:00.000Z' })]);

  await pressControl(/Kaviareň Lipka/);

  expect(screen.getByText(/until 9 Feb 2027/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export everything' })).toBeOnTheScreen();
});
