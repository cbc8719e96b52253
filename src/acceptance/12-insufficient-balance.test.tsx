import { screen } from '@testing-library/react-native';
import { pressControl } from '../testing/companySteps';
import { createCompany, createWallet } from '../testing/factories';
import { createInvoiceDetail } from '../testing/invoiceFactories';
import { renderInbox } from '../testing/invoiceSteps';
import { advanceTime } from '../testing/phoneEvents';
import { createTransaction } from '../testing/walletFactories';
import { creditTopUp, serveWallet } from '../testing/walletSteps';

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
