export { DispatchPanel as default } from '../../../../../features/dispatch/dispatch-panel';
