import Navigation from 'lucide-react-native/icons/navigation';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { darkColors, FIXED_SHAPE_MAX_FONT_SCALE, lightColors, radii, spacing } from '../../ui/tokens';
import { CITY_COLORS, CityIllustration } from './city-illustration';

/** Darkens the illustration behind the text. */
function EdgeFade({ hasHeadline }: { hasHeadline: boolean }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.04} stopColor={CITY_COLORS.street} stopOpacity={0.9} />
          <Stop offset={0.2} stopColor={CITY_COLORS.street} stopOpacity={0} />
          <Stop offset={0.66} stopColor={CITY_COLORS.street} stopOpacity={0} />
          <Stop offset={0.86} stopColor={CITY_COLORS.street} stopOpacity={hasHeadline ? 0.95 : 0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface AuthHeroProps {
  isCompact?: boolean;
  style: StyleProp<ViewStyle>;
}

export function AuthHero({ isCompact = false, style }: AuthHeroProps): ReactElement {
  const hasHeadline = !isCompact;
  return (
    <View style={[styles.hero, isCompact ? styles.compact : styles.regular, style]}>
      <CityIllustration isCompact={isCompact} />
      <EdgeFade hasHeadline={hasHeadline} />
      <Column flex={1} justify="space-between" padding={isCompact ? 'lg' : 'xxxl'}>
        <Row gap="md">
          <View style={styles.logo}>
            <Icon icon={Navigation} size={18} color="white" />
          </View>
          <Text variant="subheading" color="white" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
            Fleet Dispatch
          </Text>
        </Row>
        {hasHeadline && (
          <Column gap="md" style={styles.headline}>
            <Text variant="display" color="white" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
              Every driver and every delivery, on one map.
            </Text>
            <Text color="onRailMuted" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
              Dispatch the nearest driver in a tap, and see the proof as it arrives.
            </Text>
          </Column>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: darkColors.border,
    borderRadius: radii.sheet,
    backgroundColor: CITY_COLORS.street,
  },
  compact: { minHeight: 132, maxHeight: 280 },
  regular: { minHeight: 440 },
  logo: { padding: 9, borderRadius: radii.control, backgroundColor: lightColors.brand },
  headline: { maxWidth: 480, paddingBottom: spacing.sm },
});
