import type { Alert } from '@fleet/contract/alerts';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createPage, type RecordedRequest } from '../../../testing/fake-api';
import { renderScreen } from '../../../testing/render-screen';
import { pressButton } from '../../../testing/user-actions';
import { AlertList } from './alert-list';

function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    kind: 'late_trip',
    refType: 'trip',
    refId: 'trip-1',
    title: 'T-000409 is late',
    body: null,
    needsAttention: true,
    isRead: false,
    createdAt: '2027-01-11T12:30:00.000Z',
    ...overrides,
  };
}

function renderAlerts(alerts: Alert[], options: Parameters<typeof renderScreen>[1] = {}) {
  const api = {
    'GET /alerts': ({ query }: RecordedRequest) =>
      createPage(alerts.filter(({ needsAttention }) => needsAttention || query.filter === 'all')),
    'GET /alerts/unread-count': { unreadCount: alerts.filter(({ isRead }) => !isRead).length },
    'POST /alerts/{id}/read': null,
    'POST /alerts/read-all': null,
    ...options.api,
  };
  return renderScreen(<AlertList />, { url: '/alerts', ...options, api });
}

it("groups alerts by the organisation's local date", async () => {
  await renderAlerts([buildAlert({ createdAt: '2027-01-11T02:30:00.000Z' })]);

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByText('23:30')).toBeOnTheScreen();
});

it.each([
  ['trip', '/dashboard/trips/record-1'],
  ['driver', '/drivers?id=record-1'],
  ['document', '/documents?id=record-1'],
] as const)('opens the %s of an alert', async (refType, url) => {
  const { getPathnameWithParams } = await renderAlerts([buildAlert({ refType, refId: 'record-1' })]);

  await pressButton(/^Unread/);

  expect(getPathnameWithParams()).toBe(url);
});

it('marks an alert read when it is opened', async () => {
  const { api } = await renderAlerts([buildAlert()]);

  await pressButton(/^Unread/);

  await waitFor(() => expect(api.listRequests('POST /alerts/alert-1/read')).toHaveLength(1));
});

it('shows an alert as unread again when marking it fails', async () => {
  await renderAlerts([buildAlert()], { api: { 'POST /alerts/{id}/read': createErrorResponse(500, 'internal_error') } });

  await pressButton('Mark read: T-000409 is late');

  expect(await screen.findByText('Something went wrong on the server. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Unread/ })).toBeOnTheScreen();
});

it('marks every alert read', async () => {
  const { api } = await renderAlerts([buildAlert()]);
  await screen.findByRole('button', { name: /^Unread/ });
  api.setHandlers({ 'GET /alerts': createPage([buildAlert({ isRead: true })]) });

  await pressButton('Mark all read');

  expect(await screen.findByRole('button', { name: /^T-000409/ })).toBeOnTheScreen();
  expect(api.listRequests('POST /alerts/read-all')).toHaveLength(1);
});

it('says when nothing needs attention', async () => {
  await renderAlerts([buildAlert({ kind: 'trip_event', needsAttention: false })]);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Needs attention' }));

  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
});

it('shows the empty state', async () => {
  await renderAlerts([]);

  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});

it('shows a banner when notifications are denied', async () => {
  await renderAlerts([], { device: { notificationPermission: 'blocked' } });

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
