import {
  createFileListSchema,
  documentDetailsSchema,
  documentOwnerSchema,
  type DocumentDetail,
  type DocumentFile,
  type DocumentOwner,
  type DocumentOwnerType,
  type FleetDocument,
} from '@fleet/contract/documents';
import type { DocumentType } from '@fleet/domain/document-expiry';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { LocalFile } from '../../platform/files';

/** A file that is already on the document, or one that was picked on this device. */
export type DraftFile = DocumentFile | LocalFile;

export function isLocalFile(file: DraftFile): file is LocalFile {
  return 'path' in file;
}

export const documentFormSchema = documentDetailsSchema.safeExtend({
  ownerType: documentOwnerSchema.shape.ownerType,
  ownerId: z.string().min(1, 'Choose whose document this is'),
  issuedOn: z
    .string()
    .transform((date) => date || null)
    .pipe(documentDetailsSchema.shape.expiresOn.nullable()),
  files: createFileListSchema(z.custom<DraftFile>()),
});

type DocumentFormValues = z.input<typeof documentFormSchema>;
export type DocumentFormOutput = z.output<typeof documentFormSchema>;

export type NamedOwner = Pick<FleetDocument, 'ownerType' | 'ownerId' | 'ownerName'>;

type DocumentAction =
  /** Without an `owner`, the form asks for one. */
  | { action: 'add'; owner?: NamedOwner }
  | { action: 'renew'; document: FleetDocument }
  | { action: 'edit'; document: DocumentDetail };

/** An open document form. Only a draft that was restored from storage has `values`. */
export type DocumentDraft = DocumentAction & { values?: DocumentFormValues };

export const DEFAULT_TYPE_BY_OWNER_TYPE: Record<DocumentOwnerType, DocumentType> = {
  driver: 'driver_license',
  vehicle: 'insurance',
};

function createEmptyValues({ ownerType = 'driver', ownerId = '' }: Partial<DocumentOwner> = {}): DocumentFormValues {
  const type = DEFAULT_TYPE_BY_OWNER_TYPE[ownerType];
  return { ownerType, ownerId, type, number: '', issuedOn: '', expiresOn: '', files: [] };
}

/** The form's values before any edit. */
export function getDefaultValues(draft: DocumentDraft): DocumentFormValues {
  switch (draft.action) {
    case 'add':
      return createEmptyValues(draft.owner);
    case 'renew':
      return { ...createEmptyValues(draft.document), ...pick(draft.document, ['type', 'number']) };
    case 'edit':
      return {
        ...pick(draft.document, ['ownerType', 'ownerId', 'type', 'number', 'expiresOn', 'files']),
        issuedOn: draft.document.issuedOn ?? '',
      };
  }
}
