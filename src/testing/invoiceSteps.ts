import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Schemas } from '../shared/api/schemas';
import { pressControl } from './controlSteps';
import { fakeApi } from './fakeApi';
import { createInvoiceDetail, createInvoiceSummary } from './invoiceFactories';
import { advanceTime } from './phoneEvents';
import { renderSignedInApp } from './renderApp';

type InvoiceDetail = Schemas['InvoiceDetail'];

const PAGE_SIZE = 30;

const FILTERS = {
  all: () => true,
  unpaid: (invoice) => invoice.isPaymentTracked && invoice.paymentStatus === 'unpaid',
  overdue: (invoice) => invoice.isOverdue,
  paid: (invoice) => invoice.paymentStatus === 'paid',
};

function buildSummary(invoices: InvoiceDetail[]) {
  const [unpaid, overdue] = [invoices.filter(FILTERS.unpaid), invoices.filter(FILTERS.overdue)];
  const sumCents = (rows: InvoiceDetail[]) => rows.reduce((sum, row) => sum + row.payableCents!, 0);
  return createInvoiceSummary({
    hasInvoices: invoices.length > 0,
    unpaidCount: unpaid.length,
    overdueCount: overdue.length,
    totals: [{ currency: 'EUR', unpaidCents: sumCents(unpaid), overdueCents: sumCents(overdue) }],
  });
}

/** Serves invoices, newest first. The array is the server's state: tests may read and change it. */
export function serveInvoices(invoices: InvoiceDetail[]) {
  const findInvoice = ({ params }) => invoices.find(({ id }) => id === params.invoiceId)!;
  const listInvoices = ({ params }) => invoices.filter(({ companyId }) => companyId === params.companyId);

  fakeApi.setRoute('GET /companies/:companyId/invoices', (request) => {
    const { filter, search = '', cursor = 0 } = request.query;
    const matches = listInvoices(request).filter(
      (row) => FILTERS[filter](row) && `${row.supplierName}`.includes(search),
    );
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      items: matches.slice(Number(cursor), endIndex),
      nextCursor: endIndex < matches.length ? `${endIndex}` : null,
    };
  });
  fakeApi.setRoute('GET /companies/:companyId/invoice-summary', (request) => buildSummary(listInvoices(request)));
  fakeApi.setRoute('GET /invoices/:invoiceId', findInvoice);
  fakeApi.setRoute('GET /invoices/:invoiceId/pdf', '%PDF');
  fakeApi.setRoute('GET /invoices/:invoiceId/xml', '<Invoice/>');
  fakeApi.setRoute('POST /invoices/:invoiceId/payment-starts', null);
  fakeApi.setRoute('PUT /invoices/:invoiceId/paid', (request) =>
    Object.assign(findInvoice(request), { paymentStatus: request.body.paymentStatus }),
  );
  return invoices;
}

/** Returns invoice-1 to invoice-<count>, newest first, each for 10 €. */
export function createInvoices(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createInvoiceDetail({
      id: `invoice-${index + 1}`,
      number: `FA-${index + 1}`,
      supplierName: `Supplier ${index + 1}.`,
      payableCents: 1_000,
      receivedAt: new Date(Date.UTC(2027, 0, 8) - index * 1_000).toISOString(),
    }),
  );
}

export async function renderInbox(invoices: InvoiceDetail[], account?: Parameters<typeof renderSignedInApp>[0]) {
  serveInvoices(invoices);
  await renderSignedInApp(account);
  await advanceTime(50);
  return invoices;
}

export function getInvoiceRow(text: string) {
  return screen.getByRole('button', { name: text });
}

export async function renderInvoiceDetail(
  overrides: Partial<InvoiceDetail> = {},
  account?: Parameters<typeof renderSignedInApp>[0],
) {
  const [invoice] = await renderInbox([createInvoiceDetail(overrides)], account);
  await pressControl(invoice.supplierName ?? invoice.senderPeppolId);
  await advanceTime(50);
  return invoice;
}

export async function swipeInvoice(invoiceId: string, translationX = -100) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${invoiceId}`), [{ translationX: 0 }, { translationX }]),
  );
  await advanceTime(1);
}

export function getPaidRequests() {
  return fakeApi.getRequests('PUT /invoices/:invoiceId/paid');
}
