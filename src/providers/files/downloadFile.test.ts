import { deviceFileService } from '../../adapters/deviceFileService';
import { API_URL, createErrorReply, failConnection, fakeApi, hangRequest } from '../../testing/fakeApi';
import { downloadFile } from './downloadFile';

const PDF_ROUTE = 'GET /invoices/invoice-1/pdf';

function downloadPdf(options = {}) {
  const accessTokens = ['first', 'second'];
  const tokens = { getAccessToken: async () => accessTokens[0], discardAccessToken: () => accessTokens.shift() };
  return downloadFile(
    { apiUrl: API_URL, files: deviceFileService, userId: 'user-1', language: 'sk', tokens },
    {
      path: '/invoices/invoice-1/pdf',
      companyId: 'company-1',
      cacheKey: 'invoice-1-pdf',
      fileName: 'FA-1.pdf',
      mimeType: 'application/pdf',
      ...options,
    },
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi.setRoute(PDF_ROUTE, '%PDF');
});

it('serves the second request from the cache', async () => {
  const firstFile = await downloadPdf();

  expect(await downloadPdf()).toEqual(firstFile);
  expect(fakeApi.getRequests(PDF_ROUTE)).toHaveLength(1);
});

it('downloads again with shouldReplaceCached', async () => {
  await downloadPdf();

  await downloadPdf({ shouldReplaceCached: true });

  expect(fakeApi.getRequests(PDF_ROUTE)).toHaveLength(2);
});

it('repeats the download with a new access token after a 401', async () => {
  fakeApi.setRoute(PDF_ROUTE, ({ headers }) =>
    headers.Authorization === 'Bearer second' ? '%PDF' : createErrorReply(401, 'unauthorized'),
  );

  await expect(downloadPdf()).resolves.toMatchObject({ fileName: 'FA-1.pdf' });
});

it("rejects with the server's error code", async () => {
  fakeApi.setRoute(PDF_ROUTE, createErrorReply(402, 'invoice_uncharged'));

  await expect(downloadPdf()).rejects.toMatchObject({ status: 402, code: 'invoice_uncharged' });
});

it('rejects with a network error when the connection fails', async () => {
  fakeApi.setRoute(PDF_ROUTE, failConnection);

  await expect(downloadPdf()).rejects.toMatchObject({ kind: 'network' });
});

it('rejects with a timeout after 15 s without data', async () => {
  fakeApi.setRoute(PDF_ROUTE, hangRequest);

  const failure = downloadPdf().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject({ kind: 'timeout' });
});
