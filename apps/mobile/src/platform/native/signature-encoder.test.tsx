import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from './files';
import { RENDER_TIMEOUT_MS, SignatureCanvas, signatureEncoder } from './signature-encoder';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
const mockToDataUrl = jest.fn();
jest.mock('react-native-svg', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  function MockSvg({ ref }) {
    useImperativeHandle(ref, () => ({ toDataURL: (callback, size) => callback(mockToDataUrl(size)) }));
    return null;
  }
  return { __esModule: true, default: MockSvg, Path: 'Path', Rect: 'Rect' };
});

const DRAWING = { pathData: 'M0 0L10 10', width: 300, height: 150 };

/** Resolves with the file, or with the error. */
async function encodeSignature() {
  await render(<SignatureCanvas />);
  let result;
  await act(() => {
    result = signatureEncoder.encode(DRAWING).catch((error) => error);
  });
  await fireEvent(screen.root, 'layout');
  return act(() => result);
}

it('writes the rendered image to a file', async () => {
  mockToDataUrl.mockReturnValue(btoa('png bytes'));

  const file = await encodeSignature();

  expect(await new File(files.getUri(file.path)).text()).toBe('png bytes');
});

it('passes the size only to iOS, which has not drawn the view yet', async () => {
  await encodeSignature();

  expect(mockToDataUrl).toHaveBeenLastCalledWith(Platform.select({ ios: { width: 300, height: 150 } }));
});

it('rejects when no canvas is mounted', async () => {
  jest.useFakeTimers();
  const result = signatureEncoder.encode(DRAWING).catch((error) => error);

  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);

  expect(await result).toMatchObject({ message: expect.stringContaining('timed out') });
});

it('rejects when the view returns no image', async () => {
  mockToDataUrl.mockReturnValue(undefined);

  expect(await encodeSignature()).toMatchObject({ message: expect.stringContaining('no image') });
});
