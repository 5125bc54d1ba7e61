import { SIGNATURE_STROKE_WIDTH, type PickResult } from '@fleet/mobile/platform/files';
import type { Platform } from '@fleet/mobile/platform/platform';
import type { PreviewOptions } from '../preview-globals';
import type { FileStore } from './file-store';
import { drawParcelPhoto, PHOTO_HEIGHT, PHOTO_WIDTH } from './parcel-photo';

type FileSources = Pick<Platform, 'imagePicker' | 'filePicker' | 'signatureEncoder'>;

/** The camera returns a generated photo. The gallery and the file picker open the browser's file chooser. */
export function createFileSources(fileStore: FileStore, options: PreviewOptions): FileSources {
  async function pickFile(mimeTypes: string[]): Promise<PickResult> {
    const file = await chooseFile(mimeTypes);
    return file ? { status: 'picked', file: await fileStore.save(file) } : { status: 'cancelled' };
  }

  async function takePhoto(): Promise<PickResult> {
    if (options.cameraPermission === 'denied') return { status: 'failed', reason: 'permission_denied' };
    const blob = await renderImage(PHOTO_WIDTH, PHOTO_HEIGHT, 'image/jpeg', drawParcelPhoto);
    return { status: 'picked', file: await fileStore.save(new File([blob], 'photo.jpg', { type: blob.type })) };
  }

  return {
    imagePicker: { pickImage: (source) => (source === 'camera' ? takePhoto() : pickFile(['image/jpeg', 'image/png'])) },
    filePicker: { pickFile },
    signatureEncoder: {
      async encode({ pathData, width, height }) {
        const blob = await renderImage(width, height, 'image/png', (context) => {
          context.fillStyle = 'white';
          context.fillRect(0, 0, width, height);
          context.lineWidth = SIGNATURE_STROKE_WIDTH;
          context.lineCap = 'round';
          context.lineJoin = 'round';
          context.stroke(new Path2D(pathData));
        });
        return fileStore.save(new File([blob], 'signature.png', { type: blob.type }));
      },
    },
  };
}

function chooseFile(mimeTypes: string[]): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join(',') });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function renderImage(
  width: number,
  height: number,
  mimeType: string,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`no 2d context for a canvas with width=${width} height=${height}`);
  draw(context);
  return canvas.convertToBlob({ type: mimeType });
}
