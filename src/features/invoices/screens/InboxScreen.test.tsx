import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../testing/controlSteps';
import { createCompany } from '../../../testing/factories';
import { fakeApi, hangRequest } from '../../../testing/fakeApi';
import { createInvoiceDetail, createInvoiceSummary } from '../../../testing/invoiceFactories';
import { createInvoices, getInvoiceRow, renderInbox } from '../../../testing/invoiceSteps';
import { phone } from '../../../testing/phone';
import { advanceTime, openPush, receivePush, setNetworkConnected } from '../../../testing/phoneEvents';
import { restartApp } from '../../../testing/renderApp';

const getListRequests = () => fakeApi.getRequests('GET /companies/:companyId/invoices').map(({ query }) => query);

async function searchInvoices(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(250);
  await advanceTime(50);
}

async function renderUnchargedRow(role) {
  const row = { id: 'invoice-1', companyId: 'company-1', receivedAt: '2027-01-10T08:12:00.000Z', feeCharged: false };
  await renderInbox([row], { companies: [createCompany({ role })] });
}

describe('InboxScreen', () => {
  it('fetches one page of the shown list of 5,000 invoices, then the first page of each other filter', async () => {
    await renderInbox(createInvoices(5_000));
    await advanceTime(1_000);

    expect(getListRequests()).toEqual([
      { filter: 'all' },
      { filter: 'unpaid' },
      { filter: 'overdue' },
      { filter: 'paid' },
    ]);
  });

  it('fetches the next page with the cursor of the last', async () => {
    await renderInbox(createInvoices(40));

    await pressControl('Show older');

    expect(getListRequests().at(-1)).toEqual({ filter: 'all', cursor: '30' });
  });

  it('shows one total per currency', async () => {
    await renderInbox(createInvoices(1));
    const totals = [
      { currency: 'EUR', unpaidCents: 184_150, overdueCents: 0 },
      { currency: 'CZK', unpaidCents: 500_000, overdueCents: 0 },
    ];
    fakeApi.setRoute('GET /companies/:companyId/invoice-summary', createInvoiceSummary({ hasInvoices: true, totals }));

    await receivePush({ type: 'reminder', companyId: 'company-1' });

    expect(await screen.findByText('1 841,50 €')).toBeOnTheScreen();
    expect(screen.getByText('+ 5 000,00 CZK')).toBeOnTheScreen();
  });

  it.each([
    [/Overdue/, { isOverdue: true }],
    [/Credit note/, { isPaymentTracked: false, documentType: 'credit_note' }],
    [/Self-billed/, { isPaymentTracked: false, paymentDisabledReason: 'self_billing' }],
    [/Nothing to pay/, { isPaymentTracked: false, paymentDisabledReason: 'amount_not_positive' }],
    [/Unreadable/, { isPaymentTracked: false, paymentDisabledReason: 'unreadable' }],
    [/Too large/, { isPaymentTracked: false, documentType: 'oversized' }],
    [/Direct debit/, { paymentDisabledReason: 'direct_debit' }],
    [/Changed account/, { warnings: ['iban_changed'] }],
  ])('shows %s in the row of %j', async (expectedText, overrides) => {
    await renderInbox([createInvoiceDetail({ number: 'FA-1', ...overrides })]);

    expect(getInvoiceRow('FA-1')).toHaveTextContent(expectedText);
  });

  it('opens the Unpaid filter from a reminder push', async () => {
    await renderInbox(createInvoices(1));

    await openPush({ type: 'reminder', companyId: 'company-1' });

    expect(await screen.findByRole('radio', { name: 'Unpaid', checked: true })).toBeOnTheScreen();
  });

  it('searches on the server for the trimmed text', async () => {
    await renderInbox(createInvoices(2));

    await searchInvoices(' Supplier 2 ');

    expect(getListRequests().at(-1)).toEqual({ filter: 'all', search: 'Supplier 2' });
    expect(screen.queryByText('FA-1')).toBeNull();
  });

  it('says that search needs a connection', async () => {
    await renderInbox(createInvoices(1));
    await setNetworkConnected(false);

    await searchInvoices('Supplier');

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });

  it('shows a filter that was never opened after an offline restart', async () => {
    await renderInbox([createInvoiceDetail({ number: 'FA-1', paymentStatus: 'paid' })]);
    await restartApp(() => (phone.isConnected = false));

    await pressControl('Paid', 'radio');

    expect(getInvoiceRow('FA-1')).toBeOnTheScreen();
  });

  it('keeps the cached rows and offers a retry when a refresh takes over 15 s', async () => {
    await renderInbox(createInvoices(1));
    fakeApi.setRoute('GET /companies/:companyId/invoices', hangRequest);

    await receivePush({ type: 'reminder', companyId: 'company-1' });
    await advanceTime(15_050);

    expect(screen.getByRole('button', { name: 'The list could not be refreshed.' })).toBeOnTheScreen();
    expect(getInvoiceRow('FA-1')).toBeOnTheScreen();
  });

  it('shows the Peppol ID when the company has no invoices', async () => {
    await renderInbox([], { companies: [createCompany({ peppolId: '0245:2122035816' })] });

    expect(screen.getByText('No invoices yet.')).toBeOnTheScreen();
    expect(screen.getByText('0245:2122035816')).toBeOnTheScreen();
  });

  it.each([
    [/Low wallet balance: 0,40/, { isBalanceLow: true, walletBalanceCents: 40 }],
    [/Finish the registration/, { status: 'pending_registration' }],
    [/This company is suspended/, { status: 'suspended' }],
    [/This company is closed/, { status: 'closed' }],
  ])('shows the banner %s for %j', async (expectedText, overrides) => {
    await renderInbox([], { companies: [createCompany(overrides)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the top-up from an uncharged row', async () => {
    await renderUnchargedRow('operator');

    await pressControl('Top up to view');

    expect(screen.getByRole('heading', { name: 'Top up wallet' })).toBeOnTheScreen();
  });

  it('tells a processor whom to ask for a top-up', async () => {
    await renderUnchargedRow('processor');

    await pressControl('Top up to view');

    expect(screen.getByText(/^Ask an owner or operator/)).toBeOnTheScreen();
  });
});
