import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, createPage, type ApiHandlers } from '../../../testing/fake-api';
import { renderScreen } from '../../../testing/render-screen';
import { buildDriverPerformance, buildEarning } from '../../../testing/report-factories';
import { EarningsScreen } from './earnings-screen';

const PERFORMANCE_ROUTE = 'GET /drivers/{id}/performance';
const EARNINGS_ROUTE = 'GET /drivers/{id}/earnings';

function renderEarnings(handlers: ApiHandlers = {}, currency = 'USD') {
  const api = {
    [PERFORMANCE_ROUTE]: buildDriverPerformance(),
    [EARNINGS_ROUTE]: createPage([buildEarning()]),
    ...handlers,
  };
  return renderScreen(<EarningsScreen />, { role: 'driver', organisation: { currency }, api });
}

it.each([
  ['USD', '$ 35.00'],
  ['JPY', '¥ 3,500'],
  ['KWD', 'KWD 3.500'],
])('shows pay 1500 + 2000 in %s as %s', async (currency, expectedText) => {
  await renderEarnings({}, currency);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("lists a trip under its day in the organisation's time zone", async () => {
  await renderEarnings({ [EARNINGS_ROUTE]: createPage([buildEarning({ deliveredAt: '2027-01-11T02:30:00.000Z' })]) });

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByText('23:30 · 4.1 km · T-000001')).toBeOnTheScreen();
});

it('requests the trips of the day whose bar is pressed', async () => {
  const { api } = await renderEarnings();

  await userEvent.press(await screen.findByRole('button', { name: /^Yesterday/ }));

  expect(await screen.findByText('Yesterday · 1 trip')).toBeOnTheScreen();
  expect(api.listRequests(EARNINGS_ROUTE).at(-1)?.query).toEqual({ startDate: '2027-01-10', endDate: '2027-01-10' });
});

it('requests 30 days including today', async () => {
  const { api } = await renderEarnings();

  await userEvent.press(screen.getByRole('radio', { name: '30 days' }));

  expect(await screen.findByText('13 Dec 2026 – 11 Jan 2027 · 2 trips')).toBeOnTheScreen();
  expect(api.listRequests(PERFORMANCE_ROUTE).at(-1)?.query).toEqual({ startDate: '2026-12-13', endDate: '2027-01-11' });
});

it('shows the empty state for a period without trips', async () => {
  await renderEarnings({ [EARNINGS_ROUTE]: createPage([]) });

  expect(await screen.findByText('No deliveries')).toBeOnTheScreen();
});

it('loads again on Retry', async () => {
  const { api } = await renderEarnings({ [PERFORMANCE_ROUTE]: createErrorResponse(404, 'not_found') });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setHandlers({ [PERFORMANCE_ROUTE]: buildDriverPerformance() });

  await userEvent.press(retryButton);

  expect(await screen.findByText('$ 35.00')).toBeOnTheScreen();
});
