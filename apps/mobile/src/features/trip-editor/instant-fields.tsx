import { getLocalDate, toInstant } from '@fleet/domain/calendar';
import type { ReactElement } from 'react';
import { useFormat } from '../../format/use-format';
import { useAccount } from '../../session/session-hooks';
import { DateField, TimeField } from '../../ui/date-field';
import { FieldRow } from '../../ui/field-row';

interface InstantFieldsProps {
  dateLabel: string;
  timeLabel: string;
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

/** A day and a time in the organisation's time zone. */
export function InstantFields({ dateLabel, timeLabel, value, error, onChange }: InstantFieldsProps): ReactElement {
  const { timeZone } = useAccount().organisation;
  const { formatDay, formatTime } = useFormat();
  const date = getLocalDate(value, timeZone);
  const time = formatTime(value);

  return (
    <FieldRow>
      <DateField
        label={dateLabel}
        value={date}
        valueLabel={formatDay(date)}
        initialPickerValue={date}
        onChange={(newDate) => onChange(toInstant(newDate, time, timeZone).toISOString())}
      />
      <TimeField
        label={timeLabel}
        value={time}
        error={error}
        initialPickerValue={time}
        onChange={(newTime) => onChange(toInstant(date, newTime, timeZone).toISOString())}
      />
    </FieldRow>
  );
}
