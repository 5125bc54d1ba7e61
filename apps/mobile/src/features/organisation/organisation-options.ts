import type { DistanceUnit } from '@fleet/contract/organisations';
import { isTimeZone, listTimeZones } from '@fleet/domain/calendar';
import { listCurrencies } from '@fleet/domain/money';
import { sortBy, uniq } from 'es-toolkit';
import type { SelectOption } from '../../ui/select-field';

// Leaves out legacy names such as `EST5EDT`, and `Etc/GMT+3`, whose sign is reversed.
const CITY_ZONE_PATTERN = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export const DISTANCE_UNIT_LABELS: Record<DistanceUnit, string> = { km: 'Kilometres', mi: 'Miles' };

/** For example `Buenos Aires`, described as `America · Argentina`. */
export function toTimeZoneOption(timeZone: string): SelectOption<string> {
  const parts = timeZone.replaceAll('_', ' ').split('/');
  return { value: timeZone, label: parts.at(-1) ?? timeZone, description: parts.slice(0, -1).join(' · ') };
}

/** `initialTimeZone` comes first, even when it names no city. */
export function listTimeZoneOptions(initialTimeZone: string): SelectOption<string>[] {
  const cityZones = listTimeZones().filter((timeZone) => CITY_ZONE_PATTERN.test(timeZone));
  const sortedZones = sortBy(cityZones.map(toTimeZoneOption), ['label']).map((option) => option.value);
  return uniq([initialTimeZone, 'UTC', ...sortedZones])
    .filter(Boolean)
    .map(toTimeZoneOption);
}

export function listCurrencyOptions(): SelectOption<string>[] {
  return listCurrencies().map(({ code, name }) => ({ value: code, label: code, description: name }));
}

/** Empty when the device's zone is unknown to the time zone data. */
export function getDeviceTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : '';
}
