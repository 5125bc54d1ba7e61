import { router } from 'expo-router';

/** Returns to the previous panel. After a deep link there may be none, so it falls back to the Dashboard. */
export function closePanel(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/dashboard');
}
