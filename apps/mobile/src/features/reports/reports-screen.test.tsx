import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ApiHandlers } from '../../../testing/fake-api';
import { renderScreen } from '../../../testing/render-screen';
import { buildRevenue } from '../../../testing/report-factories';
import { ReportsScreen } from './reports-screen';

const days = [
  { date: '2027-01-10', ...buildRevenue({ marginMinor: -1000 }) },
  { date: '2027-01-11', ...buildRevenue({ marginMinor: 3500 }) },
];
const HANDLERS = {
  'GET /reports/summary': { ...buildRevenue(), days },
  'GET /reports/drivers': { items: [{ driverId: 'driver-1', name: 'Camila Rossi', active: false, ...buildRevenue() }] },
  'GET /reports/customers': { items: [{ name: 'Café Malvín', ...buildRevenue() }], customerCount: 1200 },
};

function renderReports(handlers: ApiHandlers = {}) {
  return renderScreen(<ReportsScreen />, { api: { ...HANDLERS, ...handlers } });
}

it('charts the selected figure by day', async () => {
  await renderReports();

  await userEvent.press(await screen.findByRole('radio', { name: 'Margin: $ 25.00' }));

  expect(screen.getByRole('button', { name: '10 Jan · −$ 10.00' })).toBeOnTheScreen();
});

it('marks a deactivated driver', async () => {
  await renderReports();

  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

it('says when only the top customers are listed', async () => {
  await renderReports();

  await userEvent.press(await screen.findByRole('tab', { name: 'By customer' }));

  expect(await screen.findByText(/of 1,200 customers/)).toBeOnTheScreen();
});

it('keeps the breakdown when the period changes', async () => {
  await renderReports();
  await userEvent.press(await screen.findByRole('tab', { name: 'By customer' }));

  await userEvent.press(screen.getByRole('radio', { name: '7 days' }));

  expect(await screen.findByRole('tab', { name: 'By customer' })).toBeSelected();
});

it('keeps the charted figure when the period changes', async () => {
  await renderReports();
  await userEvent.press(await screen.findByRole('radio', { name: /^Margin/ }));

  await userEvent.press(screen.getByRole('radio', { name: '7 days' }));

  expect(await screen.findByRole('radio', { name: /^Margin/ })).toBeChecked();
});

it('reports on last month', async () => {
  const { api } = await renderReports();

  await userEvent.press(screen.getByRole('radio', { name: 'Custom' }));
  await userEvent.press(screen.getByRole('button', { name: 'Last month' }));

  await waitFor(() =>
    expect(api.listRequests('GET /reports/summary').at(-1)?.query).toEqual({
      startDate: '2026-12-01',
      endDate: '2026-12-31',
    }),
  );
});

it("shares the period's pay as a file", async () => {
  const { device } = await renderReports();

  await userEvent.press(screen.getByRole('button', { name: 'Export' }));
  await userEvent.press(screen.getByRole('button', { name: /^Driver pay One row/ }));

  await waitFor(() =>
    expect(device.sharedDownloads).toEqual([
      {
        url: 'https://api.test/reports/pay.csv?startDate=2026-12-13&endDate=2027-01-11',
        fileName: 'pay_2026-12-13_2027-01-11.csv',
      },
    ]),
  );
});

it('disables Export while offline', async () => {
  await renderScreen(<ReportsScreen />, { api: HANDLERS, device: { isOnline: false } });

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

it('explains a period without deliveries', async () => {
  await renderReports({ 'GET /reports/summary': { ...buildRevenue({ tripCount: 0, failedCount: 0 }), days: [] } });

  expect(await screen.findByText('No deliveries in this period')).toBeOnTheScreen();
});
