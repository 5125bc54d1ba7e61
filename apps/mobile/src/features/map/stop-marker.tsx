import type { ReactElement } from 'react';
import { joinDetails } from '../../format/text';
import { useTheme } from '../../ui/theme';
import { sizes } from '../../ui/tokens';
import { MapMarker } from '../map-surface/map-surface';
import { STOP_LABELS } from '../trips/trip-labels';
import type { SceneStop } from './map-scene';
import { PinFrame } from './pin-frame';
import { StopTile } from './stop-tile';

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
        <StopTile kind={kind} />
      </PinFrame>
    </MapMarker>
  );
}
