import { formatCount } from '../format/text';
import { useOutboxEntries, useShift } from './driver-hooks';

/** What signing out now would interrupt. `undefined` when there is nothing, as for every manager. */
export function useDriverSignOutWarning(): string | undefined {
  const entryCount = useOutboxEntries().length;
  const isOnShift = Boolean(useShift()?.shiftStartedAt);
  const warnings = [
    entryCount > 0 &&
      `This phone holds ${formatCount(entryCount, 'item')} not yet uploaded. Nothing is deleted, but uploading stops until you sign in again.`,
    isOnShift && "You're still on shift, and dispatch will stop seeing your position.",
  ];
  return warnings.filter(Boolean).join(' ') || undefined;
}
