import { Slider } from '@expo/ui/community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../format/use-format';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { FIXED_SHAPE_MAX_FONT_SCALE, sizes, spacing } from '../../ui/tokens';
import type { Replay } from './use-replay';

export function ReplayBar({ replay }: { replay: Replay }): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  return (
    <Card variant="floating" style={styles.bar}>
      <IconButton
        variant="primary"
        icon={replay.isPlaying ? Pause : Play}
        label={replay.isPlaying ? 'Pause replay' : 'Replay trip'}
        onPress={replay.togglePlayback}
      />
      <Text weight="semibold" isTabular maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {formatTime(replay.time)}
      </Text>
      <Slider
        accessibilityLabel="Replay position"
        value={replay.elapsedMs}
        maximumValue={replay.durationMs}
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.track}
        onValueChange={replay.seek}
        style={styles.slider}
      />
      <Button
        variant="secondary"
        size="small"
        label={`${replay.speed}×`}
        accessibilityLabel={`Replay speed: ${replay.speed}×`}
        onPress={replay.changeSpeed}
        style={styles.speed}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  slider: { flex: 1, minWidth: 0, height: sizes.touchTarget },
  speed: { minWidth: 48, paddingHorizontal: spacing.xs },
});
