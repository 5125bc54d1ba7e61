export { ManagerLayout as default } from '../../features/navigation/manager-layout';
