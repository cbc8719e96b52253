import { screen } from '@testing-library/react-native';
import Share from 'react-native-share';
import { pressControl } from '../testing/controlSteps';
import { createCompany } from '../testing/factories';
import { createInvoiceDetail } from '../testing/invoiceFactories';
import {
  createInvoices,
  getInvoiceRow,
  getPaidRequests,
  renderInbox,
  renderInvoiceDetail,
  swipeInvoice,
} from '../testing/invoiceSteps';
import { phone } from '../testing/phone';
import { advanceTime, receivePush, setNetworkConnected } from '../testing/phoneEvents';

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

    await pressControl(/switch company/);

    expect(await screen.findByText('0,90 €')).toBeOnTheScreen();
  });
});

describe('Acceptance check 4: Mark paid and undo', () => {
  it('restores unpaid and sends nothing', async () => {
    await renderInbox(createInvoices(1));

    await swipeInvoice('invoice-1');
    expect(getInvoiceRow('FA-1')).toHaveTextContent(/Paid/);
    await advanceTime(4_900);
    await pressControl('Undo');
    await advanceTime(10_000);

    expect(getInvoiceRow('FA-1')).toHaveTextContent(/Unpaid/);
    expect(getPaidRequests()).toEqual([]);
  });

  it('sends the change after 5 s without Undo', async () => {
    await renderInbox(createInvoices(1));

    await swipeInvoice('invoice-1');
    await advanceTime(5_000);

    expect(getPaidRequests().map(({ body }) => body)).toEqual([{ paymentStatus: 'paid', actionAgeMs: 5_000 }]);
  });
});

describe('Acceptance check 5: Offline mark paid', () => {
  it('sends the change on reconnect, with the age of the swipe', async () => {
    const [invoice] = await renderInbox(createInvoices(1));
    await setNetworkConnected(false);
    await swipeInvoice('invoice-1');
    await advanceTime(19_999);
    expect(invoice.paymentStatus).toBe('unpaid');

    await setNetworkConnected(true);
    await advanceTime(50);

    expect(getPaidRequests().map(({ body }) => body)).toEqual([{ paymentStatus: 'paid', actionAgeMs: 20_000 }]);
    expect(getInvoiceRow('FA-1')).toHaveTextContent(/Paid/);
  });
});

describe('Acceptance check 6: Pay', () => {
  it('opens a PayMe link with the exact IBAN, amount and variable symbol', async () => {
    await renderInvoiceDetail({
      iban: 'SK8999990000002946118305',
      payableCents: 124_050,
      variableSymbol: '0020270014',
    });

    await pressControl(/^Pay 1/);

    expect(phone.offeredBankLinks).toEqual([
      expect.stringContaining('https://payme.sk/?V=1&IBAN=SK8999990000002946118305&AM=1240.50&CC=EUR&VS=0020270014&'),
    ]);
  });
});

describe('Acceptance check 7: Share', () => {
  it('offers the PDF and the XML in one share sheet', async () => {
    await renderInvoiceDetail({ number: 'FV/2027/01', fileBaseName: 'FV-2027-01' });

    await pressControl('Share');

    expect(Share.open).toHaveBeenCalledTimes(1);
    const { urls } = jest.mocked(Share.open).mock.calls[0][0];
    expect(urls.map((url) => [url.split('/').at(-1), phone.files.get(url)])).toEqual([
      ['FV-2027-01.pdf', '%PDF'],
      ['FV-2027-01.xml', '<Invoice/>'],
    ]);
  });
});

describe('Acceptance check 8: Processor view-only', () => {
  const account = { companies: [createCompany({ role: 'processor' })] };

  it('shows "View-only access" on a swipe and changes nothing', async () => {
    await renderInbox(createInvoices(1), account);

    await swipeInvoice('invoice-1');
    expect(screen.getByText('View-only access')).toBeOnTheScreen();
    await advanceTime(10_000);

    expect(getInvoiceRow('FA-1')).toHaveTextContent(/Unpaid/);
    expect(getPaidRequests()).toEqual([]);
  });

  it('offers Share but neither Pay nor Mark paid in the detail', async () => {
    await renderInvoiceDetail({}, account);

    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pay|Mark paid|QR code/ })).toBeNull();
  });
});
