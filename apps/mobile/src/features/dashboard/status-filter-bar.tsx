import type { Driver } from '@fleet/contract/drivers';
import type { DriverStatus } from '@fleet/domain/driver-status';
import { countBy, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../format/text';
import { Card } from '../../ui/card';
import { useLayoutSize } from '../../ui/layout-size';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { FIXED_SHAPE_MAX_FONT_SCALE, radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { DRIVER_STATUS_LABELS, DRIVER_STATUS_ORDER, DRIVER_STATUS_TONES } from '../drivers/driver-labels';

interface StatusFilterBarProps {
  drivers: Driver[];
  /** Empty shows every status. */
  selectedStatuses: DriverStatus[];
  onChange: (statuses: DriverStatus[]) => void;
}

/** The map's legend. Each entry also filters the map. */
export function StatusFilterBar({ drivers, selectedStatuses, onChange }: StatusFilterBarProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useLayoutSize() === 'compact';
  const countByStatus: Partial<Record<DriverStatus, number>> = countBy(drivers, (driver) => driver.status);

  return (
    <Card
      variant="floating"
      role="group"
      aria-label="Filter drivers by status"
      style={[styles.bar, isNarrow && styles.growing]}
    >
      {DRIVER_STATUS_ORDER.map((status) => {
        const count = formatNumber(countByStatus[status] ?? 0);
        const tone = DRIVER_STATUS_TONES[status];
        const isSelected = selectedStatuses.includes(status);
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${count} ${DRIVER_STATUS_LABELS[status]}`}
            onPress={() => onChange(xor(selectedStatuses, [status]))}
            style={[styles.target, styles.growing]}
          >
            <View
              style={[
                styles.entry,
                isNarrow && styles.stacked,
                isSelected && { backgroundColor: colors[`${tone}Tint`] },
              ]}
            >
              <View style={styles.count}>
                <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
                <Text variant="secondary" weight="bold" isTabular maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
                  {count}
                </Text>
              </View>
              <Text
                variant={isNarrow ? 'caption' : 'secondary'}
                color={isSelected ? tone : 'textMuted'}
                maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
              >
                {DRIVER_STATUS_LABELS[status]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 2,
    padding: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  growing: { flexGrow: 1 },
  target: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  entry: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10, borderRadius: 9 },
  stacked: { flexDirection: 'column', gap: 0, paddingHorizontal: spacing.xs, paddingVertical: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: radii.full },
});
