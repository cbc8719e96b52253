import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { pressControl } from '../../../testing/controlSteps';
import { createCompany } from '../../../testing/factories';
import { createErrorReply, fakeApi } from '../../../testing/fakeApi';
import { createInvoices, renderInbox, swipeInvoice } from '../../../testing/invoiceSteps';
import { phone } from '../../../testing/phone';
import { setNetworkConnected } from '../../../testing/phoneEvents';
import { renderSignedInApp, restartApp } from '../../../testing/renderApp';

async function openSettingsTab(account = {}) {
  await renderSignedInApp(account);
  await pressControl('Settings', 'tab');
}

it('turns reminders off without changing invoice notifications', async () => {
  await openSettingsTab();

  await pressControl(/^Due date reminders/, 'switch');

  expect(fakeApi.getRequests('PATCH /me').map(({ body }) => body)).toEqual([{ reminderNotificationsEnabled: false }]);
  expect(screen.getByRole('switch', { name: /^Due date reminders/ })).not.toBeChecked();
});

it('reverts a toggle that the server could not save', async () => {
  fakeApi.setRoute('PATCH /me', createErrorReply(500, 'internal_error', { message: 'Try again later.' }));
  await openSettingsTab();

  await pressControl(/^New invoices/, 'switch');

  expect(screen.getByRole('switch', { name: /^New invoices/ })).toBeChecked();
  expect(screen.getByText('Try again later.')).toBeOnTheScreen();
});

it('shows the toggle off after a refused permission, with a way to the system settings', async () => {
  phone.notificationPermission = 'denied';
  await openSettingsTab();

  await pressControl(/Open phone settings/);

  expect(screen.getByRole('switch', { name: /^New invoices/ })).not.toBeChecked();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('turns off the notifications of one company', async () => {
  const client = createCompany({ id: 'company-2', name: 'Stolárstvo Buk s.r.o.' });
  fakeApi.setRoute('PUT /companies/company-2/notifications', ({ body }) => ({
    ...client,
    notificationsEnabled: body.enabled,
  }));
  await openSettingsTab({ companies: [createCompany(), client] });
  await pressControl(/^Notifications by company/);

  await pressControl(/Stolárstvo Buk/, 'switch');

  expect(screen.getByRole('switch', { name: /Stolárstvo Buk/ })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: /Kaviareň Lipka/ })).toBeChecked();
});

it('keeps the selected language after a restart', async () => {
  await openSettingsTab();
  await pressControl(/^Language/);
  await pressControl('Slovenčina', 'radio');

  await restartApp();

  expect(await screen.findByRole('tab', { name: 'Nastavenia' })).toBeOnTheScreen();
});

it('names the unsent changes before signing out', async () => {
  await renderInbox(createInvoices(1));
  await setNetworkConnected(false);
  await swipeInvoice('invoice-1');
  await pressControl('Settings', 'tab');

  await pressControl('Sign out');

  expect(screen.getByText(/^1 change of paid status has not been sent yet/)).toBeOnTheScreen();
});

it('does not let the sole owner leave', async () => {
  await openSettingsTab();

  expect(screen.getByText('First make another member an owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Leave company/ })).toBeNull();
});

it('returns to the picker after leaving the company', async () => {
  fakeApi.setRoute('DELETE /companies/company-1/members/user-1', () =>
    fakeApi.setRoute('GET /companies', { items: [] }),
  );
  await openSettingsTab({ companies: [createCompany({ role: 'operator' })] });

  await pressControl(/^Leave company/);
  await pressControl('Leave');

  expect(await screen.findByText('No companies yet')).toBeOnTheScreen();
});
