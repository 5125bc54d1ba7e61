import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from './theme';
import { spacing } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  padding?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, padding, align, justify, flex, style, ...props }: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column align={align} style={[{ flexDirection: 'row' }, isWrapping && { flexWrap: 'wrap' }, style]} {...props} />
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
