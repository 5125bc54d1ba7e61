import type { MapMarkerProps } from '@fleet/mobile/platform/map';
import { Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useMap } from './map-context';

export function MapMarker(props: MapMarkerProps): ReactElement {
  const { coordinates, accessibilityLabel, zIndex = 0, isAnimated = false, onPress, onDragEnd, children } = props;
  const map = useMap();
  const [marker] = useState(() =>
    new Marker({ element: document.createElement('div'), subpixelPositioning: true }).setLngLat(coordinates),
  );
  const isDraggable = onDragEnd !== undefined;

  const handleClick = useEffectEvent((event: MouseEvent) => {
    event.stopPropagation();
    onPress?.();
  });
  const handleDragEnd = useEffectEvent(() => {
    const { lat, lng } = marker.getLngLat();
    onDragEnd?.({ lat, lng });
  });

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    const abortController = new AbortController();
    marker.getElement().addEventListener('click', (event) => handleClick(event), { signal: abortController.signal });
    const subscription = marker.on('dragend', () => handleDragEnd());
    return () => {
      abortController.abort();
      subscription.unsubscribe();
    };
  }, [marker]);

  useEffect(() => {
    marker.setLngLat([coordinates.lng, coordinates.lat]);
  }, [marker, coordinates.lat, coordinates.lng]);

  useEffect(() => {
    const element = marker.getElement();
    element.style.setProperty('z-index', String(zIndex));
    element.classList.toggle('is-animated', isAnimated);
    marker.setDraggable(isDraggable);
  }, [marker, zIndex, isAnimated, isDraggable]);

  return createPortal(
    <>
      <div aria-hidden>{children}</div>
      {onPress ? (
        <button className="marker-target" aria-label={accessibilityLabel} />
      ) : (
        <div className="marker-target" role="img" aria-label={accessibilityLabel} />
      )}
    </>,
    marker.getElement(),
  );
}
