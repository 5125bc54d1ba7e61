import { formatLocalDate } from '@fleet/domain/calendar';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { usePlatform } from '../platform/platform-context';
import { IconButton } from './button';
import { PickerField, type FieldProps } from './field';

export interface DateTimeFieldProps extends FieldProps {
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time. Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** Where the picker opens while `value` is empty. */
  initialPickerValue: string;
  /** Replaces the default text of the value, for example with "Today". */
  valueLabel?: string;
  placeholder?: string;
  isClearable?: boolean;
  isDisabled?: boolean;
}

export function DateField(props: DateTimeFieldProps): ReactElement {
  return (
    <DateTimeField mode="date" valueLabel={props.value && formatLocalDate(props.value, 'D MMM YYYY')} {...props} />
  );
}

export function TimeField(props: DateTimeFieldProps): ReactElement {
  return <DateTimeField mode="time" valueLabel={props.value} {...props} />;
}

function DateTimeField({
  mode,
  value,
  valueLabel,
  onChange,
  initialPickerValue,
  isClearable = false,
  ...fieldProps
}: DateTimeFieldProps & { mode: 'date' | 'time' }): ReactElement {
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const hasValue = value !== '';

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={hasValue ? valueLabel : undefined}
        trailingIcon={mode === 'date' ? Calendar : Clock}
        trailingButton={
          isClearable &&
          hasValue && (
            <IconButton variant="plain" icon={X} label={`Clear ${fieldProps.label}`} onPress={() => onChange('')} />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={hasValue ? value : initialPickerValue}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
