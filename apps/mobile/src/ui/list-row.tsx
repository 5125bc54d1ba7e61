import { compact } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { joinDetails } from '../format/text';
import { useIsTextLarge } from './font-scale';
import { Icon } from './icon';
import { Text } from './text';
import { createStyles } from './theme';
import { spacing, type ColorName } from './tokens';
import { Touchable } from './touchable';

/** True where a row has room for its trailing element even beside large text. */
export const IsRowWideContext = createContext(false);

/** Whether `RowContent` puts its trailing element below its texts. */
export function useIsRowStacked(): boolean {
  const isRowWide = use(IsRowWideContext);
  return useIsTextLarge() && !isRowWide;
}

/** `joinDetails`, except that a stacked row gets a line per detail, so that it does not wrap inside a date or a name. */
export function useJoinedDetails(...details: string[]): string {
  return useIsRowStacked() ? compact(details).join('\n') : joinDetails(...details);
}

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  /** Follows the title on its line, for example a badge. */
  titleAccessory?: ReactNode;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** Line limit of the title and of the subtitle at the default text size. 0 removes the limit. */
  maxLineCount?: number;
  leading?: ReactNode;
  /** Moves below large texts in a narrow row. */
  trailing?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

/** A leading element, two lines of text and a trailing element, without padding. */
export function RowContent({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  subtitleColor = 'textMuted',
  maxLineCount = 2,
  leading,
  trailing,
  children,
}: RowContentProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsRowStacked();
  return (
    <View style={styles.content}>
      {leading}
      <View style={styles.texts}>
        <View style={[styles.titleLine, isStacked && styles.wrapping]}>
          <Text weight="semibold" color={titleColor} maxLineCount={maxLineCount} style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor} maxLineCount={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isStacked && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isStacked && trailing}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  /** With `onPress`, `trailing` must not be a control: a screen reader cannot reach nested controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  hasChevron?: boolean;
  /** Draws the bottom border. Turn it off for the last row of a card. */
  hasDivider?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  onPress,
  accessibilityLabel,
  isSelected = false,
  isDisabled = false,
  hasChevron = false,
  hasDivider = true,
  style,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = [
    styles.row,
    hasDivider && styles.divider,
    isSelected && styles.selected,
    isDisabled && styles.disabled,
    style,
  ];
  const content = (
    <>
      <View style={styles.texts}>
        <RowContent {...contentProps} />
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      feedback="highlight"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  selected: { backgroundColor: colors.surfaceSelected },
  disabled: { opacity: 0.5 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  title: { flexShrink: 1 },
  stackedTrailing: { flexDirection: 'row', paddingTop: spacing.xs },
}));
