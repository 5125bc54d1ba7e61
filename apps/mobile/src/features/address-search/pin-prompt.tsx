import type { StopKind } from '@fleet/domain/trip-stops';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { STOP_LABELS } from '../trips/trip-labels';

interface PinPromptProps {
  kind: StopKind;
  hasPin: boolean;
  onDone: () => void;
}

export function PinPrompt({ kind, hasPin, onDone }: PinPromptProps): ReactElement {
  const stopName = STOP_LABELS[kind].toLowerCase();
  return (
    <Card variant="floating" style={styles.prompt}>
      <Icon icon={Crosshair} size={18} color="info" />
      <Text role="status" weight="semibold" style={styles.text}>
        {hasPin ? `Tap or drag to move the ${stopName}` : `Tap the map to place the ${stopName}`}
      </Text>
      <Button
        size="small"
        variant={hasPin ? 'primary' : 'secondary'}
        label={hasPin ? 'Done' : 'Cancel'}
        onPress={onDone}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  text: { flexShrink: 1 },
});
