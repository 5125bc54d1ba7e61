export { DriverTabsLayout as default } from '../../../../features/navigation/driver-tabs-layout';
