import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { FooterBar } from '../../ui/footer-bar';
import { Column } from '../../ui/stack';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { useScrollOverflow } from './use-scroll-overflow';

const MIN_INLINE_MAP_HEIGHT = 200;

/** What `MapLayout` moves into a panel that fills the screen. */
export const InlineContentContext = createContext<{ header: ReactNode; map: ReactNode } | undefined>(undefined);

/** The content scrolls when it does not fit. `actions` are stacked at the bottom, within reach of the thumb. */
export function MapPanel({ actions, children }: { actions?: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const inlineContent = use(InlineContentContext);
  const { isOverflowing, scrollViewProps } = useScrollOverflow();

  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, (isOverflowing || !actions) && styles.paddedContent]}
        {...scrollViewProps}
      >
        {inlineContent?.header}
        {children}
        {inlineContent && <View style={styles.inlineMap}>{inlineContent.map}</View>}
      </ScrollView>
      {actions ? (
        <FooterBar hasDivider={isOverflowing}>
          <Column flex={1} gap="md">
            {actions}
          </Column>
        </FooterBar>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
  paddedContent: { paddingBottom: spacing.xl },
  inlineMap: {
    flexGrow: 1,
    height: MIN_INLINE_MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    // A drag on the map scrolls the panel.
    pointerEvents: 'none',
  },
}));
