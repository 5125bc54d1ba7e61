import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import type { Tone } from './tokens';

/** The first letters of the first and the last word, in upper case. */
export function getInitials(name: string): string {
  const firstLetters = name.match(/(?<!\S)[\p{L}\p{N}]/gu) ?? [];
  const initials = firstLetters.length > 1 ? [firstLetters[0], firstLetters.at(-1)] : firstLetters;
  return initials.join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'neutral', size = 36 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = Math.max(10, Math.round(size * 0.36));
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Text weight="semibold" color={tone} allowFontScaling={false} style={{ fontSize, lineHeight: fontSize + 4 }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
