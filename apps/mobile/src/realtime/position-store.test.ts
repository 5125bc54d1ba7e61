import { buildPosition } from '../../testing/driver-factories';
import { createPositionStore } from './position-store';

it('keeps the position from 09:59 when one from 09:50 arrives later', () => {
  const store = createPositionStore();
  const newerPosition = buildPosition({ fixAt: '2027-01-11T09:59:00Z' });
  store.update([newerPosition]);

  store.update([buildPosition({ fixAt: '2027-01-11T09:50:00Z' })]);

  expect(store.findPosition(newerPosition.driverId)).toBe(newerPosition);
});

it("does not notify a driver's subscriber of another driver's position", () => {
  const store = createPositionStore();
  const notifiedDriverIds: string[] = [];
  store.subscribeToDriver('first', () => notifiedDriverIds.push('first'));
  store.subscribeToDriver('second', () => notifiedDriverIds.push('second'));

  store.update([buildPosition({ driverId: 'second' })]);

  expect(notifiedDriverIds).toEqual(['second']);
});
