import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { FixedBar } from './fixed-bar';
import { useContentInsets } from './insets';
import { useIsWindowShort, useLayoutSize } from './layout-size';
import { Text } from './text';
import { useTheme } from './theme';
import { sizes, spacing } from './tokens';

/** Limits the content of each `Screen` below it to a centred column of this width. */
export const ScreenMaxWidthContext = createContext<number | undefined>(undefined);

interface ScreenProps {
  background?: 'background' | 'surface';
  children: ReactNode;
}

/** Fills its parent and keeps content clear of the top and side insets. `FooterBar` applies the bottom inset. */
export function Screen({ background = 'background', children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useContentInsets();
  const maxWidth = use(ScreenMaxWidthContext);
  return (
    <View
      style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor: colors[background] }}
    >
      <View style={[styles.content, { maxWidth }]}>{children}</View>
    </View>
  );
}

/** The horizontal padding of a screen's content. */
export function useScreenGutter(): number {
  return useLayoutSize() === 'compact' ? spacing.lg : spacing.xxl;
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons after the title. They wrap below it when the line is too narrow. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps): ReactElement {
  const gutter = useScreenGutter();
  const isShort = useIsWindowShort();
  return (
    <FixedBar style={[styles.header, isShort && styles.shortHeader, { paddingHorizontal: gutter }]}>
      <View style={styles.titleGroup}>
        {onBack && <IconButton variant="outline" icon={ChevronLeft} label="Back" onPress={onBack} />}
        <View style={styles.texts}>
          <Text role="heading" variant={isShort ? 'heading' : 'title'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </FixedBar>
  );
}

/** Search and filters between the header and the content. They wrap when the line is too narrow. */
export function ScreenToolbar({ children }: { children: ReactNode }): ReactElement {
  const paddingHorizontal = useScreenGutter();
  const paddingBottom = useIsWindowShort() ? spacing.sm : spacing.lg;
  return <FixedBar style={[styles.toolbar, { paddingHorizontal, paddingBottom }]}>{children}</FixedBar>;
}

const styles = StyleSheet.create({
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
  shortHeader: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  titleGroup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
  },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.sm },
});
