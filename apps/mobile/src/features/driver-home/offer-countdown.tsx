import { OFFER_TIMEOUT_MS } from '@fleet/domain/trip-state';
import { SECOND_MS } from '@fleet/domain/time';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatCountdown } from '../../format/durations';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { FIXED_SHAPE_MAX_FONT_SCALE } from '../../ui/tokens';

const SIZE = 64;
const STROKE_WIDTH = 5;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2, fill: 'none', strokeWidth: STROKE_WIDTH };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const URGENT_REMAINING_MS = 30 * SECOND_MS;

export function OfferCountdown({ remainingMs }: { remainingMs: number }): ReactElement {
  const { colors } = useTheme();
  const displayedMs = clamp(remainingMs, 0, OFFER_TIMEOUT_MS);
  const tone = displayedMs <= URGENT_REMAINING_MS ? 'danger' : 'info';
  const countdown = formatCountdown(displayedMs);

  return (
    <View accessible role="timer" aria-label={`${countdown} left to accept`} style={styles.timer}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors[`${tone}Tint`]} />
        <Circle
          {...RING}
          stroke={colors[tone]}
          strokeDasharray={[(CIRCUMFERENCE * displayedMs) / OFFER_TIMEOUT_MS, CIRCUMFERENCE]}
        />
      </Svg>
      <Text weight="bold" isTabular maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {countdown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
