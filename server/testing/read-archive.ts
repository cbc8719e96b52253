import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { parse } from 'csv-parse/sync';
import { on } from 'node:events';
import yauzl from 'yauzl';

/** Returns the files of a ZIP archive by path. It uses another library than the one that writes archives. */
export async function readArchive(archive: Buffer): Promise<Map<string, Buffer>> {
  const zipFile = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(archive);
  const openReadStream = promisify(zipFile.openReadStream.bind(zipFile));
  const files = new Map<string, Buffer>();
  for await (const [entry] of on(zipFile, 'entry', { close: ['end'] })) {
    files.set(entry.fileName, await buffer(await openReadStream(entry)));
  }
  return files;
}

export function parseCsv(csv: Buffer): Record<string, string>[] {
  return parse(csv, { bom: true, columns: true, delimiter: ';' });
}
