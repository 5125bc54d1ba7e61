import type { Driver } from '@fleet/contract/drivers';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { getDriverBadge } from './driver-labels';

interface DriverStatusBadgeProps {
  driver: Pick<Driver, 'status' | 'active' | 'isInvitationPending'>;
}

export function DriverStatusBadge({ driver }: DriverStatusBadgeProps): ReactElement {
  return <Badge {...getDriverBadge(driver)} />;
}
