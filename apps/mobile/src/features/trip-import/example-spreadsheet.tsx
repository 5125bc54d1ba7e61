import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutSize } from '../../ui/layout-size';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const COLUMNS = [
  { field: 'address', header: 'Drop-off', flex: 3 },
  { field: 'customer', header: 'Customer', flex: 3 },
  { field: 'window', header: 'Window', flex: 2.2 },
  { field: 'fee', header: 'Fee', flex: 1.3 },
] as const;

const ROWS = [
  { address: '12 Harbour Road', customer: 'Corner Pharmacy', window: '09:00–11:00', fee: '30.00' },
  { address: '480 Mill Street', customer: 'Oak & Pine', window: '10:30–12:00', fee: '19.50' },
  { address: '7 Station Square', customer: 'City Clinic', window: '11:00–13:00', fee: '42.00' },
  { address: '95 Market Lane', customer: 'Green Grocer', window: '12:00–14:00', fee: '24.00' },
  { address: '230 Park Avenue', customer: 'Parkside Books', window: '13:30–15:00', fee: '18.00' },
  { address: '61 Bridge Street', customer: 'River Bakery', window: '14:00–16:00', fee: '27.50' },
  { address: '18 Orchard Way', customer: 'Petal & Stem', window: '15:00–17:00', fee: '35.00' },
  { address: '304 Canal Road', customer: 'Dock Hardware', window: '16:00–18:00', fee: '22.00' },
  { address: '5 College Green', customer: 'Campus Print', window: '16:30–18:30', fee: '16.50' },
];

const ROW_COUNT_BY_LAYOUT_SIZE = { compact: 3, medium: 9, expanded: 5 };

/** An illustration of a file. */
export function ExampleSpreadsheet(): ReactElement {
  const styles = useStyles();
  const layoutSize = useLayoutSize();
  const columns = layoutSize === 'compact' ? COLUMNS.slice(0, 2) : COLUMNS;
  const rows = ROWS.slice(0, ROW_COUNT_BY_LAYOUT_SIZE[layoutSize]);
  return (
    <View aria-hidden style={styles.sheet}>
      {columns.map(({ field, header, flex }) => (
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
          {rows.map((row) => (
            <Text
              key={row.address}
              variant="secondary"
              color="textMuted"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.cell}
            >
              {row[field]}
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
