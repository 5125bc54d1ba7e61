import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { files } from './files';
import { SignatureCanvas, signatureEncoder } from './signature-encoder';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
const mockToDataUrl = jest.fn();
jest.mock('react-native-svg', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  function MockSvg({ ref }) {
    useImperativeHandle(ref, () => ({ toDataURL: (callback) => callback(mockToDataUrl()) }));
    return null;
  }
  return { __esModule: true, default: MockSvg, Path: 'Path', Rect: 'Rect' };
});

/** Resolves with the file, or with the error. */
async function encodeSignature() {
  await render(<SignatureCanvas />);
  let result;
  await act(() => {
    result = signatureEncoder.encode({ pathData: 'M0 0L10 10', width: 300, height: 150 }).catch((error) => error);
  });
  await fireEvent(screen.root, 'layout');
  return result;
}

it('writes the rendered image to a file', async () => {
  mockToDataUrl.mockReturnValue(btoa('png bytes'));

  const file = await encodeSignature();

  expect(await new File(files.getUri(file.path)).text()).toBe('png bytes');
});

it('rejects when the view returns no image', async () => {
  mockToDataUrl.mockReturnValue(undefined);

  expect(await encodeSignature()).toMatchObject({ message: expect.stringContaining('no image') });
});
