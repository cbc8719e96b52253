import { fireEvent, screen, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Modal } from 'react-native';
import { pressControl } from '../../../testing/controlSteps';
import { fakeApi, hangRequest } from '../../../testing/fakeApi';
import { createInvoice, createInvoiceDetail } from '../../../testing/invoiceFactories';
import { getPaidRequests, renderInbox, renderInvoiceDetail, swipeInvoice } from '../../../testing/invoiceSteps';
import { phone, setPlatform } from '../../../testing/phone';
import { advanceTime } from '../../../testing/phoneEvents';
import { restartApp } from '../../../testing/renderApp';

const pressPay = () => pressControl(/^Pay( \d.*)?$/);
const getOfferedPaths = () => phone.offeredBankLinks.map((link) => new URL(link).pathname);
const createLink = (overrides) => ({ ...createInvoice({ id: 'invoice-2' }), isIdentical: false, ...overrides });

describe('Pay', () => {
  it('records the start of the payment and does not mark the invoice paid', async () => {
    await renderInvoiceDetail();

    await pressPay();
    await pressControl('Not yet');
    await advanceTime(10_000);

    expect(fakeApi.getRequests('POST /invoices/invoice-1/payment-starts')).toHaveLength(1);
    expect(getPaidRequests()).toEqual([]);
  });

  it('asks on return and marks the invoice paid on confirmation', async () => {
    const invoice = await renderInvoiceDetail();

    await pressPay();
    expect(screen.getByText('Did you pay?')).toBeOnTheScreen();
    fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name: 'Mark paid' }));
    await advanceTime(5_000);

    expect(invoice.paymentStatus).toBe('paid');
  });

  it('asks once at the next launch when the app was closed meanwhile', async () => {
    await renderInvoiceDetail();
    await pressPay();

    await restartApp();
    expect(await screen.findByText('Did you pay?')).toBeOnTheScreen();
    await pressControl('Not yet');
    await restartApp();
    await advanceTime(50);

    expect(screen.queryByText('Did you pay?')).toBeNull();
  });

  it('offers both link forms, then shows the sheet, when no bank app accepts them', async () => {
    await renderInvoiceDetail();
    phone.hasBankApp = false;

    await pressPay();

    expect(getOfferedPaths()).toEqual(['/', '/2/p/PME']);
    expect(await screen.findByLabelText('PAY by square code')).toBeOnTheScreen();
    expect(screen.queryByText('Did you pay?')).toBeNull();
  });

  it("goes straight to the sheet for an amount over PayMe's limit", async () => {
    await renderInvoiceDetail({ payableCents: 100_000_000 });

    await pressPay();

    expect(await screen.findByText('This amount is too large for a payment link.')).toBeOnTheScreen();
    expect(getOfferedPaths()).toEqual([]);
  });

  it('offers the link as a button where browsers cannot be excluded', async () => {
    setPlatform('android', 29);
    await renderInvoiceDetail();

    await pressPay();
    await pressControl('Open payment link');

    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^https:\/\/payme\.sk\/\?V=1&/));
  });

  it('stops when the refetch shows that a colleague has paid', async () => {
    const invoice = await renderInvoiceDetail();
    invoice.paymentStatus = 'paid';

    await pressPay();

    expect(screen.getByText(/Do not pay it again/)).toBeOnTheScreen();
    expect(getOfferedPaths()).toEqual([]);
  });

  it('continues with the cached invoice when the refetch takes over 5 s', async () => {
    await renderInvoiceDetail();
    fakeApi.setRoute('GET /invoices/:invoiceId', hangRequest);

    await pressPay();
    await advanceTime(5_000);

    expect(getOfferedPaths()).toEqual(['/']);
  });

  it('opens no bank app when the user goes back during the refetch', async () => {
    await renderInvoiceDetail();
    fakeApi.setRoute('GET /invoices/:invoiceId', hangRequest);
    await pressPay();

    await pressControl('Back');
    await advanceTime(5_000);

    expect(getOfferedPaths()).toEqual([]);
  });

  it.each([
    [/Paid before:\sSK68 0720/, { warnings: ['iban_changed'], previousIbans: ['SK6807200002891987426353'] }],
    [/already marked paid/, { duplicates: [createLink({ paymentStatus: 'paid' })] }],
    [/sent a corrected invoice/, { corrections: [createLink({ documentType: 'invoice' })] }],
    [/not paying twice/, { correctedInvoice: createLink({ paymentStatus: 'paid' }) }],
    [
      /marek@lipka.sk opened .* today, 10:30/,
      { lastPaymentStart: { userId: 'user-2', email: 'marek@lipka.sk', startedAt: '2027-01-10T09:30:00.000Z' } },
    ],
  ])('opens the bank app only after %s is confirmed', async (expectedText, changes) => {
    const invoice = await renderInvoiceDetail();
    Object.assign(invoice, changes);

    await pressPay();
    expect(within(await screen.findByLabelText('Before you pay')).getByText(expectedText)).toBeOnTheScreen();
    expect(getOfferedPaths()).toEqual([]);
    await pressControl('Continue anyway');

    expect(getOfferedPaths()).toEqual(['/']);
  });

  it('warns about an original whose paid status has not been sent yet', async () => {
    const original = createInvoiceDetail({ id: 'invoice-2', number: 'FA-ORIGINAL' });
    await renderInbox([createInvoiceDetail({ number: 'FA-CORRECTED', correctedInvoice: createLink() }), original]);
    await swipeInvoice('invoice-2');
    await pressControl('FA-CORRECTED');

    await pressPay();

    expect(within(await screen.findByLabelText('Before you pay')).getByText(/not paying twice/)).toBeOnTheScreen();
  });

  it('asks about a changed account before it shows the QR code', async () => {
    await renderInvoiceDetail({ warnings: ['iban_changed'], previousIbans: ['SK6807200002891987426353'] });

    await pressControl('Show QR code for payment');
    expect(screen.queryByLabelText('PAY by square code')).toBeNull();
    await pressControl('Continue anyway');

    expect(await screen.findByLabelText('PAY by square code')).toBeOnTheScreen();
  });

  it.each([
    [/^Pay the remaining/, '&AM=70.00&'],
    [/^Pay the full/, '&AM=100.00&'],
  ])('after a credit note, %s opens a link with %s', async (buttonName, expectedAmount) => {
    const remainder = { amountCents: 7_000, payBySquare: 'code' };
    await renderInvoiceDetail({ payableCents: 10_000, creditedCents: 3_000, remainder });

    await pressPay();
    await pressControl(buttonName);

    expect(phone.offeredBankLinks).toEqual([expect.stringContaining(expectedAmount)]);
  });
});
