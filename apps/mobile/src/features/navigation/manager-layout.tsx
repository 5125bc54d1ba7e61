import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { ConnectionBar } from '../../realtime/connection-bar';
import { RealtimeProvider } from '../../realtime/realtime-provider';
import { ReconnectingPill } from '../../realtime/reconnecting-pill';
import { ConsumedInsetsContext, useContentInsets } from '../../ui/insets';
import { useLayoutSize } from '../../ui/layout-size';
import { createStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { useUnreadAlertCount } from '../alerts/alert-hooks';
import { RestoredDocumentSheet } from '../documents/document-sheet';
import { BottomTabs } from './bottom-tabs';
import { MANAGER_DESTINATIONS } from './destinations';
import { Rail } from './rail';
import { listTabItems } from './tab-items';

export function ManagerLayout(): ReactElement {
  return (
    <RealtimeProvider>
      <ConnectionBar>
        <ManagerTabs />
      </ConnectionBar>
      <RestoredDocumentSheet />
    </RealtimeProvider>
  );
}

function ManagerTabs(): ReactElement {
  const styles = useStyles();
  const isCompact = useLayoutSize() === 'compact';
  const insets = useContentInsets();
  const consumedInsets = use(ConsumedInsetsContext);
  // The status bar has one text colour, so on a tablet the rail's dark background continues behind all of it.
  const hasDarkStatusBar = !isCompact && insets.top > 0;

  return (
    <View style={[styles.frame, hasDarkStatusBar && [styles.darkFrame, { paddingTop: insets.top }]]}>
      {hasDarkStatusBar && <StatusBar style="light" />}
      {!isCompact && <ReconnectingPill rowStyle={styles.topStatusRow} />}
      <ConsumedInsetsContext value={isCompact ? { ...consumedInsets, bottom: true } : { ...consumedInsets, top: true }}>
        <Tabs
          screenOptions={{
            headerShown: false,
            tabBarPosition: isCompact ? 'bottom' : 'left',
            sceneStyle: hasDarkStatusBar && styles.framedScene,
          }}
          tabBar={(props) => <ManagerTabBar {...props} />}
        >
          {MANAGER_DESTINATIONS.map(({ routeName }) => (
            // A hidden tab stops its effects and queries. The Dashboard does not, so that its map need not load again.
            <Tabs.Screen key={routeName} name={routeName} activityEnabled={routeName !== 'dashboard'} />
          ))}
        </Tabs>
      </ConsumedInsetsContext>
    </View>
  );
}

function ManagerTabBar(props: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const items = listTabItems(props, MANAGER_DESTINATIONS, { alerts: useUnreadAlertCount() });
  if (useLayoutSize() !== 'compact') return <Rail items={items} />;
  return (
    <>
      <ReconnectingPill rowStyle={styles.bottomStatusRow} />
      <BottomTabs items={items} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1 },
  darkFrame: { backgroundColor: colors.rail },
  topStatusRow: { backgroundColor: colors.rail },
  bottomStatusRow: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  framedScene: { overflow: 'hidden', borderTopLeftRadius: radii.card },
}));
