import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapViewProps } from '@fleet/mobile/platform/map';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import type { MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { applyColorScheme, createBasemapStyle, hasBasemapData } from './basemap-style';
import { MapContext } from './map-context';

const CAMERA_ANIMATION_MS = 400;

setWorkerUrl('/generated/maplibre-gl-worker.mjs');

export function MapView({ ref, padding, colorScheme, children, ...props }: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const [hasData, setHasData] = useState(hasBasemapData(props.initialCamera));

  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        style: createBasemapStyle(colorScheme),
        center: props.initialCamera.center,
        zoom: props.initialCamera.zoom,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        fadeDuration: 0,
        validateStyle: false,
      }),
  );
  const handleReady = useEffectEvent(() => props.onReady());
  const handleGestureStart = useEffectEvent(() => props.onGestureStart());
  const handleClick = useEffectEvent(({ lngLat }: MapMouseEvent) =>
    props.onPress({ lat: lngLat.lat, lng: lngLat.lng }),
  );
  const handleMoveEnd = useEffectEvent((movedMap: MapLibreMap) => {
    const { lat, lng } = movedMap.getCenter();
    const camera = { center: { lat, lng }, zoom: movedMap.getZoom() };
    setHasData(hasBasemapData(camera));
    props.onCameraChange(camera);
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const newMap = createMap(container);
    newMap.touchZoomRotate.disableRotation();
    newMap.on('style.load', () => setMap(newMap));
    newMap.on('click', (event) => handleClick(event));
    newMap.on('movestart', (event) => {
      container.classList.add('is-moving');
      container.dataset.mapBusy = 'true';
      if (event.originalEvent) handleGestureStart();
    });
    newMap.on('dataloading', () => (container.dataset.mapBusy = 'true'));
    newMap.on('moveend', () => handleMoveEnd(newMap));
    newMap.on('idle', () => {
      container.classList.remove('is-moving');
      container.dataset.mapBusy = 'false';
    });
    return () => newMap.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    setCamera(camera, { isAnimated }) {
      map?.easeTo({ ...camera, duration: isAnimated ? CAMERA_ANIMATION_MS : 0 });
    },
  }));

  useEffect(() => {
    if (map) handleReady();
  }, [map]);

  useEffect(() => {
    if (map) applyColorScheme(map, colorScheme);
  }, [map, colorScheme]);

  return (
    <>
      <div ref={containerRef} data-map-busy="true" style={{ position: 'absolute', inset: 0, isolation: 'isolate' }} />
      <span className="map-attribution" style={{ right: 0, bottom: padding.bottom }}>
        {hasData ? '© OpenStreetMap contributors' : 'The preview has streets for Montevideo only'}
      </span>
      {map && <MapContext value={map}>{children}</MapContext>}
    </>
  );
}
