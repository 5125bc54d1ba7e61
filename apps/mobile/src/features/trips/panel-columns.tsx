import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/theme';

/** The two halves of a wide panel, each as high as the panel. */
export function PanelColumns({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{left}</View>
      <View style={[styles.column, styles.rightColumn]}>{right}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  rightColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
