import { SECOND_MS } from '@fleet/domain/time';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../platform/device';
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
  /** Converts the timestamp of a location fix to the server's time. */
  correctFixTime: (timestampMs: number) => Date;
  /** Restores the last measured offset, which is the only one available after a start without a network. */
  load: () => Promise<void>;
  addSample: (sample: TimeSample) => Promise<void>;
  onOffsetChange: (listener: () => void) => Unsubscribe;
}

export function createServerClock(keyValueStore: KeyValueStore): ServerClock {
  const offsetStore = createStore<number | undefined>(() => undefined);

  function getOffsetMs(): number {
    return offsetStore.getState() ?? 0;
  }

  function now(): Date {
    return new Date(Date.now() + getOffsetMs());
  }

  // Android takes a fix's time from the device's clock or from the satellites', without saying which. Satellite time
  // needs no correction, so the reading that is closer to the present is used.
  function correctFixTime(timestampMs: number): Date {
    const isSatelliteTime = Math.abs(now().getTime() - timestampMs) < Math.abs(Date.now() - timestampMs);
    return new Date(isSatelliteTime ? timestampMs : timestampMs + getOffsetMs());
  }

  return {
    now,
    correctFixTime,
    onOffsetChange: offsetStore.subscribe,

    async load() {
      if (offsetStore.getState() !== undefined) return;
      const storedOffsetMs = Number(await keyValueStore.getItem(OFFSET_KEY));
      offsetStore.setState((offsetMs) => offsetMs ?? storedOffsetMs);
    },

    async addSample({ serverTimeMs, sentAtMs, receivedAtMs }) {
      // An offset that is consistent with the sample is kept, so that latency does not make the clock jitter.
      const deviceTimeMs = serverTimeMs - getOffsetMs();
      if (deviceTimeMs >= sentAtMs - OFFSET_TOLERANCE_MS && deviceTimeMs <= receivedAtMs + OFFSET_TOLERANCE_MS) return;

      const offsetMs = Math.round(serverTimeMs - (sentAtMs + receivedAtMs) / 2);
      offsetStore.setState(offsetMs);
      await keyValueStore.setItem(OFFSET_KEY, String(offsetMs));
    },
  };
}
