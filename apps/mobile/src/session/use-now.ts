import { SECOND_MS } from '@fleet/domain/time';
import { useEffect, useState } from 'react';
import { useServices } from '../services/services-context';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

/** The server's time. The component renders again every `intervalMs`, and when the clock offset changes. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const update = (): void => setNow(clock.now());
    const timer = setInterval(update, intervalMs);
    const unsubscribe = clock.onOffsetChange(update);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return now;
}
