import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import Share from 'react-native-share';
import { pressControl } from '../../../testing/controlSteps';
import { createCompany } from '../../../testing/factories';
import { createErrorReply, fakeApi } from '../../../testing/fakeApi';
import { createInvoiceDetail } from '../../../testing/invoiceFactories';
import { renderInbox, renderInvoiceDetail } from '../../../testing/invoiceSteps';
import { openPush, receivePush, setNetworkConnected } from '../../../testing/phoneEvents';

const ATTACHMENT = {
  index: 0,
  fileName: 'dodaci-list.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2_000,
  isDamaged: false,
};

describe('InvoiceDetailScreen', () => {
  it.each([
    ['IBAN', 'SK8999990000002946118305'],
    ['Amount', '1240,50'],
    ['Variable symbol', '20270014'],
  ])('copies %s as %s', async (label, expectedText) => {
    await renderInvoiceDetail();

    await pressControl(new RegExp(`^Copy ${label}`));

    expect(setStringAsync).toHaveBeenCalledWith(expectedText);
  });

  it.each([
    ['This invoice is marked paid.', { paymentStatus: 'paid' }],
    [/^Pay works in euros only/, { currency: 'CZK', paymentDisabledReason: 'currency_not_eur' }],
    [/^The invoice has no IBAN/, { iban: null, paymentDisabledReason: 'iban_missing' }],
  ])('disables Pay and the QR code with the reason %s', async (expectedReason, overrides) => {
    await renderInvoiceDetail(overrides);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
    expect(screen.queryByText('Show QR code for payment')).toBeNull();
  });

  it('says who marked the invoice paid and when', async () => {
    await renderInvoiceDetail({
      paymentStatus: 'paid',
      paidAt: '2027-01-09T13:05:00.000Z',
      paidByEmail: 'marek@lipka.sk',
    });

    expect(screen.getByText('Marked paid by marek@lipka.sk, yesterday, 14:05')).toBeOnTheScreen();
  });

  it('lists the failed rules and says that the supplier has to correct them', async () => {
    const findings = [{ id: 'BR-CO-15', flag: 'fatal', explanation: 'The total is wrong.' }];

    await renderInvoiceDetail({ validation: 'invalid', findings });

    expect(screen.getByText('BR-CO-15 · Error')).toBeOnTheScreen();
    expect(screen.getByText('The total is wrong.')).toBeOnTheScreen();
    expect(screen.getByText(/^The supplier has to correct this invoice/)).toBeOnTheScreen();
  });

  it('names the receiving company for a user with several', async () => {
    await renderInvoiceDetail(
      {},
      { companies: [createCompany({ name: 'Lipka' }), createCompany({ id: 'company-2' })] },
    );

    expect(screen.getByText('For Lipka')).toBeOnTheScreen();
  });

  it('opens an attachment in the share sheet', async () => {
    fakeApi.setRoute('GET /invoices/invoice-1/attachments/0', '%PDF');
    await renderInvoiceDetail({ attachments: [ATTACHMENT] });

    await pressControl('dodaci-list.pdf');

    expect(jest.mocked(Share.open).mock.calls[0][0].urls).toEqual([expect.stringMatching(/\/dodaci-list\.pdf$/)]);
  });

  it('lists a damaged attachment without an action', async () => {
    await renderInvoiceDetail({ attachments: [{ ...ATTACHMENT, isDamaged: true }] });

    expect(screen.getByText(/^Damaged/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'dodaci-list.pdf' })).toBeNull();
  });

  it('shares only the XML of an unparseable document', async () => {
    await renderInvoiceDetail({ documentType: 'unparseable', isPaymentTracked: false, hasPdf: false });

    await pressControl('Share');

    expect(jest.mocked(Share.open).mock.calls[0][0].urls).toEqual([expect.stringMatching(/\.xml$/)]);
  });

  it('shares an opened invoice offline', async () => {
    await renderInvoiceDetail();
    await setNetworkConnected(false);

    await pressControl('Share');

    expect(jest.mocked(Share.open).mock.calls[0][0].urls).toEqual([
      expect.stringMatching(/\.pdf$/),
      expect.stringMatching(/\.xml$/),
    ]);
  });

  it('does not prefetch an XML with over 5 MB of attachments', async () => {
    await renderInvoiceDetail({ attachments: [{ ...ATTACHMENT, sizeBytes: 5_000_001 }] });

    expect(fakeApi.getRequests('GET /invoices/:invoiceId/xml')).toEqual([]);
  });

  it('explains an oversized document and offers neither its files nor Pay', async () => {
    await renderInvoiceDetail({ documentType: 'oversized', isPaymentTracked: false, hasPdf: false, hasXml: false });

    expect(screen.getByText('This document is too large')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Share|Download XML|Pay)$/ })).toBeNull();
  });

  it('saves the XML', async () => {
    await renderInvoiceDetail({ fileBaseName: 'FA-14' });

    await pressControl('Download XML');

    expect(screen.getByText('Saved FA-14.xml')).toBeOnTheScreen();
  });

  it('opens an invoice that was uncharged once the credit posts', async () => {
    const [invoice] = await renderInbox([createInvoiceDetail()]);
    fakeApi.setRoute('GET /invoices/:invoiceId', createErrorReply(402, 'invoice_uncharged'));
    await openPush({ type: 'invoice', companyId: 'company-1', invoiceId: 'invoice-1' });
    expect(await screen.findByText('Top up to view')).toBeOnTheScreen();

    fakeApi.setRoute('GET /invoices/:invoiceId', invoice);
    await receivePush({ type: 'top_up_credited', companyId: 'company-1', topUpId: 'top-up-1' });

    expect(await screen.findByText('Amount to pay')).toBeOnTheScreen();
  });
});
