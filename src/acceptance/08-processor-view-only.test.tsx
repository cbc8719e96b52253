import { screen } from '@testing-library/react-native';
import { createCompany } from '../testing/factories';
import {
  createInvoices,
  getInvoiceRow,
  getPaidRequests,
  renderInbox,
  renderInvoiceDetail,
  swipeInvoice,
} from '../testing/invoiceSteps';
import { advanceTime } from '../testing/phoneEvents';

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
