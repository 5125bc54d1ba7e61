import type { TripFields } from '@fleet/contract/trips';
import type { StopKind } from '@fleet/domain/trip-stops';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import { useAccount } from '../../session/session-hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useIsFormDirty } from '../../ui/form';
import { PanelHeader } from '../../ui/panel-header';
import { chooseResult, type Stop } from '../address-search/stop';
import { TripFormFields } from '../trip-editor/trip-form-fields';
import { TripFormFooter } from '../trip-editor/trip-form-footer';
import { toFormValues } from '../trip-editor/trip-form-values';
import { useTripForm } from '../trip-editor/use-trip-form';
import { describeError } from './import-labels';
import { MapFormBody } from './map-form-body';
import { useReportDirtyState, type ImportPanelProps } from './panel-props';
import type { ReviewedRow, RowDecision } from './reviewed-rows';

interface RowPanelProps extends ImportPanelProps {
  row: ReviewedRow;
  onDecide: (decision: RowDecision) => void;
}

/** Starts an uncertain stop from its suggestion, which saving the row confirms. */
function applySuggestion(row: ReviewedRow, kind: StopKind, stop: Stop): Stop {
  const suggestion = row.suggestions[kind];
  return suggestion && !stop.pin ? chooseResult(stop.address, suggestion) : stop;
}

export function RowPanel({ row, onDecide, onClose, onDirtyChange }: RowPanelProps): ReactElement {
  const { currency } = useAccount().organisation;
  const { createId } = usePlatform();
  const values = toFormValues(row.trip, currency);
  const isImported = row.status === 'imported';
  const { form, stopEditor } = useTripForm({
    ...values,
    pickup: applySuggestion(row, 'pickup', values.pickup),
    dropoff: applySuggestion(row, 'dropoff', values.dropoff),
  });
  useReportDirtyState(useIsFormDirty(form), onDirtyChange);

  function saveRow(fields: TripFields): void {
    onDecide({ ...fields, id: row.isImported ? createId() : undefined });
  }

  return (
    <>
      <PanelHeader title={`Row ${row.rowNumber}`} subtitle={row.trip.dropoffAddress} onClose={onClose} />
      <MapFormBody stopEditor={stopEditor}>
        {isImported && <Banner title="This row is already a trip" message="Importing it again creates a second one." />}
        {row.errors.length > 0 && (
          <Banner tone="warning" title="Check before saving" message={row.errors.map(describeError).join('\n')} />
        )}
        <TripFormFields form={form} stopEditor={stopEditor} />
      </MapFormBody>
      <TripFormFooter form={form}>
        {!isImported && (
          <Button variant="secondary" label="Leave out" onPress={() => onDecide('excluded')} style={styles.button} />
        )}
        <Button
          label={isImported ? 'Import again' : 'Save row'}
          onPress={() => void form.handleSubmit({ onValid: saveRow })}
          style={styles.button}
        />
      </TripFormFooter>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
