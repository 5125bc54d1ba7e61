import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { usePlatform } from '../platform/platform-context';
import { useSession } from '../session/session-hooks';
import { startCachePersistence, type Caches } from './cache-persistence';
import { PositionStoreContext } from './position-hooks';
import { createPositionStore } from './position-store';
import { createQueryClient } from './query-client';

function createCaches(): Caches {
  return { queryClient: createQueryClient(), positionStore: createPositionStore() };
}

/** Holds the signed-in user's server data, keeps a copy on the device, and deletes both on sign-out. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const platform = usePlatform();
  const session = useSession();
  const userId = useStore(session.store, (state) => state.account?.user.id);
  const [caches] = useState(createCaches);

  useEffect(() => {
    onlineManager.setOnline(platform.connectivity.isOnline());
    return platform.connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [platform]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!userId) return;
    const persistence = startCachePersistence(platform, caches, userId);
    const unsubscribe = session.onSignOut(() => {
      persistence.stopAndDelete();
      caches.queryClient.clear();
      caches.positionStore.clear();
    });
    return () => {
      unsubscribe();
      persistence.stop();
    };
  }, [platform, session, caches, userId]);

  return (
    <QueryClientProvider client={caches.queryClient}>
      <PositionStoreContext value={caches.positionStore}>{children}</PositionStoreContext>
    </QueryClientProvider>
  );
}
