import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { usePlatform } from '../platform/platform-context';
import { useSession } from '../session/session-hooks';
import { usePositionStore } from './position-hooks';
import { startRealtimeConnection, type SocketStatus } from './realtime-connection';
import { useIsOnline } from './use-is-online';

const SocketStatusContext = createContext<SocketStatus>('connecting');

/** Keeps queries and driver positions current while it is mounted. Mount it behind sign-in. */
export function RealtimeProvider({ children }: { children: ReactNode }): ReactElement {
  const platform = usePlatform();
  const session = useSession();
  const queryClient = useQueryClient();
  const positionStore = usePositionStore();
  const [status, setStatus] = useState<SocketStatus>('connecting');

  useEffect(
    () => startRealtimeConnection({ platform, session, queryClient, positionStore, onStatusChange: setStatus }),
    [platform, session, queryClient, positionStore],
  );

  return <SocketStatusContext value={status}>{children}</SocketStatusContext>;
}

export function useConnectionStatus(): SocketStatus | 'offline' {
  const socketStatus = use(SocketStatusContext);
  return useIsOnline() ? socketStatus : 'offline';
}
