import type { TripState } from '@fleet/domain/trip-state';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';

const STEPS: readonly TripState[] = ['accepted', 'at_pickup', 'picked_up', 'at_dropoff', 'delivered'];

/** Decorative: the text beside it names the state. */
export function TripProgressBar({ state }: { state: TripState }): ReactElement {
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(state);
  return (
    <View aria-hidden style={styles.bar}>
      {STEPS.map((step, index) => (
        <View key={step} style={[styles.segment, index <= currentIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', flexShrink: 1, gap: 3 },
  segment: { flexShrink: 1, width: 16, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.info },
}));
