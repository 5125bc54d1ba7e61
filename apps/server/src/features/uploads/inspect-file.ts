import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApplicationError } from '../../application-error.ts';
import { createBoundedQueue } from '../../bounded-queue.ts';
import { CONTENT_TYPE_BY_EXTENSION } from './file-keys.ts';

export interface InspectedFile {
  content: Buffer;
  extension: string;
  contentType: string;
  /** A JPEG. Absent for a PDF. */
  thumbnail?: Buffer;
}

const MAX_PIXEL_COUNT = 64_000_000;
const THUMBNAIL_SIZE = 800;
// The difference between the darkest and the lightest value, of 255, that JPEG noise stays under.
const MIN_CONTRAST = 16;

// Decoding takes at most half of the process's 4 pool threads, which also serve files, DNS and password hashes.
const imageQueue = createBoundedQueue({ name: 'image', concurrency: 2, maxQueuedCount: 32 });

/** Decodes the whole image, so it throws for a truncated one. */
function createThumbnail(image: Buffer): Promise<Buffer> {
  return (
    sharp(image, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT })
      .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside', withoutEnlargement: true })
      // JPEG has no transparency, and the default background is black.
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer()
      .catch((cause: unknown) => {
        const message = `the image is corrupt, truncated or larger than ${MAX_PIXEL_COUNT} pixels`;
        throw new ApplicationError('invalid_file', message, { cause });
      })
  );
}

/** Decides the type from the bytes, and checks that the file is complete. */
export async function inspectFile(content: Buffer): Promise<InspectedFile> {
  const extension = (await fileTypeFromBuffer(content))?.ext ?? 'unknown';
  const contentType = CONTENT_TYPE_BY_EXTENSION[extension];
  if (!contentType) {
    throw new ApplicationError('unsupported_media_type', `file type=${extension} is not JPEG, PNG or PDF`);
  }

  if (extension === 'pdf') {
    if (!content.includes('%%EOF')) throw new ApplicationError('invalid_file', 'the PDF has no end-of-file marker');
    return { content, extension, contentType };
  }
  return { content, extension, contentType, thumbnail: await imageQueue.run(() => createThumbnail(content)) };
}

export async function isBlankImage(image: Buffer): Promise<boolean> {
  const { channels } = await imageQueue.run(() => sharp(image).stats());
  return channels.every(({ min, max }) => max - min < MIN_CONTRAST);
}
