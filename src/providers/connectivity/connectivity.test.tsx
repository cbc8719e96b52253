import { screen } from '@testing-library/react-native';
import { createUser } from '../../testing/factories';
import { failConnection, fakeApi } from '../../testing/fakeApi';
import { createInvoiceDetail } from '../../testing/invoiceFactories';
import { serveInvoices } from '../../testing/invoiceSteps';
import { advanceTime, receivePush, setAppState, setNetworkConnected } from '../../testing/phoneEvents';
import { renderSignedInApp } from '../../testing/renderApp';

function serveNewInvoice() {
  serveInvoices([createInvoiceDetail({ supplierName: 'Nový dodávateľ' })]);
}

it('shows the Offline banner while the phone has no network', async () => {
  await renderSignedInApp();

  await setNetworkConnected(false);
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await setNetworkConnected(true);
  expect(screen.queryByText('Offline')).toBeNull();
});

it('shows the Offline banner while the server is unreachable, and recovers by itself', async () => {
  await renderSignedInApp();
  fakeApi.isReachable = false;
  await setAppState('background');
  await setAppState('active');
  await advanceTime(2_000);
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  fakeApi.isReachable = true;
  serveNewInvoice();
  await advanceTime(5_000);

  expect(await screen.findByText('Nový dodávateľ')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

it('refreshes the Inbox on a return to the foreground', async () => {
  await renderSignedInApp();
  await setAppState('background');
  serveNewInvoice();

  await setAppState('active');

  expect(await screen.findByText('Nový dodávateľ')).toBeOnTheScreen();
});

it('refreshes the Inbox when a push arrives', async () => {
  await renderSignedInApp();
  serveNewInvoice();

  await receivePush({ type: 'invoice', companyId: 'company-1', invoiceId: 'invoice-1' });

  expect(await screen.findByText('Nový dodávateľ')).toBeOnTheScreen();
});

it('offers a retry and sign-out when the account cannot be loaded and nothing is cached', async () => {
  fakeApi.setRoute('GET /companies', failConnection);

  await renderSignedInApp();
  await advanceTime(2_000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it("sends the app's language when the server has another one", async () => {
  await renderSignedInApp({ user: createUser({ language: 'sk' }) });

  expect(fakeApi.getRequests('PATCH /me')).toMatchObject([{ body: { language: 'en' } }]);
});
