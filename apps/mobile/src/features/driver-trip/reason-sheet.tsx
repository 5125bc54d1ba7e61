import { tripEventInputSchema } from '@fleet/contract/trips';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { getErrorMessage } from '../../api/error-messages';
import { Banner } from '../../ui/banner';
import type { ButtonProps } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { setFieldErrors, useAppForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';

const reasonFormSchema = z.object({
  reason: tripEventInputSchema.shape.note.unwrap().unwrap().min(1, 'Give a reason'),
});

interface ReasonSheetProps {
  title: string;
  subtitle: string;
  warning?: string;
  /** Preset reasons. Pressing one replaces the field's value. */
  suggestions: string[];
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  onSubmit: (reason: string) => Promise<void> | void;
  onClose: () => void;
}

export function ReasonSheet(props: ReasonSheetProps): ReactElement {
  const { title, subtitle, warning, suggestions, submitButton, onSubmit, onClose } = props;
  const form = useAppForm({
    defaultValues: { reason: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: reasonFormSchema },
    onSubmit: async ({ value, formApi }) => {
      try {
        await onSubmit(value.reason);
        onClose();
      } catch (error) {
        setFieldErrors(formApi, { reason: getErrorMessage(error) });
      }
    },
  });

  return (
    <form.AppField name="reason">
      {(field) => (
        <Sheet
          title={title}
          subtitle={subtitle}
          isDirty={field.state.value !== '' && !suggestions.includes(field.state.value)}
          onClose={onClose}
          footer={
            <form.AppForm>
              <form.SubmitButton size="large" style={styles.button} {...submitButton} />
            </form.AppForm>
          }
        >
          {warning ? <Banner tone="warning" title={warning} /> : null}
          <Row isWrapping style={styles.suggestions}>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                isSelected={field.state.value === suggestion}
                onPress={() => field.handleChange(suggestion)}
              />
            ))}
          </Row>
          <field.TextField label="Reason" placeholder="Choose one above, or type your own" multiline />
        </Sheet>
      )}
    </form.AppField>
  );
}

const styles = StyleSheet.create({ suggestions: { columnGap: spacing.sm }, button: { flex: 1 } });
