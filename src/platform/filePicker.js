import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { AppError } from '../utils/errors';

/** Accepts every file type, because geth's keystore files have no extension. Resolves to null on cancel. */
async function pickDocument() {
  try {
    const [file] = await pick({ mode: 'import' });
    return file;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Copies the document on Android, and moves the copy that the picker made on iOS. Resolves to its path. */
async function createLocalCopy(uri) {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new AppError('file_unreadable', 'Koban couldn’t open this file. Save it to this phone and try again.');
  }
  return decodeURIComponent(copy.localUri);
}

export const filePicker = {
  /** Resolves to `{ name, size, text }`, or to null on cancel. `text` is null when `size` exceeds `maxBytes`. */
  async pickTextFile({ maxBytes }) {
    const file = await pickDocument();
    if (!file) {
      return null;
    }
    const name = file.name ?? 'Unnamed file';
    // On iOS a copy already exists, and has to be deleted below.
    if (Platform.OS === 'android' && file.size > maxBytes) {
      return { name, size: file.size, text: null };
    }
    const path = await createLocalCopy(file.uri);
    try {
      const { size } = await stat(path);
      return { name, size, text: size > maxBytes ? null : await readFile(path, 'utf8') };
    } finally {
      await unlink(path);
    }
  },
};
