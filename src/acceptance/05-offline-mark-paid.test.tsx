import { createInvoices, getInvoiceRow, getPaidRequests, renderInbox, swipeInvoice } from '../testing/invoiceSteps';
import { advanceTime, setNetworkConnected } from '../testing/phoneEvents';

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
