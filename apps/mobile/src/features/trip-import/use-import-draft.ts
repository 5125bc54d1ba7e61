import type { ImportPreview } from '@fleet/contract/trip-imports';
import { useState } from 'react';
import { usePlatform } from '../../platform/platform-context';
import { pickImportFile } from './pick-import-file';
import { reviewRows, type ReviewedRow, type RowDecision, type RowDecisions } from './reviewed-rows';
import { usePreviewMutation, type PreviewRequest } from './trip-import-hooks';
import { useOnScreenRemoved } from './use-on-screen-removed';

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
  const platform = usePlatform();
  const [{ request, preview, decisions }, setState] = useState<DraftState>({ decisions: {} });
  // Unlike a callback passed to `mutate`, this one also runs while the manager is on another tab.
  const previewMutation = usePreviewMutation((newPreview, sentRequest) =>
    setState((state) => (state.request === sentRequest ? { ...state, preview: newPreview } : state)),
  );

  function removeFile(): void {
    if (request) void platform.files.remove(request.file.path);
  }

  useOnScreenRemoved(removeFile);

  function requestPreview(newRequest: PreviewRequest): void {
    setState((state) => ({ ...state, request: newRequest }));
    previewMutation.mutate(newRequest);
  }

  function clear(): void {
    removeFile();
    previewMutation.reset();
    setState({ decisions: {} });
  }

  async function chooseFile(): Promise<void> {
    const file = await pickImportFile(platform);
    if (!file) return;
    clear();
    requestPreview({ file, mapping: {}, defaults: { proofRequired: 'photo' } });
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
