import type { TestServer } from '@fleet/dev/testing/test-server';
import { SECOND_MS } from '@fleet/domain/time';
import { zip } from 'es-toolkit';
import * as fc from 'fast-check';
import { vi } from 'vitest';
import { DELIVERY_ACTIONS } from './delivery-actions.ts';
import type { TestPhone } from './test-phone.ts';
import { FAULTS, type Fault } from './unreliable-network.ts';

const ACTION_INTERVAL_MS = 10 * SECOND_MS;

interface FaultSchedule {
  /** The faults of the phone's first requests, in order. Later requests succeed. */
  faults: Fault[];
  /** For each of `DELIVERY_ACTIONS`: whether the phone is online during it, and whether the app restarts after it. */
  conditions: { isOnline: boolean; isRestarted: boolean }[];
}

export const faultScheduleArbitrary: fc.Arbitrary<FaultSchedule> = fc.record({
  faults: fc.array(fc.constantFrom(...FAULTS), { minLength: 4, maxLength: 16, size: 'max' }),
  conditions: fc.array(fc.record({ isOnline: fc.boolean(), isRestarted: fc.boolean() }), {
    minLength: DELIVERY_ACTIONS.length,
    maxLength: DELIVERY_ACTIONS.length,
  }),
});

/** The phone reads `Date`, which the caller must have faked. */
async function advanceClocks(testServer: TestServer, durationMs: number): Promise<void> {
  await testServer.clock.advance(durationMs);
  vi.setSystemTime(Date.now() + durationMs);
}

/** Runs `DELIVERY_ACTIONS` under the schedule's conditions, then goes online and sends what is still queued. */
export async function runDelivery(testServer: TestServer, phone: TestPhone, schedule: FaultSchedule): Promise<void> {
  phone.network.faults = [...schedule.faults];
  for (const [action, { isOnline, isRestarted }] of zip(DELIVERY_ACTIONS, schedule.conditions)) {
    await advanceClocks(testServer, ACTION_INTERVAL_MS);
    phone.network.isOnline = isOnline;
    await phone.recordFix({ lat: action.lat });
    await action.run(phone);
    await phone.sendQueued();
    if (isRestarted) await phone.restart();
  }

  phone.network.isOnline = true;
  // Each fault fails at most one attempt.
  for (let attempt = 0; attempt <= schedule.faults.length; attempt++) await phone.sendQueued();
}
