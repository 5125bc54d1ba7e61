import { addMilliseconds, HOUR_MS } from '@fleet/domain/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../format/use-format';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { PickerField, type FieldProps } from '../../ui/field';
import { Sheet } from '../../ui/sheet';
import { InstantFields } from './instant-fields';

const LABEL = 'Deliver by';

interface DeliverByProps {
  value: string | null;
  windowEnd: string | undefined;
  onChange: (value: string | null) => void;
}

function DeliverBySheet({
  value,
  windowEnd,
  onChange,
  onClose,
}: DeliverByProps & { onClose: () => void }): ReactElement {
  const now = useNow();
  const [deadline, setDeadline] = useState(value ?? addMilliseconds(windowEnd ?? now, HOUR_MS).toISOString());

  function saveDeadline(newValue: string | null): void {
    onChange(newValue);
    onClose();
  }

  return (
    <Sheet
      title={LABEL}
      subtitle="Without this deadline, a delivery is on time until the pickup window ends."
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label="No deadline" onPress={() => saveDeadline(null)} style={styles.button} />
          <Button label="Set deadline" onPress={() => saveDeadline(deadline)} style={styles.button} />
        </>
      }
    >
      <InstantFields dateLabel="Day" timeLabel="Time" value={deadline} onChange={setDeadline} />
    </Sheet>
  );
}

export function DeliverByField({
  value,
  windowEnd,
  onChange,
  ...fieldProps
}: DeliverByProps & Omit<FieldProps, 'label'>): ReactElement {
  const { formatDateTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        label={LABEL}
        placeholder="Optional"
        valueLabel={value ? formatDateTime(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DeliverBySheet value={value} windowEnd={windowEnd} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
