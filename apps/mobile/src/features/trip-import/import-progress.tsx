import type { ImportProgress } from '@fleet/contract/trip-imports';
import type { ReactElement } from 'react';
import { formatNumber } from '../../format/text';
import { ProgressBar } from '../../ui/progress-bar';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useImportProgress } from './trip-import-hooks';

const STAGE_LABELS: Record<ImportProgress['stage'], string> = {
  reading: 'Reading rows',
  geocoding: 'Finding addresses',
  saving: 'Saving trips',
};

/** Mount it while a preview or an import is running. It shows `initialLabel` until the server reports a stage. */
export function ImportProgressBar({ initialLabel }: { initialLabel: string }): ReactElement {
  const progress = useImportProgress();
  const label = progress ? STAGE_LABELS[progress.stage] : initialLabel;
  const ratio = progress ? progress.completedCount / progress.totalCount : 0;

  return (
    <Column accessible role="progressbar" aria-label={label} aria-valuenow={Math.floor(100 * ratio)} gap="sm">
      <Row isWrapping gap="sm" justify="space-between">
        <Text>{label}…</Text>
        {progress && (
          <Text color="textMuted">
            {formatNumber(progress.completedCount)} of {formatNumber(progress.totalCount)}
          </Text>
        )}
      </Row>
      <ProgressBar ratio={ratio} />
    </Column>
  );
}
