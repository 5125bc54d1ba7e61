import { MAX_IMPORT_FILE_BYTES } from '@fleet/contract/trip-imports';
import type { LocalFile } from '../../platform/files';
import type { Platform } from '../../platform/platform';
import { showErrorToast } from '../../ui/toast';
import { MAX_FILE_SIZE_LABEL } from './import-labels';

// Android reports a CSV file under any of these types.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Returns a copy that the caller must remove, or `undefined` after a cancellation or an error toast. */
export async function pickImportFile({ filePicker, files }: Platform): Promise<LocalFile | undefined> {
  const result = await filePicker.pickFile(MIME_TYPES);
  if (result.status === 'failed') showErrorToast("That file can't be opened. Choose another one.");
  if (result.status !== 'picked') return undefined;
  if (result.file.sizeBytes <= MAX_IMPORT_FILE_BYTES) return result.file;

  showErrorToast(`${result.file.name} is larger than ${MAX_FILE_SIZE_LABEL}. Split it into smaller files.`);
  await files.remove(result.file.path);
  return undefined;
}
