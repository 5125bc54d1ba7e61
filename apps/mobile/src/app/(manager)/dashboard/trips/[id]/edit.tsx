export { EditTripPanel as default } from '../../../../../features/trip-editor/edit-trip-panel';
