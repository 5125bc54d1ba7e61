import type { TripDetail } from '@fleet/contract/trips';
import { getDistanceM, getEtaMinutes } from '@fleet/domain/geo';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatMinutes } from '../../format/durations';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { useDiscardGuard } from '../../ui/discard-guard';
import { useIsFormDirty } from '../../ui/form';
import { FormScrollView } from '../../ui/form-scroll-view';
import { PanelHeader } from '../../ui/panel-header';
import { Column } from '../../ui/stack';
import { listPins, type Stops } from '../address-search/stop';
import { useMapScene } from '../map/use-map-scene';
import { useIsPanelWide } from '../trips/panel-layout';
import { closePanel } from '../trips/panel-navigation';
import { TripFormFields } from './trip-form-fields';
import { TripFormFooter } from './trip-form-footer';
import type { TripFormValues } from './trip-form-values';
import { useDeleteTrip } from './use-delete-trip';
import { useSaveTrip, type NextStep } from './use-save-trip';
import { useTripForm } from './use-trip-form';

interface TripEditorProps {
  title: string;
  initialValues: TripFormValues;
  /** The trip to update. Without it, saving creates one. */
  trip?: TripDetail;
  previousTripId?: string;
  notice?: { title: string; message?: string };
}

function useRouteSummary(stops: Stops): string {
  const { formatDistance } = useFormat();
  const [firstPin, secondPin] = listPins(stops);
  if (!firstPin) return 'Choose the pickup and the drop-off';
  if (!secondPin) return firstPin.kind === 'pickup' ? 'Choose the drop-off' : 'Choose the pickup';
  const distanceM = getDistanceM(firstPin.coordinates, secondPin.coordinates);
  if (distanceM === 0) return 'The pickup and the drop-off are the same';
  return joinDetails(formatDistance(distanceM), `about ${formatMinutes(getEtaMinutes(distanceM))}`);
}

export function TripEditor({ title, initialValues, trip, previousTripId, notice }: TripEditorProps): ReactElement {
  const isOnline = useIsOnline();
  const isWide = useIsPanelWide();
  const { form, stopEditor } = useTripForm(initialValues);
  const releaseGuard = useDiscardGuard(useIsFormDirty(form));
  const { saveTrip, pendingStep } = useSaveTrip({ tripId: trip?.id, previousTripId, onSaved: releaseGuard });
  const { confirmDeletion, isDeleting } = useDeleteTrip(releaseGuard);
  const routeSummary = useRouteSummary(stopEditor.stops);
  useMapScene(stopEditor.scene);

  const isUnassigned = !trip || trip.state === 'unassigned';
  const canDelete = trip?.state === 'unassigned' && trip.proofs.length === 0;
  const isDisabled = !isOnline || pendingStep !== undefined || isDeleting;

  function submitForm(nextStep: NextStep): void {
    stopEditor.clearMode();
    void form.handleSubmit({ onValid: (fields) => saveTrip(fields, nextStep) });
  }

  return (
    <Column flex={1}>
      <PanelHeader
        title={title}
        subtitle={routeSummary}
        onBack={closePanel}
        trailing={
          canDelete && (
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
        {notice && <Banner {...notice} />}
        <TripFormFields form={form} stopEditor={stopEditor} isWide={isWide} />
      </FormScrollView>
      <TripFormFooter form={form}>
        <Button
          variant={isUnassigned ? 'secondary' : 'primary'}
          label="Save"
          isDisabled={isDisabled}
          isLoading={pendingStep === 'close'}
          onPress={() => submitForm('close')}
          style={styles.button}
        />
        {isUnassigned && (
          <Button
            label="Save and dispatch"
            isDisabled={isDisabled}
            isLoading={pendingStep === 'dispatch'}
            onPress={() => submitForm('dispatch')}
            style={isWide ? styles.button : styles.longButton}
          />
        )}
      </TripFormFooter>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 }, longButton: { flex: 1.5 } });
