import { randomUUID } from 'node:crypto';
import type { DocumentDetail, DocumentInput } from '@fleet/contract/documents';
import type { Actor } from '@fleet/server/actor';
import type { Dependencies } from '@fleet/server/dependencies';
import * as documentService from '@fleet/server/features/documents/document-service';
import { uploadDocumentFile } from '@fleet/server/features/uploads/document-upload-service';
import { createPhoto } from './image-factories.ts';

type DocumentOptions = Partial<DocumentInput> & Pick<DocumentInput, 'ownerId'> & { photo?: Buffer };

/** A valid body for `POST /documents`: by default a driver's license with one photo, uploaded by `actor`. */
export async function createDocumentInput(
  dependencies: Dependencies,
  actor: Actor,
  { ownerType = 'driver', ownerId, photo, ...overrides }: DocumentOptions,
): Promise<DocumentInput> {
  const owner = { ownerType, ownerId };
  const { fileKey } = await uploadDocumentFile(
    dependencies,
    actor,
    { id: randomUUID(), ...owner },
    photo ?? (await createPhoto()),
  );
  return {
    ...owner,
    type: 'driver_license',
    number: 'UY-482193',
    expiresOn: '2029-06-30',
    fileKeys: [fileKey],
    ...overrides,
  };
}

/** The document is current when `actor` is a manager, and pending when `actor` is its driver. */
export async function createDocument(
  dependencies: Dependencies,
  actor: Actor,
  options: DocumentOptions,
): Promise<DocumentDetail> {
  return documentService.createDocument(dependencies, actor, await createDocumentInput(dependencies, actor, options));
}
