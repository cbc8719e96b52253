import type { CacheEntry, DownloadProgress, DownloadRequest, FileService, LocalFile } from '../../services/fileService';
import type { AccessTokenManager } from '../../shared/api/accessTokenManager';
import { ApiError } from '../../shared/api/apiError';
import { REQUEST_TIMEOUT_MS } from '../../shared/api/createHttpClient';
import { sendAuthorized } from '../../shared/api/createSessionClient';

export interface FileRequest extends Omit<CacheEntry, 'userId'> {
  /** The API path with its query string. */
  path: string;
  /** Downloads again even if the file is cached, for content that changes. */
  shouldReplaceCached?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: DownloadProgress) => void;
}

interface DownloadDependencies {
  apiUrl: string;
  files: FileService;
  userId: string;
  tokens: AccessTokenManager;
  language: string;
}

/** The timeout restarts with each received chunk, so that a large file may take longer. */
async function downloadWithIdleTimeout(
  files: FileService,
  request: Pick<DownloadRequest, 'url' | 'headers' | 'entry'>,
  { signal, onProgress }: Pick<FileRequest, 'signal' | 'onProgress'>,
): Promise<LocalFile> {
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let timer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortDownload);
  if (signal?.aborted) abortDownload();

  const result = await files
    .downloadFile({
      ...request,
      signal: controller.signal,
      onProgress: (progress) => {
        clearTimeout(timer);
        timer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
        onProgress?.(progress);
      },
    })
    .catch((error: unknown) => {
      if (signal?.aborted) throw error;
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'network');
    })
    .finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortDownload);
    });

  if (!result.isSuccessful) throw new ApiError('response', result);
  return result.file;
}

/** Rejects with ApiError, unless request.signal aborted the download. */
export async function downloadFile(
  { apiUrl, files, userId, tokens, language }: DownloadDependencies,
  request: FileRequest,
): Promise<LocalFile> {
  const { companyId, cacheKey, fileName, mimeType } = request;
  const entry = { userId, companyId, cacheKey, fileName, mimeType };
  const cachedFile = request.shouldReplaceCached ? null : await files.findCachedFile(entry);
  if (cachedFile) return cachedFile;

  return sendAuthorized(tokens, (Authorization) => {
    const headers = { Authorization, 'Accept-Language': language };
    return downloadWithIdleTimeout(files, { url: apiUrl + request.path, headers, entry }, request);
  });
}
