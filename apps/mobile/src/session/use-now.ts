import { SECOND_MS } from '@fleet/domain/time';
import { useEffect, useState } from 'react';
import { useServices } from '../services/services-context';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

/** The server's time. The component renders again every `intervalMs`. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}
