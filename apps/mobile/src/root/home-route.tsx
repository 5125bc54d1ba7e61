import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useSessionStatus } from '../session/session-hooks';

interface HomeRoute {
  /** The only route group that the user may open. */
  group: '(auth)' | '(manager)' | '(driver)';
  path: string;
}

export function useHomeRoute(): HomeRoute {
  const sessionStatus = useSessionStatus();
  if (sessionStatus === 'driver') return { group: '(driver)', path: '/driver' };
  if (sessionStatus === 'admin' || sessionStatus === 'manager') return { group: '(manager)', path: '/dashboard' };
  return { group: '(auth)', path: '/sign-in' };
}

/** `Redirect` waits for a focus event, which a screen does not receive when a guard mounts it. */
export function HomeRedirect(): null {
  const { path } = useHomeRoute();
  const router = useRouter();
  useEffect(() => router.replace(path), [router, path]);
  return null;
}
