import { useQueryClient } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { EmptyState } from '../ui/empty-state';
import { createStyles } from '../ui/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  const queryClient = useQueryClient();
  // A crash in the first render would otherwise stay behind the splash screen.
  useEffect(() => SplashScreen.hide(), []);

  async function retryRender(): Promise<void> {
    // If cached data caused the crash, rendering it again would repeat the crash.
    queryClient.removeQueries();
    await retry();
  }

  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title="Something went wrong"
      message="The app hit an unexpected problem. Everything you saved is safe."
      action={{ label: 'Try again', icon: RotateCw, onPress: () => void retryRender() }}
      style={styles.screen}
    />
  );
}

export function NotFoundScreen(): ReactElement {
  const styles = useStyles();

  return (
    <EmptyState
      icon={MapPinOff}
      title="This link leads nowhere"
      message="It may be mistyped, or made for another version of the app."
      action={{ label: 'Go to start', onPress: () => router.replace('/') }}
      style={styles.screen}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({ screen: { backgroundColor: colors.background } }));
