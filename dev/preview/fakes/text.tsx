import type { TextComponents } from '@fleet/mobile/platform/components';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** A browser has no system text size. These components apply `fontScale` as React Native does on a device. */
export function createTextComponents(fontScale: number): TextComponents {
  function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps): TextStyle {
    const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    const scaleSize = (size: unknown): number | undefined => (typeof size === 'number' ? size * multiplier : undefined);
    return { fontSize: scaleSize(fontSize), lineHeight: scaleSize(lineHeight) };
  }

  function ScaledText(props: TextProps): ReactElement {
    return <Text {...props} style={[props.style, getScaledStyle(props)]} />;
  }

  function ScaledTextInput(props: ComponentProps<typeof TextInput>): ReactElement {
    return <TextInput {...props} style={[props.style, getScaledStyle(props)]} />;
  }

  return { Text: ScaledText, TextInput: ScaledTextInput, getFontScale: () => fontScale };
}
