import type { ImportProgress } from '@fleet/contract/trip-imports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../format/text';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { useImportProgress } from './trip-import-hooks';

const STAGE_LABELS: Record<ImportProgress['stage'], string> = {
  reading: 'Reading rows',
  geocoding: 'Finding addresses',
  saving: 'Saving trips',
};

/** Mount it while a preview or an import is running. It shows `initialLabel` until the server reports a stage. */
export function ImportProgressBar({ initialLabel }: { initialLabel: string }): ReactElement {
  const styles = useStyles();
  const progress = useImportProgress();
  const label = progress ? STAGE_LABELS[progress.stage] : initialLabel;
  const percent = progress ? Math.floor((100 * progress.completedCount) / progress.totalCount) : 0;

  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.progress}>
      <Row isWrapping gap="sm" justify="space-between">
        <Text>{label}…</Text>
        {progress && (
          <Text color="textMuted">
            {formatNumber(progress.completedCount)} of {formatNumber(progress.totalCount)}
          </Text>
        )}
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  progress: { gap: spacing.sm },
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 6, minWidth: 6, borderRadius: radii.full, backgroundColor: colors.info },
}));
