export { DashboardLayout as default } from '../../../features/dashboard/dashboard-layout';

export const unstable_settings = { anchor: 'index' };
