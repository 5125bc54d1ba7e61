import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionSheet } from '../../ui/action-menu';
import { createStyles } from '../../ui/theme';
import { TabButton } from './tab-button';
import type { TabItem } from './tab-items';

export function BottomTabs({ items }: { items: TabItem[] }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isMoreOpen, setIsMoreOpen] = useState(false);

  const primaryItems = items.filter((item) => !item.isSecondary);
  const secondaryItems = items.filter((item) => item.isSecondary);
  const moreItem: TabItem = {
    routeName: 'more',
    label: 'More',
    icon: Ellipsis,
    isSelected: secondaryItems.some((item) => item.isSelected),
    unreadCount: 0,
    onPress: () => setIsMoreOpen(true),
  };
  const visibleItems = secondaryItems.length > 0 ? [...primaryItems, moreItem] : primaryItems;

  return (
    <>
      <View
        role="tablist"
        aria-label="Main"
        style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {visibleItems.map((item) => (
          <TabButton
            key={item.routeName}
            item={item}
            color={item.isSelected ? 'text' : 'textMuted'}
            style={styles.tab}
          />
        ))}
      </View>
      {isMoreOpen && <ActionSheet title="More" actions={secondaryItems} onClose={() => setIsMoreOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, minHeight: 54, paddingTop: 4 },
}));
