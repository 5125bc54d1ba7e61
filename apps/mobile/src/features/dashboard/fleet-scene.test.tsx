import { screen, userEvent } from '@testing-library/react-native';
import { buildDriver, buildPosition, TEST_DRIVER_ID } from '../../../testing/driver-factories';
import { advanceTime, receiveMessage, renderDashboard } from '../../../testing/render-dashboard';
import { buildTrip } from '../../../testing/trip-factories';
import { pressButton } from '../../../testing/user-actions';

const CAMILA = buildDriver();
const LUCIA = buildDriver({
  id: 'lucia',
  name: 'Lucía Ferreira',
  status: 'on_trip',
  vehiclePlate: 'SBT 4821',
  lat: -34.88,
});

it("opens a card with the driver's vehicle, trip and the age of the last fix", async () => {
  const trip = buildTrip({ state: 'picked_up', driverId: LUCIA.id, driverName: LUCIA.name });
  await renderDashboard({ drivers: [LUCIA], trips: [trip] });

  await pressButton('Lucía Ferreira · On trip');

  expect(screen.getByText('Fiat Fiorino · SBT 4821')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last seen: 3 s ago')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open trip T-000415' })).toBeOnTheScreen();
});

it('updates the open card from a live position', async () => {
  const { device } = await renderDashboard({ drivers: [CAMILA] });
  await pressButton('Camila Rossi · Available');

  await receiveMessage(device, { type: 'positions', positions: [buildPosition({ speedKmh: 52 })] });

  expect(screen.getByLabelText('Speed: 52 km/h')).toBeOnTheScreen();
});

it('calls the driver from the card', async () => {
  const { device } = await renderDashboard({ drivers: [CAMILA] });
  await pressButton('Camila Rossi · Available');

  await pressButton('Call Camila Rossi');

  expect(device.openedUrls).toEqual(['tel:+59899123456']);
});

it('clears an issue from the card', async () => {
  const drivers = [buildDriver({ status: 'issue', issueReason: 'Flat tyre' })];
  await renderDashboard({ drivers }, { api: { 'DELETE /drivers/{id}/issue': CAMILA } });
  await pressButton('Camila Rossi · Issue');

  await pressButton('Clear issue');

  expect(await screen.findByLabelText('Camila Rossi · Available')).toBeOnTheScreen();
});

it('marks the pin as stale after 5 minutes without a fix', async () => {
  await renderDashboard({ drivers: [buildDriver({ fixAt: '2027-01-11T12:55:10Z' })] });
  await screen.findByLabelText('Camila Rossi · Available');

  await advanceTime(15_000);

  expect(screen.getByLabelText('Camila Rossi · Available · No recent location')).toBeOnTheScreen();
});

it("adds a pin with a driver's first position", async () => {
  const { device } = await renderDashboard({ drivers: [buildDriver({ lat: null, lng: null, fixAt: null })] });
  await screen.findByRole('checkbox', { name: '1 Available' });

  await receiveMessage(device, { type: 'positions', positions: [buildPosition({ driverId: TEST_DRIVER_ID })] });

  expect(await screen.findByLabelText('Camila Rossi · Available')).toBeOnTheScreen();
});

it('shows only the drivers with the chosen status', async () => {
  await renderDashboard({ drivers: [CAMILA, LUCIA] });

  await userEvent.press(await screen.findByRole('checkbox', { name: '1 On trip' }));

  expect(screen.getByLabelText('Lucía Ferreira · On trip')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Camila Rossi · Available')).not.toBeOnTheScreen();
});

it('finds a driver by a name typed without its accent', async () => {
  await renderDashboard({ drivers: [CAMILA, LUCIA] });
  await pressButton('Search');

  await userEvent.type(screen.getByRole('searchbox'), 'lucia');
  await pressButton(/Lucía Ferreira.*SBT 4821/);

  expect(screen.getByRole('button', { name: 'Call Lucía Ferreira' })).toBeOnTheScreen();
});

it('lists the drivers of a cluster that is parked at one spot', async () => {
  await renderDashboard({ drivers: [CAMILA, { ...LUCIA, lat: CAMILA.lat }] });

  await pressButton('Group of 2 drivers');

  expect(screen.getByRole('heading', { name: '2 drivers here' })).toBeOnTheScreen();
});

it('invites the first driver from the map', async () => {
  await renderDashboard({ trips: [buildTrip()] });

  await pressButton('Invite');

  expect(screen.getByRole('heading', { name: 'Invite a driver' })).toBeOnTheScreen();
});
