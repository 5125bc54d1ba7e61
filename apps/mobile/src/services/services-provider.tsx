import { SECOND_MS } from '@fleet/domain/time';
import { noop, retry } from 'es-toolkit';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { Services } from './create-services';
import { ServicesContext } from './services-context';

const LOAD_RETRY_DELAY_MS = SECOND_MS;

/** Provides `services` and restores the stored session. */
export function ServicesProvider({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  useEffect(() => {
    const controller = new AbortController();
    // A locked keychain rejects reads until the device is unlocked. The retry itself rejects only when aborted.
    retry(() => services.clock.load().then(services.session.load), {
      delay: LOAD_RETRY_DELAY_MS,
      signal: controller.signal,
    }).catch(noop);
    return () => controller.abort();
  }, [services]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}
