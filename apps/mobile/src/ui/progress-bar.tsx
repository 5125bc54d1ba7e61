import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme';
import { radii } from './tokens';

const HEIGHT = 6;

/** Decorative: adjacent text states the value. `ratio` is between 0 and 1. */
export function ProgressBar({ ratio }: { ratio: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexGrow: 1, height: HEIGHT, borderRadius: radii.full, backgroundColor: colors.border },
  fill: { position: 'absolute', height: HEIGHT, borderRadius: radii.full, backgroundColor: colors.info },
}));
