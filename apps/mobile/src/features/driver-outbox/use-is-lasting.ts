import { useEffect, useState } from 'react';

/** Whether `condition` has held for `durationMs` without interruption. */
export function useIsLasting(condition: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, durationMs]);

  return condition && hasLasted;
}
