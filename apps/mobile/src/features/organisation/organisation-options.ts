import type { DistanceUnit } from '@fleet/contract/organisations';
import { formatInstant, isTimeZone, listTimeZones } from '@fleet/domain/calendar';
import { listCurrencies } from '@fleet/domain/money';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { joinDetails } from '../../format/text';
import { useServices } from '../../services/services-context';
import type { SelectFieldProps, SelectOption } from '../../ui/select-field';

type OptionFieldProps = Pick<SelectFieldProps<string>, 'label' | 'hint' | 'options'>;

// Excludes legacy names such as `EST5EDT`, and `Etc/GMT+3`, whose sign is reversed.
const CITY_ZONE_PATTERN = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export const DISTANCE_UNIT_LABELS: Record<DistanceUnit, string> = { km: 'Kilometres', mi: 'Miles' };

function splitTimeZoneName(timeZone: string): string[] {
  return timeZone.replaceAll('_', ' ').split('/');
}

/** For example `Buenos Aires`. */
export function getTimeZoneLabel(timeZone: string): string {
  return splitTimeZoneName(timeZone).at(-1) ?? timeZone;
}

/** `initialTimeZone` is the first option, even when it names no city. The UTC offsets are those at `now`. */
function listTimeZoneOptions(initialTimeZone: string, now: Date): SelectOption<string>[] {
  const cityZones = listTimeZones().filter((timeZone) => CITY_ZONE_PATTERN.test(timeZone));
  const toOption = (timeZone: string): SelectOption<string> => ({
    value: timeZone,
    label: getTimeZoneLabel(timeZone),
    description: joinDetails(formatInstant(now, timeZone, '[UTC]Z'), ...splitTimeZoneName(timeZone).slice(0, -1)),
  });
  const firstOptions = compact([initialTimeZone, 'UTC']).map(toOption);
  return uniqBy([...firstOptions, ...sortBy(cityZones.map(toOption), ['label'])], ({ value }) => value);
}

export function useTimeZoneFieldProps(initialTimeZone: string): OptionFieldProps {
  const { clock } = useServices();
  const [options] = useState(() => listTimeZoneOptions(initialTimeZone, clock.now()));
  return { label: 'Time zone', hint: 'Used for all times and reports', options };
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
