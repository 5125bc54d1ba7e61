import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform, View } from 'react-native';
import { MapMarker } from './map-overlays';
import { toCamera, toRegion } from './map-region';
import { MapView } from './map-view';
import { findStreetMap } from './street-map';

const mockCommands = { animateToRegion: jest.fn(), animateMarkerToCoordinate: jest.fn(), redraw: jest.fn() };
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MockNativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCommands);
    return createElement('NativeView', { accessibilityLabel: 'Map', ...props });
  }
  return { __esModule: true, default: MockNativeView, Marker: MockNativeView };
});

const CAMERA = { center: { lat: -34.9, lng: -56.2 }, zoom: 13 };
const SIZE = { width: 400, height: 800 };
const PADDING = { top: 50, right: 0, bottom: 300, left: 20 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

it.each([
  [false, { ios: true, android: false }],
  [true, { ios: true, android: true }],
])('offers a street map with hasGoogleMapsKey=%s only where it cannot crash', (hasGoogleMapsKey, isExpected) => {
  Constants.expoConfig.extra = { hasGoogleMapsKey };

  expect(findStreetMap() !== undefined).toBe(isExpected[Platform.OS]);
});

it('restores a camera from its padded region', () => {
  expect(toCamera(toRegion(CAMERA, SIZE, PADDING), SIZE, PADDING)).toEqual({
    center: { lat: expect.closeTo(-34.9, 4), lng: expect.closeTo(-56.2, 4) },
    zoom: expect.closeTo(13, 6),
  });
});

describe('MapView', () => {
  async function renderMap() {
    const props = { ref: createRef(), onReady: jest.fn(), onLoadFailure: jest.fn(), onPress: jest.fn() };
    await render(<MapView initialCamera={CAMERA} padding={PADDING} colorScheme="light" {...props} />);
    await fireEvent(screen.root, 'layout', { nativeEvent: { layout: SIZE } });
    return { ...props, map: screen.getByLabelText('Map') };
  }

  it('withholds the padding until the map is ready', async () => {
    const { map } = await renderMap();
    expect(map.props.mapPadding).toBeUndefined();

    await fireEvent(map, 'mapReady');

    expect(map).toHaveProp('mapPadding', PADDING);
  });

  it('moves the camera once the map is ready', async () => {
    const { map, ref, onReady } = await renderMap();
    onReady.mockImplementation(() => ref.current.setCamera(CAMERA, { isAnimated: false }));

    await fireEvent(map, 'mapReady');

    expect(mockCommands.animateToRegion).toHaveBeenCalledWith(toRegion(CAMERA, SIZE, PADDING), 0);
  });

  it("reports a failure when Google's tiles do not load in time", async () => {
    const { onLoadFailure } = await renderMap();

    await act(() => jest.advanceTimersByTime(15_000));

    expect(onLoadFailure).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });

  it('reports no failure after the tiles have loaded', async () => {
    const { map, onLoadFailure } = await renderMap();
    await fireEvent(map, 'mapLoaded');

    await act(() => jest.advanceTimersByTime(15_000));

    expect(onLoadFailure).not.toHaveBeenCalled();
  });

  it("does not report a marker's press as the map's", async () => {
    const { map, onPress } = await renderMap();

    await fireEvent(map, 'press', {
      nativeEvent: { action: 'marker-press', coordinate: { latitude: 1, longitude: 2 } },
    });

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('MapMarker', () => {
  function createMarker({ lat = 1, appearanceKey = 'available' } = {}) {
    return (
      <MapMarker coordinates={{ lat, lng: 2 }} accessibilityLabel="Ana" appearanceKey={appearanceKey} isAnimated>
        <View />
      </MapMarker>
    );
  }

  it('moves to new coordinates in the shortest duration that Apple Maps animates', async () => {
    await render(createMarker());

    await screen.rerender(createMarker({ lat: 3 }));

    expect(mockCommands.animateMarkerToCoordinate.mock.calls).toEqual([[{ latitude: 3, longitude: 2 }, 1000]]);
  });

  it('ends at the latest coordinates after overlapping animations', async () => {
    await render(createMarker());
    await screen.rerender(createMarker({ lat: 3 }));
    await screen.rerender(createMarker({ lat: 4 }));

    await act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByLabelText('Ana')).toHaveProp('coordinate', { latitude: 4, longitude: 2 });
  });

  it("redraws Android's bitmap for a new appearance but not for a move", async () => {
    await render(createMarker());
    mockCommands.redraw.mockClear();

    await screen.rerender(createMarker({ lat: 3 }));
    await screen.rerender(createMarker({ lat: 3, appearanceKey: 'on_trip' }));

    expect(mockCommands.redraw).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });
});
