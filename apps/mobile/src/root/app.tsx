/// <reference types="expo/types" />
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders, type AppDependencies } from './app-providers';

const routeContext = require.context('../app');

export function App({ platform, services }: AppDependencies): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });

  return (
    <AppProviders platform={platform} services={services}>
      {(areFontsLoaded || fontError) && <ExpoRoot context={routeContext} />}
    </AppProviders>
  );
}
