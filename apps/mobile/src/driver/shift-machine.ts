import { assign, fromPromise, setup, type ErrorActorEvent } from 'xstate';
import { hasErrorCode } from '../api/api-error';
import type { LocationService } from '../platform/location';
import { findLocationProblem, type LocationProblem } from '../tracking/location-problem';

export interface ShiftMachineInput {
  location: LocationService;
  hasActiveTrip: () => boolean;
  startShift: () => Promise<void>;
  endShift: () => Promise<void>;
  onError: (error: unknown) => void;
}

interface ShiftMachineContext extends ShiftMachineInput {
  problem: LocationProblem | undefined;
}

type ShiftMachineEvent = { type: 'start' } | { type: 'end' } | { type: 'allow' } | { type: 'dismiss' };

function reportActorError({ context, event }: { context: ShiftMachineContext; event: ErrorActorEvent }): void {
  context.onError(event.error);
}

const ERROR_TRANSITION = { target: 'idle', actions: reportActorError } as const;

/** The steps of starting and ending a shift. Whether the driver is on shift is the server's state, not this one's. */
export const shiftMachine = setup({
  types: {} as { input: ShiftMachineInput; context: ShiftMachineContext; events: ShiftMachineEvent },
  actors: {
    checkLocation: fromPromise(({ input }: { input: LocationService }) => findLocationProblem(input)),
    requestPermission: fromPromise(async ({ input }: { input: LocationService }) => {
      await input.requestPermission();
      return findLocationProblem(input);
    }),
    sendRequest: fromPromise(({ input }: { input: () => Promise<void> }) => input()),
  },
}).createMachine({
  id: 'shift',
  context: ({ input }) => ({ ...input, problem: undefined }),
  initial: 'idle',
  states: {
    idle: {
      on: {
        start: 'checkingLocation',
        end: [{ guard: ({ context }) => context.hasActiveTrip(), target: 'lockedByTrip' }, { target: 'ending' }],
      },
    },
    checkingLocation: {
      tags: 'busy',
      invoke: {
        src: 'checkLocation',
        input: ({ context }) => context.location,
        onDone: [
          { guard: ({ event }) => event.output === undefined, target: 'starting' },
          { guard: ({ event }) => event.output === 'permission_required', target: 'disclosing' },
          { target: 'blocked', actions: assign({ problem: ({ event }) => event.output }) },
        ],
        onError: ERROR_TRANSITION,
      },
    },
    // Google Play requires the app's own disclosure before the system's prompt.
    disclosing: { on: { allow: 'requestingPermission', dismiss: 'idle' } },
    requestingPermission: {
      invoke: {
        src: 'requestPermission',
        input: ({ context }) => context.location,
        onDone: [
          { guard: ({ event }) => event.output === undefined, target: 'starting' },
          { target: 'blocked', actions: assign({ problem: ({ event }) => event.output }) },
        ],
        onError: ERROR_TRANSITION,
      },
    },
    blocked: { on: { dismiss: 'idle' }, exit: assign({ problem: undefined }) },
    starting: {
      tags: 'busy',
      invoke: {
        src: 'sendRequest',
        input: ({ context }) => context.startShift,
        onDone: 'idle',
        onError: ERROR_TRANSITION,
      },
    },
    ending: {
      tags: 'busy',
      invoke: {
        src: 'sendRequest',
        input: ({ context }) => context.endShift,
        onDone: 'idle',
        onError: [
          // The driver has ended the trip, but its last steps have not reached the server.
          { guard: ({ event }) => hasErrorCode(event.error, 'trip_in_progress'), target: 'lockedByUpload' },
          ERROR_TRANSITION,
        ],
      },
    },
    lockedByTrip: { on: { dismiss: 'idle' } },
    lockedByUpload: { on: { dismiss: 'idle' } },
  },
});
