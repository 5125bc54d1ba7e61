export { DriverLayout as default } from '../../features/driver-shell/driver-layout';

export const unstable_settings = { anchor: 'driver/(tabs)' };
