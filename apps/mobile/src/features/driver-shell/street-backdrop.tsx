import { range } from 'es-toolkit';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import type { MapPadding } from '../../platform/map';
import { useIsTextLarge } from '../../ui/font-scale';
import { Icon } from '../../ui/icon';
import { createStyles, useTheme } from '../../ui/theme';
import { radii, shadows, spacing } from '../../ui/tokens';

const BLOCK = { width: 62, height: 46, gap: 8 };
const COLUMN_INDEXES = range(-3, 9);
const ROW_INDEXES = range(-2, 18);
const PARK_BLOCKS = new Set(['0,4', '4,3', '4,4', '1,8', '5,10']);
const AVENUE_PATH = 'M-20 250C90 300 250 230 410 120M120-20C150 220 300 420 280 860';

/** A street illustration that replaces the map while the app has no position. */
export function StreetBackdrop({ padding }: { padding: MapPadding }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // With large text, the panel would cover half of the truck.
  const hasTruck = !useIsTextLarge();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMin slice">
        <G transform="rotate(-14 195 422)">
          {ROW_INDEXES.flatMap((row) =>
            COLUMN_INDEXES.map((column) => (
              <Rect
                key={`${column},${row}`}
                x={column * (BLOCK.width + BLOCK.gap)}
                y={row * (BLOCK.height + BLOCK.gap)}
                width={BLOCK.width}
                height={BLOCK.height}
                rx={radii.pill}
                fill={PARK_BLOCKS.has(`${column},${row}`) ? colors.successTint : colors.track}
              />
            )),
          )}
        </G>
        <Path d={AVENUE_PATH} fill="none" stroke={colors.background} strokeWidth={18} />
      </Svg>
      {hasTruck && (
        <View style={[styles.visibleArea, padding]}>
          <View style={styles.halo}>
            <View style={styles.disc}>
              <Icon icon={Truck} size={30} color="onPrimary" />
            </View>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.background },
  visibleArea: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  halo: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.surface, boxShadow: shadows.floating },
  disc: { padding: spacing.lg, borderRadius: radii.full, backgroundColor: colors.primary },
}));
