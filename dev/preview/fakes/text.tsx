import type { TextComponents } from '@fleet/mobile/platform/components';
import { Children, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/**
 * Chromium breaks a line between the hyphen and the digits of `T-000415`. The Unicode line breaking algorithm, which
 * native text follows, forbids that (UAX #14, rule LB25).
 */
function preventBreakBeforeDigits(child: ReactNode): ReactNode {
  if (typeof child !== 'string') return child;
  // `split` returns each captured separator at an odd index.
  return child.split(/(-\d)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: 'nowrap' }}>
        {part}
      </span>
    ),
  );
}

/** A browser has no system text size. These components apply `fontScale` as React Native does on a device. */
export function createTextComponents(fontScale: number): TextComponents {
  function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps): TextStyle {
    const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    const scaleSize = (size: unknown): number | undefined => (typeof size === 'number' ? size * multiplier : undefined);
    return { fontSize: scaleSize(fontSize), lineHeight: scaleSize(lineHeight) };
  }

  function ScaledText({ children, ...props }: TextProps): ReactElement {
    return (
      <Text {...props} style={[props.style, getScaledStyle(props)]}>
        {Children.map(children, preventBreakBeforeDigits)}
      </Text>
    );
  }

  function ScaledTextInput(props: ComponentProps<typeof TextInput>): ReactElement {
    return <TextInput {...props} style={[props.style, getScaledStyle(props)]} />;
  }

  return { Text: ScaledText, TextInput: ScaledTextInput, getFontScale: () => fontScale };
}
