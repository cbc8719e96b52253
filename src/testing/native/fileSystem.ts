import { fakeApi } from '../fakeApi';
import { phone } from '../phone';

export const Paths = { cache: 'file:///cache' };
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const FileSystemSessionType = { FOREGROUND: 1 };

class FileSystemEntry {
  uri: string;

  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  private findUris() {
    return [...phone.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.findUris().length > 0;
  }

  delete() {
    this.findUris().forEach((uri) => phone.files.delete(uri));
  }
}

export class Directory extends FileSystemEntry {
  static pickDirectoryAsync = jest.fn(async () => new Directory('content://picked'));

  create() {}

  createFile(name) {
    const file = new File(this, name);
    phone.files.set(file.uri, '');
    return file;
  }
}

export class File extends FileSystemEntry {
  private get content() {
    return phone.files.get(this.uri)!;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get size() {
    return this.content.length;
  }

  async json() {
    return JSON.parse(this.content);
  }

  async move(destination) {
    phone.files.set(destination.uri, this.content);
    this.delete();
  }

  open() {
    let offset = 0;
    return {
      readBytes: (length) => this.content.slice(offset, (offset += length)),
      writeBytes: (bytes) => phone.files.set(this.uri, this.content + bytes),
      close() {},
    };
  }
}

/** Downloads from fakeApi. A cancelled download resolves to undefined, as the real one does. */
export function createDownloadResumable(url, fileUri, { headers }, onProgress) {
  let cancelDownload;
  const cancellation = new Promise((resolve) => (cancelDownload = resolve));

  async function download() {
    const { status, body } = await fakeApi.handleRequest({ method: 'GET', url, headers });
    const content = typeof body === 'string' ? body : JSON.stringify(body);
    phone.files.set(fileUri, content);
    onProgress({ totalBytesWritten: content.length, totalBytesExpectedToWrite: content.length });
    return { status };
  }

  return {
    downloadAsync: () => Promise.race([download(), cancellation]),
    cancelAsync: async () => cancelDownload(),
  };
}
