export { OutboxScreen as default } from '../../../features/driver-outbox/outbox-screen';
