import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from './card';
import { useFontScale, useIsTextLarge } from './font-scale';
import { Text } from './text';
import { spacing, type ColorName } from './tokens';

/** At the default text size. At 200% it leaves half of a phone's card to the second column. */
const FIRST_COLUMN_WIDTH = 74;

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
  const fontScale = useFontScale();
  const isPaired = stats.length % 2 === 0;
  const lineStyle = [styles.line, { columnGap: spacing.md * fontScale }];
  // Large text puts each pair on its own line, so their first figures need the same width to form columns.
  const firstFigureStyle = useIsTextLarge() && isPaired && { flexGrow: 0, minWidth: FIRST_COLUMN_WIDTH * fontScale };
  return (
    <Card variant={variant} style={[lineStyle, styles.card, style]}>
      {chunk(stats, isPaired ? 2 : 1).map((group, groupIndex) => (
        <View key={groupIndex} style={[lineStyle, styles.group]}>
          {group.map((stat, index) => (
            <StatFigure key={stat.label} {...stat} style={index === 0 && firstFigureStyle} />
          ))}
        </View>
      ))}
    </Card>
  );
}

function StatFigure({ label, value, color, style }: Stat & { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={[styles.figure, style]}>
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
