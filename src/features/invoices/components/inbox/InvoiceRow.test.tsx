import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../testing/controlSteps';
import {
  createInvoices,
  getInvoiceRow,
  getPaidRequests,
  renderInbox,
  swipeInvoice,
} from '../../../../testing/invoiceSteps';
import { advanceTime } from '../../../../testing/phoneEvents';
import { InvoiceRowContent } from './InvoiceRowContent';

// Records each render and still draws the real content.
jest.mock('./InvoiceRowContent', () => ({
  InvoiceRowContent: jest.fn(jest.requireActual('./InvoiceRowContent').InvoiceRowContent),
}));

describe('InvoiceRow', () => {
  it('is the only row that a swipe re-renders, also beside a row with a pending action', async () => {
    await renderInbox(createInvoices(5));
    await swipeInvoice('invoice-1');
    jest.mocked(InvoiceRowContent).mockClear();

    await swipeInvoice('invoice-3');

    expect(jest.mocked(InvoiceRowContent).mock.calls.map(([{ invoice }]) => invoice.id)).toEqual(['invoice-3']);
    expect(screen.getByText('30,00 €')).toBeOnTheScreen();
  });

  it('marks the swiped invoices when earlier swipes have removed rows from the Unpaid filter', async () => {
    await renderInbox(createInvoices(20));
    await pressControl('Unpaid', 'radio');

    for (const invoiceId of ['invoice-1', 'invoice-2', 'invoice-5']) await swipeInvoice(invoiceId);
    expect(screen.queryByText(/^FA-[125]$/)).toBeNull();
    await advanceTime(5_050);

    expect(getPaidRequests().map(({ params }) => params.invoiceId)).toEqual(['invoice-1', 'invoice-2', 'invoice-5']);
  });

  it('ignores a swipe that is released before the threshold', async () => {
    await renderInbox(createInvoices(1));

    await swipeInvoice('invoice-1', -40);

    expect(getInvoiceRow('FA-1')).toHaveTextContent(/Unpaid/);
  });

  it('marks the invoice paid through the screen reader action', async () => {
    await renderInbox(createInvoices(1));

    fireEvent(getInvoiceRow('FA-1'), 'accessibilityAction', { nativeEvent: { actionName: 'togglePaid' } });

    expect(screen.getByText('Invoice FA-1 marked paid')).toBeOnTheScreen();
  });
});
