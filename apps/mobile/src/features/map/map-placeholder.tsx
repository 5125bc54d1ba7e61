import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import type { MapPadding } from '../../platform/map';
import { Icon, type IconComponent } from '../../ui/icon';
import { createStyles, useTheme } from '../../ui/theme';
import { radii, shadows, spacing } from '../../ui/tokens';

const BLOCK = { width: 70, height: 54 };
/** The rotated grid covers the largest tablet in both orientations. */
const STREETS_PATH = range(-6, 32)
  .map((index) => `M${index * BLOCK.width} 0v1700M-400 ${index * BLOCK.height}h1800`)
  .join('');
const AVENUES_PATH =
  'M-20 250C90 300 250 230 410 120S900 60 1400 420M120-20C150 220 300 420 280 860S240 1200 200 1400M1000-20C900 400 600 600 560 1400';
const PARK_BLOCKS = [
  { column: 0, row: 2 },
  { column: 3, row: 4 },
  { column: 3, row: 5 },
  { column: -1, row: 8 },
  { column: 7, row: 6 },
  { column: 6, row: 12 },
  { column: 12, row: 13 },
  { column: 13, row: 13 },
];

/** A street illustration that fills its parent while the map's area is unknown. */
export function MapPlaceholder({ icon, padding }: { icon: IconComponent; padding: MapPadding }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={[StyleSheet.absoluteFill, styles.streets]}>
        <Svg width="100%" height="100%">
          <G transform="rotate(-14)">
            {PARK_BLOCKS.map(({ column, row }) => (
              <Rect
                key={`${column},${row}`}
                x={column * BLOCK.width}
                y={row * BLOCK.height}
                {...BLOCK}
                fill={colors.successTint}
              />
            ))}
            <Path d={STREETS_PATH} stroke={colors.surfaceRaised} strokeWidth={6} />
          </G>
          <Path d={AVENUES_PATH} fill="none" stroke={colors.surfaceRaised} strokeWidth={16} />
        </Svg>
      </View>
      <View style={[styles.visibleArea, padding]}>
        <View style={styles.halo}>
          <View style={styles.disc}>
            <Icon icon={icon} size={30} color="onPrimary" />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.background },
  streets: { opacity: 0.7, backgroundColor: colors.track },
  visibleArea: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  halo: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.surface, boxShadow: shadows.floating },
  disc: { padding: spacing.lg, borderRadius: radii.full, backgroundColor: colors.primary },
}));
