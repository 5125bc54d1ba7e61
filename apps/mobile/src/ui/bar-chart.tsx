import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { listAxisTicks } from './axis-ticks';
import { Column, Row } from './stack';
import { Text } from './text';
import { createStyles } from './theme';
import { FIXED_SHAPE_MAX_FONT_SCALE, radii, spacing, typography } from './tokens';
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
  /** Adds a value axis with grid lines. */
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
  const ticks = formatValue ? listAxisTicks(values) : [];
  const minValue = Math.min(0, ...values, ...ticks);
  const maxValue = Math.max(0, ...values, ...ticks);
  const pointsPerUnit = height / (maxValue - minValue || 1);
  const isDense = bars.length > MAX_BAR_COUNT_WITH_ALL_LABELS;
  const middleIndex = Math.floor((bars.length - 1) / 2);
  const labelledBars = bars.filter((_, index) => !isDense || [0, middleIndex, bars.length - 1].includes(index));

  return (
    <Row role="group" aria-label={label} gap="sm" align="flex-start">
      {formatValue && (
        <View aria-hidden style={[styles.valueAxis, { height: height + typography.caption.lineHeight }]}>
          {ticks.map((tick) => (
            <AxisLabel key={tick} text={formatValue(tick)} />
          ))}
        </View>
      )}
      <Column flex={1}>
        <View style={[styles.bars, { height }]}>
          <View style={styles.grid}>
            {ticks.map((tick) => (
              <View key={tick} style={styles.gridLine} />
            ))}
          </View>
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
        <View aria-hidden style={styles.labels}>
          {labelledBars.map((bar) => (
            <AxisLabel key={bar.key} text={bar.label} style={!isDense && styles.label} />
          ))}
        </View>
      </Column>
    </Row>
  );
}

function AxisLabel({ text, style }: { text: string; style?: StyleProp<TextStyle> }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      style={style}
    >
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  valueAxis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    // Centres each label on its grid line.
    marginTop: -typography.caption.lineHeight / 2,
  },
  grid: { ...StyleSheet.absoluteFill, flexDirection: 'column-reverse', justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.track },
  bars: { flexDirection: 'row' },
  target: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '80%', maxWidth: MAX_BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.chartBar },
  denseBar: { width: '72%', borderRadius: 3 },
  highlightedBar: { backgroundColor: colors.info },
  negativeBar: { backgroundColor: colors.danger, opacity: 0.35 },
  highlightedNegativeBar: { backgroundColor: colors.danger },
  labels: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xs },
  label: { flex: 1 },
}));
