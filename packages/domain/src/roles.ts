export const ROLES = ['admin', 'manager', 'driver'] as const;
export type Role = (typeof ROLES)[number];

/** An admin is a manager with additional rights. */
export const MANAGER_ROLES = ['admin', 'manager'] as const satisfies readonly Role[];
