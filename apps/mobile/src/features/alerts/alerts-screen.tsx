import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
        style={[styles.fill, isCompact ? styles.edgeToEdge : { marginHorizontal: gutter, marginBottom: gutter }]}
      >
        <View style={[styles.fill, isCompact && styles.compactList]}>
          <AlertList rowLayout={layoutSize} />
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  edgeToEdge: { borderWidth: 0, borderRadius: 0 },
  // The margin aligns the rows' padding with the narrower gutter of the header.
  compactList: { marginHorizontal: spacing.lg - spacing.xl },
});
