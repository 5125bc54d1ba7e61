import { vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 55_000, interval: 20 };

/** Resolves to the first truthy result of `check`. */
export function waitUntil<Result>(check: () => Result | Promise<Result>): ReturnType<typeof vi.waitUntil<Result>> {
  return vi.waitUntil(check, WAIT_OPTIONS);
}
