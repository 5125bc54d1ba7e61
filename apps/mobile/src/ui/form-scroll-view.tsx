import type { ReactElement, RefCallback } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import type { ScrollViewHandle } from '../platform/components';
import { usePlatform } from '../platform/platform-context';
import { FocusOrder } from './focus-order';
import { spacing } from './tokens';

/** Leaves room for the field's error between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 48;

interface FormScrollViewProps extends ScrollViewProps {
  ref?: RefCallback<ScrollViewHandle>;
}

/** A padded column of fields that keeps the focused one above the keyboard. */
export function FormScrollView({ contentContainerStyle, children, ...props }: FormScrollViewProps): ReactElement {
  const { keyboard } = usePlatform();
  return (
    <keyboard.AwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    >
      <FocusOrder>{children}</FocusOrder>
    </keyboard.AwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
