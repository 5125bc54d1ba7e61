import { SECOND_MS } from '@fleet/domain/time';
import type { KeyValueStore } from '../platform/storage';

const OFFSET_KEY = 'server-clock-offset-ms';
const OFFSET_TOLERANCE_MS = SECOND_MS;

interface TimeSample {
  serverTimeMs: number;
  /** Device time. */
  sentAtMs: number;
  /** Device time. */
  receivedAtMs: number;
}

/** The device's clock, corrected by its measured offset from the server's. */
export interface ServerClock {
  now: () => Date;
  toServerTime: (deviceTimeMs: number) => Date;
  /** Restores the last measured offset, which is the only one available after a start without a network. */
  load: () => Promise<void>;
  addSample: (sample: TimeSample) => Promise<void>;
}

export function createServerClock(keyValueStore: KeyValueStore): ServerClock {
  let offsetMs: number | undefined;

  function toServerTime(deviceTimeMs: number): Date {
    return new Date(deviceTimeMs + (offsetMs ?? 0));
  }

  return {
    toServerTime,
    now: () => toServerTime(Date.now()),

    async load() {
      const storedOffsetMs = Number(await keyValueStore.getItem(OFFSET_KEY));
      offsetMs ??= storedOffsetMs;
    },

    async addSample({ serverTimeMs, sentAtMs, receivedAtMs }) {
      // An offset that is consistent with the sample is kept, so that latency does not make the clock jitter.
      const deviceTimeMs = serverTimeMs - (offsetMs ?? 0);
      if (deviceTimeMs >= sentAtMs - OFFSET_TOLERANCE_MS && deviceTimeMs <= receivedAtMs + OFFSET_TOLERANCE_MS) return;

      offsetMs = Math.round(serverTimeMs - (sentAtMs + receivedAtMs) / 2);
      await keyValueStore.setItem(OFFSET_KEY, String(offsetMs));
    },
  };
}
