import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../testing/controlSteps';
import { createCompany, createWallet } from '../../../testing/factories';
import { createErrorReply, fakeApi } from '../../../testing/fakeApi';
import { createInvoiceDetail } from '../../../testing/invoiceFactories';
import { serveInvoices } from '../../../testing/invoiceSteps';
import { phone } from '../../../testing/phone';
import { advanceTime } from '../../../testing/phoneEvents';
import { renderSignedInApp, restartApp } from '../../../testing/renderApp';
import { createTopUp, createTransaction } from '../../../testing/walletFactories';
import { creditTopUp, renderWallet } from '../../../testing/walletSteps';

const TRANSACTIONS_ROUTE = 'GET /companies/:companyId/wallet/transactions';

it('shows the balance, the fee, and the covered and waiting invoices', async () => {
  await renderWallet({
    wallet: createWallet({ balanceCents: 5, feeCents: 10, coveredInvoiceCount: 0, unchargedCount: 3 }),
  });

  for (const text of ['0,05 €', '0,10 €', '0 invoices', '3 invoices are waiting for a top-up.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('groups transactions by the day in Bratislava', async () => {
  const times = ['2027-01-10T08:00:00Z', '2027-01-09T23:30:00Z', '2027-01-09T22:30:00Z', '2027-01-08T13:05:00Z'];

  await renderWallet({ transactions: times.map((createdAt) => createTransaction({ id: createdAt, createdAt })) });

  const texts = screen.getAllByText(/^(Today|Yesterday|8 January|Invoice fee.*)$/).map(({ props }) => props.children);
  expect(texts).toEqual([
    'Today',
    'Invoice fee · 9:00',
    'Invoice fee · 0:30',
    'Yesterday',
    'Invoice fee · 23:30',
    '8 January',
    'Invoice fee · 14:05',
  ]);
});

it('opens the invoice of a fee', async () => {
  serveInvoices([createInvoiceDetail({ id: 'invoice-7', number: 'FA-7' })]);
  await renderWallet({ transactions: [createTransaction({ invoiceId: 'invoice-7' })] });

  await pressControl(/Invoice fee/);

  expect(await screen.findByRole('heading', { name: 'FA-7' })).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  fakeApi.setRoute(TRANSACTIONS_ROUTE, ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [createTransaction({ id: 'older', supplierName: 'Older supplier' })], nextCursor: null }
      : { items: [createTransaction()], nextCursor: 'page-2' },
  );
  await renderSignedInApp();

  await pressControl('Wallet', 'tab');

  expect(await screen.findByText('Older supplier')).toBeOnTheScreen();
});

it('keeps the balance and offers a retry when the transactions fail to load', async () => {
  fakeApi.setRoute(TRANSACTIONS_ROUTE, createErrorReply(400, 'bad_request'));
  await renderSignedInApp();
  await pressControl('Wallet', 'tab');
  expect(screen.getByText('19,70 €')).toBeOnTheScreen();

  fakeApi.setRoute(TRANSACTIONS_ROUTE, { items: [], nextCursor: null });
  await pressControl('Try again');

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
});

it('tells a processor who can top up instead of offering it', async () => {
  await renderWallet({}, { companies: [createCompany({ role: 'processor' })] });

  expect(screen.getByText('View-only access. An owner or operator can top up.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Top up' })).toBeNull();
});

it('lists the awaiting top-up after a restart, also offline', async () => {
  await renderWallet({ topUps: [createTopUp({ amountCents: 5000 })] });

  await restartApp(() => (phone.isConnected = false));
  await pressControl('Wallet', 'tab');

  expect(await screen.findByRole('button', { name: /Waiting for payment/ })).toHaveTextContent(/50,00\s€/);
});

it('shows a credit without a push while a top-up is awaiting', async () => {
  const state = await renderWallet({ wallet: createWallet({ balanceCents: 100 }), topUps: [createTopUp()] });

  creditTopUp(state, 2000);
  await advanceTime(3_100);

  expect(await screen.findByText('21,00 €')).toBeOnTheScreen();
});
