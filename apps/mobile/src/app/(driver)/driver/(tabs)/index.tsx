export { HomeScreen as default } from '../../../../features/driver-home/home-screen';
