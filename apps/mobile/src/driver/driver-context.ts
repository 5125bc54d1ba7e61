import { useServices } from '../services/services-context';
import { useAccount } from '../session/session-hooks';
import type { DriverServices } from './driver-services';

/** For screens that only a driver can open. */
export function useDriverServices(): DriverServices {
  return useServices().getDriverServices(useAccount().user.id);
}
