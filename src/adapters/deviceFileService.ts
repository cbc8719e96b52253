import { Directory, File, Paths } from 'expo-file-system';
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import uuid from 'react-native-uuid';
import type { CacheEntry, DownloadRequest, DownloadResult, FileService, LocalFile } from '../services/fileService';
import { saveFile, shareFiles } from './fileSharing';

// The cache directory is private to the app and is not backed up. It is also the only private
// directory that the Android share provider exposes.
function getCacheDirectory(...segments: string[]): Directory {
  return new Directory(Paths.cache, 'documents', ...segments);
}

function getCacheFile({ userId, companyId, cacheKey, fileName }: CacheEntry): File {
  return new File(getCacheDirectory(userId, companyId, cacheKey), fileName.replace(/[/\\]/g, '-'));
}

function createLocalFile({ uri }: File, { fileName, mimeType }: CacheEntry): LocalFile {
  return { uri, fileName, mimeType };
}

/** Resolves to the HTTP status. Only the legacy API reports it and keeps an error's body. */
async function downloadToFile(destination: File, request: DownloadRequest): Promise<number> {
  const { url, headers, signal, onProgress } = request;
  const download = createDownloadResumable(
    url,
    destination.uri,
    // A background session would wait for a network instead of failing.
    { headers, sessionType: FileSystemSessionType.FOREGROUND },
    ({ totalBytesWritten, totalBytesExpectedToWrite }) =>
      onProgress({
        receivedBytes: totalBytesWritten,
        totalBytes: totalBytesExpectedToWrite > 0 ? totalBytesExpectedToWrite : null,
      }),
  );
  signal.addEventListener('abort', () => void download.cancelAsync());
  const response = signal.aborted ? undefined : await download.downloadAsync();
  if (!response) throw new Error(`Download of cacheKey=${request.entry.cacheKey} was aborted`);
  return response.status;
}

async function downloadFile(request: DownloadRequest): Promise<DownloadResult> {
  const file = getCacheFile(request.entry);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  // The file gets its final name only when complete, so a partial one is never found in the cache.
  const partialUri = new File(file.parentDirectory, `${uuid.v4()}.partial`).uri;
  try {
    const status = await downloadToFile(new File(partialUri), request);
    if (status !== 200) {
      const body: unknown = await new File(partialUri).json().catch(() => null);
      return { isSuccessful: false, status, body };
    }
    await new File(partialUri).move(file, { overwrite: true });
    return { isSuccessful: true, file: createLocalFile(file, request.entry) };
  } finally {
    const partialFile = new File(partialUri);
    if (partialFile.exists) partialFile.delete();
  }
}

export const deviceFileService: FileService = {
  async findCachedFile(entry) {
    const file = getCacheFile(entry);
    return file.exists ? createLocalFile(file, entry) : null;
  },
  downloadFile,
  shareFiles,
  saveFile,
  async eraseFiles(userId, companyId) {
    const directory = companyId ? getCacheDirectory(userId, companyId) : getCacheDirectory(userId);
    if (directory.exists) directory.delete();
  },
};
