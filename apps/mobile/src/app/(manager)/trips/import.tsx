export { TripImportScreen as default } from '../../../features/trip-import/trip-import-screen';
