import type { ReactElement } from 'react';
import { ApiError } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { Card } from '../../ui/card';
import { ErrorState } from '../../ui/empty-state';
import { useScreenGutter } from '../../ui/screen';
import { spacing } from '../../ui/tokens';
import { FilePrompt } from './file-prompt';
import { ImportProgressBar } from './import-progress';
import { ImportTableSkeleton } from './import-table';
import type { ImportDraft } from './use-import-draft';

export function PreviewProgress(): ReactElement {
  const gutter = useScreenGutter();
  return (
    <>
      <Card style={{ marginHorizontal: gutter, marginBottom: spacing.md }}>
        <ImportProgressBar initialLabel="Sending the file" />
      </Card>
      <ImportTableSkeleton />
    </>
  );
}

/** An invalid file needs another file. Any other failure can be retried. */
export function PreviewFailure({ draft, error }: { draft: ImportDraft; error: Error }): ReactElement {
  const message = getErrorMessage(error);
  if (!(error instanceof ApiError && error.fields.file)) {
    return <ErrorState title="Couldn't check the file" message={message} onRetry={draft.refreshPreview} />;
  }
  return <FilePrompt rejectionMessage={message} onChooseFile={() => void draft.chooseFile()} />;
}
