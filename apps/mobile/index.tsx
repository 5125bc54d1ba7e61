import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { createNativePlatform } from './src/platform/native/native-platform';
import { SignatureCanvas } from './src/platform/native/signature-encoder';
import { App } from './src/root/app';
import { createServices } from './src/services/create-services';

// The system can start the app for a location update without rendering anything. `createServices` defines the
// location task, so it runs at module scope.
const platform = createNativePlatform();
const services = createServices(platform);

function NativeApp(): ReactElement {
  return (
    <>
      <App platform={platform} services={services} />
      <SignatureCanvas />
    </>
  );
}

void preventAutoHideAsync();
registerRootComponent(NativeApp);
