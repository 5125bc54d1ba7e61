import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from './card';
import { useFontScale } from './font-scale';
import { Text } from './text';
import { spacing, type ColorName } from './tokens';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

interface StatGroupProps {
  stats: Stat[];
  variant?: 'muted' | 'floating' | 'outlined';
  style?: StyleProp<ViewStyle>;
}

/** Labelled figures side by side. They wrap in pairs when the line is too narrow. */
export function StatGroup({ stats, variant = 'muted', style }: StatGroupProps): ReactElement {
  const lineStyle = [styles.line, { columnGap: spacing.md * useFontScale() }];
  const statsPerGroup = stats.length % 2 === 0 ? 2 : 1;
  return (
    <Card variant={variant} style={[lineStyle, styles.card, style]}>
      {chunk(stats, statsPerGroup).map((group, groupIndex) => (
        <View key={groupIndex} style={[lineStyle, styles.group]}>
          {group.map((stat) => (
            <StatFigure key={stat.label} {...stat} />
          ))}
        </View>
      ))}
    </Card>
  );
}

function StatFigure({ label, value, color }: Stat): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="subheading" color={color} isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  card: { paddingVertical: spacing.md },
  group: { flexGrow: 1, maxWidth: '100%' },
  figure: { flexGrow: 1, gap: 1 },
});
