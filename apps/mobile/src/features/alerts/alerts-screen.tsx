import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useLayoutSize } from '../../ui/layout-size';
import { Screen, ScreenHeader, useScreenGutter } from '../../ui/screen';
import { spacing } from '../../ui/tokens';
import { AlertList } from './alert-list';

export function AlertsScreen(): ReactElement {
  const gutter = useScreenGutter();
  const layoutSize = useLayoutSize();
  const isCompact = layoutSize === 'compact';
  return (
    <Screen background={isCompact ? 'surface' : 'background'}>
      <ScreenHeader
        title="Alerts"
        actions={
          <Button
            variant="outline"
            icon={SlidersHorizontal}
            label="Alert settings"
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      <Card
        isFlush
        style={isCompact ? styles.edgeToEdge : [styles.inset, { marginHorizontal: gutter, marginBottom: gutter }]}
      >
        <AlertList rowLayout={layoutSize} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { flex: 1 },
  // The margin aligns the rows' padding with the narrower gutter of the header.
  edgeToEdge: { flex: 1, marginLeft: spacing.lg - spacing.xl, borderWidth: 0, borderRadius: 0 },
});
