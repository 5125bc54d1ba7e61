import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Platform } from '../platform/platform';
import { PlatformContext } from '../platform/platform-context';
import { QueryProvider } from '../realtime/query-provider';
import type { Services } from '../services/create-services';
import { ServicesProvider } from '../services/services-provider';
import { useSessionStatus } from '../session/session-hooks';

export interface AppDependencies {
  platform: Platform;
  services: Services;
}

export function AppProviders({ platform, services, children }: PropsWithChildren<AppDependencies>): ReactElement {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <platform.keyboard.Provider>
          <ServicesProvider services={services}>
            <SessionGate>
              <QueryProvider>{children}</QueryProvider>
            </SessionGate>
          </ServicesProvider>
        </platform.keyboard.Provider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

/** Defers mounting the router until the role is known, so that the route guards do not discard a deep link. */
function SessionGate({ children }: PropsWithChildren): ReactNode {
  return useSessionStatus() === 'loading' ? null : children;
}
