import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { useContentInsets } from '../../ui/insets';
import { createStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { TabButton } from './tab-button';
import type { TabItem } from './tab-items';

/** The tablet's navigation. The last item sits at the bottom. */
export function Rail({ items }: { items: TabItem[] }): ReactElement {
  const styles = useStyles();
  const insets = useContentInsets();

  return (
    <View style={styles.rail}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.logo}>
          <Icon icon={Navigation} color="white" />
        </View>
        <View role="tablist" aria-label="Main" style={styles.tabs}>
          {items.map((item, index) => (
            <TabButton
              key={item.routeName}
              item={item}
              color={item.isSelected ? 'onRail' : 'onRailMuted'}
              style={[styles.tab, item.isSelected && styles.selectedTab, index === items.length - 1 && styles.lastTab]}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: { width: sizes.rail, backgroundColor: colors.rail },
  content: { flexGrow: 1, gap: spacing.xxl, paddingTop: 18, paddingHorizontal: spacing.xs },
  logo: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.control,
    backgroundColor: colors.brand,
  },
  tabs: { flexGrow: 1, gap: 6 },
  tab: { minHeight: 56, borderRadius: radii.control },
  selectedTab: { backgroundColor: colors.railSelected },
  lastTab: { marginTop: 'auto' },
}));
