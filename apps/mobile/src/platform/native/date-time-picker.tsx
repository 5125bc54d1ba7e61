import { DateTimePicker as SystemPicker } from '@expo/ui/community/datetime-picker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useTheme } from '../../ui/theme';
import type { DateTimePickerProps } from '../components';

type PickerMode = DateTimePickerProps['mode'];

/** A date without a daylight saving transition, so that every time of day exists on it. */
const TIME_PICKER_DATE = '2001-01-15';
/** iOS takes the hour cycle from the locale, and the app shows 24-hour times. */
const LOCALE_WITH_24_HOURS = 'en_GB';

/** The system pickers work in the device's time zone, so the wall-clock value is read in that zone. */
function parseValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_PICKER_DATE}T${value}:00`);
}

function formatValue(mode: PickerMode, date: Date): string {
  const pad = (part: number): string => String(part).padStart(2, '0');
  return mode === 'date'
    ? `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`
    : `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

function AndroidPicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  return (
    <SystemPicker
      mode={mode}
      value={parseValue(mode, value)}
      is24Hour
      accentColor={useTheme().colors.info}
      onValueChange={(_event, date) => onConfirm(formatValue(mode, date))}
      onDismiss={onCancel}
    />
  );
}

/** iOS has only an inline picker, so the app supplies the sheet and its button. */
function IosPicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseValue(mode, value));

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(formatValue(mode, date))} />}
    >
      <SystemPicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={mode === 'time' ? LOCALE_WITH_24_HOURS : undefined}
        accentColor={useTheme().colors.info}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
