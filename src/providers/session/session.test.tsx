import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { unregisterForNotificationsAsync } from 'expo-notifications';
import { createTokenPair, createUser } from '../../testing/factories';
import { createErrorReply, failConnection, fakeApi } from '../../testing/fakeApi';
import { createInvoiceDetail } from '../../testing/invoiceFactories';
import { serveInvoices } from '../../testing/invoiceSteps';
import { phone } from '../../testing/phone';
import { advanceTime, setNetworkConnected } from '../../testing/phoneEvents';
import { renderSignedInApp, restartApp } from '../../testing/renderApp';
import { enterCode, requestEmailCode } from '../../testing/signInSteps';
import { readStoredData } from '../../testing/storedData';

const SUPPLIER_NAME = 'Pražiareň Zrnko s.r.o.';
const INVOICES_ROUTE = 'GET /companies/:companyId/invoices';
const SIGN_OUT_ROUTE = 'POST /auth/sign-out';

async function signOut() {
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Yes, sign out' }));
  await screen.findByRole('button', { name: 'Continue with email' });
  await advanceTime(2_000);
}

beforeEach(async () => {
  serveInvoices([createInvoiceDetail({ supplierName: SUPPLIER_NAME })]);
  await renderSignedInApp();
  await screen.findByText(SUPPLIER_NAME);
});

describe('restart', () => {
  it('refreshes with the token that the previous launch received', async () => {
    await restartApp();

    expect(fakeApi.getRequests('POST /auth/refresh').map(({ body }) => body.refreshToken)).toEqual([
      'stored-refresh-token',
      'refresh-token',
    ]);
  });

  it('opens the cached Inbox without a network, twice in a row', async () => {
    await restartApp(() => (phone.isConnected = false));
    await restartApp();

    expect(await screen.findByText(SUPPLIER_NAME)).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('stays signed in when the refresh fails with 500', async () => {
    await restartApp(() => fakeApi.setRoute('POST /auth/refresh', createErrorReply(500, 'internal_error')));
    await advanceTime(5_000);

    expect(screen.getByText(SUPPLIER_NAME)).toBeOnTheScreen();
  });

  it('returns to Sign-in with an explanation and erases the cache when the refresh is rejected', async () => {
    await restartApp(() => fakeApi.setRoute('POST /auth/refresh', createErrorReply(401, 'unauthorized')));
    await advanceTime(2_000);

    expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
    expect(await readStoredData()).not.toContain(SUPPLIER_NAME);
  });
});

describe('reinstall that keeps the keychain', () => {
  it('opens Sign-in', async () => {
    await restartApp(() => AsyncStorage.clear());

    expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });

  it('revokes the session of the previous installation', async () => {
    await restartApp(() => AsyncStorage.clear());

    expect(fakeApi.getRequests(SIGN_OUT_ROUTE)).toContainEqual(
      expect.objectContaining({ body: { refreshToken: 'refresh-token' } }),
    );
    expect([...phone.keychain.values()].join()).not.toContain('refresh-token');
  });
});

describe('update', () => {
  it('stays signed in with the data of a release that stored no isSignedIn key', async () => {
    await restartApp(() => AsyncStorage.removeItem('user/user-1/isSignedIn'));

    expect(await screen.findByText(SUPPLIER_NAME)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('revokes the latest refresh token and leaves none in the keychain', async () => {
    await signOut();

    expect(fakeApi.getRequests(SIGN_OUT_ROUTE)).toMatchObject([{ body: { refreshToken: 'refresh-token' } }]);
    expect([...phone.keychain.values()].join()).not.toContain('refresh-token');
  });

  it('erases the cached invoices and files', async () => {
    phone.files.set('file:///cache/documents/user-1/company-1/invoice-1-pdf/FA-1.pdf', '%PDF');
    await advanceTime(2_000);
    expect(await readStoredData()).toContain(SUPPLIER_NAME);

    await signOut();

    expect(await readStoredData()).not.toContain(SUPPLIER_NAME);
    expect(phone.files.size).toBe(0);
  });

  it('stops pushes at once when offline', async () => {
    await setNetworkConnected(false);

    await signOut();

    expect(unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  it('revokes an offline sign-out when the network returns after a restart', async () => {
    await setNetworkConnected(false);
    await signOut();
    await restartApp();

    await setNetworkConnected(true);
    await advanceTime(1);

    expect(fakeApi.getRequests(SIGN_OUT_ROUTE)).toMatchObject([{ body: { refreshToken: 'refresh-token' } }]);
  });

  it("shows the next user none of the previous user's invoices", async () => {
    await signOut();
    fakeApi.setRoute('POST /auth/email/start', { resendAfterSeconds: 30 });
    fakeApi.setRoute('POST /auth/email/verify', createTokenPair({ userId: 'user-2' }));
    fakeApi.setRoute('GET /me', createUser({ id: 'user-2' }));
    fakeApi.setRoute(INVOICES_ROUTE, failConnection);

    await requestEmailCode('peter@lipka.sk');
    await enterCode('123456');

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
    expect(screen.queryByText(SUPPLIER_NAME)).toBeNull();
  });
});
