import { MAX_IMPORT_FILE_BYTES, type ImportDefaults, type ImportPreview } from '@fleet/contract/trip-imports';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/platform-context';
import { showErrorToast } from '../../ui/toast';
import { reviewRows, type ReviewedRow, type RowDecision, type RowDecisions } from './reviewed-rows';
import { usePreviewMutation, type PreviewRequest } from './trip-import-hooks';

// Android reports a CSV file under any of these types.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** A chosen file, the server's reading of it, and the manager's corrections. */
export interface ImportDraft {
  request: PreviewRequest | undefined;
  /** The latest one. It stays while a changed request is being read. */
  preview: ImportPreview | undefined;
  rows: ReviewedRow[];
  isReading: boolean;
  error: Error | null;
  hasDecisions: boolean;
  chooseFile: () => Promise<void>;
  /** Reads the file again. `defaults` are merged into the current ones. */
  reread: (changes?: Partial<Omit<PreviewRequest, 'file'>>) => void;
  /** Returns the rows as they are after the decision. */
  decideRow: (rowNumber: number, decision: RowDecision) => ReviewedRow[];
  clear: () => void;
}

interface DraftState {
  request?: PreviewRequest;
  preview?: ImportPreview;
  decisions: RowDecisions;
}

export function useImportDraft(): ImportDraft {
  const { filePicker, files } = usePlatform();
  const navigation = useNavigation();
  const [{ request, preview, decisions }, setState] = useState<DraftState>({ decisions: {} });
  // Unlike a callback passed to `mutate`, this one also runs while the manager is on another tab.
  const previewMutation = usePreviewMutation((newPreview, readRequest) =>
    setState((state) => (state.request === readRequest ? { ...state, preview: newPreview } : state)),
  );
  const filePath = request?.file.path;

  useEffect(() => {
    if (!filePath) return undefined;
    const unsubscribe = navigation.addListener('removed', () => void files.remove(filePath));
    // `removed` follows this clean-up, which must keep the file because a switch to another tab also runs it.
    return () => queueMicrotask(unsubscribe);
  }, [navigation, files, filePath]);

  function read(newRequest: PreviewRequest): void {
    setState((state) => ({ ...state, request: newRequest }));
    previewMutation.mutate(newRequest);
  }

  function clear(): void {
    if (filePath) void files.remove(filePath);
    previewMutation.reset();
    setState({ decisions: {} });
  }

  async function chooseFile(): Promise<void> {
    const result = await filePicker.pickFile(MIME_TYPES);
    if (result.status === 'failed') showErrorToast("That file can't be opened. Choose another one.");
    if (result.status !== 'picked') return;
    if (result.file.sizeBytes > MAX_IMPORT_FILE_BYTES) {
      showErrorToast(`${result.file.name} is larger than 5 MB. Split it into smaller files.`);
      return files.remove(result.file.path);
    }
    clear();
    const defaults: ImportDefaults = { proofRequired: 'photo' };
    read({ file: result.file, mapping: {}, defaults });
  }

  return {
    request,
    preview,
    rows: reviewRows(preview?.rows ?? [], decisions),
    isReading: previewMutation.isPending,
    error: previewMutation.error,
    hasDecisions: Object.keys(decisions).length > 0,
    chooseFile,
    reread: (changes) => {
      if (request) read({ ...request, ...changes, defaults: { ...request.defaults, ...changes?.defaults } });
    },
    decideRow: (rowNumber, decision) => {
      const newDecisions = { ...decisions, [rowNumber]: decision };
      setState((state) => ({ ...state, decisions: newDecisions }));
      return reviewRows(preview?.rows ?? [], newDecisions);
    },
    clear,
  };
}
