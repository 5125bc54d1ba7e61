import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { MaxFontScaleContext } from './font-scale';

const MAX_BAR_FONT_SCALE = 1.3;

/** A view that does not scroll. As in the system's own bars, its text grows less, to leave the height to the content. */
export function FixedBar(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
