export const VIEWPORTS = {
  tablet: { width: 1194, height: 834 },
  'tablet-portrait': { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
  'small-phone': { width: 360, height: 640 },
};

export type Device = keyof typeof VIEWPORTS;

export const MANAGER_DEVICES: Device[] = ['tablet', 'tablet-portrait', 'phone'];
export const DRIVER_DEVICES: Device[] = ['phone', 'small-phone'];
