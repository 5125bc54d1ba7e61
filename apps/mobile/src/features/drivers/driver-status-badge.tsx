import type { Driver } from '@fleet/contract/drivers';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { DRIVER_STATUS_LABELS, DRIVER_STATUS_TONES } from './driver-labels';

interface DriverStatusBadgeProps {
  driver: Pick<Driver, 'status' | 'active' | 'isInvitationPending'>;
}

export function DriverStatusBadge({ driver }: DriverStatusBadgeProps): ReactElement {
  if (!driver.active) return <Badge label="Deactivated" />;
  if (driver.isInvitationPending) return <Badge label="Invited" tone="warning" />;
  return <Badge label={DRIVER_STATUS_LABELS[driver.status]} tone={DRIVER_STATUS_TONES[driver.status]} />;
}
