import { File, Paths } from 'expo-file-system';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { filePicker, files } from './files';
import { imagePicker } from './image-picker';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

async function createTemporaryFile(name: string) {
  const file = new File(Paths.cache, name);
  await file.write('bytes');
  return file;
}

describe('filePicker', () => {
  it('keeps a copy that outlives the temporary file', async () => {
    const temporaryFile = await createTemporaryFile('license.pdf');
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: temporaryFile });

    const { file } = await filePicker.pickFile(['application/pdf']);
    temporaryFile.delete();

    expect(file).toMatchObject({ name: 'license.pdf', sizeBytes: 5 });
    expect(await new File(files.getUri(file.path)).text()).toBe('bytes');
  });

  it('gives a file of unknown type a generic one', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: await createTemporaryFile('scan') });

    const { file } = await filePicker.pickFile(['application/pdf']);

    expect(file.mimeType).toBe('application/octet-stream');
  });

  it('reports a file that cannot be copied', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: new File(Paths.cache, 'absent') });

    expect(await filePicker.pickFile(['application/pdf'])).toEqual({ status: 'failed', reason: 'unknown' });
  });

  it('reports a cancellation', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

    expect(await filePicker.pickFile(['application/pdf'])).toEqual({ status: 'cancelled' });
  });
});

describe('imagePicker', () => {
  it('returns a path that is relative to the document directory', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: (await createTemporaryFile('photo.jpg')).uri }] });

    const { file } = await imagePicker.pickImage('camera');

    expect(file.path).toMatch(/^[\w-]+\/photo\.jpg$/);
  });

  it('asks for a quality that makes iOS re-encode HEIC', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    await imagePicker.pickImage('gallery');

    expect(jest.mocked(launchImageLibrary).mock.lastCall[0].quality).toBeLessThan(1);
  });

  it.each([
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ errorCode: 'permission' }, { status: 'failed', reason: 'permission_denied' }],
    [{ errorCode: 'camera_unavailable' }, { status: 'failed', reason: 'camera_unavailable' }],
  ])('maps %j to %j', async (response, expectedResult) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await imagePicker.pickImage('camera')).toEqual(expectedResult);
  });
});

describe('files', () => {
  it('removes a kept file', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: (await createTemporaryFile('sent.jpg')).uri }] });
    const { file } = await imagePicker.pickImage('camera');

    await files.remove(file.path);

    expect(files.exists(file.path)).toBe(false);
  });

  it('ignores the removal of an absent file', async () => {
    await expect(files.remove('absent/photo.jpg')).resolves.toBeUndefined();
  });
});
