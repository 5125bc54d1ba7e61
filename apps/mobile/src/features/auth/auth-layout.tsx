import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useContentInsets } from '../../ui/insets';
import { useLayoutSize } from '../../ui/layout-size';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { AuthHero } from './auth-hero';

const FORM_PANE_WIDTH = 540;

export const AUTH_ROUTER_SETTINGS = { anchor: 'sign-in' };

/** In landscape, the illustration stays beside the forms. */
export function AuthLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useContentInsets();
  const isExpanded = useLayoutSize() === 'expanded';

  return (
    <Screen background="surface">
      <Row flex={1} align="stretch">
        {isExpanded && (
          <AuthHero
            style={{ flex: 1, margin: spacing.lg, marginRight: 0, marginBottom: Math.max(spacing.lg, insets.bottom) }}
          />
        )}
        <View style={isExpanded ? { width: FORM_PANE_WIDTH } : { flex: 1 }}>
          <Stack
            screenOptions={{
              headerShown: false,
              animation: isExpanded ? 'fade' : 'default',
              contentStyle: { backgroundColor: colors.surface },
            }}
          />
        </View>
      </Row>
    </Screen>
  );
}
