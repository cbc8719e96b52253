import type { CacheEntry, FileService, LocalFile } from '../../src/services/fileService';
import { Button } from '../../src/shared/ui/Button';
import { showDevDialog } from '../fakes/devDialog';

function getCachePath({ companyId, cacheKey }: CacheEntry): string {
  return `/${companyId}/${encodeURIComponent(cacheKey)}`;
}

function createLocalFile(blob: Blob, { fileName, mimeType }: CacheEntry): LocalFile {
  return { uri: URL.createObjectURL(blob), fileName, mimeType };
}

function startBrowserDownload({ uri, fileName }: LocalFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** Keeps each user's files in a Cache Storage cache that is named by the user's ID. */
export const browserFileService: FileService = {
  async findCachedFile(entry) {
    const response = await caches.match(getCachePath(entry), { cacheName: entry.userId });
    return response ? createLocalFile(await response.blob(), entry) : null;
  },

  async downloadFile({ url, headers, entry, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (response.status !== 200) {
      const body: unknown = await response.json().catch(() => null);
      return { isSuccessful: false, status: response.status, body };
    }

    const totalBytes = Number(response.headers.get('Content-Length')) || null;
    let receivedBytes = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress({ receivedBytes, totalBytes });
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(response.body?.pipeThrough(progressStream)).blob();
    await (await caches.open(entry.userId)).put(getCachePath(entry), new Response(blob));
    return { isSuccessful: true, file: createLocalFile(blob, entry) };
  },

  async shareFiles(files) {
    await showDevDialog('Share sheet', () =>
      files.map((file) => (
        <Button
          key={file.uri}
          variant="outline"
          icon="download-outline"
          label={file.fileName}
          onPress={() => startBrowserDownload(file)}
        />
      )),
    );
  },

  async saveFile(file) {
    startBrowserDownload(file);
    return 'saved';
  },

  async eraseFiles(userId, companyId) {
    const cache = await caches.open(userId);
    const requests = (await cache.keys()).filter(({ url }) => url.includes(companyId ?? ''));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};
