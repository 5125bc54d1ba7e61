import type { DateTimePickerProps } from '@fleet/mobile/platform/components';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

export function DateTimePicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const [draft, setDraft] = useState(value);

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <form className="system-picker" action={() => onConfirm(draft)}>
        <label>
          {title}
          <input type={mode} required value={draft} onChange={(event) => setDraft(event.target.value)} />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </Modal>
  );
}
