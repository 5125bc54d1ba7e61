export { ManagerSettingsScreen as default } from '../../../features/settings/manager-settings-screen';
