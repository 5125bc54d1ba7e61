import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createRef } from 'react';
import { View } from 'react-native';
import { renderScreen } from '../../../testing/render-screen';
import { MapMarker, MapSurface, type MapSurfaceHandle } from './map-surface';

const PICKUP = { lat: -34.9057, lng: -56.18617 };
const DROPOFF = { lat: -34.88568, lng: -56.10199 };

async function renderMap(props = {}, options = {}) {
  const ref = createRef<MapSurfaceHandle>();
  const onViewportChange = jest.fn();
  const onMarkerPress = jest.fn();
  const { platform } = await renderScreen(
    <MapSurface ref={ref} initialCamera={{ center: PICKUP, zoom: 13 }} onViewportChange={onViewportChange} {...props}>
      <MapMarker coordinates={PICKUP} accessibilityLabel="Ana" appearanceKey="available" onPress={onMarkerPress}>
        <View />
      </MapMarker>
    </MapSurface>,
    options,
  );
  return { platform, ref, map: ref.current, onMarkerPress, getViewport: () => onViewportChange.mock.lastCall[0] };
}

function resizeMap(width: number, height: number) {
  return fireEvent(screen.getByLabelText('Street map').parent, 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

describe('camera', () => {
  it('reports the viewport once the map is ready', async () => {
    const { getViewport } = await renderMap();

    expect(getViewport()).toMatchObject({ center: PICKUP, zoom: 13 });
  });

  it('stays in place when there is nothing to fit', async () => {
    const { map, getViewport } = await renderMap();

    await act(() => map.fitCoordinates([]));

    expect(getViewport().center).toEqual(PICKUP);
  });

  it('keeps fitted coordinates in view when the map narrows', async () => {
    const { map, getViewport } = await renderMap();
    await act(() => map.fitCoordinates([PICKUP, DROPOFF]));

    await resizeMap(300, 800);

    expect(getViewport().bounds.west).toBeLessThan(PICKUP.lng);
    expect(getViewport().bounds.east).toBeGreaterThan(DROPOFF.lng);
  });

  it('clears the bottom area by panning down by the overlap', async () => {
    const { ref } = await renderMap();

    await act(() => ref.current.panDown(ref.current.getBottomOverlap(PICKUP, 600)));

    expect(ref.current.getBottomOverlap(PICKUP, 600)).toBeCloseTo(0);
  });

  it('does not fit again after a gesture', async () => {
    const { map, getViewport } = await renderMap();
    await act(() => map.fitCoordinates([PICKUP, DROPOFF]));
    await fireEvent(screen.getByLabelText('Street map'), 'gestureStart');
    const { zoom } = getViewport();

    await resizeMap(300, 800);

    expect(getViewport().zoom).toBe(zoom);
  });
});

describe('grid', () => {
  it('replaces a street map that the build lacks', async () => {
    await renderMap({}, { platform: { streetMap: undefined } });

    expect(screen.getByRole('img', { name: 'Grid map' })).toBeOnTheScreen();
  });

  it('replaces a street map that fails to load', async () => {
    await renderMap();

    await fireEvent(screen.getByLabelText('Street map'), 'loadFailure');

    expect(screen.getByRole('img', { name: 'Grid map' })).toBeOnTheScreen();
  });

  it('is replaced by the street map when the network returns', async () => {
    const { platform } = await renderMap({}, { device: { isOnline: false } });
    await fireEvent(screen.getByLabelText('Street map'), 'loadFailure');

    await act(() => platform.setOnline(true));

    expect(screen.getByLabelText('Street map')).toBeOnTheScreen();
  });

  it('is replaced by a street map that timed out behind another screen', async () => {
    await renderMap();
    const streetMap = screen.getByLabelText('Street map');
    await act(() => router.push('/elsewhere'));
    await fireEvent(streetMap, 'loadFailure');

    await act(() => router.back());

    expect(screen.getByLabelText('Street map')).toBeOnTheScreen();
  });

  it('has pins that can be pressed', async () => {
    const { onMarkerPress } = await renderMap({ layer: 'grid' });

    await userEvent.press(screen.getByRole('button', { name: 'Ana' }));

    expect(onMarkerPress).toHaveBeenCalled();
  });

  it.each([
    ['km', '500 m'],
    ['mi', '0.5 mi'],
  ])('has a scale bar with a round length in %s', async (distanceUnit, expectedLabel) => {
    await renderMap({ layer: 'grid' }, { organisation: { distanceUnit } });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});
