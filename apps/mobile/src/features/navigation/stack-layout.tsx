import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** The layout of a tab that has several screens. */
export function StackLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
