import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { pressControl } from '../../../testing/controlSteps';
import { createCompany } from '../../../testing/factories';
import { createErrorReply, fakeApi } from '../../../testing/fakeApi';
import { phone } from '../../../testing/phone';
import { advanceTime, setAppState } from '../../../testing/phoneEvents';
import { createTopUp, createTransaction } from '../../../testing/walletFactories';
import { creditTopUp, renderAwaitingTopUp, renderWallet } from '../../../testing/walletSteps';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const SLOW_TRANSFER_TITLE = 'Already paid? Do not pay again.';

async function countPollsDuring(durationMs: number) {
  const previousCount = fakeApi.getRequests('GET /topups/:topUpId').length;
  await advanceTime(durationMs);
  return fakeApi.getRequests('GET /topups/:topUpId').length - previousCount;
}

describe('paying', () => {
  it('offers the instant-only PayMe link with the IBAN, amount and symbol', async () => {
    await renderAwaitingTopUp({ iban: 'SK5999990000007310554208', amountCents: 2000, variableSymbol: '4820193756' });

    await pressControl('Open bank app');

    expect(phone.offeredBankLinks).toEqual([
      expect.stringContaining('/2/m/PME?IBAN=SK5999990000007310554208&AM=20.00&CC=EUR&PI=%2FVS4820193756%2FSS%2FKS'),
    ]);
  });

  it('says what to do when no bank app accepts a link', async () => {
    await renderAwaitingTopUp();
    phone.hasBankApp = false;

    await pressControl('Open bank app');

    expect(await screen.findByText(/Scan the code or copy the details/)).toBeOnTheScreen();
  });

  it('copies each detail in the form that a bank app accepts', async () => {
    await renderAwaitingTopUp({ amountCents: 100_000 });

    for (const label of ['Payee', 'IBAN', 'Amount', 'Variable symbol'])
      await pressControl(new RegExp(`^Copy ${label}`));

    expect(jest.mocked(setStringAsync).mock.calls.flat()).toEqual([
      'Prijato s.r.o.',
      'SK5999990000007310554208',
      '1000,00',
      '4820193756',
    ]);
  });

  it('offers a processor neither payment, cancellation nor a claim', async () => {
    await renderAwaitingTopUp({}, { companies: [createCompany({ role: 'processor' })] });

    expect(screen.getByRole('heading', { name: 'Waiting for payment' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Open bank app|Cancel|Resolve/ })).toEqual([]);
  });
});

describe('waiting', () => {
  it('polls every 3 s', async () => {
    await renderAwaitingTopUp();

    expect(await countPollsDuring(9_000)).toBe(3);
  });

  it('does not poll in the background', async () => {
    await renderAwaitingTopUp();

    await setAppState('background');

    expect(await countPollsDuring(9_000)).toBe(0);
  });

  it('stops polling after the credit', async () => {
    creditTopUp(await renderAwaitingTopUp(), 2000);
    await advanceTime(3_100);

    expect(await countPollsDuring(9_000)).toBe(0);
  });

  it('says not to pay again from 2 minutes after the creation', async () => {
    await renderAwaitingTopUp({ createdAt: new Date(Date.now() - 115_000).toISOString() });
    expect(screen.queryByText(SLOW_TRANSFER_TITLE)).toBeNull();

    await advanceTime(5_000);

    expect(screen.getByText(SLOW_TRANSFER_TITLE)).toBeOnTheScreen();
  });
});

describe('credit', () => {
  it('shows the amount that arrived, with one haptic', async () => {
    creditTopUp(await renderAwaitingTopUp({ amountCents: 2000 }), 1550);

    await advanceTime(3_100);

    expect(screen.getByText('+15,50 €')).toBeOnTheScreen();
    expect(screen.getByText(/The top-up was for 20,00\s€/)).toBeOnTheScreen();
    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
  });

  it('plays no haptic for an earlier credit that is opened from its transaction', async () => {
    await renderWallet({
      topUps: [createTopUp({ status: 'credited', creditedCents: 2000 })],
      transactions: [createTransaction({ type: 'topup', amountCents: 2000, invoiceId: null, topUpId: 'top-up-1' })],
    });

    await pressControl(/Bank transfer/);

    expect(screen.getByRole('heading', { name: 'Credited' })).toBeOnTheScreen();
    expect(notificationAsync).not.toHaveBeenCalled();
  });
});

describe('cancellation', () => {
  it('sends nothing when the user keeps waiting', async () => {
    await renderAwaitingTopUp();

    await pressControl('Cancel');
    expect(
      screen.getByText('If you already sent money, it will be credited when it arrives. Cancel anyway?'),
    ).toBeOnTheScreen();
    await pressControl('Keep waiting');

    expect(fakeApi.getRequests('POST /topups/:topUpId/cancel')).toEqual([]);
  });

  it('shows Credited when the money arrived first', async () => {
    const state = await renderAwaitingTopUp();
    fakeApi.setRoute('POST /topups/:topUpId/cancel', createErrorReply(409, 'top_up_already_credited'));
    await pressControl('Cancel');
    creditTopUp(state, 2000);

    await pressControl('Cancel top-up');

    expect(screen.getByRole('heading', { name: 'Credited' })).toBeOnTheScreen();
  });
});
