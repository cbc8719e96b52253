import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { LocalFile } from '../services/fileService';
import { hasNativeErrorCode } from './hasNativeErrorCode';

const COPY_CHUNK_BYTES = 1024 * 1024;

/** expo-sharing accepts one file only, so react-native-share opens the sheet. */
export async function shareFiles(files: LocalFile[]): Promise<void> {
  await Share.open({ urls: files.map(({ uri }) => uri), failOnCancel: false });
}

async function saveWithDocumentPicker({ uri }: LocalFile): Promise<void> {
  await Share.open({ urls: [uri], saveToFiles: true });
}

/** File.copy cannot be used: it deletes an existing content:// destination before it writes. */
function copyContent(source: File, destination: File): void {
  const reader = source.open(FileMode.ReadOnly);
  const writer = destination.open(FileMode.WriteOnly);
  try {
    for (let offset = 0; offset < source.size; offset += COPY_CHUNK_BYTES) {
      writer.writeBytes(reader.readBytes(Math.min(COPY_CHUNK_BYTES, source.size - offset)));
    }
  } finally {
    reader.close();
    writer.close();
  }
}

async function saveToPickedDirectory({ uri, fileName, mimeType }: LocalFile): Promise<void> {
  const directory = await Directory.pickDirectoryAsync();
  // createFile picks an unused name when fileName exists, so none of the user's files is replaced.
  copyContent(new File(uri), directory.createFile(fileName, mimeType));
}

export async function saveFile(file: LocalFile): Promise<'saved' | 'cancelled'> {
  const isIos = Platform.OS === 'ios';
  try {
    await (isIos ? saveWithDocumentPicker(file) : saveToPickedDirectory(file));
    return 'saved';
  } catch (error) {
    if (hasNativeErrorCode(error, isIos ? 'CANCELLED' : 'ERR_PICKER_CANCELLED')) return 'cancelled';
    throw error;
  }
}
