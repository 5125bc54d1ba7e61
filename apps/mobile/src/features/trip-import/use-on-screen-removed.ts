import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Calls `onRemoved` when the screen leaves its stack. An effect's clean-up would also run on a switch to another tab. */
export function useOnScreenRemoved(onRemoved: () => void): void {
  const navigation = useNavigation();
  useEffect(() => {
    const unsubscribe = navigation.addListener('removed', onRemoved);
    // Expo Router emits `removed` after this clean-up, and documents deferring the call to receive it.
    return () => queueMicrotask(unsubscribe);
  }, [navigation, onRemoved]);
}
