import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing, uploader } from './transfers';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = { url: 'https://api.test/pay.csv', fileName: 'pay.csv', mimeType: 'text/csv' };

beforeEach(() => jest.clearAllMocks());

it("uploads the text fields and then an expo-file-system File, which Expo's fetch can read", async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
  const file = { path: 'id/photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 5 };

  await uploader.upload({ url: 'https://api.test/uploads', headers: {}, fields: { kind: 'photo' }, file });

  expect(append.mock.calls).toEqual([
    ['kind', 'photo'],
    ['file', expect.any(File)],
  ]);
});

it('shares a download under its file name', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => destination);

  await sharing.shareDownload(DOWNLOAD);

  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'pay.csv').uri, { mimeType: 'text/csv' });
});

it('shares nothing when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status 403'));

  await expect(sharing.shareDownload(DOWNLOAD)).rejects.toThrow('403');

  expect(shareAsync).not.toHaveBeenCalled();
});
