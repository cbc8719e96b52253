import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import type { Schemas } from '../shared/api/schemas';
import { pressControl } from './controlSteps';
import { createWallet } from './factories';
import { fakeApi } from './fakeApi';
import { advanceTime } from './phoneEvents';
import { renderSignedInApp } from './renderApp';
import { createClaim, createTopUp } from './walletFactories';

interface WalletState {
  wallet: Schemas['Wallet'];
  topUps: Schemas['TopUp'][];
  transactions: Schemas['WalletTransaction'][];
}

type Account = Parameters<typeof renderSignedInApp>[0];

/** Returns the server's state: tests may read and change it. */
export function serveWallet(overrides: Partial<WalletState> = {}) {
  const state: WalletState = { wallet: createWallet(), topUps: [], transactions: [], ...overrides };
  const findTopUp = (topUpId) => state.topUps.find(({ id }) => id === topUpId)!;

  fakeApi.setRoute('GET /companies/:companyId/wallet', () => state.wallet);
  fakeApi.setRoute('GET /companies/:companyId/wallet/transactions', () => ({
    items: state.transactions,
    nextCursor: null,
  }));
  fakeApi.setRoute('GET /companies/:companyId/topups', () => ({ items: state.topUps, nextCursor: null }));
  fakeApi.setRoute('GET /topups/:topUpId', ({ params }) => findTopUp(params.topUpId));
  fakeApi.setRoute('POST /topups', ({ body }) => {
    state.topUps.unshift(createTopUp({ id: `top-up-${state.topUps.length + 1}`, ...body }));
    return state.topUps[0];
  });
  fakeApi.setRoute('POST /topups/:topUpId/cancel', ({ params }) =>
    Object.assign(findTopUp(params.topUpId), { status: 'cancelled' }),
  );
  fakeApi.setRoute('POST /claims', ({ body }) => (findTopUp(body.topUpId).claim = createClaim(body)));
  return state;
}

/** The bank's credit for the latest top-up reaches the server. */
export function creditTopUp({ wallet, topUps: [topUp] }: WalletState, creditedCents: number) {
  Object.assign(topUp, { status: 'credited', creditedCents, creditedAt: new Date().toISOString() });
  wallet.balanceCents += creditedCents;
}

export async function renderWallet(overrides?: Partial<WalletState>, account?: Account) {
  const state = serveWallet(overrides);
  await renderSignedInApp(account);
  await pressControl('Wallet', 'tab');
  await advanceTime(50);
  return state;
}

export async function renderAwaitingTopUp(overrides?: Partial<Schemas['TopUp']>, account?: Account) {
  const state = await renderWallet({ topUps: [createTopUp(overrides)] }, account);
  await pressControl(/Waiting for payment/);
  return state;
}

/** Selects date in the native picker of the preset's platform. */
export async function pickDate(label: string, date: string) {
  await pressControl(new RegExp(`^${label}, `));
  const isIos = Platform.OS === 'ios';
  const { onValueChange } = isIos
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  await act(async () => onValueChange({}, parseISO(date)));
  await (isIos ? pressControl('Done') : advanceTime(50));
}
