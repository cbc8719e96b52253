import { fireEvent, screen } from '@testing-library/react-native';
import { createCompany, createUser } from '../../testing/factories';
import { fakeApi } from '../../testing/fakeApi';
import { createInvoiceDetail } from '../../testing/invoiceFactories';
import { serveInvoices } from '../../testing/invoiceSteps';
import { phone } from '../../testing/phone';
import { advanceTime, setAppState } from '../../testing/phoneEvents';
import { renderSignedInApp, restartApp } from '../../testing/renderApp';
import { readStoredData } from '../../testing/storedData';

const LIPKA = createCompany({ id: 'company-1', name: 'Lipka' });
const JAVOR = createCompany({ id: 'company-2', name: 'Javor' });

async function returnToApp() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(1);
  await advanceTime(2_000);
}

it('replaces the picker with the Inbox when a company is selected, and remembers it offline', async () => {
  await renderSignedInApp({ user: createUser({ activeCompanyId: null }), companies: [LIPKA, JAVOR] });

  fireEvent.press(await screen.findByText('Javor'));
  await screen.findByRole('tab', { name: 'Inbox', selected: true });
  await restartApp(() => (phone.isConnected = false));

  expect(await screen.findByRole('button', { name: 'Javor, switch company' })).toBeOnTheScreen();
});

it('keeps its company when another device selects a different one', async () => {
  await renderSignedInApp({ companies: [LIPKA, JAVOR] });
  fakeApi.setRoute('GET /me', createUser({ activeCompanyId: JAVOR.id }));

  await returnToApp();
  await restartApp();

  expect(await screen.findByRole('button', { name: 'Lipka, switch company' })).toBeOnTheScreen();
});

it.each([
  ['owner', ['Inbox', 'Wallet', 'Members', 'Settings']],
  ['operator', ['Inbox', 'Wallet', 'Settings']],
])('gives the role %s the tabs %j', async (role, expectedTabs) => {
  await renderSignedInApp({ companies: [createCompany({ role })] });

  expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual(expectedTabs);
});

describe('loss of membership', () => {
  beforeEach(async () => {
    serveInvoices([createInvoiceDetail({ supplierName: 'Zrnko' })]);
    await renderSignedInApp({ companies: [LIPKA, JAVOR] });
    await advanceTime(2_000);
    fakeApi.setRoute('GET /companies', { items: [JAVOR] });
  });

  it('returns to the picker with an explanation', async () => {
    await returnToApp();

    expect(screen.getByText('Lipka is no longer among your companies')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.getByText('Javor')).toBeOnTheScreen();
  });

  it("erases that company's invoices and files only", async () => {
    const keptUri = 'file:///cache/documents/user-1/company-2/invoice-2-pdf/FA-2.pdf';
    phone.files.set('file:///cache/documents/user-1/company-1/invoice-1-pdf/FA-1.pdf', '%PDF').set(keptUri, '%PDF');
    expect(await readStoredData()).toContain('Zrnko');

    await returnToApp();

    expect(await readStoredData()).not.toContain('Zrnko');
    expect([...phone.files.keys()]).toEqual([keptUri]);
  });
});
