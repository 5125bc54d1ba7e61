import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import type { ColorName, Tone } from './tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text supplies the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon, size = 36, tone }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tone ? colors[`${tone}Tint`] : colors.surfaceMuted,
      }}
    >
      <Icon icon={icon} size={size / 2} color={tone ?? 'text'} />
    </View>
  );
}
