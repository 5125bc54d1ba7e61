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
  /** For a form that saves on the device. */
  worksOffline?: boolean;
  /** The default values are unsaved work, so closing asks even without an edit. */
  isRestored?: boolean;
  /** The `error` of `useFormRequest`. */
  error: unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a form, its submit button, and its offline and error banners. */
export function FormSheet({
  form,
  submitLabel,
  isDestructive = false,
  worksOffline = false,
  isRestored = false,
  error,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const canSubmit = useIsOnline() || worksOffline;
  const isDirty = useIsFormDirty(form) || isRestored;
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
          isDisabled={!canSubmit}
          onPress={() => void form.handleSubmit()}
          style={{ flex: 1 }}
        />
      }
    >
      {!canSubmit && <Banner tone="warning" icon={WifiOff} title="You're offline. Reconnect to continue." />}
      {canSubmit && error !== undefined && <Banner tone="danger" title={getErrorMessage(error)} />}
      {children}
    </Sheet>
  );
}
