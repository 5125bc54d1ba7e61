import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale, useIsTextLarge } from '../../ui/font-scale';
import type { LayoutSize } from '../../ui/layout-size';
import { Row } from '../../ui/stack';
import { sizes, spacing } from '../../ui/tokens';

const BADGE_COLUMN_WIDTH = 104;

interface AlertColumnsProps {
  /** `medium` adds columns for `badge` and `time`, and `expanded` one for `detail`. */
  layout: LayoutSize;
  hasUnreadDot?: boolean;
  icon: ReactNode;
  title: ReactNode;
  detail: ReactNode;
  badge: ReactNode;
  time: ReactNode;
}

/** The layout of an alert's row and of its skeleton. */
export function AlertColumns({
  layout,
  hasUnreadDot = false,
  icon,
  title,
  detail,
  badge,
  time,
}: AlertColumnsProps): ReactElement {
  const fontScale = useFontScale();
  const isTextLarge = useIsTextLarge();
  const isWide = layout !== 'compact';
  const hasDetailColumn = layout === 'expanded' && !isTextLarge;

  return (
    <Row gap="md" style={[styles.content, (hasUnreadDot || isWide) && styles.contentBesideDot]}>
      {!isTextLarge && icon}
      <View style={[styles.texts, hasDetailColumn && styles.textColumns]}>
        <View style={hasDetailColumn && styles.titleColumn}>{title}</View>
        <View style={hasDetailColumn && styles.detailColumn}>{detail}</View>
      </View>
      {isWide && <View style={{ minWidth: BADGE_COLUMN_WIDTH * fontScale }}>{badge}</View>}
      {isWide && time}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md, paddingHorizontal: spacing.xl },
  contentBesideDot: { paddingRight: sizes.touchTarget + spacing.xs },
  texts: { flex: 1 },
  textColumns: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titleColumn: { flex: 4 },
  detailColumn: { flex: 3 },
});
