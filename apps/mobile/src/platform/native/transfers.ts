import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing, Uploader } from '../files';
import { getDocumentFile } from './files';

export const uploader: Uploader = {
  upload({ url, headers, fields, file, signal }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    // Expo's `fetch` rejects React Native's `{ uri, name, type }` parts.
    body.append('file', getDocumentFile(file.path));
    return fetch(url, { method: 'POST', headers, body, signal });
  },
};

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareDownload({ url, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
};
