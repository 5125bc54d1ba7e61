import { useStore, type AnyFormApi } from '@tanstack/react-form';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '../../api/error-messages';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useIsFormDirty } from '../../ui/form';
import { Sheet } from '../../ui/sheet';

interface FormSheetProps {
  form: AnyFormApi;
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Also closes without asking, because the fields only confirm the action. */
  isDestructive?: boolean;
  /** The `error` of `useFormSubmission`. */
  error: unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose form needs a connection to submit. */
export function FormSheet({
  form,
  submitLabel,
  isDestructive = false,
  error,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const isDirty = useIsFormDirty(form);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  return (
    <Sheet
      {...sheetProps}
      isDirty={isDirty && !isDestructive}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={() => void form.handleSubmit()}
          style={{ flex: 1 }}
        />
      }
    >
      {!isOnline && <Banner tone="warning" icon={WifiOff} title="You’re offline. Reconnect to continue." />}
      {isOnline && error !== undefined && <Banner tone="danger" title={getErrorMessage(error)} />}
      {children}
    </Sheet>
  );
}
