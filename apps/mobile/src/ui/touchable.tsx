import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` suits full-width rows, and `fade` everything else. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` that has a role and shows its pressed state. */
export function Touchable({ feedback = 'fade', style, ...props }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle = feedback === 'fade' ? { opacity: 0.65 } : { backgroundColor: colors.surfaceMuted };
  return <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />;
}
