import { DISTANCE_UNITS } from '@fleet/domain/distance-format';
import { getDistanceM } from '@fleet/domain/geo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../format/use-format';
import type { MapCamera, MapPadding } from '../../../platform/map';
import { getCoordinatesAtOffset } from '../../../platform/map-projection';
import { useAccount } from '../../../session/session-hooks';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';

const MAX_BAR_WIDTH = 120;

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `limit`. */
function getRoundNumber(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= limit) ?? 1);
}

export function ScaleBar({ camera, padding }: { camera: MapCamera; padding: MapPadding }): ReactElement {
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const unitLengthM = DISTANCE_UNITS[useAccount().organisation.distanceUnit].lengthM;
  const maxDistanceM = getDistanceM(camera.center, getCoordinatesAtOffset(camera, MAX_BAR_WIDTH, 0));
  const distanceM = getRoundNumber(maxDistanceM / unitLengthM) * unitLengthM;

  return (
    <View style={[styles.scale, { right: padding.right + spacing.lg, bottom: padding.bottom + spacing.xs }]}>
      <Text variant="caption" color="textMuted" allowFontScaling={false}>
        {formatDistance(distanceM)}
      </Text>
      <View style={[styles.bar, { width: (MAX_BAR_WIDTH * distanceM) / maxDistanceM }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scale: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textMuted },
}));
