import { useStore } from 'zustand';
import { useDriverServices } from '../driver/driver-context';
import { formatCount } from '../format/text';
import type { OutboxEntry } from './outbox-queries';

/** The signed-in driver's waiting and rejected entries, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useDriverServices().outbox.store, (state) => state.entries);
}

/** What signing out now would interrupt. `undefined` when there is nothing, as for every manager. */
export function useDriverSignOutWarning(): string | undefined {
  const entryCount = useOutboxEntries().length;
  const isOnShift = useStore(useDriverServices().shift.store, ({ shift }) => Boolean(shift?.shiftStartedAt));
  const warnings = [
    entryCount > 0 &&
      `This phone holds ${formatCount(entryCount, 'item')} not yet uploaded. Nothing is deleted, but uploading stops until you sign in again.`,
    isOnShift && "You're still on shift, and dispatch will stop seeing your position.",
  ];
  return warnings.filter(Boolean).join(' ') || undefined;
}
