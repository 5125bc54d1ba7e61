import { DAY_MS, getElapsedMs } from '@fleet/domain/time';
import type { Config } from '../../config.ts';

export function buildTrackingUrl(config: Config, token: string): string {
  return `${config.PUBLIC_URL}/track/${token}`;
}

/** A link expires 24 hours after its trip ends. */
export function isTrackingExpired({ endedAt }: { endedAt: string | null }, now: Date): boolean {
  return endedAt !== null && getElapsedMs(endedAt, now) >= DAY_MS;
}
