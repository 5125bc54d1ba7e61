import { driverIssueSchema, type Driver } from '@fleet/contract/drivers';
import type { ReactElement } from 'react';
import { useAppForm } from '../../ui/form';
import { useFlagIssueMutation } from '../drivers/driver-hooks';
import { FormSheet } from '../forms/form-sheet';
import { useFormRequest } from '../forms/use-form-request';

export function FlagIssueSheet({ driver, onClose }: { driver: Driver; onClose: () => void }): ReactElement {
  const flagIssue = useFlagIssueMutation();
  const { formOptions, error } = useFormRequest({
    schema: driverIssueSchema.pick({ reason: true }),
    send: async (input) => {
      await flagIssue.mutateAsync({ driverId: driver.id, reason: input.reason });
      onClose();
    },
  });
  const form = useAppForm({ ...formOptions, defaultValues: { reason: '' } });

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
