import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import Share from 'react-native-share';
import { pressControl } from '../../../testing/controlSteps';
import { createCompany } from '../../../testing/factories';
import { failConnection, fakeApi, hangRequest } from '../../../testing/fakeApi';
import { phone } from '../../../testing/phone';
import { advanceTime, receivePush } from '../../../testing/phoneEvents';
import { renderSignedInApp } from '../../../testing/renderApp';
import { pickDate } from '../../../testing/walletSteps';

const SUMMARY_ROUTE = 'GET /companies/:companyId/export-summary';
const EXPORT_ROUTE = 'GET /companies/:companyId/export';

/** Returns the server's summary: tests may change it. */
async function renderExport(overrides = {}, company = createCompany({ createdAt: '2026-06-01T08:00:00.000Z' })) {
  const summary = {
    invoiceCount: 12,
    unchargedCount: 0,
    fileName: 'Prijato.zip',
    estimatedSizeBytes: 100,
    ...overrides,
  };
  fakeApi.setRoute(SUMMARY_ROUTE, summary);
  fakeApi.setRoute(EXPORT_ROUTE, 'archive content');
  await renderSignedInApp({ companies: [company] });
  await pressControl('Settings', 'tab');
  await pressControl(/Export for the accountant/);
  return summary;
}

function getExportQueries() {
  return fakeApi.getRequests(EXPORT_ROUTE).map(({ query }) => query);
}

it('gives the count and the uncharged invoices before any download', async () => {
  await renderExport({ invoiceCount: 1200, unchargedCount: 2 });

  expect(screen.getByText('1 200 invoices')).toBeOnTheScreen();
  expect(screen.getByText('2 invoices are left out')).toBeOnTheScreen();
  expect(getExportQueries()).toEqual([]);
});

it('says that uncharged invoices may be missing when selecting by issue date', async () => {
  await renderExport({ unchargedCount: 2 });

  await pressControl(/Issue date/, 'radio');

  expect(await screen.findByText('2 invoices may be missing')).toBeOnTheScreen();
});

it('shares the previous month, by date of receipt, as one ZIP', async () => {
  await renderExport();

  await pressControl('Share ZIP');

  expect(getExportQueries()).toEqual([{ fromDate: '2026-12-01', toDate: '2026-12-31', dateField: 'receivedAt' }]);
  const { urls } = jest.mocked(Share.open).mock.lastCall[0];
  expect(urls.map((url) => [url.split('/').at(-1), phone.files.get(url)])).toEqual([
    ['Prijato.zip', 'archive content'],
  ]);
});

it('exports a date range by issue date', async () => {
  await renderExport();
  await pressControl('Date range', 'radio');
  await pickDate('From', '2026-10-15');
  await pressControl(/Issue date/, 'radio');

  await pressControl('Share ZIP');

  expect(getExportQueries()).toEqual([{ fromDate: '2026-10-15', toDate: '2026-12-31', dateField: 'issueDate' }]);
});

it('exports everything of a closed company', async () => {
  await renderExport({}, createCompany({ status: 'closed', exportAvailableUntil: '2027-02-01T08:00:00.000Z' }));

  await pressControl('Share ZIP');

  expect(getExportQueries()).toEqual([{}]);
});

it.each([
  [100, '15 %'],
  [10, '95 %'],
])('shows 15 received bytes of an estimated %d as %s', async (estimatedSizeBytes, progressText) => {
  await renderExport({ estimatedSizeBytes });
  fakeApi.setRoute(EXPORT_ROUTE, 'x'.repeat(15));
  // The download stays unfinished after its last chunk.
  jest.spyOn(File.prototype, 'move').mockImplementationOnce(hangRequest);

  await pressControl('Share ZIP');

  expect(screen.getByText(progressText)).toBeOnTheScreen();
});

it('shows progress, and neither shares nor reports an error after Cancel', async () => {
  await renderExport();
  fakeApi.setRoute(EXPORT_ROUTE, hangRequest);
  await pressControl('Share ZIP');
  expect(screen.getByRole('progressbar', { name: 'Preparing the ZIP' })).toBeOnTheScreen();

  await pressControl('Cancel');

  expect(screen.getByRole('button', { name: 'Share ZIP' })).toBeEnabled();
  expect(screen.queryByText(/did not finish/)).toBeNull();
  expect(Share.open).not.toHaveBeenCalled();
});

it('reports a broken download and shares nothing', async () => {
  await renderExport();
  fakeApi.setRoute(EXPORT_ROUTE, failConnection);

  await pressControl('Share ZIP');

  expect(screen.getByText(/The export did not finish/)).toBeOnTheScreen();
  expect(Share.open).not.toHaveBeenCalled();
});

it('shares a finished archive again without a second download', async () => {
  await renderExport();
  await pressControl('Share ZIP');

  await pressControl('Share again');

  expect(Share.open).toHaveBeenCalledTimes(2);
  expect(getExportQueries()).toHaveLength(1);
});

it('does not offer the finished archive for another month', async () => {
  await renderExport();
  await pressControl('Share ZIP');

  await pressControl('Previous month');
  await pressControl('Share ZIP');

  expect(getExportQueries().map(({ fromDate }) => fromDate)).toEqual(['2026-12-01', '2026-11-01']);
});

it('does not offer the finished archive after another invoice has arrived', async () => {
  const summary = await renderExport({ invoiceCount: 12 });
  await pressControl('Share ZIP');

  summary.invoiceCount = 13;
  await receivePush({ type: 'invoice', companyId: 'company-1', invoiceId: 'invoice-13' });
  await advanceTime(50);

  expect(screen.getByRole('button', { name: 'Share ZIP' })).toBeOnTheScreen();
});
