import type { DriverStatus } from '@fleet/domain/driver-status';
import type { Coordinates } from '@fleet/domain/geo';
import { countBy, isEqual, sum } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatCount } from '../../format/text';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { DRIVER_STATUS_ORDER, DRIVER_STATUS_TONES } from '../drivers/driver-labels';
import { MapMarker } from '../map-surface/map-surface';
import { PIN_SHADOW, PinFrame } from './pin-frame';

const RING_WIDTH = 4;
const RING_INSET = 2;

interface ClusterMarkerProps {
  coordinates: Coordinates;
  driverIds: string[];
  /** The status of each driver in the cluster. */
  statuses: DriverStatus[];
  onPress: (driverIds: string[]) => void;
}

/** One arc per status, in proportion to its share of the cluster. */
function StatusRing({ size, counts }: { size: number; counts: number[] }): ReactElement {
  const { colors } = useTheme();
  const radius = (size - RING_WIDTH) / 2 - RING_INSET;
  const circumference = 2 * Math.PI * radius;
  const arcLengths = counts.map((count) => (count / sum(counts)) * circumference);

  return (
    <Svg width={size} height={size} style={styles.ring}>
      {DRIVER_STATUS_ORDER.map((status, index) => (
        <Circle
          key={status}
          cx={size / 2}
          cy={size / 2}
          r={radius}
          fill="none"
          stroke={colors[DRIVER_STATUS_TONES[status]]}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[arcLengths[index] ?? 0, circumference]}
          strokeDashoffset={-sum(arcLengths.slice(0, index))}
        />
      ))}
    </Svg>
  );
}

/** Compares props by value, because reclustering creates new arrays for unchanged clusters. */
export const ClusterMarker = memo(function ClusterMarker({
  coordinates,
  driverIds,
  statuses,
  onPress,
}: ClusterMarkerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const countByStatus: Partial<Record<DriverStatus, number>> = countBy(statuses, (status) => status);
  const counts = DRIVER_STATUS_ORDER.map((status) => countByStatus[status] ?? 0);
  const size = 33 + 5 * String(driverIds.length).length;

  return (
    <MapMarker
      coordinates={coordinates}
      accessibilityLabel={`Group of ${formatCount(driverIds.length, 'driver')}`}
      appearanceKey={[...counts, isDark].join()}
      zIndex={4}
      onPress={() => onPress(driverIds)}
    >
      <PinFrame size={size + 8}>
        <View style={[styles.disc, { width: size, height: size, backgroundColor: colors.surface }]}>
          <StatusRing size={size} counts={counts} />
          <Text variant="secondary" weight="bold" allowFontScaling={false}>
            {driverIds.length}
          </Text>
        </View>
      </PinFrame>
    </MapMarker>
  );
}, isEqual);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full, boxShadow: PIN_SHADOW },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
