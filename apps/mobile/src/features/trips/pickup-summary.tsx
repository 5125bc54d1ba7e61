import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormat } from '../../format/use-format';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { findUrgencyBadge, type TripWithTiming } from './trip-urgency';

interface PickupSummaryProps extends TripWithTiming {
  now: Date;
  style?: StyleProp<ViewStyle>;
}

/** The route and the deadline of an unassigned trip. */
export function PickupSummary({ trip, timing, now, style }: PickupSummaryProps): ReactElement {
  const { formatTimeRange } = useFormat();
  const badge = findUrgencyBadge({ trip, timing }, now) ?? {
    label: `Pick up ${formatTimeRange(trip.windowStart, trip.windowEnd)}`,
  };
  return (
    <View style={[styles.summary, style]}>
      <Text variant="secondary" color="textMuted" maxLineCount={1}>
        {trip.pickupAddress} → {trip.dropoffAddress}
      </Text>
      <Badge icon={Clock} {...badge} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 5 } });
