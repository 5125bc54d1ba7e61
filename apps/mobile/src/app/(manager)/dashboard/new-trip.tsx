export { NewTripPanel as default } from '../../../features/trip-editor/new-trip-panel';
