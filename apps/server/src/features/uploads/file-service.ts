import type { Readable } from 'node:stream';
import { ApplicationError, createNotFoundError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { CONTENT_TYPE_BY_EXTENSION, getExtension } from './file-keys.ts';
import { isLinkValid, type LinkQuery } from './file-links.ts';

export async function openLinkedFile(
  dependencies: Dependencies,
  fileKey: string,
  query: LinkQuery,
): Promise<{ contentType: string; stream: Readable }> {
  const contentType = CONTENT_TYPE_BY_EXTENSION[getExtension(fileKey)];
  if (!contentType || !isLinkValid(dependencies, fileKey, query)) {
    throw new ApplicationError('invalid_link', 'the link is unsigned, altered or expired');
  }
  const stream = await dependencies.fileStorage.openReadStream(fileKey);
  if (!stream) throw createNotFoundError('fileKey', fileKey);
  return { contentType, stream };
}
