import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { joinDetails } from '../../format/text';
import { getInitials } from '../../ui/avatar';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { DRIVER_STATUS_LABELS, DRIVER_STATUS_TONES } from '../drivers/driver-labels';
import { MapMarker } from '../map-surface/map-surface';
import type { ScenePin } from './map-scene';
import { PIN_COLORS, PIN_SHADOW, PinFrame } from './pin-frame';
import { StopTile } from './stop-tile';

const SIZES = { normal: { frame: 50, disc: 34 }, selected: { frame: 58, disc: 38 } } as const;
/** Has room for a stop's tile on the pin's corner. */
const STOP_FRAME_SIZE = 72;

/** Android redraws a marker's bitmap when its appearance changes, so small turns are ignored. */
const HEADING_STEP_DEGREES = 15;

interface DriverMarkerProps extends Omit<ScenePin, 'id'> {
  isMuted?: boolean;
}

export function DriverMarker({
  name,
  status,
  coordinates,
  heading = null,
  label,
  stopKind,
  isStale = false,
  isSelected = false,
  isMuted = false,
  isAnimated = true,
  onPress,
}: DriverMarkerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { frame, disc } = SIZES[isSelected ? 'selected' : 'normal'];
  const frameSize = { width: frame, height: frame };
  const displayedStatus = isMuted ? 'offline' : status;
  const tone = DRIVER_STATUS_TONES[displayedStatus];
  const rotation =
    heading === null || isStale ? null : Math.round(heading / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES;
  const discColors = isStale
    ? { backgroundColor: colors.surface, borderColor: colors[tone] }
    : { backgroundColor: PIN_COLORS[displayedStatus], borderColor: colors.white };

  return (
    <MapMarker
      coordinates={coordinates}
      accessibilityLabel={joinDetails(name, DRIVER_STATUS_LABELS[status], isStale && 'No recent location')}
      appearanceKey={[name, displayedStatus, rotation, label, stopKind, isStale, isSelected, isDark].join()}
      zIndex={isSelected ? 5 : Number(displayedStatus !== 'offline') + 2}
      isAnimated={isAnimated}
      onPress={onPress}
    >
      <PinFrame size={stopKind ? STOP_FRAME_SIZE : frame} label={label}>
        {isSelected && <View style={[styles.halo, frameSize, { backgroundColor: colors[tone] }]} />}
        {rotation !== null && (
          <View style={[styles.wedge, frameSize, { transform: [{ rotate: `${rotation}deg` }] }]}>
            <Svg width={10} height={7}>
              <Path d="M5 0 10 7H0Z" fill={colors[tone]} />
            </Svg>
          </View>
        )}
        <View style={[styles.disc, discColors, { width: disc, height: disc }]}>
          <Text variant="caption" weight="bold" color={isStale ? tone : 'white'} allowFontScaling={false}>
            {getInitials(name)}
          </Text>
        </View>
        {stopKind && <StopTile kind={stopKind} style={styles.stop} />}
      </PinFrame>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', borderRadius: radii.full, opacity: 0.22 },
  wedge: { position: 'absolute', alignItems: 'center' },
  stop: { position: 'absolute', top: 2, right: 2 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2.5,
    boxShadow: PIN_SHADOW,
  },
});
