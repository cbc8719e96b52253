import { Directory } from 'expo-file-system';
import Share from 'react-native-share';
import { API_URL, createErrorReply, fakeApi } from '../testing/fakeApi';
import { phone, setPlatform } from '../testing/phone';
import { deviceFileService as files } from './deviceFileService';

const ENTRY = {
  userId: 'user-1',
  companyId: 'company-1',
  cacheKey: 'invoice-1-xml',
  fileName: 'FA-1.xml',
  mimeType: 'application/xml',
};

function download(entryOverrides = {}, onProgress = jest.fn()) {
  const entry = { ...ENTRY, ...entryOverrides };
  return files.downloadFile({
    url: `${API_URL}/file`,
    headers: {},
    entry,
    signal: new AbortController().signal,
    onProgress,
  });
}

beforeEach(() => fakeApi.setRoute('GET /file', '<Invoice/>'));

it('stores a download under its user and company in the cache directory', async () => {
  await download();

  expect([...phone.files]).toEqual([['file:///cache/documents/user-1/company-1/invoice-1-xml/FA-1.xml', '<Invoice/>']]);
});

it('keeps a file name with path separators inside its directory', async () => {
  const { file } = await download({ fileName: '../FV/2027.xml' });

  expect(file.uri).toMatch(/invoice-1-xml\/\.\.-FV-2027\.xml$/);
});

it('reports progress', async () => {
  const onProgress = jest.fn();

  await download({}, onProgress);

  expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 10, totalBytes: 10 });
});

it('leaves no file after an error response', async () => {
  fakeApi.setRoute('GET /file', createErrorReply(404, 'not_found'));

  expect(await download()).toMatchObject({ isSuccessful: false, status: 404 });
  expect(phone.files.size).toBe(0);
});

it("does not find one user's file for another user", async () => {
  await download();

  expect(await files.findCachedFile({ ...ENTRY, userId: 'user-2' })).toBeNull();
});

it('erases the files of one company only', async () => {
  await download();
  const { file: keptFile } = await download({ companyId: 'company-2' });

  await files.eraseFiles('user-1', 'company-1');

  expect([...phone.files.keys()]).toEqual([keptFile.uri]);
});

it('offers several files in one share sheet', async () => {
  await files.shareFiles([{ uri: 'file:///a.pdf' }, { uri: 'file:///a.xml' }]);

  expect(jest.mocked(Share.open).mock.calls).toEqual([
    [{ urls: ['file:///a.pdf', 'file:///a.xml'], failOnCancel: false }],
  ]);
});

describe('saveFile', () => {
  const createNativeError = (code) => Object.assign(new Error(code), { code });

  it('opens the document picker on iOS', async () => {
    setPlatform('ios');
    const { file } = await download();

    expect(await files.saveFile(file)).toBe('saved');
    expect(Share.open).toHaveBeenCalledWith({ urls: [file.uri], saveToFiles: true });
  });

  it('copies a file of several chunks to the picked directory on Android', async () => {
    setPlatform('android');
    const content = '0123456789'.repeat(250_000);
    fakeApi.setRoute('GET /file', content);

    await files.saveFile((await download()).file);

    expect(phone.files.get('content://picked/FA-1.xml') === content).toBe(true);
  });

  it.each([
    ['ios', Share.open, 'CANCELLED'],
    ['android', Directory.pickDirectoryAsync, 'ERR_PICKER_CANCELLED'],
  ])('reports a cancelled picker on %s', async (platform, openPicker, code) => {
    setPlatform(platform);
    jest.mocked(openPicker).mockRejectedValueOnce(createNativeError(code));

    expect(await files.saveFile((await download()).file)).toBe('cancelled');
  });
});
