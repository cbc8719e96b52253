import { screen } from '@testing-library/react-native';
import { createCompany } from '../testing/factories';
import { createInvoiceDetail } from '../testing/invoiceFactories';
import { pressButton, renderInbox } from '../testing/invoiceSteps';
import { advanceTime, receivePush } from '../testing/phoneEvents';

describe('Acceptance check 3: Invoice arrival', () => {
  async function deliverInvoice() {
    const company = createCompany({ walletBalanceCents: 100, feeCents: 10 });
    const invoices = await renderInbox([], { companies: [company] });
    invoices.push(createInvoiceDetail({ number: 'FA-14' }));
    company.walletBalanceCents = 90;
    await receivePush({ type: 'invoice', companyId: 'company-1', invoiceId: 'invoice-1' });
    await advanceTime(50);
  }

  it('shows the invoice as unpaid when its push arrives', async () => {
    await deliverInvoice();

    expect(await screen.findByRole('button', { name: 'FA-14' })).toHaveTextContent(/Unpaid/);
  });

  it('shows the balance less the fee', async () => {
    await deliverInvoice();

    await pressButton(/switch company/);

    expect(await screen.findByText('0,90 €')).toBeOnTheScreen();
  });
});
