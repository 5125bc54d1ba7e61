import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from './font-scale';
import { Row } from './stack';

const MIN_FIELD_WIDTH = 140;

/** Fields of equal width side by side. They stack when the line is too narrow for the text size. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * useFontScale() };
  return (
    <Row gap="md" align="flex-start" isWrapping>
      {Children.map(children, (field) => (
        <View style={fieldStyle}>{field}</View>
      ))}
    </Row>
  );
}
