import { use, type ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { usePlatform } from '../platform/platform-context';
import { MaxFontScaleContext, useFontScale } from './font-scale';
import { useTheme } from './theme';
import { fontFamilies, typography, type ColorName, type FontWeight, type TextVariant } from './tokens';

/** Headings grow less than body text, as in the system's own text styles. */
const MAX_FONT_SIZE_INCREASE = 15;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for numbers that change or line up in a column. */
  isTabular?: boolean;
  /** Line limit at the default text size. Unlike `numberOfLines`, it grows with the text. 0 removes the limit. */
  maxLineCount?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  maxLineCount,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { text } = usePlatform();
  const fontScale = useFontScale();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <text.Text
      numberOfLines={maxLineCount && Math.ceil(maxLineCount * fontScale)}
      maxFontSizeMultiplier={Math.min(maxFontScale, 1 + MAX_FONT_SIZE_INCREASE / typography[variant].fontSize)}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
