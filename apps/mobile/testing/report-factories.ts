import type { DriverPerformance, Earning } from '@fleet/contract/reports';
import type { Performance, Revenue } from '@fleet/domain/performance';

export function buildPerformance(overrides: Partial<Performance> = {}): Performance {
  return {
    tripCount: 2,
    onTimeRate: 0.5,
    averageDeliveryMinutes: 19,
    failedCount: 1,
    earningsMinor: 3500,
    ...overrides,
  };
}

export function buildRevenue(overrides: Partial<Revenue> = {}): Revenue {
  return { ...buildPerformance(), feeMinor: 6000, marginMinor: 2500, ...overrides };
}

/** Pay of 1500 yesterday and 2000 today. */
export function buildDriverPerformance(overrides: Partial<DriverPerformance> = {}): DriverPerformance {
  const days = [
    { date: '2027-01-10', ...buildPerformance({ tripCount: 1, earningsMinor: 1500 }) },
    { date: '2027-01-11', ...buildPerformance({ tripCount: 1, earningsMinor: 2000 }) },
  ];
  return { ...buildPerformance(), days, ...overrides };
}

export function buildEarning(overrides: Partial<Earning> = {}): Earning {
  return {
    tripId: 'trip-1',
    ref: 'T-000001',
    customerName: 'Farmacia del Centro',
    deliveredAt: '2027-01-11T12:40:00.000Z',
    distanceKm: 4.1,
    driverPayMinor: 2000,
    ...overrides,
  };
}
