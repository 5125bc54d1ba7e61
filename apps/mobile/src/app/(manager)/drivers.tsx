export { DriversScreen as default } from '../../features/driver-directory/drivers-screen';
