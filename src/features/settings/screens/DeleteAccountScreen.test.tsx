import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createMember } from '../../../testing/companySteps';
import { pressControl } from '../../../testing/controlSteps';
import { createCompany } from '../../../testing/factories';
import { fakeApi, hangRequest } from '../../../testing/fakeApi';
import { createInvoices, renderInbox, swipeInvoice } from '../../../testing/invoiceSteps';
import { phone } from '../../../testing/phone';
import { renderSignedInApp } from '../../../testing/renderApp';

async function openDeletion(companies = [createCompany()]) {
  const members = [createMember(), createMember({ userId: 'user-2', email: 'marek@lipka.sk', role: 'operator' })];
  fakeApi.setRoute('GET /companies/:companyId/members', { items: members });
  await renderSignedInApp({ companies });
  await pressControl('Settings', companies.length > 0 ? 'tab' : 'button');
  await pressControl('Delete account');
}

it('blocks the deletion for a sole owner', async () => {
  await openDeletion();

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('offers the full export and the deletion after an ownership transfer', async () => {
  fakeApi.setRoute('PATCH /companies/company-1/members/user-2', () =>
    fakeApi.setRoute('GET /companies', { items: [createCompany({ isSoleOwner: false })] }),
  );
  await openDeletion();

  await pressControl(/^Hand over/);
  await pressControl(/marek@lipka.sk/);
  await pressControl('Make owner');

  expect(screen.getByRole('button', { name: /Export everything/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

it('shows the balance, the members and both duties before a company is closed', async () => {
  await openDeletion();

  await pressControl(/^Close company/);

  for (const text of [
    'Wallet balance: 19,70 €',
    'marek@lipka.sk',
    'Keep the XML files for 10 years',
    'Select another provider',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('erases unsent changes with the account', async () => {
  await renderInbox(createInvoices(1), { companies: [createCompany({ role: 'operator' })] });
  fakeApi.setRoute('PUT /invoices/:invoiceId/paid', hangRequest);
  fakeApi.setRoute('DELETE /me', null);
  await swipeInvoice('invoice-1');
  await pressControl('Settings', 'tab');
  await pressControl('Delete account');

  await pressControl('Delete my account');
  await pressControl('Delete for good');

  await screen.findByRole('button', { name: 'Continue with email' });
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain('invoice-1');
});

it('deletes the account of a user without a company and erases the session', async () => {
  fakeApi.setRoute('DELETE /me', null);
  await openDeletion([]);

  await pressControl('Delete my account');
  await pressControl('Delete for good');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  expect(phone.keychain.has('session')).toBe(false);
});
