import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStyles } from './theme';
import { FIXED_SHAPE_MAX_FONT_SCALE, radii, spacing } from './tokens';
import { Touchable } from './touchable';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 64;
const MAX_BAR_COUNT_WITH_ALL_LABELS = 7;

interface Bar {
  key: string;
  label: string;
  value: number;
  /** The label and the formatted value. */
  accessibilityLabel: string;
}

interface BarChartProps {
  label: string;
  bars: Bar[];
  highlightedKey: string | undefined;
  onBarPress: (key: string) => void;
  height?: number;
  /** Adds a labelled line at the highest value. */
  formatValue?: (value: number) => string;
}

/** Bars from a zero baseline. A long series labels only its first, middle and last bar. */
export function BarChart({
  label,
  bars,
  highlightedKey,
  onBarPress,
  height = 130,
  formatValue,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const values = bars.map((bar) => bar.value);
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(0, ...values);
  const pointsPerUnit = height / (maxValue - minValue || 1);
  const isDense = bars.length > MAX_BAR_COUNT_WITH_ALL_LABELS;
  const middleIndex = Math.floor((bars.length - 1) / 2);
  const labelledBars = bars.filter((_, index) => !isDense || [0, middleIndex, bars.length - 1].includes(index));

  return (
    <View role="group" aria-label={label}>
      {formatValue && (
        <View aria-hidden style={styles.scaleLine}>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
            {formatValue(maxValue)}
          </Text>
        </View>
      )}
      <View style={[styles.bars, { height }, isDense ? styles.denseGap : styles.gap]}>
        {bars.map((bar) => (
          <Touchable
            key={bar.key}
            aria-label={bar.accessibilityLabel}
            onPress={() => onBarPress(bar.key)}
            style={styles.target}
          >
            <View
              style={[
                styles.bar,
                isDense && styles.denseBar,
                bar.key === highlightedKey && styles.highlightedBar,
                bar.value < 0 && (bar.key === highlightedKey ? styles.highlightedNegativeBar : styles.negativeBar),
                {
                  height: Math.max(MIN_BAR_HEIGHT, Math.abs(bar.value) * pointsPerUnit),
                  marginBottom: (Math.min(0, bar.value) - minValue) * pointsPerUnit,
                },
              ]}
            />
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={[styles.labels, styles.gap]}>
        {labelledBars.map((bar) => (
          <Text
            key={bar.key}
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
            style={!isDense && styles.label}
          >
            {bar.label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scaleLine: { paddingBottom: 2, borderBottomWidth: 1, borderBottomColor: colors.border },
  bars: { flexDirection: 'row' },
  gap: { gap: 10 },
  denseGap: { gap: 3 },
  target: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '100%', maxWidth: MAX_BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.chartBar },
  denseBar: { borderRadius: 3 },
  highlightedBar: { backgroundColor: colors.info },
  negativeBar: { backgroundColor: colors.danger, opacity: 0.35 },
  highlightedNegativeBar: { backgroundColor: colors.danger },
  labels: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xs },
  label: { flex: 1 },
}));
