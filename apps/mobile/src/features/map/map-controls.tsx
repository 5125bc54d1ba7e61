import Layers from 'lucide-react-native/icons/layers';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/platform-context';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { radii } from '../../ui/tokens';
import type { MapLayer } from '../map-surface/map-surface';

interface MapControlsProps {
  layer: MapLayer;
  onLayerChange: (layer: MapLayer) => void;
  onFit: () => void;
}

export function MapControls({ layer, onLayerChange, onFit }: MapControlsProps): ReactElement {
  const { streetMap } = usePlatform();
  return (
    <Card variant="floating" style={styles.controls}>
      <IconButton variant="plain" icon={Scan} label="Fit map" onPress={onFit} />
      {streetMap && (
        <IconButton
          variant="plain"
          icon={Layers}
          label={layer === 'streets' ? 'Show plain grid' : 'Show streets'}
          onPress={() => onLayerChange(layer === 'streets' ? 'grid' : 'streets')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ controls: { padding: 0, borderRadius: radii.control } });
