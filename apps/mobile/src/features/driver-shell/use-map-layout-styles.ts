import type { StyleProp, ViewStyle } from 'react-native';
import { useIsTextLarge } from '../../ui/font-scale';
import { useContentInsets } from '../../ui/insets';
import { createStyles } from '../../ui/theme';
import { radii, shadows, sizes, spacing } from '../../ui/tokens';
import type { PanelPosition } from './use-panel-position';

const MAX_PANEL_WIDTH = 560;
const HEADER_PADDING = spacing.lg;

type MapLayoutStyles = Partial<Record<'screen' | 'header' | 'panel', StyleProp<ViewStyle>>>;

export function useMapLayoutStyles(position: PanelPosition): MapLayoutStyles {
  const styles = useStyles();
  const insets = useContentInsets();
  const leftPanelWidth = useIsTextLarge() ? MAX_PANEL_WIDTH : sizes.panel;

  const stylesByPosition: Record<PanelPosition, MapLayoutStyles> = {
    bottom: { header: styles.centeredHeader, panel: [styles.sheet, styles.bottomPanel] },
    bottomLeft: {
      header: { width: leftPanelWidth + 2 * HEADER_PADDING },
      panel: [styles.sheet, { width: leftPanelWidth, marginLeft: HEADER_PADDING }],
    },
    left: {
      screen: { flexDirection: 'row-reverse' },
      header: { flex: 1, alignSelf: 'flex-start' },
      panel: [
        styles.leftPanel,
        { width: leftPanelWidth + insets.left, paddingTop: insets.top, paddingLeft: insets.left },
      ],
    },
    fullScreen: { panel: { flex: 1, paddingTop: insets.top } },
  };
  const { screen, header, panel } = stylesByPosition[position];

  return {
    screen: [styles.screen, screen],
    header: [styles.header, { paddingTop: insets.top + spacing.md, marginRight: insets.right }, header],
    panel: [styles.panel, panel],
  };
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', rowGap: spacing.md, backgroundColor: colors.background },
  header: { gap: spacing.sm, paddingHorizontal: HEADER_PADDING, pointerEvents: 'box-none' },
  centeredHeader: { width: '100%', maxWidth: MAX_PANEL_WIDTH + 2 * HEADER_PADDING, alignSelf: 'center' },
  panel: { backgroundColor: colors.surface },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  // `maxHeight` leaves room for the pins between the header and the panel.
  bottomPanel: { width: '100%', maxWidth: MAX_PANEL_WIDTH, maxHeight: '70%', alignSelf: 'center' },
  leftPanel: { maxWidth: '55%', boxShadow: shadows.floating },
}));
