import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactElement } from 'react';
import { ConnectionBar } from '../../realtime/connection-bar';
import { RealtimeProvider } from '../../realtime/realtime-provider';
import { ConsumedInsetsContext } from '../../ui/insets';
import { useLayoutSize } from '../../ui/layout-size';
import { useUnreadAlertCount } from '../alerts/alert-hooks';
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
    </RealtimeProvider>
  );
}

function ManagerTabs(): ReactElement {
  const isCompact = useLayoutSize() === 'compact';
  const consumedInsets = use(ConsumedInsetsContext);
  return (
    <ConsumedInsetsContext value={{ ...consumedInsets, bottom: isCompact }}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: isCompact ? 'bottom' : 'left' }}
        tabBar={(props) => <ManagerTabBar {...props} />}
      >
        {MANAGER_DESTINATIONS.map(({ routeName }) => (
          // A hidden tab stops its effects and queries. The Dashboard does not, so that its map need not load again.
          <Tabs.Screen key={routeName} name={routeName} activityEnabled={routeName !== 'dashboard'} />
        ))}
      </Tabs>
    </ConsumedInsetsContext>
  );
}

function ManagerTabBar(props: BottomTabBarProps): ReactElement {
  const items = listTabItems(props, MANAGER_DESTINATIONS, { alerts: useUnreadAlertCount() });
  return useLayoutSize() === 'compact' ? <BottomTabs items={items} /> : <Rail items={items} />;
}
