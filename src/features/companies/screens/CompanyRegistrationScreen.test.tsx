import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { createMember, createPendingCompany } from '../../../testing/companySteps';
import { fillField, pressControl } from '../../../testing/controlSteps';
import { createCompany } from '../../../testing/factories';
import { createErrorReply, fakeApi } from '../../../testing/fakeApi';
import { advanceTime } from '../../../testing/phoneEvents';
import { renderSignedInApp } from '../../../testing/renderApp';

const AWAITING_CODE = { registrationStep: 'verify_email', maskedOfficialEmail: 'k***@lipka.sk' };

async function openRegistration(overrides = {}) {
  await renderSignedInApp({ companies: [createPendingCompany(overrides)] });
  await pressControl('Settings', 'tab');
  await pressControl(/^Registration/);
}

it('links to the tax portal', async () => {
  await openRegistration();

  await pressControl('Open the tax portal');

  expect(openURL).toHaveBeenCalledWith('https://portal.test');
});

it('says when the selection on the tax portal is not visible yet', async () => {
  fakeApi.setRoute('POST /companies/:companyId/registration/check', createPendingCompany());
  await openRegistration();

  await pressControl('I have selected Prijato');

  expect(screen.getByText(/We cannot see the selection yet/)).toBeOnTheScreen();
});

it('shows the refusal of a pasted code under the field', async () => {
  const route = 'POST /companies/:companyId/registration/verify';
  fakeApi.setRoute(route, createErrorReply(400, 'invalid_code', { message: 'That code is not right.' }));
  await openRegistration(AWAITING_CODE);
  await pressControl('I already have a code');

  await fillField('Confirmation code', '123 456');

  expect(await screen.findByRole('alert', { name: 'That code is not right.' })).toBeOnTheScreen();
  expect(fakeApi.getRequests(route)).toMatchObject([{ body: { code: '123456' } }]);
});

it('gives the support address to an owner who cannot access the official address', async () => {
  const reviewedCompany = createPendingCompany({ ...AWAITING_CODE, registrationStep: 'manual_review' });
  fakeApi.setRoute('POST /companies/:companyId/registration/review', reviewedCompany);
  await openRegistration(AWAITING_CODE);

  await pressControl('I cannot access this address');
  await pressControl('Ask for review');

  expect(screen.getByRole('button', { name: 'Write to podpora@prijato.test' })).toBeOnTheScreen();
});

it('alerts support for a company without an official address', async () => {
  const route = 'POST /companies/:companyId/registration/review';
  fakeApi.setRoute(route, createPendingCompany({ registrationStep: 'manual_review' }));
  await openRegistration({ registrationStep: 'manual_review' });

  await pressControl('Ask for review');

  expect(fakeApi.getRequests(route)).toHaveLength(1);
});

it('gives a next step for a DIČ that is already active', async () => {
  await openRegistration({ registrationStep: 'already_registered' });

  expect(screen.getByText(/Ask the company’s owner to invite you/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write to podpora@prijato.test' })).toBeOnTheScreen();
});

it('polls until the company is active', async () => {
  await openRegistration({ registrationStep: 'activating' });

  fakeApi.setRoute('GET /companies', { items: [createCompany()] });
  await advanceTime(3_100);

  expect(screen.getByText('Ready to receive invoices')).toBeOnTheScreen();
});

it('returns to the empty picker after the only company is removed', async () => {
  fakeApi.setRoute('GET /companies/:companyId/members', { items: [createMember()] });
  fakeApi.setRoute('DELETE /companies/company-1', () => fakeApi.setRoute('GET /companies', { items: [] }));
  await openRegistration();

  await pressControl('Remove company');
  await pressControl('Remove company');
  await pressControl('Remove');

  expect(await screen.findByText('No companies yet')).toBeOnTheScreen();
});
