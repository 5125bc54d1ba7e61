import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../format/text';
import { Icon } from '../../ui/icon';
import { useTheme } from '../../ui/theme';
import { lightColors, sizes } from '../../ui/tokens';
import { MapMarker } from '../map-surface/map-surface';
import { STOP_ICONS, STOP_LABELS } from '../trips/trip-labels';
import type { SceneStop } from './map-scene';
import { PIN_SHADOW, PinFrame } from './pin-frame';

export function StopMarker({ stop: { kind, coordinates, label, onDragEnd } }: { stop: SceneStop }): ReactElement {
  const { isDark } = useTheme();
  return (
    <MapMarker
      coordinates={coordinates}
      accessibilityLabel={joinDetails(`${STOP_LABELS[kind]} pin`, label)}
      appearanceKey={[kind, label, isDark].join()}
      zIndex={onDragEnd ? 6 : 1}
      onDragEnd={onDragEnd}
    >
      <PinFrame size={sizes.touchTarget} label={label}>
        <View style={styles.tile}>
          <Icon icon={STOP_ICONS[kind]} size={14} color="white" />
        </View>
      </PinFrame>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 2,
    borderColor: lightColors.white,
    backgroundColor: lightColors.primary,
    boxShadow: PIN_SHADOW,
  },
});
