import type { TripDetail } from '@fleet/contract/trips';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../format/use-format';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles, useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { listTimelineEntries } from './timeline-entries';

export function TripTimeline({ trip }: { trip: TripDetail }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const entries = listTimelineEntries(trip, useFormat());

  return (
    <View role="list" aria-label="Timeline">
      {entries.map(({ id, title, detail, time, color }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={id} accessible role="listitem" gap="md" align="stretch">
            <Column align="center">
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column flex={1} style={!isLast && styles.spaced}>
              <Row gap="md" justify="space-between">
                <Text weight="semibold" style={styles.title}>
                  {title}
                </Text>
                <Text variant="secondary" color="textMuted" isTabular>
                  {time}
                </Text>
              </Row>
              {detail !== '' && (
                <Text variant="secondary" color="textMuted">
                  {detail}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: { width: 10, height: 10, marginVertical: 5, borderRadius: radii.full },
  connector: { flex: 1, width: 2, borderRadius: radii.full, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.sm },
  title: { flexShrink: 1 },
}));
