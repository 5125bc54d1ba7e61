import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/stack';
import { spacing } from '../../ui/tokens';

interface FormColumnsProps {
  isWide: boolean;
  first: ReactNode;
  second: ReactNode;
}

/** Side by side when `isWide`, or else stacked. The tree is the same in both, so rotation keeps the focus. */
export function FormColumns({ isWide, first, second }: FormColumnsProps): ReactElement {
  return (
    <Column gap="lg" style={isWide && styles.row}>
      <Column gap="lg" style={isWide && styles.column}>
        {first}
      </Column>
      <Column gap="lg" style={isWide && styles.column}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.xxl }, column: { flex: 1 } });
