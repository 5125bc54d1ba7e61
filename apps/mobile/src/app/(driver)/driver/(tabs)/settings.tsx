export { DriverSettingsScreen as default } from '../../../../features/settings/driver-settings-screen';
