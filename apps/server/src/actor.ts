import type { Role } from '@fleet/domain/roles';

/** The authenticated user on whose behalf a service runs. */
export interface Actor {
  userId: string;
  orgId: string;
  role: Role;
  sessionId: string;
}
