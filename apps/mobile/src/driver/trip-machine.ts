import { TRIP_STATES, TRIP_TRANSITIONS, type TripEventType, type TripState } from '@fleet/domain/trip-state';
import { setup, transition } from 'xstate';

/** The steps that a driver records after accepting a trip, in order. */
export const TRIP_STEPS = ['at_pickup', 'picked_up', 'at_dropoff', 'delivered'] as const;
export type TripStep = (typeof TRIP_STEPS)[number];

// The state is derived from the stored trip and the outbox, so the machine is evaluated without a running actor.
const tripMachine = setup({ types: { events: {} as { type: TripEventType } } }).createMachine({
  id: 'trip',
  initial: 'unassigned',
  states: Object.fromEntries(TRIP_STATES.map((state) => [state, { on: TRIP_TRANSITIONS[state] }])),
});

export function canApplyEvent(state: TripState, type: TripEventType): boolean {
  return tripMachine.resolveState({ value: state }).can({ type });
}

/** Returns `state` for an event that has no transition from it, such as one that the server has already applied. */
export function applyEvent(state: TripState, type: TripEventType): TripState {
  const [snapshot] = transition(tripMachine, tripMachine.resolveState({ value: state }), { type });
  return TRIP_STATES.find((nextState) => snapshot.matches(nextState)) ?? state;
}

export function findNextStep(state: TripState): TripStep | undefined {
  return TRIP_STEPS.find((step) => canApplyEvent(state, step));
}
