import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useLayoutSize } from '../../ui/layout-size';
import { Screen, ScreenHeader, useScreenGutter } from '../../ui/screen';
import { AlertList } from './alert-list';

export function AlertsScreen(): ReactElement {
  const gutter = useScreenGutter();
  const isCompact = useLayoutSize() === 'compact';
  return (
    <Screen>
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
        <AlertList isWide={!isCompact} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { flex: 1 },
  edgeToEdge: { flex: 1, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0, borderBottomWidth: 0 },
});
