export { DashboardPanel as default } from '../../../features/dashboard/dashboard-panel';
