import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSessionStatus } from '../session/session-hooks';

const HOME_PATHS = { signed_out: '/sign-in', admin: '/dashboard', manager: '/dashboard', driver: '/driver' } as const;

export function HomeRedirect(): ReactElement | null {
  const sessionStatus = useSessionStatus();
  return sessionStatus === 'loading' ? null : <Redirect href={HOME_PATHS[sessionStatus]} />;
}
