import {
  createFileListSchema,
  documentDetailsSchema,
  documentOwnerSchema,
  type DocumentFile,
} from '@fleet/contract/documents';
import { z } from 'zod';
import type { LocalFile } from '../../platform/files';

/** A file that is already on the document, or one that was picked on this device. */
export type DraftFile = DocumentFile | LocalFile;

export function isLocalFile(file: DraftFile): file is LocalFile {
  return 'path' in file;
}

export const documentDraftSchema = documentDetailsSchema.safeExtend({
  ownerType: documentOwnerSchema.shape.ownerType,
  ownerId: z.string().min(1, 'Choose whose document this is'),
  issuedOn: z
    .string()
    .transform((date) => date || null)
    .pipe(documentDetailsSchema.shape.expiresOn.nullable()),
  files: createFileListSchema(z.custom<DraftFile>()),
});

export type DocumentFormValues = z.input<typeof documentDraftSchema>;
export type DocumentDraft = z.output<typeof documentDraftSchema>;
