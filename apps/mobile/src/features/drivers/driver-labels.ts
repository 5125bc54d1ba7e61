import type { Driver } from '@fleet/contract/drivers';
import type { DriverStatus } from '@fleet/domain/driver-status';
import { joinDetails } from '../../format/text';
import type { Tone } from '../../ui/tokens';
import { getAccountBadge } from '../users/account-badge';

export const DRIVER_STATUS_LABELS: Record<DriverStatus, string> = {
  available: 'Available',
  on_trip: 'On trip',
  issue: 'Issue',
  offline: 'Offline',
};

export const DRIVER_STATUS_TONES: Record<DriverStatus, Tone> = {
  available: 'success',
  on_trip: 'info',
  issue: 'danger',
  offline: 'neutral',
};

export const DRIVER_STATUS_ORDER: readonly DriverStatus[] = ['available', 'on_trip', 'issue', 'offline'];

/** A deactivated or invited account takes precedence over the shift status. */
export function getDriverBadge(driver: Pick<Driver, 'status' | 'active' | 'isInvitationPending'>): {
  label: string;
  tone: Tone;
} {
  if (!driver.active || driver.isInvitationPending) return getAccountBadge(driver);
  return { label: DRIVER_STATUS_LABELS[driver.status], tone: DRIVER_STATUS_TONES[driver.status] };
}

export function formatVehicle(driver: Pick<Driver, 'vehicleMakeModel' | 'vehiclePlate'>): string {
  return joinDetails(driver.vehicleMakeModel, driver.vehiclePlate) || 'No vehicle';
}
