import type { DistanceUnit } from '@fleet/contract/organisations';
import { isTimeZone, listTimeZones } from '@fleet/domain/calendar';
import { listCurrencies } from '@fleet/domain/money';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import type { SelectFieldProps, SelectOption } from '../../ui/select-field';

type OptionFieldProps = Pick<SelectFieldProps<string>, 'label' | 'hint' | 'options'>;

// Excludes legacy names such as `EST5EDT`, and `Etc/GMT+3`, whose sign is reversed.
const CITY_ZONE_PATTERN = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export const DISTANCE_UNIT_LABELS: Record<DistanceUnit, string> = { km: 'Kilometres', mi: 'Miles' };

/** For example `Buenos Aires`, described as `America · Argentina`. */
export function toTimeZoneOption(timeZone: string): SelectOption<string> {
  const parts = timeZone.replaceAll('_', ' ').split('/');
  return { value: timeZone, label: parts.at(-1) ?? timeZone, description: parts.slice(0, -1).join(' · ') };
}

/** `initialTimeZone` is the first option, even when it names no city. */
export function getTimeZoneFieldProps(initialTimeZone: string): OptionFieldProps {
  const firstOptions = compact([initialTimeZone, 'UTC']).map(toTimeZoneOption);
  const cityOptions = listTimeZones()
    .filter((timeZone) => CITY_ZONE_PATTERN.test(timeZone))
    .map(toTimeZoneOption);
  return {
    label: 'Time zone',
    hint: 'Every time, day and report uses it',
    options: uniqBy([...firstOptions, ...sortBy(cityOptions, ['label'])], ({ value }) => value),
  };
}

export const CURRENCY_FIELD_PROPS: OptionFieldProps = {
  label: 'Currency',
  hint: 'Fixed once you create a trip',
  options: listCurrencies().map(({ code, name }) => ({ value: code, label: code, description: name })),
};

/** Empty when the device's zone is unknown to the time zone data. */
export function getDeviceTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : '';
}
