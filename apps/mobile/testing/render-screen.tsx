import type { Organisation } from '@fleet/contract/organisations';
import type { User } from '@fleet/contract/users';
import type { Role } from '@fleet/domain/roles';
import { Stack } from 'expo-router';
import { renderRouter, type MockContextConfig, type RenderRouterResult } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';
import type { Platform } from '../src/platform/platform';
import { AppProviders } from '../src/root/app-providers';
import { OverlayHost } from '../src/root/overlay-host';
import { createServices, type Services } from '../src/services/create-services';
import type { ApiHandlers, FakeApi } from './fake-api';
import type { DeviceState } from './fake-device';
import { createFakePlatform, type FakePlatform } from './fake-platform';
import { buildSession, TEST_NOW } from './session-factories';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1194, height: 834 },
  'tablet-portrait': { width: 834, height: 1194 },
};

interface RenderOptions {
  /** Defaults to `admin`. */
  role?: Role | 'signed_out';
  user?: Partial<User>;
  organisation?: Partial<Organisation>;
  api?: ApiHandlers;
  device?: Partial<DeviceState>;
  /** Replaces parts of the fake platform. */
  platform?: Partial<Omit<Platform, 'location' | 'notifications'>>;
  /** Defaults to `phone` for a driver and to `tablet` otherwise. */
  windowSize?: keyof typeof WINDOW_SIZES;
  /** The initial URL. Defaults to `/`. */
  url?: string;
  /** The initial time of Jest's fake clock. Defaults to `TEST_NOW`. */
  now?: string;
}

interface RenderResult extends Pick<RenderRouterResult, 'getPathname' | 'getPathnameWithParams'> {
  platform: FakePlatform;
  api: FakeApi;
  device: DeviceState;
  services: Services;
}

/**
 * Renders `element` inside the app's providers, with fake timers. `route` is its route file's name, such as
 * `trips/[id]`, and defaults to the path of `url`. Every other URL renders an empty screen.
 */
export function renderScreen(
  element: ReactElement,
  options: RenderOptions & { route?: string } = {},
): Promise<RenderResult> {
  const route = options.route ?? (new URL(options.url ?? '/', 'app://app').pathname.slice(1) || 'index');
  return renderRoutes(
    { _layout: TestLayout, index: () => null, '[...path]': () => null, [route]: () => element },
    options,
  );
}

/** Renders the app's own routes, layouts and guards. */
export function renderApp(options: RenderOptions = {}): Promise<RenderResult> {
  return renderRoutes('./src/app', options);
}

function TestLayout(): ReactElement {
  return (
    <OverlayHost>
      <Stack screenOptions={{ headerShown: false }} />
    </OverlayHost>
  );
}

async function renderRoutes(routes: MockContextConfig, options: RenderOptions): Promise<RenderResult> {
  const { role = 'admin', windowSize = role === 'driver' ? 'phone' : 'tablet', url = '/', now = TEST_NOW } = options;
  jest.useFakeTimers({ now: new Date(now) });
  Dimensions.set({ window: { ...WINDOW_SIZES[windowSize], scale: 2, fontScale: 1 } });

  const platform = { ...createFakePlatform(options.device), ...options.platform };
  platform.api.setHandlers(options.api ?? {});
  const services = createServices(platform);
  if (role !== 'signed_out')
    await services.session.signIn(buildSession({ role, ...options.user }, options.organisation));
  await services.session.load();

  const { getPathname, getPathnameWithParams } = await renderRouter(routes, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders platform={platform} services={services}>
        {children}
      </AppProviders>
    ),
  });
  return { platform, api: platform.api, device: platform.device, services, getPathname, getPathnameWithParams };
}
