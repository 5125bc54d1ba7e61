import type { ImportResult } from '@fleet/contract/trip-imports';
import type { TripFields } from '@fleet/contract/trips';
import { sumBy, uniqBy } from 'es-toolkit';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatCount, formatNumber } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { useScreenGutter } from '../../ui/screen';
import { Column, Row } from '../../ui/stack';
import { StatGroup } from '../../ui/stat-group';
import { Text } from '../../ui/text';

function openDashboard(): void {
  router.dismissTo('/trips');
  router.navigate('/dashboard');
}

interface ImportSuccessProps {
  result: ImportResult;
  sentTrips: TripFields[];
  onRestart: () => void;
}

export function ImportSuccess({ result, sentTrips, onRestart }: ImportSuccessProps): ReactElement {
  const gutter = useScreenGutter();
  const { importedCount, skippedCount } = result;

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gutter, paddingBottom: gutter }}>
      <Card style={styles.card}>
        <Column gap="xxl" style={styles.content}>
          <Column gap="lg" align="center">
            <IconTile icon={CircleCheck} tone="success" size={72} />
            <Column gap="xs">
              <Text role="heading" variant="title" align="center">
                {formatCount(importedCount, 'trip')} imported
              </Text>
              <Text color="textMuted" align="center">
                Unassigned trips wait on the Dashboard until you dispatch them.
                {skippedCount > 0 && ` Skipped ${formatCount(skippedCount, 'row')} imported earlier.`}
              </Text>
            </Column>
          </Column>
          {importedCount === sentTrips.length && <TripTotals trips={sentTrips} />}
          <Row isWrapping gap="sm">
            <Button label="Open the Dashboard" onPress={openDashboard} style={styles.button} />
            <Button variant="secondary" label="Import another file" onPress={onRestart} style={styles.button} />
          </Row>
        </Column>
      </Card>
    </ScrollView>
  );
}

function TripTotals({ trips }: { trips: TripFields[] }): ReactElement {
  const { formatMoney } = useFormat();
  return (
    <StatGroup
      stats={[
        { label: 'Customers', value: formatNumber(uniqBy(trips, (trip) => trip.customerName).length) },
        { label: 'Fees', value: formatMoney(sumBy(trips, (trip) => trip.feeMinor)) },
        { label: 'Driver pay', value: formatMoney(sumBy(trips, (trip) => trip.driverPayMinor)) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  content: { width: '100%', maxWidth: 480 },
  button: { flexGrow: 1 },
});
