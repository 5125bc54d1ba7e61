import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useContentInsets } from '../../ui/insets';
import { Screen, ScreenHeader, useScreenGutter } from '../../ui/screen';
import { spacing } from '../../ui/tokens';

export function SettingsPage({ children }: { children: ReactNode }): ReactElement {
  const gutter = useScreenGutter();
  const insets = useContentInsets();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: spacing.lg, paddingHorizontal: gutter, paddingBottom: insets.bottom + gutter }}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
