import { fireEvent, screen } from '@testing-library/react-native';
import { buildDriver, buildPosition } from '../../../testing/driver-factories';
import { fakeStreetMap } from '../../../testing/fake-components';
import { createErrorResponse, createPage } from '../../../testing/fake-api';
import { advanceTime, receiveMessage, renderDashboard } from '../../../testing/render-dashboard';
import type { MapCamera, MapMarkerProps, MapProvider, MapViewProps } from '../../platform/map';
import { RECLUSTER_INTERVAL_MS } from './driver-layers';

const MARKER_LABEL_PATTERN = /^(Driver \d+ ·|Group of)/;

/** Spreads the drivers over a square of about 11 km. */
function buildFleet(driverCount: number) {
  const columnCount = Math.ceil(Math.sqrt(driverCount));
  return Array.from({ length: driverCount }, (_, index) =>
    buildDriver({
      id: `driver-${index}`,
      name: `Driver ${index}`,
      lat: -34.9 + (0.1 * Math.floor(index / columnCount)) / columnCount,
      lng: -56.2 + (0.1 * (index % columnCount)) / columnCount,
    }),
  );
}

function createRecordingMap() {
  const renderedLabels: string[] = [];
  const cameras: MapCamera[] = [];
  const streetMap: MapProvider = {
    ...fakeStreetMap,
    View: (props: MapViewProps) => (
      <fakeStreetMap.View
        {...props}
        onCameraChange={(camera) => {
          cameras.push(camera);
          props.onCameraChange(camera);
        }}
      />
    ),
    Marker: (props: MapMarkerProps) => {
      renderedLabels.push(props.accessibilityLabel);
      return <fakeStreetMap.Marker {...props} />;
    },
  };
  return { streetMap, renderedLabels, cameras };
}

it.each([11, 12.5, 13.5, 15])('mounts at most 300 markers for 2,000 drivers at zoom %d', async (zoom) => {
  await renderDashboard({ drivers: buildFleet(2000) });
  await screen.findAllByLabelText(MARKER_LABEL_PATTERN);

  await fireEvent(screen.getByLabelText('Street map'), 'cameraChange', { center: { lat: -34.85, lng: -56.15 }, zoom });

  expect(screen.getAllByLabelText(MARKER_LABEL_PATTERN).length).toBeLessThanOrEqual(300);
});

it('renders only the marker of the driver who moved', async () => {
  const { streetMap, renderedLabels } = createRecordingMap();
  const drivers = [...buildFleet(2000), buildDriver({ id: 'moving', name: 'Moving driver', lat: -34.85, lng: -56.05 })];
  const { device } = await renderDashboard({ drivers }, { platform: { streetMap } });
  await screen.findByLabelText('Moving driver · Available');
  await advanceTime(RECLUSTER_INTERVAL_MS);
  renderedLabels.length = 0;

  const position = buildPosition({ driverId: 'moving', lat: -34.851, lng: -56.05 });
  await receiveMessage(device, { type: 'positions', positions: [position] });
  await advanceTime(3 * RECLUSTER_INTERVAL_MS);

  expect(renderedLabels).toEqual(['Moving driver · Available']);
});

it('does not move the camera after a pan, when another driver starts a shift', async () => {
  const { streetMap, cameras } = createRecordingMap();
  const records = { drivers: [buildDriver()] };
  const { device } = await renderDashboard(records, { platform: { streetMap } });
  await screen.findByLabelText('Camila Rossi · Available');
  await fireEvent(screen.getByLabelText('Street map'), 'gestureStart');
  cameras.length = 0;

  records.drivers.push(buildDriver({ id: 'second', lat: -34.8 }));
  await receiveMessage(device, { type: 'changed', resource: 'driver', ids: ['second'] });
  await advanceTime(RECLUSTER_INTERVAL_MS);

  expect(screen.getByRole('checkbox', { name: '2 Available' })).toBeOnTheScreen();
  expect(cameras).toEqual([]);
});

it('keeps the map blank while neither the drivers nor the city have loaded', async () => {
  await renderDashboard({}, { api: { 'GET /drivers': createErrorResponse(503, 'service_unavailable') } });

  await advanceTime(5000);

  expect(screen.getByText("Couldn't load the drivers")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Fit map' })).not.toBeOnTheScreen();
});

it('frames the fleet when a link opens a trip that does not exist', async () => {
  const { streetMap, cameras } = createRecordingMap();
  const api = { 'GET /trips/{id}': createErrorResponse(404, 'not_found') };

  await renderDashboard(
    { drivers: [buildDriver({ lat: -31.4, lng: -57.9 })] },
    { url: '/dashboard/trips/deleted', platform: { streetMap }, api },
  );

  await screen.findByRole('button', { name: 'Fit map' });
  expect(cameras.at(-1)?.center.lat).toBeCloseTo(-31.4, 1);
});

it('shows the map of an organisation that has no drivers', async () => {
  await renderDashboard({});

  expect(await screen.findByRole('button', { name: 'Fit map' })).toBeOnTheScreen();
});

it("moves the camera from the organisation's city to the first driver's position", async () => {
  const { streetMap, cameras } = createRecordingMap();
  const drivers = [buildDriver({ lat: null, lng: null, fixAt: null })];
  const api = { 'GET /geocode': createPage([{ label: 'Montevideo', lat: -34.9, lng: -56.19, precision: 'locality' }]) };
  const { device } = await renderDashboard({ drivers }, { platform: { streetMap }, api });
  await advanceTime(RECLUSTER_INTERVAL_MS);

  await receiveMessage(device, { type: 'positions', positions: [buildPosition({ lat: -31.4, lng: -57.9 })] });

  expect(cameras.at(-1)?.center.lat).toBeCloseTo(-31.4, 1);
});
