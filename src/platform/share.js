import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

export const share = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // The file stays in the cache directory, because on Android the receiving app reads it after `open` resolves.
  async shareFile({ fileName, mimeType, text }) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
  },
};
