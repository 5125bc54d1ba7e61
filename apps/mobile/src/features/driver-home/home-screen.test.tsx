import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { listBodies } from '../../../testing/driver-device';
import { createErrorResponse, neverRespond } from '../../../testing/fake-api';
import { renderDriverApp } from '../../../testing/render-driver-app';
import { buildDriverPerformance } from '../../../testing/report-factories';
import { TEST_USER_ID } from '../../../testing/session-factories';
import { buildOwnTrip, buildShift, OFF_SHIFT } from '../../../testing/shift-factories';
import { pressButton } from '../../../testing/user-actions';

const PERFORMANCE_ROUTE = 'GET /drivers/{id}/performance';
const OFFER = buildOwnTrip('assigned', { offerExpiresAt: '2027-01-11T13:02:38.000Z' });

async function toggleShift() {
  await userEvent.press(await screen.findByRole('switch', { name: 'On shift' }));
}

describe('loading', () => {
  it('shows a skeleton until the shift arrives', async () => {
    await renderDriverApp({ api: { 'GET /shift': neverRespond } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from an error with Retry', async () => {
    const { api } = await renderDriverApp({ api: { 'GET /shift': createErrorResponse(404, 'not_found') } });
    await screen.findByText("Couldn't load your shift");
    api.setHandlers({ 'GET /shift': buildShift() });

    await pressButton('Retry');

    expect(await screen.findByText('Waiting for a trip')).toBeOnTheScreen();
  });
});

describe('shift', () => {
  it('shows the disclosure before the system asks for permission', async () => {
    const { device } = await renderDriverApp({ shift: OFF_SHIFT, device: { locationPermission: 'undetermined' } });

    await toggleShift();

    expect(await screen.findByText(/even when it is closed or not in use/)).toBeOnTheScreen();
    expect(device.locationPermission).toBe('undetermined');
  });

  it('starts the shift and the tracking once permission is granted', async () => {
    const { device } = await renderDriverApp({ shift: OFF_SHIFT, device: { locationPermission: 'undetermined' } });

    await pressButton('Start shift');
    await pressButton('Continue');

    expect(await screen.findByText('Sharing location since 10:00')).toBeOnTheScreen();
    expect(device.isTracking).toBe(true);
  });

  it.each([
    ['Location access is off', { locationPermission: 'blocked' }],
    ['Precise location is off', { locationPermission: 'approximate' }],
    ["Your phone's location is off", { areLocationServicesEnabled: false }],
  ])('refuses to start with "%s"', async (title, device) => {
    const { api } = await renderDriverApp({ shift: OFF_SHIFT, device });

    await toggleShift();

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(api.listRequests('POST /shift/start')).toEqual([]);
  });

  it('links to the settings after the permission is denied', async () => {
    const { device } = await renderDriverApp({
      shift: OFF_SHIFT,
      device: { locationPermission: 'undetermined', locationPromptAnswer: 'denied' },
    });
    await toggleShift();
    await pressButton('Continue');

    await pressButton('Open settings');

    expect(device.openedUrls).toEqual(['app-settings:']);
  });

  it('ends the shift', async () => {
    await renderDriverApp();

    await toggleShift();

    expect(await screen.findByText("You're off shift")).toBeOnTheScreen();
  });

  it('explains why the shift cannot end during a trip', async () => {
    await renderDriverApp({ shift: { openTrip: buildOwnTrip('picked_up') } });

    await toggleShift();

    expect(await screen.findByText(/You can't end your shift during a trip/)).toBeOnTheScreen();
  });

  it('opens the trip that prevents ending the shift', async () => {
    await renderDriverApp({ shift: { openTrip: buildOwnTrip('picked_up') } });
    await toggleShift();

    await pressButton('Open trip');

    expect(await screen.findByRole('button', { name: 'Arrived at drop-off' })).toBeOnTheScreen();
  });

  it('warns when location is switched off during the shift', async () => {
    const { device } = await renderDriverApp();
    await screen.findByText('Waiting for a trip');
    device.areLocationServicesEnabled = false;

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText("Your phone's location is off")).toBeOnTheScreen();
  });
});

describe("today's totals", () => {
  it('shows the earnings', async () => {
    await renderDriverApp({ api: { [PERFORMANCE_ROUTE]: buildDriverPerformance() } });

    expect(await screen.findByLabelText('Earned today: $ 35.00')).toBeOnTheScreen();
  });

  it('stores the totals during a trip', async () => {
    const { services } = await renderDriverApp({
      url: '/driver/trip',
      shift: { openTrip: buildOwnTrip('picked_up') },
      api: { [PERFORMANCE_ROUTE]: buildDriverPerformance() },
    });
    const { store } = services.getDriverServices(TEST_USER_ID).shift;

    await waitFor(() => expect(store.getState().dayTotals).toMatchObject({ earningsMinor: 3500 }));
  });

  it("hides the previous day's totals after midnight", async () => {
    const { platform } = await renderDriverApp({
      now: '2027-01-12T02:59:30.000Z',
      api: { [PERFORMANCE_ROUTE]: buildDriverPerformance() },
    });
    await screen.findByLabelText('Earned today: $ 35.00');
    await act(() => platform.setOnline(false));

    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(await screen.findByLabelText('Earned today: Not available')).toBeOnTheScreen();
  });
});

describe('offer', () => {
  it('shows the pay and the time left', async () => {
    await renderDriverApp({ shift: { openTrip: OFFER } });

    expect(await screen.findByText('$ 250.00')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: '2:38 left to accept' })).toBeOnTheScreen();
  });

  it('appears from another tab', async () => {
    const { api, device } = await renderDriverApp({ url: '/driver/earnings' });
    await act(() => jest.advanceTimersByTimeAsync(2000));
    api.setHandlers({ 'GET /shift': buildShift({ openTrip: OFFER }) });

    await act(() => device.sockets.at(-1).receive({ type: 'changed', resource: 'trip', ids: [OFFER.id] }));

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('opens the trip after Accept', async () => {
    await renderDriverApp({ shift: { openTrip: OFFER } });

    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: 'Arrived at pickup' })).toBeOnTheScreen();
  });

  it('returns to waiting after Decline', async () => {
    const { api } = await renderDriverApp({ shift: { openTrip: OFFER } });

    await pressButton('Decline');

    expect(await screen.findByText('Waiting for a trip')).toBeOnTheScreen();
    expect(listBodies(api, 'POST /trips/{id}/events')).toMatchObject([{ type: 'declined' }]);
  });

  it('cannot be answered while offline', async () => {
    const { platform } = await renderDriverApp({ shift: { openTrip: OFFER } });
    await screen.findByRole('button', { name: 'Accept' });

    await act(() => platform.setOnline(false));

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  it('cannot be accepted after its deadline', async () => {
    await renderDriverApp({ shift: { openTrip: OFFER }, now: OFFER.offerExpiresAt });

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
  });
});

it('reports a problem without a trip', async () => {
  await renderDriverApp();
  await pressButton('Report a problem');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Flat tyre' }));

  await pressButton('Send to dispatch');

  expect(await screen.findByText('Trips are paused')).toBeOnTheScreen();
});
