export { DispatchAllPanel as default } from '../../../features/dispatch-all/dispatch-all-panel';
