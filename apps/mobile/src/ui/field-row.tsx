import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFontScale } from './font-scale';
import { spacing } from './tokens';

const MIN_FIELD_WIDTH = 140;

/** Fields of equal width side by side. They stack when the line is too narrow for the text size. */
export function FieldRow({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * useFontScale() };
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (field) => (
        <View style={fieldStyle}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.md, rowGap: spacing.md },
});
