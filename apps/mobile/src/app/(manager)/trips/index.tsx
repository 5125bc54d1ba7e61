export { TripsScreen as default } from '../../../features/trip-history/trips-screen';
