import type { Shift } from '@fleet/contract/shifts';
import { renderApp } from './render-screen';
import { createShiftHandlers } from './shift-factories';

type Options = NonNullable<Parameters<typeof renderApp>[0]> & { shift?: Partial<Shift> };

/** Renders the real routes for a driver whose server state is `shift`. */
export function renderDriverApp({ shift, api, ...options }: Options = {}): ReturnType<typeof renderApp> {
  return renderApp({ role: 'driver', url: '/driver', api: { ...createShiftHandlers(shift), ...api }, ...options });
}
