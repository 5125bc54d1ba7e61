export { CrashScreen as ErrorBoundary } from '../root/fallback-screens';
export { RootLayout as default } from '../root/root-layout';
