import { driverIssueSchema, type Driver } from '@fleet/contract/drivers';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useAppForm } from '../../ui/form';
import { useFlagIssueMutation } from '../drivers/driver-hooks';
import { FormSheet } from '../forms/form-sheet';
import { useFormSubmission } from '../forms/use-form-submission';

export function FlagIssueSheet({ driver, onClose }: { driver: Driver; onClose: () => void }): ReactElement {
  const flagIssue = useFlagIssueMutation();
  const { submit, error } = useFormSubmission();
  const form = useAppForm({
    defaultValues: { reason: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: driverIssueSchema.pick({ reason: true }) },
    onSubmit: ({ value, formApi }) =>
      submit(formApi, async () => {
        await flagIssue.mutateAsync({ driverId: driver.id, reason: value.reason });
        onClose();
      }),
  });

  return (
    <FormSheet
      form={form}
      title="Flag an issue"
      subtitle={driver.name}
      submitLabel="Flag issue"
      error={error}
      onClose={onClose}
    >
      <form.AppField name="reason">
        {(field) => (
          <field.TextField
            label="Reason"
            hint="They get no new trips until a manager clears the issue."
            multiline
            autoFocus
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
