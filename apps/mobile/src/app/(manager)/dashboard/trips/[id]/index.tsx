export { TripDetailPanel as default } from '../../../../../features/trip-detail/trip-detail-panel';
