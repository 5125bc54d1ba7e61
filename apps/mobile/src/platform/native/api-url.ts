import Constants from 'expo-constants';

/** A phone's `localhost` is the phone, so a development build uses the host that serves its bundle instead. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (!configuredUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  const url = new URL(configuredUrl);
  const bundlerHost = Constants.expoConfig?.hostUri;
  if (url.hostname === 'localhost' && bundlerHost) url.hostname = new URL(`http://${bundlerHost}`).hostname;
  return url.href.replace(/\/$/, '');
}
