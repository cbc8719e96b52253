export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Identifies a file in the private cache. */
export interface CacheEntry {
  userId: string;
  companyId: string;
  /** Unique within the company, for example `<invoiceId>-pdf`. */
  cacheKey: string;
  fileName: string;
  mimeType: string;
}

export interface DownloadProgress {
  receivedBytes: number;
  /** Null when the response has no Content-Length. */
  totalBytes: number | null;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  entry: CacheEntry;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

export type DownloadResult =
  { isSuccessful: true; file: LocalFile } | { isSuccessful: false; status: number; body: unknown };

export interface FileService {
  findCachedFile(entry: CacheEntry): Promise<LocalFile | null>;
  /** Caches only a complete 200 response. Rejects on a network failure or an abort. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Offers all files in one system share sheet. */
  shareFiles(files: LocalFile[]): Promise<void>;
  /** Copies file to a location that the user chooses. */
  saveFile(file: LocalFile): Promise<'saved' | 'cancelled'>;
  /** Erases the cached files of one company, or of all companies when companyId is omitted. */
  eraseFiles(userId: string, companyId?: string): Promise<void>;
}
