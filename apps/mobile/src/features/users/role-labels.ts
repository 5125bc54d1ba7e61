import type { Role } from '@fleet/domain/roles';

export const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', manager: 'Manager', driver: 'Driver' };

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Everything a manager does, plus people, vehicles and organisation settings.',
  manager: 'Dispatches trips, reviews proofs, and looks after drivers and documents.',
  driver: 'Shares location on shift, accepts trips and captures proof.',
};

export const TEAM_ROLE_OPTIONS = [
  { value: 'manager', label: ROLE_LABELS.manager },
  { value: 'admin', label: ROLE_LABELS.admin },
];
