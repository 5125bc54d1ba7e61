import { act, waitFor } from '@testing-library/react-native';
import { FAKE_PUSH_TOKEN } from '../../../testing/fake-device';
import { createErrorResponse } from '../../../testing/fake-api';
import { renderApp, renderScreen } from '../../../testing/render-screen';
import { buildSession } from '../../../testing/session-factories';
import { PushNotifications } from './push-notifications';

const RECORD_ID = '00000000-0000-4000-8000-0000000000aa';
const TRIP_TAP = { refType: 'trip', refId: RECORD_ID };
const TOKEN_ROUTE = 'PUT /push-token';

describe('registration', () => {
  function renderRegistration(device = {}, response = null) {
    return renderScreen(<PushNotifications />, { device, api: { [TOKEN_ROUTE]: response } });
  }

  it.each(['undetermined', 'denied'])(
    'requests the permission in state=%s and registers the token',
    async (permission) => {
      const { api } = await renderRegistration({ notificationPermission: permission });

      await waitFor(() => expect(api.listRequests(TOKEN_ROUTE)).toMatchObject([{ body: { token: FAKE_PUSH_TOKEN } }]));
    },
  );

  it('does not open the settings automatically when the permission is blocked', async () => {
    const { device } = await renderRegistration({ notificationPermission: 'blocked' });

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(device.openedUrls).toEqual([]);
  });

  it('registers when the network returns', async () => {
    const { api, platform } = await renderRegistration({ isOnline: false });

    await act(() => platform.setOnline(true));

    await waitFor(() => expect(api.listRequests(TOKEN_ROUTE)).toHaveLength(1));
  });

  it('retries a minute after a failure', async () => {
    const { api } = await renderRegistration({}, createErrorResponse(503, 'service_unavailable'));
    await waitFor(() => expect(api.listRequests(TOKEN_ROUTE)).toHaveLength(1));

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    await waitFor(() => expect(api.listRequests(TOKEN_ROUTE)).toHaveLength(2));
  });

  it('invalidates the token on sign-out', async () => {
    const { device, services } = await renderRegistration();
    await waitFor(() => expect(device.hasPushToken).toBe(true));

    await act(() => services.session.signOut());

    expect(device.hasPushToken).toBe(false);
  });
});

describe('taps', () => {
  it.each([
    ['manager', 'trip', `/dashboard/trips/${RECORD_ID}`],
    ['manager', 'driver', `/drivers?id=${RECORD_ID}`],
    ['manager', 'document', `/documents?id=${RECORD_ID}`],
    ['driver', 'document', '/driver/documents'],
  ])('navigates role=%s to the record of refType=%s', async (role, refType, expectedUrl) => {
    const app = await renderApp({ role });

    await act(() => app.platform.notifications.tap({ refType, refId: RECORD_ID }));

    await waitFor(() => expect(app.getPathnameWithParams()).toBe(expectedUrl));
  });

  it('opens the record of the tap that launched the app', async () => {
    const app = await renderApp({ device: { pendingTapData: TRIP_TAP } });

    await waitFor(() => expect(app.getPathname()).toBe(`/dashboard/trips/${RECORD_ID}`));
  });

  it('opens the record after sign-in', async () => {
    const app = await renderApp({ role: 'signed_out', device: { pendingTapData: TRIP_TAP } });

    await act(() => app.services.session.signIn(buildSession()));

    await waitFor(() => expect(app.getPathname()).toBe(`/dashboard/trips/${RECORD_ID}`));
  });

  it('ignores a notification that names no record', async () => {
    const app = await renderApp({ url: '/alerts' });

    await act(() => app.platform.notifications.tap({ refType: 'trip', refId: '../settings' }));

    expect(app.getPathname()).toBe('/alerts');
  });
});
