import { createContext, use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** The edges that an ancestor, such as the tab bar, already keeps clear of the system bars. */
export const ConsumedInsetsContext = createContext<Partial<Record<keyof EdgeInsets, boolean>>>({});

/** The safe-area insets that content still has to apply. */
export function useContentInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const isConsumed = use(ConsumedInsetsContext);
  return {
    top: isConsumed.top ? 0 : insets.top,
    right: isConsumed.right ? 0 : insets.right,
    bottom: isConsumed.bottom ? 0 : insets.bottom,
    left: isConsumed.left ? 0 : insets.left,
  };
}
