import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonProps } from './button';
import { useIsTextLarge } from './font-scale';
import { IconTile, type IconComponent } from './icon';
import { useIsWindowShort } from './layout-size';
import { Text } from './text';
import { spacing, type Tone } from './tokens';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Rendered below the action. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  children,
  style,
}: EmptyStateProps): ReactElement {
  // The state does not scroll, so large text or a short window takes the space of the icon and the padding.
  const isWindowShort = useIsWindowShort();
  const isCondensed = useIsTextLarge() || isWindowShort;
  return (
    <View style={[styles.state, isCondensed && styles.condensedState, style]}>
      {!isCondensed && <IconTile icon={icon} size={56} tone={tone} />}
      <View style={[styles.texts, isCondensed && styles.condensedTexts]}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

interface NoResultsStateProps {
  message?: string;
  clearLabel?: string;
  onClear: () => void;
}

export function NoResultsState({
  message = 'Check the spelling, or try a shorter search.',
  clearLabel = 'Show all',
  onClear,
}: NoResultsStateProps): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message={message}
      action={{ label: clearLabel, variant: 'outline', onPress: onClear }}
    />
  );
}

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({ title = "Couldn't load this", message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: RotateCw, variant: 'outline', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  // In a parent with too little height, the centred content uses the padding.
  state: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxxl,
  },
  texts: { gap: spacing.xs, maxWidth: 320 },
  condensedState: { padding: spacing.md },
  condensedTexts: { maxWidth: 560 },
});
