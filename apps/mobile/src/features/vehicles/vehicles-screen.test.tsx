import type { Vehicle } from '@fleet/contract/vehicles';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildDriver, TEST_DRIVER_ID } from '../../../testing/driver-factories';
import { createErrorResponse, createPage } from '../../../testing/fake-api';
import { renderScreen } from '../../../testing/render-screen';
import { fillField, pressButton } from '../../../testing/user-actions';
import { AssignVehicleSheet } from './assign-vehicle-sheet';
import { VehiclesScreen } from './vehicles-screen';

const VEHICLE: Vehicle = {
  id: 'vehicle-1',
  plate: 'SCA 1937',
  makeModel: 'Fiat Fiorino',
  capacityKg: 650,
  status: 'active',
  drivers: [],
  documentsExpireOn: '2027-01-10',
};

function renderVehicles(vehicles: Vehicle[], options: Parameters<typeof renderScreen>[1] = {}) {
  const api = {
    'GET /vehicles': createPage(vehicles),
    'POST /vehicles': VEHICLE,
    'GET /drivers': createPage([buildDriver()]),
    'PUT /drivers/{id}/vehicle': buildDriver(),
    'GET /documents': createPage([]),
    ...options.api,
  };
  return renderScreen(<VehiclesScreen />, { url: '/vehicles', ...options, api });
}

async function submitNewVehicle(capacityText: string) {
  await pressButton('Add a vehicle');
  await fillField('Plate', 'SCA 1937');
  await fillField('Make and model', 'Fiat Fiorino');
  await fillField('Capacity (kg)', capacityText);
  await pressButton('Save');
}

it("shows the state of a vehicle's documents in its row", async () => {
  await renderVehicles([VEHICLE]);

  expect(await screen.findByRole('button', { name: /SCA 1937/ })).toHaveTextContent(/Expired/);
});

it("warns of a vehicle's expired document on a phone", async () => {
  await renderVehicles([VEHICLE], { windowSize: 'phone' });

  expect(await screen.findByRole('button', { name: /SCA 1937/ })).toHaveTextContent(/Expired document/);
});

it('finds a plate that is typed without its space', async () => {
  await renderVehicles([VEHICLE, { ...VEHICLE, id: 'vehicle-2', plate: 'SBT 4821' }]);
  await screen.findByText('SBT 4821');

  await fillField('Search vehicles', 'sca19');

  expect(screen.getByText('SCA 1937')).toBeOnTheScreen();
  expect(screen.queryByText('SBT 4821')).not.toBeOnTheScreen();
});

it('adds a vehicle', async () => {
  const { api } = await renderVehicles([]);
  await screen.findByText('Add your first vehicle');

  await submitNewVehicle('650');

  await screen.findByText('SCA 1937 added');
  expect(api.listRequests('POST /vehicles')).toMatchObject([{ body: { plate: 'SCA 1937', capacityKg: 650 } }]);
});

it('opens the added vehicle', async () => {
  const { getPathnameWithParams } = await renderVehicles([]);
  await screen.findByText('Add your first vehicle');

  await submitNewVehicle('650');

  await waitFor(() => expect(getPathnameWithParams()).toBe('/vehicles?id=vehicle-1'));
});

it('refuses a capacity with a separator', async () => {
  await renderVehicles([VEHICLE]);

  await submitNewVehicle('1.500');

  expect(await screen.findByText('Enter the kilograms as digits, for example 1500')).toBeOnTheScreen();
});

it('keeps the form open when the plate is in use', async () => {
  const conflict = createErrorResponse(409, 'plate_in_use', { plate: 'Another vehicle has this plate' });
  await renderVehicles([VEHICLE], { api: { 'POST /vehicles': conflict } });

  await submitNewVehicle('650');

  expect(await screen.findByText('Another vehicle has this plate')).toBeOnTheScreen();
  expect(screen.getByLabelText('Make and model')).toHaveDisplayValue('Fiat Fiorino');
});

it('assigns a driver', async () => {
  const { api } = await renderVehicles([VEHICLE], { url: '/vehicles?id=vehicle-1' });

  await pressButton('Assign a driver');
  await pressButton(/Camila Rossi/);

  expect(await screen.findByText('Camila Rossi now drives SCA 1937')).toBeOnTheScreen();
  expect(api.listRequests(`PUT /drivers/${TEST_DRIVER_ID}/vehicle`)).toMatchObject([
    { body: { vehicleId: 'vehicle-1' } },
  ]);
});

it("hides the admin's actions from a manager", async () => {
  await renderVehicles([VEHICLE], { role: 'manager', url: '/vehicles?id=vehicle-1' });

  await screen.findByText('No documents yet.');

  expect(screen.queryByRole('button', { name: /^(Add a vehicle|Edit|Assign a driver)$/ })).not.toBeOnTheScreen();
});

it('disables editing while offline', async () => {
  const { platform } = await renderVehicles([VEHICLE], { url: '/vehicles?id=vehicle-1' });
  await screen.findByText('No documents yet.');

  await act(() => platform.setOnline(false));

  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
});

it('offers a driver only the active vehicles', async () => {
  const vehicles = [VEHICLE, { ...VEHICLE, id: 'vehicle-2', plate: 'SBT 4821', status: 'maintenance' }];

  await renderScreen(<AssignVehicleSheet driver={buildDriver()} onClose={jest.fn()} />, {
    api: { 'GET /vehicles': createPage(vehicles) },
  });

  expect(await screen.findByText('SCA 1937')).toBeOnTheScreen();
  expect(screen.queryByText('SBT 4821')).not.toBeOnTheScreen();
});

it('links to Vehicles when a driver has none to choose from', async () => {
  const sheet = <AssignVehicleSheet driver={buildDriver({ vehicleId: null })} onClose={jest.fn()} />;
  const { getPathname } = await renderScreen(sheet, { api: { 'GET /vehicles': createPage([]) } });

  await pressButton('Open Vehicles');

  expect(getPathname()).toBe('/vehicles');
});

it("labels a vehicle's invited driver as invited", async () => {
  const driver = buildDriver({ status: 'offline', isInvitationPending: true });
  const api = { 'GET /drivers': createPage([driver]) };

  await renderVehicles([{ ...VEHICLE, drivers: [driver] }], { url: '/vehicles?id=vehicle-1', api });

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});
