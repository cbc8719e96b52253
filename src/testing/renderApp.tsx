import { focusManager, onlineManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { createDeviceServices } from '../adapters/createDeviceServices';
import { App } from '../App';
import type { Schemas } from '../shared/api/schemas';
import { createUserStorage } from '../shared/storage/userStorage';
import { hideToast } from '../shared/ui/toastStore';
import { createCompany, createTokenPair, createUser, createWallet } from './factories';
import { API_URL, fakeApi } from './fakeApi';
import { createInvoiceSummary } from './invoiceFactories';
import { phone } from './phone';
import { advanceTime } from './phoneEvents';

const START_TIME = new Date('2027-01-10T10:00:00.000Z');

interface Account {
  user?: Schemas['User'];
  companies?: Schemas['Company'][];
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  hideToast();
});

/** Gives every route that the app calls at launch a default answer: an account with no invoices. */
export function serveAccount({ companies = [createCompany()], user }: Account = {}) {
  const currentUser = { ...(user ?? createUser({ activeCompanyId: companies[0]?.id ?? null })) };
  const updateUser = (changes) => Object.assign(currentUser, changes);
  const defaultRoutes = {
    'POST /auth/refresh': createTokenPair({ userId: currentUser.id }),
    'POST /auth/sign-out': null,
    'GET /health': { status: 'ok' },
    'GET /service-info': { feeCents: 10, supportEmail: 'podpora@prijato.test', taxPortalUrl: 'https://portal.test' },
    'GET /me': currentUser,
    'PATCH /me': ({ body }) => updateUser(body),
    'PUT /me/active-company': ({ body }) => updateUser({ activeCompanyId: body.companyId }),
    'PUT /devices': { id: 'device-1' },
    'GET /invites': { items: [] },
    'GET /invoice-counts': { items: [] },
    'GET /companies': { items: companies },
    'GET /companies/:companyId': ({ params }) => companies.find(({ id }) => id === params.companyId),
    'GET /companies/:companyId/invoices': { items: [], nextCursor: null },
    'GET /companies/:companyId/invoice-summary': createInvoiceSummary(),
    'GET /companies/:companyId/wallet': createWallet(),
    'GET /companies/:companyId/wallet/transactions': { items: [], nextCursor: null },
    'GET /companies/:companyId/topups': { items: [] },
  };
  for (const [route, response] of Object.entries(defaultRoutes)) fakeApi.setDefaultRoute(route, response);
  return currentUser;
}

/** Launches the whole app with its production adapters, on whatever the phone has stored. */
export async function renderApp() {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  const services = createDeviceServices({
    apiUrl: API_URL,
    appleServicesId: 'sk.prijato.web',
    googleWebClientId: 'web-client',
    googleIosClientId: 'ios-client',
  });
  render(<App services={services} />);
  // Each provider reads its storage and then renders the next one.
  for (let step = 0; step < 6; step++) await advanceTime(1);
}

export async function renderSignedInApp(account: Account = {}) {
  const user = serveAccount(account);
  await createUserStorage(user.id);
  phone.keychain.set('session', JSON.stringify({ userId: user.id, refreshToken: 'stored-refresh-token' }));
  await renderApp();
}

/** Closes the app once its cache is written, runs whileClosed, and launches it again. */
export async function restartApp(whileClosed?: () => unknown) {
  await advanceTime(2_000);
  screen.unmount();
  hideToast();
  await whileClosed?.();
  await renderApp();
}
