import { fireEvent, screen } from '@testing-library/react-native';
import { createCompany, createUser } from '../testing/factories';
import { fakeApi } from '../testing/fakeApi';
import { createInvoiceDetail } from '../testing/invoiceFactories';
import { serveInvoices } from '../testing/invoiceSteps';
import { phone } from '../testing/phone';
import { openPush } from '../testing/phoneEvents';
import { renderSignedInApp } from '../testing/renderApp';

const LIPKA = createCompany({ id: 'company-1', name: 'Lipka' });
const JAVOR = createCompany({ id: 'company-2', name: 'Javor' });
const JAVOR_INVOICE_PUSH = { type: 'invoice', companyId: JAVOR.id, invoiceId: 'invoice-7' };

const findInvoiceHeading = () => screen.findByRole('heading', { name: 'FA-7' });

beforeEach(() => {
  const invoice = createInvoiceDetail({ id: 'invoice-7', companyId: JAVOR.id, number: 'FA-7' });
  fakeApi.setRoute('GET /invoices/invoice-7', invoice);
  fakeApi.setRoute('GET /invoices/invoice-7/pdf', '%PDF');
});

it('opens an invoice of the active company without a toast', async () => {
  await renderSignedInApp({ companies: [JAVOR] });

  await openPush(JAVOR_INVOICE_PUSH);

  expect(await findInvoiceHeading()).toBeOnTheScreen();
  expect(screen.queryByText('Switched to Javor')).toBeNull();
});

it("switches company with a toast, and Back leads to that company's Inbox", async () => {
  await renderSignedInApp({ companies: [LIPKA, JAVOR] });

  await openPush(JAVOR_INVOICE_PUSH);
  await findInvoiceHeading();
  expect(screen.getByText('Switched to Javor')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByRole('button', { name: 'Javor, switch company' })).toBeOnTheScreen();
});

it('opens the invoice from a cold start', async () => {
  phone.launchPayload = JAVOR_INVOICE_PUSH;

  await renderSignedInApp({ companies: [LIPKA, JAVOR] });

  expect(await findInvoiceHeading()).toBeOnTheScreen();
});

it('opens the invoice when no company is selected', async () => {
  await renderSignedInApp({ user: createUser({ activeCompanyId: null }), companies: [JAVOR] });

  await openPush(JAVOR_INVOICE_PUSH);

  expect(await findInvoiceHeading()).toBeOnTheScreen();
});

it('opens the invoice of a company that was joined on another device', async () => {
  await renderSignedInApp({ companies: [LIPKA] });
  fakeApi.setRoute('GET /companies', { items: [LIPKA, JAVOR] });

  await openPush(JAVOR_INVOICE_PUSH);

  expect(await findInvoiceHeading()).toBeOnTheScreen();
});

it('explains that access was lost, and requests no invoice', async () => {
  await renderSignedInApp({ companies: [LIPKA] });

  await openPush(JAVOR_INVOICE_PUSH);

  expect(await screen.findByText(/You no longer have access to the company/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /invoices/:invoiceId')).toEqual([]);
});

it('opens the Unpaid list for a reminder', async () => {
  serveInvoices([createInvoiceDetail({ companyId: LIPKA.id })]);
  await renderSignedInApp({ companies: [LIPKA] });

  await openPush({ type: 'reminder', companyId: LIPKA.id });

  expect(await screen.findByRole('radio', { name: /Unpaid/, checked: true })).toBeOnTheScreen();
});

it.each([
  ['top_up_credited', 'Wallet'],
  ['low_balance', 'Wallet'],
  ['company_activated', 'Inbox'],
  ['type_of_a_later_server', 'Inbox'],
])('opens a push of type %s on the %s tab', async (type, tabName) => {
  await renderSignedInApp({ companies: [LIPKA] });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  await openPush({ type, companyId: LIPKA.id });

  expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
});
