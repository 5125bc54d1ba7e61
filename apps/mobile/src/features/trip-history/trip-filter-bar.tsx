import { addDays, type DateRange, type LocalDate } from '@fleet/domain/calendar';
import { OPEN_TRIP_STATES } from '@fleet/domain/trip-state';
import { isEqual, sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../format/use-format';
import { Chip, ChipBar } from '../../ui/chip';
import { FilterChip, SelectSheet, type SelectOption } from '../../ui/select-field';
import { useDriversQuery } from '../drivers/driver-hooks';
import { DateRangeSheet } from '../reports/date-range-sheet';
import { TRIP_STATE_LABELS } from '../trips/trip-labels';
import type { TripFilters } from './use-trip-search';

const STATE_OPTIONS = [
  { value: 'unassigned', label: TRIP_STATE_LABELS.unassigned },
  { value: OPEN_TRIP_STATES.join(','), label: 'Active' },
  { value: 'delivered', label: TRIP_STATE_LABELS.delivered },
  { value: 'failed', label: TRIP_STATE_LABELS.failed },
  { value: 'cancelled', label: TRIP_STATE_LABELS.cancelled },
];

function listDatePresets(today: LocalDate): SelectOption<DateRange | undefined>[] {
  const getRange = (startOffset: number, endOffset: number): DateRange => ({
    startDate: addDays(today, startOffset),
    endDate: addDays(today, endOffset),
  });
  return [
    { label: 'Any date', value: undefined },
    { label: 'Today', value: getRange(0, 0) },
    { label: 'Tomorrow', value: getRange(1, 1) },
    { label: 'Yesterday', value: getRange(-1, -1) },
    { label: 'Last 7 days', value: getRange(-6, 0) },
    { label: 'Last 30 days', value: getRange(-29, 0) },
  ];
}

interface DateChipProps {
  range: DateRange | undefined;
  onChange: (range: DateRange | undefined) => void;
}

const CUSTOM_RANGE_LABEL = 'Choose dates…';

function DateChip({ range, onChange }: DateChipProps): ReactElement {
  const { today, formatDateRange } = useFormat();
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const presets = listDatePresets(today);
  const presetLabel = presets.find(({ value }) => isEqual(value, range))?.label;
  const rangeLabel = range && (presetLabel ?? formatDateRange(range));

  function selectOption(label: string): void {
    // iOS refuses to present a modal in the frame that dismisses another.
    if (label === CUSTOM_RANGE_LABEL) requestAnimationFrame(() => setIsRangeSheetOpen(true));
    else onChange(presets.find((preset) => preset.label === label)?.value);
  }

  return (
    <>
      <Chip
        hasMenu
        label={rangeLabel ?? 'Date'}
        accessibilityLabel={`Date: ${rangeLabel ?? presetLabel}`}
        isSelected={range !== undefined}
        onPress={() => setIsPresetSheetOpen(true)}
      />
      {isPresetSheetOpen && (
        <SelectSheet
          title="Pickup date"
          options={[...presets.map(({ label }) => label), CUSTOM_RANGE_LABEL].map((label) => ({ label, value: label }))}
          value={presetLabel ?? CUSTOM_RANGE_LABEL}
          onChange={selectOption}
          onClose={() => setIsPresetSheetOpen(false)}
        />
      )}
      {isRangeSheetOpen && (
        <DateRangeSheet
          initialRange={range ?? { startDate: today, endDate: today }}
          onChange={onChange}
          onClose={() => setIsRangeSheetOpen(false)}
        />
      )}
    </>
  );
}

interface TripFilterBarProps {
  filters: TripFilters;
  onChange: (filters: TripFilters) => void;
}

export function TripFilterBar({ filters, onChange }: TripFilterBarProps): ReactElement {
  const drivers = sortBy(useDriversQuery().data ?? [], ['name']);
  return (
    <ChipBar>
      <FilterChip
        label="Status"
        allLabel="Any status"
        options={STATE_OPTIONS}
        value={filters.states}
        onChange={(states) => onChange({ ...filters, states })}
      />
      <FilterChip
        label="Driver"
        allLabel="All drivers"
        options={drivers.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.driverId}
        onChange={(driverId) => onChange({ ...filters, driverId })}
      />
      <DateChip range={filters.dateRange} onChange={(dateRange) => onChange({ ...filters, dateRange })} />
      <Chip
        label="Proof not reviewed"
        isSelected={filters.hasUnreviewedProof}
        onPress={() => onChange({ ...filters, hasUnreviewedProof: filters.hasUnreviewedProof ? undefined : true })}
      />
    </ChipBar>
  );
}
