export const VIEWPORTS = {
  tablet: { width: 1194, height: 834 },
  'tablet-portrait': { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
  'small-phone': { width: 360, height: 640 },
  'phone-landscape': { width: 844, height: 390 },
};

export type Device = keyof typeof VIEWPORTS;

/** Heights of the status bar and the home indicator. */
export const SAFE_AREA_INSETS: Record<Device, { top: number; bottom: number }> = {
  tablet: { top: 24, bottom: 20 },
  'tablet-portrait': { top: 24, bottom: 20 },
  phone: { top: 47, bottom: 34 },
  'small-phone': { top: 24, bottom: 16 },
  'phone-landscape': { top: 0, bottom: 21 },
};

export const MANAGER_DEVICES: Device[] = ['tablet', 'tablet-portrait', 'phone'];
export const DRIVER_DEVICES: Device[] = ['phone', 'small-phone'];
