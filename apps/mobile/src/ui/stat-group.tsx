import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from './card';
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

/** Labelled figures side by side. They wrap when the text is large. */
export function StatGroup({ stats, variant = 'muted', style }: StatGroupProps): ReactElement {
  return (
    <Card variant={variant} style={[styles.group, style]}>
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="subheading" color={color} isTabular>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.md,
    paddingVertical: spacing.md,
  },
  stat: { flexGrow: 1, gap: 1 },
});
