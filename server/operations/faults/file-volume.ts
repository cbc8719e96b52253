import { mkdir, rename, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface FileVolume {
  /** The value of FILE_STORE_DIRECTORY. */
  path: string;
  /** While it is false, every access below `path` fails with ENOTDIR. */
  setAvailable(isAvailable: boolean): Promise<void>;
}

/** Switches a symbolic link between a directory and a regular file, because file permissions do not stop root. */
export async function createFileVolume(parentDirectory: string): Promise<FileVolume> {
  const path = join(parentDirectory, 'files');
  await mkdir(`${path}.directory`);
  await writeFile(`${path}.file`, '');

  async function setAvailable(isAvailable: boolean): Promise<void> {
    await symlink(isAvailable ? `${path}.directory` : `${path}.file`, `${path}.next`);
    await rename(`${path}.next`, path);
  }
  await setAvailable(true);
  return { path, setAvailable };
}
