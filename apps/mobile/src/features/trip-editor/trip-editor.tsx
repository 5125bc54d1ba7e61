import type { TripDetail, TripFields } from '@fleet/contract/trips';
import { getDistanceM, getEtaMinutes } from '@fleet/domain/geo';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatMinutes } from '../../format/durations';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { usePlatform } from '../../platform/platform-context';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirm';
import { useDiscardGuard } from '../../ui/discard-guard';
import { useIsFormDirty } from '../../ui/form';
import { FormScrollView } from '../../ui/form-scroll-view';
import { PanelHeader } from '../../ui/panel-header';
import { Column } from '../../ui/stack';
import { showSuccessToast } from '../../ui/toast';
import type { StopEditor } from '../address-search/use-stop-editor';
import { useMapScene } from '../map/use-map-scene';
import { closePanel } from '../trips/panel-navigation';
import { useCreateTripMutation, useDeleteTripMutation, useUpdateTripMutation } from '../trips/trip-hooks';
import { TripFormFields } from './trip-form-fields';
import { TripFormFooter } from './trip-form-footer';
import type { TripFormValues } from './trip-form-values';
import { useTripForm } from './use-trip-form';

interface TripEditorProps {
  title: string;
  initialValues: TripFormValues;
  /** The trip to update. Without it, saving creates one. */
  trip?: TripDetail;
  previousTripId?: string;
  notice?: string;
}

function useRouteSummary({ scene }: StopEditor): string {
  const { formatDistance } = useFormat();
  const [firstStop, secondStop] = scene.stops ?? [];
  if (!firstStop) return 'Choose the pickup and the drop-off';
  if (!secondStop) return firstStop.kind === 'pickup' ? 'Choose the drop-off' : 'Choose the pickup';
  const distanceM = getDistanceM(firstStop.coordinates, secondStop.coordinates);
  if (distanceM === 0) return 'The pickup and the drop-off are the same';
  return joinDetails(formatDistance(distanceM), `about ${formatMinutes(getEtaMinutes(distanceM))}`);
}

export function TripEditor({ title, initialValues, trip, previousTripId, notice }: TripEditorProps): ReactElement {
  const isOnline = useIsOnline();
  const { createId } = usePlatform();
  // One id for every attempt, so that saving again after a lost response creates no second trip.
  const [newTripId] = useState(createId);
  const [isDispatching, setIsDispatching] = useState(false);
  const createMutation = useCreateTripMutation();
  const updateMutation = useUpdateTripMutation();
  const deleteMutation = useDeleteTripMutation();
  const { form, stopEditor } = useTripForm(initialValues);
  const releaseGuard = useDiscardGuard(useIsFormDirty(form));
  const routeSummary = useRouteSummary(stopEditor);
  useMapScene(stopEditor.scene);

  const isUnassigned = !trip || trip.state === 'unassigned';
  const isSaving = createMutation.isPending || updateMutation.isPending;
  const isDisabled = !isOnline || isSaving || deleteMutation.isPending;

  function saveTrip(fields: TripFields, shouldDispatch: boolean): void {
    function onSuccess({ id, ref }: TripDetail): void {
      releaseGuard();
      if (shouldDispatch) return router.replace(`/dashboard/trips/${id}/dispatch`);
      showSuccessToast(`${ref} saved`);
      closePanel();
    }

    setIsDispatching(shouldDispatch);
    if (trip) updateMutation.mutate({ tripId: trip.id, fields }, { onSuccess });
    else createMutation.mutate({ ...fields, id: newTripId, previousTripId }, { onSuccess });
  }

  function submitForm(shouldDispatch: boolean): void {
    stopEditor.finish();
    void form.handleSubmit({ onValid: (fields) => saveTrip(fields, shouldDispatch) });
  }

  async function confirmDeletion({ id, ref, customerName }: TripDetail): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${ref}?`,
      message: `The trip for ${customerName} is removed for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(id, {
      onSuccess: () => {
        releaseGuard();
        showSuccessToast(`${ref} deleted`);
        router.dismissTo('/dashboard');
      },
    });
  }

  return (
    <Column flex={1}>
      <PanelHeader
        title={title}
        subtitle={routeSummary}
        onBack={closePanel}
        trailing={
          trip?.state === 'unassigned' &&
          trip.proofs.length === 0 && (
            <IconButton
              variant="dangerSecondary"
              icon={Trash2}
              label="Delete trip"
              isDisabled={isDisabled}
              onPress={() => void confirmDeletion(trip)}
            />
          )
        }
      />
      <FormScrollView>
        {notice && <Banner title={notice} />}
        <TripFormFields form={form} stopEditor={stopEditor} />
      </FormScrollView>
      <TripFormFooter form={form}>
        <Button
          variant={isUnassigned ? 'secondary' : 'primary'}
          label="Save"
          isDisabled={isDisabled}
          isLoading={isSaving && !isDispatching}
          onPress={() => submitForm(false)}
          style={styles.button}
        />
        {isUnassigned && (
          <Button
            label="Save and dispatch"
            isDisabled={isDisabled}
            isLoading={isSaving && isDispatching}
            onPress={() => submitForm(true)}
            style={styles.wideButton}
          />
        )}
      </TripFormFooter>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 }, wideButton: { flex: 1.5 } });
