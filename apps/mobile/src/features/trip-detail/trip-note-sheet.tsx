import { MISSING_REASON_MESSAGE, tripNoteSchema, type Trip } from '@fleet/contract/trips';
import { hasGoodsOnBoard } from '@fleet/domain/trip-state';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Banner } from '../../ui/banner';
import { useAppForm } from '../../ui/form';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { FormSheet } from '../forms/form-sheet';
import { useFormRequest } from '../forms/use-form-request';
import { useTripEventMutation } from '../trips/trip-hooks';

const VARIANTS = {
  cancelled: {
    title: 'Cancel this trip?',
    submitLabel: 'Cancel trip',
    fieldLabel: 'Reason (optional)',
    successMessage: 'Trip cancelled',
    schema: z.object({ note: tripNoteSchema }),
  },
  issue: {
    title: 'Flag an issue',
    submitLabel: 'Flag issue',
    fieldLabel: 'Reason',
    successMessage: 'Issue flagged',
    schema: z.object({ note: tripNoteSchema.min(1, MISSING_REASON_MESSAGE) }),
  },
};

export type NoteEventType = keyof typeof VARIANTS;

function describeConsequence({ driverName }: Trip, type: NoteEventType): string {
  if (type === 'issue') return `The trip continues. ${driverName} gets no new trips until a manager clears the issue.`;
  return `${driverName ? `${driverName} is told and becomes available. ` : ''}This can't be undone.`;
}

interface TripNoteSheetProps {
  trip: Trip;
  type: NoteEventType;
  onClose: () => void;
}

/** Cancels the trip or flags an issue on it, with a reason for the timeline. */
export function TripNoteSheet({ trip, type, onClose }: TripNoteSheetProps): ReactElement {
  const { title, submitLabel, fieldLabel, successMessage, schema } = VARIANTS[type];
  const isCancellation = type === 'cancelled';
  const recordEvent = useTripEventMutation();
  const { formOptions, error } = useFormRequest({
    schema,
    send: async ({ note }) => {
      await recordEvent.mutateAsync({ tripId: trip.id, type, note });
      onClose();
      showSuccessToast(successMessage);
    },
  });
  const form = useAppForm({ ...formOptions, defaultValues: { note: '' } });

  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={`${trip.ref} · ${trip.customerName}`}
      submitLabel={submitLabel}
      isDestructive={isCancellation}
      error={error}
      onClose={onClose}
    >
      {isCancellation && hasGoodsOnBoard(trip.state) && (
        <Banner
          tone="warning"
          title={`${trip.driverName} has the goods`}
          message="Tell them where to take the goods, or reassign the trip instead."
        />
      )}
      <Text color="textMuted">{describeConsequence(trip, type)}</Text>
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            label={fieldLabel}
            placeholder="Shown on the trip's timeline"
            multiline
            autoFocus={!isCancellation}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
