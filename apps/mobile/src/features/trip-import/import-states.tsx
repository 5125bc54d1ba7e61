import type { ImportResult } from '@fleet/contract/trip-imports';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { ApiError } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { formatCount } from '../../format/text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState, ErrorState } from '../../ui/empty-state';
import { useScreenGutter } from '../../ui/screen';
import { TableSkeleton } from '../../ui/table-skeleton';
import { spacing } from '../../ui/tokens';
import { ImportProgressBar } from './import-progress';
import type { ImportDraft } from './use-import-draft';

export function PreviewProgress(): ReactElement {
  const gutter = useScreenGutter();
  return (
    <>
      <Card style={{ marginHorizontal: gutter, marginBottom: spacing.md }}>
        <ImportProgressBar initialLabel="Sending the file" />
      </Card>
      <TableSkeleton />
    </>
  );
}

/** An invalid file needs another file. Any other failure can be retried. */
export function PreviewFailure({ draft, error }: { draft: ImportDraft; error: Error }): ReactElement {
  const message = getErrorMessage(error);
  if (!(error instanceof ApiError && error.fields.file)) {
    return <ErrorState title="Couldn't check the file" message={message} onRetry={draft.refreshPreview} />;
  }
  return (
    <EmptyState
      icon={FileX}
      tone="danger"
      title="This file can't be imported"
      message={message}
      action={{ label: 'Choose another file', onPress: () => void draft.chooseFile() }}
    />
  );
}

export function ImportSuccess({ result, onRestart }: { result: ImportResult; onRestart: () => void }): ReactElement {
  const { importedCount, skippedCount } = result;
  const skippedNote = skippedCount > 0 ? ` Skipped ${formatCount(skippedCount, 'row')} imported earlier.` : '';
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={`${formatCount(importedCount, 'trip')} imported`}
      message={`Unassigned trips wait on the Dashboard until you dispatch them.${skippedNote}`}
      action={{
        label: 'Open the Dashboard',
        onPress: () => {
          router.dismissTo('/trips');
          router.navigate('/dashboard');
        },
      }}
    >
      <Button variant="link" label="Import another file" onPress={onRestart} />
    </EmptyState>
  );
}
