import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { ConsumedInsetsContext } from '../../ui/insets';
import { BottomTabs } from './bottom-tabs';
import { DRIVER_DESTINATIONS } from './destinations';
import { listTabItems } from './tab-items';

export function DriverTabsLayout(): ReactElement {
  return (
    <ConsumedInsetsContext value={{ bottom: true }}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <BottomTabs items={listTabItems(props, DRIVER_DESTINATIONS)} />}
      >
        {DRIVER_DESTINATIONS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </ConsumedInsetsContext>
  );
}
