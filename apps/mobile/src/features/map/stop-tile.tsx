import type { StopKind } from '@fleet/domain/trip-stops';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { lightColors } from '../../ui/tokens';
import { STOP_ICONS } from '../trips/trip-labels';
import { PIN_SHADOW } from './pin-frame';

export function StopTile({ kind, style }: { kind: StopKind; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.tile, style]}>
      <Icon icon={STOP_ICONS[kind]} size={14} color="white" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 2,
    borderColor: lightColors.white,
    backgroundColor: lightColors.primary,
    boxShadow: PIN_SHADOW,
  },
});
