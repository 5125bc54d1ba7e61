import { MAX_IMPORT_FILE_BYTES, type ImportPreview } from '@fleet/contract/trip-imports';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/platform-context';
import { showErrorToast } from '../../ui/toast';
import { MAX_FILE_SIZE_LABEL } from './import-labels';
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

export type PreviewChanges = Partial<Omit<PreviewRequest, 'file'>>;

/** A chosen file, the server's preview of it, and the manager's corrections. */
export interface ImportDraft {
  request: PreviewRequest | undefined;
  /** The last successful preview. It is kept while the next one is pending. */
  preview: ImportPreview | undefined;
  rows: ReviewedRow[];
  isPreviewPending: boolean;
  error: Error | null;
  hasDecisions: boolean;
  chooseFile: () => Promise<void>;
  /** Requests a new preview. `defaults` are merged into the current ones. */
  refreshPreview: (changes?: PreviewChanges) => void;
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
  const previewMutation = usePreviewMutation((newPreview, sentRequest) =>
    setState((state) => (state.request === sentRequest ? { ...state, preview: newPreview } : state)),
  );
  const filePath = request?.file.path;

  useEffect(() => {
    if (!filePath) return undefined;
    const unsubscribe = navigation.addListener('removed', () => void files.remove(filePath));
    // `removed` follows this clean-up, which must keep the file because a switch to another tab also runs it.
    return () => queueMicrotask(unsubscribe);
  }, [navigation, files, filePath]);

  function requestPreview(newRequest: PreviewRequest): void {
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
      showErrorToast(`${result.file.name} is larger than ${MAX_FILE_SIZE_LABEL}. Split it into smaller files.`);
      return files.remove(result.file.path);
    }
    clear();
    requestPreview({ file: result.file, mapping: {}, defaults: { proofRequired: 'photo' } });
  }

  return {
    request,
    preview,
    rows: reviewRows(preview?.rows ?? [], decisions),
    isPreviewPending: previewMutation.isPending,
    error: previewMutation.error,
    hasDecisions: Object.keys(decisions).length > 0,
    chooseFile,
    refreshPreview: (changes) => {
      if (request) requestPreview({ ...request, ...changes, defaults: { ...request.defaults, ...changes?.defaults } });
    },
    decideRow: (rowNumber, decision) => {
      const newDecisions = { ...decisions, [rowNumber]: decision };
      setState((state) => ({ ...state, decisions: newDecisions }));
      return reviewRows(preview?.rows ?? [], newDecisions);
    },
    clear,
  };
}
