import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { Destination } from './destinations';

export interface TabItem extends Destination {
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function listTabItems(
  { state, emitter, navigateToTab }: BottomTabBarProps,
  destinations: Destination[],
  unreadCountByRouteName: Partial<Record<string, number>> = {},
): TabItem[] {
  return destinations.flatMap((destination) => {
    const route = state.routes.find(({ name }) => name === destination.routeName);
    if (!route) return [];

    const isSelected = route === state.routes[state.index];
    const onPress = (): void => {
      // The selected tab's stack answers this event by returning to its first screen.
      emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigateToTab(route.key);
    };
    return [{ ...destination, isSelected, unreadCount: unreadCountByRouteName[route.name] ?? 0, onPress }];
  });
}
