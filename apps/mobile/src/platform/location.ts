/** A fix as the operating system reports it. The first one after a start can be an old cached fix. */
export interface LocationFix {
  lat: number;
  lng: number;
  /** Negative when invalid, like `heading` and `speedMps`. */
  accuracyM: number | null;
  heading: number | null;
  speedMps: number | null;
  /** From the device's clock, or on Android from the satellites'. Fractional on iOS. */
  timestampMs: number;
  isMocked: boolean;
}

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type LocationPermission = 'undetermined' | 'denied' | 'blocked' | 'approximate' | 'precise';

export type LocationFixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  areServicesEnabled: () => Promise<boolean>;
  /** Rejects without permission or location services. It has no timeout. */
  getCurrentFix: () => Promise<LocationFix>;
  /**
   * Sets the function that receives tracked fixes. The entry point calls this at module scope, because the system can
   * start the app without a React tree. Calls to `handler` can overlap.
   */
  setFixHandler: (handler: LocationFixHandler) => void;
  /** Starts a fix every 5 s (more often on iOS), also in the background. Call it only in the foreground. */
  startTracking: () => Promise<void>;
  /** Does nothing unless it is tracking. */
  stopTracking: () => Promise<void>;
  isTracking: () => Promise<boolean>;
}
