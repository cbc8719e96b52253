import { screen } from '@testing-library/react-native';
import { pressControl } from '../testing/controlSteps';
import { createCompany, createWallet } from '../testing/factories';
import { createInvoiceDetail } from '../testing/invoiceFactories';
import { renderInbox } from '../testing/invoiceSteps';
import { advanceTime, receivePush } from '../testing/phoneEvents';
import { createTopUp, createTransaction } from '../testing/walletFactories';
import { creditTopUp, renderWallet, serveWallet } from '../testing/walletSteps';

describe('Acceptance check 10: Top-up credit', () => {
  it('shows the top-up as credited and raises the balance by 20 €', async () => {
    const state = await renderWallet({ wallet: createWallet({ balanceCents: 150 }) });
    await pressControl('Top up');
    await pressControl('20 €', 'radio');
    await pressControl('Continue to payment');

    creditTopUp(state, state.topUps[0].amountCents);
    await advanceTime(3_100);

    expect(await screen.findByRole('heading', { name: 'Credited' })).toBeOnTheScreen();
    await pressControl('Done');
    expect(await screen.findByText('21,50 €')).toBeOnTheScreen();
  });
});

describe('Acceptance check 11: Cancelled top-up later paid', () => {
  it('shows the credit and the new balance when its push arrives', async () => {
    const state = await renderWallet({ wallet: createWallet({ balanceCents: 150 }), topUps: [createTopUp()] });
    await pressControl(/Waiting for payment/);
    await pressControl('Cancel');
    await pressControl('Cancel top-up');
    await screen.findByRole('heading', { name: 'Cancelled' });

    creditTopUp(state, 2000);
    await receivePush({ type: 'top_up_credited', companyId: 'company-1', topUpId: 'top-up-1' });

    expect(await screen.findByRole('heading', { name: 'Credited' })).toBeOnTheScreen();
    await pressControl('Done');
    expect(await screen.findByText('21,50 €')).toBeOnTheScreen();
  });
});

describe('Acceptance check 12: Insufficient balance', () => {
  async function topUpFromUnchargedRow() {
    const invoice = createInvoiceDetail({ number: 'FA-14' });
    const { id, companyId, receivedAt } = invoice;
    const state = serveWallet({ wallet: createWallet({ balanceCents: 0, unchargedCount: 1 }) });
    const invoices = await renderInbox([{ id, companyId, receivedAt, feeCharged: false }], {
      companies: [createCompany({ walletBalanceCents: 0 })],
    });
    await pressControl(/Top up to view/);
    await pressControl('Continue to payment');

    creditTopUp(state, 2000);
    invoices[0] = invoice;
    state.wallet = createWallet({ balanceCents: 1990, unchargedCount: 0 });
    state.transactions.push(createTransaction({ amountCents: -10 }));
    await advanceTime(3_100);
    await pressControl('Done');
  }

  it('opens the "Top up to view" row after a top-up, without a push', async () => {
    await topUpFromUnchargedRow();

    await pressControl(/FA-14/);

    expect(await screen.findByRole('heading', { name: 'FA-14' })).toBeOnTheScreen();
  });

  it('shows the deducted fee in the Wallet', async () => {
    await topUpFromUnchargedRow();

    await pressControl('Wallet', 'tab');

    expect(await screen.findByText('19,90 €')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Invoice fee/ })).toHaveTextContent(/−0,10\s€/);
  });
});
