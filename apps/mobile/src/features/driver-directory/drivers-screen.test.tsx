import type { Driver } from '@fleet/contract/drivers';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildDriver, TEST_DRIVER_ID } from '../../../testing/driver-factories';
import { createErrorResponse, createPage } from '../../../testing/fake-api';
import { renderScreen } from '../../../testing/render-screen';
import { buildDriverPerformance, buildRevenue } from '../../../testing/report-factories';
import { pressButton } from '../../../testing/user-actions';
import { DriversScreen } from './drivers-screen';

type Options = Parameters<typeof renderScreen>[1];

function renderDrivers(drivers: Driver[], options: Options = {}) {
  const api = {
    'GET /drivers': createPage(drivers),
    'GET /reports/drivers': {
      items: [{ driverId: TEST_DRIVER_ID, name: 'Camila Rossi', active: true, ...buildRevenue() }],
    },
    'GET /drivers/{id}/performance': buildDriverPerformance(),
    ...options.api,
  };
  return renderScreen(<DriversScreen />, { url: '/drivers', ...options, api });
}

function renderProfile(driver: Partial<Driver> = {}, options: Options = {}) {
  return renderDrivers([buildDriver(driver)], { url: `/drivers?id=${TEST_DRIVER_ID}`, ...options });
}

describe('the table', () => {
  it("shows each driver's earnings", async () => {
    await renderDrivers([buildDriver()]);

    expect(await screen.findByRole('button', { name: /Camila Rossi/ })).toHaveTextContent(/\$ 35\.00/);
  });

  it('searches names ignoring accents', async () => {
    await renderDrivers([buildDriver(), buildDriver({ id: 'other', name: 'Lucía Ferreira' })]);
    await screen.findByText('Camila Rossi');

    await userEvent.type(screen.getByLabelText('Search drivers'), 'lucia');

    expect(screen.getByText('Lucía Ferreira')).toBeOnTheScreen();
    expect(screen.queryByText('Camila Rossi')).not.toBeOnTheScreen();
  });

  it('shows no zero earnings when the report fails', async () => {
    await renderDrivers([buildDriver()], { api: { 'GET /reports/drivers': createErrorResponse(404, 'not_found') } });

    expect(await screen.findByRole('button', { name: /Camila Rossi/ })).not.toHaveTextContent(/0\.00/);
  });

  it('prompts an admin to invite the first driver', async () => {
    await renderDrivers([]);

    expect(await screen.findByText('Invite your first driver')).toBeOnTheScreen();
  });

  it('offers a manager no invitation', async () => {
    await renderDrivers([buildDriver()], { role: 'manager' });
    await screen.findByText('Camila Rossi');

    expect(screen.queryByRole('button', { name: 'Invite a driver' })).not.toBeOnTheScreen();
  });

  it('opens the profile of the pressed driver', async () => {
    await renderDrivers([buildDriver()]);

    await pressButton(/Camila Rossi/);

    expect(await screen.findByLabelText('Avg. delivery: 19 min')).toBeOnTheScreen();
  });
});

describe('the profile', () => {
  it('shows a dash for the rate of a driver without deliveries', async () => {
    await renderProfile(
      {},
      { api: { 'GET /drivers/{id}/performance': buildDriverPerformance({ tripCount: 0, onTimeRate: null }) } },
    );

    expect(await screen.findByLabelText('On time: –')).toBeOnTheScreen();
  });

  it('omits the figures of an invited driver', async () => {
    await renderProfile({ isInvitationPending: true }, { api: { 'GET /documents': createPage([]) } });

    await screen.findByText('No documents yet.');

    expect(screen.queryByText('Earnings, last 7 days')).not.toBeOnTheScreen();
  });

  it('calls the driver', async () => {
    const { device } = await renderProfile();

    await pressButton('Call');

    expect(device.openedUrls).toEqual(['tel:+59899123456']);
  });

  it('ends the shift after a confirmation', async () => {
    const route = 'POST /drivers/{id}/end-shift';
    const { api } = await renderProfile(
      {},
      { api: { [route]: buildDriver({ status: 'offline', shiftStartedAt: null }) } },
    );
    await pressButton('More actions');
    await pressButton('End shift');
    await screen.findByText("End Camila Rossi's shift?");

    await pressButton('End shift');

    await waitFor(() => expect(api.listRequests(route)).toHaveLength(1));
  });

  it('disables End shift during a trip', async () => {
    await renderProfile({ status: 'on_trip', openTripId: 'trip-1' });

    await pressButton('More actions');

    expect(screen.getByRole('button', { name: /^End shift/ })).toBeDisabled();
  });

  it('flags an issue with its reason', async () => {
    const route = 'POST /drivers/{id}/issue';
    const { api } = await renderProfile(
      {},
      { api: { [route]: buildDriver({ status: 'issue', issueReason: 'Flat tyre' }) } },
    );
    await pressButton('More actions');
    await pressButton('Flag issue');
    await userEvent.type(await screen.findByLabelText('Reason'), 'Flat tyre');

    await pressButton('Flag issue');

    await waitFor(() => expect(api.listRequests(route)).toMatchObject([{ body: { reason: 'Flat tyre' } }]));
  });

  it('disables Edit while offline', async () => {
    const { platform } = await renderProfile();
    const editButton = await screen.findByRole('button', { name: 'Edit' });

    await act(() => platform.setOnline(false));

    expect(editButton).toBeDisabled();
  });
});
