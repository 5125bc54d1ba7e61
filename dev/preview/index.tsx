import '@expo/metro-runtime';
import './preview.css';
import type { Coordinates } from '@fleet/domain/geo';
import { getNextStopKind, getStopCoordinates } from '@fleet/domain/trip-stops';
import { App } from '@fleet/mobile/app';
import { createServices, type Services } from '@fleet/mobile/services/create-services';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import type { PreviewOptions } from './preview-globals';
import { createPreviewDevice } from './preview-platform';

const INITIAL_SESSION_KEY = 'hasUsedInitialSession';

function findNextStop({ session, getDriverServices }: Services): Coordinates | undefined {
  const user = session.store.getState().account?.user;
  const trip = user?.role === 'driver' ? getDriverServices(user.id).shift.findActiveTrip() : undefined;
  return trip && getStopCoordinates(trip, getNextStopKind(trip.state));
}

async function startPreview(options: PreviewOptions): Promise<void> {
  const { platform, controls, setDestinationSource } = await createPreviewDevice(options);
  const services = createServices(platform);
  if (options.initialSession && !sessionStorage.getItem(INITIAL_SESSION_KEY)) {
    sessionStorage.setItem(INITIAL_SESSION_KEY, 'true');
    await services.session.signIn(options.initialSession);
  }
  setDestinationSource(() => findNextStop(services));
  window.previewControls = controls;
  registerRootComponent(() => <App platform={platform} services={services} />);
}

// Hides inactive screens from focus and from assistive technology, as on a phone.
enableScreens();
void startPreview(window.previewOptions ?? {});
