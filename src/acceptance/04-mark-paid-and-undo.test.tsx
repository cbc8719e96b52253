import {
  createInvoices,
  getInvoiceRow,
  getPaidRequests,
  pressButton,
  renderInbox,
  swipeInvoice,
} from '../testing/invoiceSteps';
import { advanceTime } from '../testing/phoneEvents';

describe('Acceptance check 4: Mark paid and undo', () => {
  it('restores unpaid and sends nothing', async () => {
    await renderInbox(createInvoices(1));

    await swipeInvoice('invoice-1');
    expect(getInvoiceRow('FA-1')).toHaveTextContent(/Paid/);
    await advanceTime(4_900);
    await pressButton('Undo');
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
