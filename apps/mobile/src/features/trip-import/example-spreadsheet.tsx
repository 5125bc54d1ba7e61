import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutSize } from '../../ui/layout-size';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const COLUMNS = [
  { flex: 3, cells: ['Drop-off', '12 Harbour Road', '480 Mill Street', '7 Station Square'] },
  { flex: 3, cells: ['Customer', 'Corner Pharmacy', 'Oak & Pine', 'City Clinic'] },
  { flex: 2.2, cells: ['Window', '09:00–11:00', '10:30–12:00', '14:00–16:00'] },
  { flex: 1.3, cells: ['Fee', '30.00', '19.50', '42.00'] },
];

/** An illustration of a file. */
export function ExampleSpreadsheet(): ReactElement {
  const styles = useStyles();
  const columns = useLayoutSize() === 'compact' ? COLUMNS.slice(0, 2) : COLUMNS;
  return (
    <View aria-hidden style={styles.sheet}>
      {columns.map(({ flex, cells: [header, ...values] }) => (
        <View key={header} style={[styles.column, { flex }]}>
          <Text
            variant="secondary"
            weight="semibold"
            color="info"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.cell, styles.header]}
          >
            {header}
          </Text>
          {values.map((value) => (
            <Text
              key={value}
              variant="secondary"
              color="textMuted"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.cell}
            >
              {value}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The cells cover the sheet's colour except in the gaps, which become grid lines.
  sheet: {
    flexDirection: 'row',
    gap: 1,
    width: '100%',
    maxWidth: 540,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  column: { gap: 1 },
  cell: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, backgroundColor: colors.surface },
  header: { backgroundColor: colors.infoTint },
}));
