import { addDays, getLocalDate, toInstant } from '@fleet/domain/calendar';
import { addMilliseconds, getElapsedMs } from '@fleet/domain/time';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../format/use-format';
import { useAccount } from '../../session/session-hooks';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { PickerField, type FieldProps } from '../../ui/field';
import { FieldRow } from '../../ui/field-row';
import { Sheet } from '../../ui/sheet';
import { spacing } from '../../ui/tokens';
import { InstantFields } from './instant-fields';
import { createWindowFromNow, type TimeWindow } from './trip-form-values';

const LABEL = 'Pickup window';

interface WindowProps {
  value: TimeWindow | null;
  onChange: (window: TimeWindow) => void;
}

function listPresets(now: Date, timeZone: string): { label: string; window: TimeWindow }[] {
  const tomorrow = addDays(getLocalDate(now, timeZone), 1);
  const tomorrowMorning = {
    start: toInstant(tomorrow, '08:00', timeZone).toISOString(),
    end: toInstant(tomorrow, '12:00', timeZone).toISOString(),
  };
  return [
    { label: 'Next 30 min', window: createWindowFromNow(now, 30) },
    { label: 'Next hour', window: createWindowFromNow(now, 60) },
    { label: 'Next 3 hours', window: createWindowFromNow(now, 180) },
    { label: 'Tomorrow morning', window: tomorrowMorning },
  ];
}

function PickupWindowSheet({ value, onChange, onClose }: WindowProps & { onClose: () => void }): ReactElement {
  const { timeZone } = useAccount().organisation;
  const now = useNow();
  const [draft, setDraft] = useState(value ?? createWindowFromNow(now));
  const durationMs = getElapsedMs(draft.start, draft.end);

  function changeStart(start: string): void {
    setDraft({ start, end: durationMs > 0 ? addMilliseconds(start, durationMs).toISOString() : draft.end });
  }

  function saveWindow(): void {
    onChange(draft);
    onClose();
  }

  return (
    <Sheet
      title={LABEL}
      subtitle="The trip is late if it isn't picked up by the end."
      onClose={onClose}
      footer={<Button label="Set window" isDisabled={durationMs <= 0} onPress={saveWindow} style={styles.button} />}
    >
      <FieldRow style={styles.presets}>
        {listPresets(now, timeZone).map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={isEqual(preset.window, draft)}
            onPress={() => setDraft(preset.window)}
          />
        ))}
      </FieldRow>
      <InstantFields dateLabel="Start day" timeLabel="Start time" value={draft.start} onChange={changeStart} />
      <InstantFields
        dateLabel="End day"
        timeLabel="End time"
        value={draft.end}
        error={durationMs > 0 ? undefined : 'Choose a time after the start'}
        onChange={(end) => setDraft({ ...draft, end })}
      />
    </Sheet>
  );
}

export function PickupWindowField({
  value,
  onChange,
  ...fieldProps
}: WindowProps & Omit<FieldProps, 'label'>): ReactElement {
  const { timeZone } = useAccount().organisation;
  const { formatTimeRange, today } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const dayPrefix = value && getLocalDate(value.start, timeZone) === today ? 'Today ' : '';

  return (
    <>
      <PickerField
        {...fieldProps}
        label={LABEL}
        valueLabel={value ? dayPrefix + formatTimeRange(value.start, value.end) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickupWindowSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its border, which makes this row gap look equal to the column gap.
  presets: { rowGap: spacing.xs },
  button: { flex: 1 },
});
