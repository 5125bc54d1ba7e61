import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useLayoutSize } from '../../ui/layout-size';
import { Screen, ScreenHeader, useScreenGutter } from '../../ui/screen';
import { AlertList } from './alert-list';

export function AlertsScreen(): ReactElement {
  const gutter = useScreenGutter();
  const layoutSize = useLayoutSize();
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
      <Card isFlush style={{ flex: 1, marginHorizontal: gutter, marginBottom: gutter }}>
        <AlertList rowLayout={layoutSize} />
      </Card>
    </Screen>
  );
}
