import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { confirmDiscard, ConfirmHost } from './confirm';
import { FocusOrder } from './focus-order';
import { FooterBar } from './footer-bar';
import { useContentInsets } from './insets';
import { ModalFrame } from './modal-frame';
import { PanelHeader } from './panel-header';
import { spacing } from './tokens';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks before closing. */
  isDirty?: boolean;
  /** `padded` and `flush` scroll. `list` has a fixed height and expects children that scroll themselves. */
  layout?: 'padded' | 'flush' | 'list';
  width?: number;
  anchor?: LayoutRectangle;
  /** Buttons that stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted. It covers toasts, so show a failure inside it with a `Banner`. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isDirty = false,
  layout = 'padded',
  width = 460,
  anchor,
  footer,
  children,
}: SheetProps): ReactElement {
  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <ModalFrame
      label={title}
      width={width}
      anchor={anchor}
      isTall={layout === 'list'}
      onDismiss={() => void requestClose()}
    >
      <PanelHeader title={title} subtitle={subtitle} onClose={() => void requestClose()} />
      {layout === 'list' ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout === 'padded' ? styles.padded : styles.flush}
        >
          <FocusOrder>{children}</FocusOrder>
        </ScrollView>
      )}
      {footer ? <FooterBar>{footer}</FooterBar> : <BottomInset />}
      <ConfirmHost />
    </ModalFrame>
  );
}

function BottomInset(): ReactElement {
  return <View style={{ height: useContentInsets().bottom }} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  flush: { paddingBottom: spacing.sm },
});
