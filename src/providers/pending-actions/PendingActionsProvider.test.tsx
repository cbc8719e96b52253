import { screen } from '@testing-library/react-native';
import { createCompany, createTokenPair } from '../../testing/factories';
import { createErrorReply, fakeApi, hangRequest } from '../../testing/fakeApi';
import { createInvoices, getInvoiceRow, getPaidRequests, renderInbox, swipeInvoice } from '../../testing/invoiceSteps';
import { advanceTime, openPush, receivePush, setAppState, setNetworkConnected } from '../../testing/phoneEvents';
import { restartApp } from '../../testing/renderApp';

const getSentInvoiceIds = () => getPaidRequests().map(({ params }) => params.invoiceId);

describe('PendingActionsProvider', () => {
  it('keeps the row paid through a refetch during the undo window', async () => {
    await renderInbox(createInvoices(1));
    await swipeInvoice('invoice-1');

    await receivePush({ type: 'reminder', companyId: 'company-1' });
    await advanceTime(1_000);

    expect(getInvoiceRow('FA-1')).toHaveTextContent(/Paid/);
  });

  it('keeps the row and the total between the write and the end of the refetch', async () => {
    await renderInbox(createInvoices(3));
    fakeApi.setRoute('GET /companies/:companyId/invoices', hangRequest);
    fakeApi.setRoute('GET /companies/:companyId/invoice-summary', hangRequest);

    await swipeInvoice('invoice-1');
    await advanceTime(6_000);

    expect(getSentInvoiceIds()).toEqual(['invoice-1']);
    expect(getInvoiceRow('FA-1')).toHaveTextContent(/Paid/);
    expect(screen.getByText('20,00 €')).toBeOnTheScreen();
  });

  it('counts a change once when the summary is refetched before the write is confirmed', async () => {
    const [invoice] = await renderInbox(createInvoices(3));
    fakeApi.setRoute('PUT /invoices/:invoiceId/paid', () => {
      invoice.paymentStatus = 'paid';
      return hangRequest();
    });
    await swipeInvoice('invoice-1');
    await advanceTime(5_050);

    await receivePush({ type: 'reminder', companyId: 'company-1' });
    await advanceTime(50);

    expect(screen.getByText('20,00 €')).toBeOnTheScreen();
  });

  it('sends the queue when the app goes to the background', async () => {
    await renderInbox(createInvoices(1));
    await swipeInvoice('invoice-1');

    await setAppState('background');
    await advanceTime(1);

    expect(getSentInvoiceIds()).toEqual(['invoice-1']);
  });

  it('shows an unsent change after an offline restart', async () => {
    await renderInbox(createInvoices(1));
    await setNetworkConnected(false);
    await swipeInvoice('invoice-1');

    await restartApp();

    expect(await screen.findByRole('button', { name: 'FA-1' })).toHaveTextContent(/Paid/);
  });

  it('sends an action after a company switch', async () => {
    await renderInbox(createInvoices(1), { companies: [createCompany(), createCompany({ id: 'company-2' })] });
    await swipeInvoice('invoice-1');

    await openPush({ type: 'reminder', companyId: 'company-2' });
    await advanceTime(1_000);
    expect(screen.queryByText('FA-1')).toBeNull();
    await advanceTime(4_000);

    expect(getSentInvoiceIds()).toEqual(['invoice-1']);
  });

  it('refreshes an expired access token and sends again', async () => {
    const [invoice] = await renderInbox(createInvoices(1));
    fakeApi.setRoute('POST /auth/refresh', createTokenPair({ accessToken: 'new-token' }));
    fakeApi.setRoute('PUT /invoices/:invoiceId/paid', ({ headers }) =>
      headers.Authorization === 'Bearer new-token'
        ? Object.assign(invoice, { paymentStatus: 'paid' })
        : createErrorReply(401, 'unauthorized'),
    );

    await swipeInvoice('invoice-1');
    await advanceTime(5_050);

    expect(invoice.paymentStatus).toBe('paid');
  });

  it('reverts a rejected row, gives the reason and sends the next action', async () => {
    const invoices = await renderInbox(createInvoices(2));
    fakeApi.setRoute('PUT /invoices/invoice-1/paid', createErrorReply(403, 'forbidden', { message: 'Not allowed.' }));

    await swipeInvoice('invoice-1');
    await swipeInvoice('invoice-2');
    await advanceTime(5_050);

    expect(screen.getByText('Invoice FA-1 was not changed. Not allowed.')).toBeOnTheScreen();
    expect(getInvoiceRow('FA-1')).toHaveTextContent(/Unpaid/);
    expect(invoices[1].paymentStatus).toBe('paid');
  });

  it("shows a colleague's later change when the server keeps it", async () => {
    const [invoice] = await renderInbox(createInvoices(1));
    fakeApi.setRoute('PUT /invoices/:invoiceId/paid', invoice);

    await swipeInvoice('invoice-1');
    await advanceTime(5_050);

    expect(screen.getByText(/was changed later by someone else/)).toBeOnTheScreen();
    expect(getInvoiceRow('FA-1')).toHaveTextContent(/Unpaid/);
  });
});
