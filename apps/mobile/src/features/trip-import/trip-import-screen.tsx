import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { formatCount, joinDetails, shortenText } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button, IconButton } from '../../ui/button';
import { confirmDiscard, requestConfirmation } from '../../ui/confirm';
import { DetailLayout } from '../../ui/detail-layout';
import { useDiscardGuard } from '../../ui/discard-guard';
import { useLayoutSize } from '../../ui/layout-size';
import { ScreenHeader } from '../../ui/screen';
import { FilePrompt } from './file-prompt';
import { ImportPanel, type PanelSelection } from './import-panel';
import { ImportReview } from './import-review';
import { ImportSuccess } from './import-success';
import { PreviewFailure, PreviewProgress } from './preview-states';
import { listProblemRows, listReadyTrips } from './reviewed-rows';
import { useImportMutation } from './trip-import-hooks';
import { useImportDraft, type ImportDraft } from './use-import-draft';

const MAX_FILE_NAME_LENGTH = 24;

function describeFile({ request, preview }: ImportDraft): string {
  return joinDetails(
    request && shortenText(request.file.name, MAX_FILE_NAME_LENGTH),
    preview && formatCount(preview.rows.length, 'row'),
  );
}

function confirmOmission(problemCount: number): Promise<boolean> {
  return requestConfirmation({
    title: `Leave out ${formatCount(problemCount, 'row')}?`,
    message: 'Rows that still need a fix are not imported. Choose the same file later to add only those.',
    confirmLabel: 'Import the rest',
    cancelLabel: 'Keep fixing',
  });
}

export function TripImportScreen(): ReactElement {
  const isOnline = useIsOnline();
  const HeaderButton = useLayoutSize() === 'compact' ? IconButton : Button;
  const draft = useImportDraft();
  const importMutation = useImportMutation(draft.clear);
  const [selection, setSelection] = useState<PanelSelection>();
  const [isPanelDirty, setIsPanelDirty] = useState(false);
  const hasUnsavedWork = draft.hasDecisions || isPanelDirty;
  useDiscardGuard(hasUnsavedWork);

  function showPanel(nextSelection?: PanelSelection): void {
    setIsPanelDirty(false);
    setSelection(nextSelection);
  }

  async function requestPanel(nextSelection?: PanelSelection): Promise<void> {
    if (nextSelection !== selection && (!isPanelDirty || (await confirmDiscard()))) showPanel(nextSelection);
  }

  async function changeFile(): Promise<void> {
    if (hasUnsavedWork && !(await confirmDiscard())) return;
    showPanel();
    await draft.chooseFile();
  }

  async function importReadyRows(): Promise<void> {
    if (isPanelDirty && !(await confirmDiscard())) return;
    const problemCount = listProblemRows(draft.rows).length;
    if (problemCount > 0 && !(await confirmOmission(problemCount))) return;
    showPanel();
    importMutation.mutate({ trips: listReadyTrips(draft.rows), mapping: draft.request?.mapping });
  }

  function renderContent(): ReactElement {
    if (importMutation.isSuccess) {
      const { data, variables, reset } = importMutation;
      return <ImportSuccess result={data} sentTrips={variables.trips} onRestart={reset} />;
    }
    if (!draft.request) return <FilePrompt onChooseFile={() => void draft.chooseFile()} />;
    if (!draft.preview) {
      return draft.error ? <PreviewFailure draft={draft} error={draft.error} /> : <PreviewProgress />;
    }
    return (
      <ImportReview
        draft={draft}
        preview={draft.preview}
        selection={selection}
        isImporting={importMutation.isPending}
        onSelect={(nextSelection) => void requestPanel(nextSelection)}
        onImport={() => void importReadyRows()}
      />
    );
  }

  return (
    <DetailLayout
      onCloseDetail={() => void requestPanel()}
      detail={
        selection !== undefined && (
          <ImportPanel
            draft={draft}
            selection={selection}
            onFinish={showPanel}
            onClose={() => void requestPanel()}
            onDirtyChange={setIsPanelDirty}
          />
        )
      }
    >
      <ScreenHeader
        title="Import trips"
        subtitle={describeFile(draft)}
        onBack={() => router.dismissTo('/trips')}
        actions={
          draft.preview && (
            <HeaderButton
              variant="outline"
              icon={FolderOpen}
              label="Change file"
              isDisabled={!isOnline || importMutation.isPending}
              onPress={() => void changeFile()}
            />
          )
        }
      />
      {renderContent()}
    </DetailLayout>
  );
}
