import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CountBadge, formatBadgeCount } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { FIXED_SHAPE_MAX_FONT_SCALE, type ColorName } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { TabItem } from './tab-items';

interface TabButtonProps {
  item: TabItem;
  color: ColorName;
  style: StyleProp<ViewStyle>;
}

export function TabButton({ item, color, style }: TabButtonProps): ReactElement {
  const { label, icon, isSelected, unreadCount, onPress } = item;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${label}, ${formatBadgeCount(unreadCount)} unread` : label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon icon={icon} size={22} color={color} />
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 3 },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 2 },
  label: { fontSize: 11 },
});
