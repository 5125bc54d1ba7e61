import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../../format/durations';
import { useFormat } from '../../format/use-format';
import { useIsTextLarge } from '../../ui/font-scale';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function TravelEstimate({ etaMinutes, distanceKm }: { etaMinutes: number; distanceKm: number }): ReactElement {
  const { formatDistance } = useFormat();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={isTextLarge ? styles.line : styles.column}>
      <Text weight="semibold" isTabular>
        {formatMinutes(etaMinutes)}
      </Text>
      <Text variant="secondary" color="textMuted" isTabular>
        {formatDistance(distanceKm * 1000)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  line: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
});
