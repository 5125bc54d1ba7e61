import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PushNotifications } from '../features/notifications/push-notifications';
import { AccountSync } from '../features/settings/account-sync';
import { useSessionStatus } from '../session/session-hooks';
import { useTheme } from '../ui/theme';
import { useHomeRoute } from './home-route';
import { OverlayHost } from './overlay-host';

export function RootLayout(): ReactElement {
  const sessionStatus = useSessionStatus();
  const homeRoute = useHomeRoute();
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background, card: colors.surface };

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style="auto" />
      {/* The router's own provider reports insets only on iOS and Android. */}
      <SafeAreaProvider>
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
            <Stack.Screen name="index" />
            {['(auth)', '(manager)', '(driver)'].map((group) => (
              <Stack.Protected key={group} guard={group === homeRoute.group} redirectTo="index">
                <Stack.Screen name={group} />
              </Stack.Protected>
            ))}
          </Stack>
        </OverlayHost>
      </SafeAreaProvider>
      {sessionStatus !== 'signed_out' && (
        <>
          <AccountSync />
          <PushNotifications />
        </>
      )}
    </ThemeProvider>
  );
}
