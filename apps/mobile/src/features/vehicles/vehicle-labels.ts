import { vehicleStatusSchema, type Vehicle, type VehicleStatus } from '@fleet/contract/vehicles';
import { formatNumber } from '../../format/text';
import type { Tone } from '../../ui/tokens';

export const VEHICLE_STATUS_BADGES: Record<VehicleStatus, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  maintenance: { label: 'Maintenance', tone: 'warning' },
  retired: { label: 'Retired', tone: 'neutral' },
};

export const VEHICLE_STATUS_OPTIONS = vehicleStatusSchema.options.map((value) => ({
  value,
  label: VEHICLE_STATUS_BADGES[value].label,
}));

export function formatDriverNames({ drivers }: Vehicle): string {
  return drivers.map(({ name }) => name).join(', ');
}

export function formatCapacity(capacityKg: number): string {
  return `${formatNumber(capacityKg)} kg`;
}
