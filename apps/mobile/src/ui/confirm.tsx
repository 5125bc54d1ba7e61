import { useEffect, useId, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Button } from './button';
import { FooterBar } from './footer-bar';
import { ModalFrame } from './modal-frame';
import { Text } from './text';
import { spacing } from './tokens';

interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  /** `null` leaves a single button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmStore = create<{ request?: ConfirmRequest; hostIds: string[] }>(() => ({ hostIds: [] }));

/** Opens a dialog and resolves with the user's answer. A newer request cancels the open one. */
export function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  settleRequest(false);
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

function settleRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: undefined });
}

function registerHost(hostId: string): () => void {
  useConfirmStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => {
    useConfirmStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    if (useConfirmStore.getState().hostIds.length === 0) settleRequest(false);
  };
}

/**
 * The root and every sheet mount one host, and the newest renders the dialog:
 * iOS presents a modal only from the modal that is already on top.
 */
export function ConfirmHost(): ReactElement | null {
  const hostId = useId();
  const request = useConfirmStore((state) => (state.hostIds.at(-1) === hostId ? state.request : undefined));
  useEffect(() => registerHost(hostId), [hostId]);

  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  return (
    <ModalFrame role="alertdialog" label={title} width={420} onDismiss={() => settleRequest(false)}>
      <ScrollView contentContainerStyle={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </ScrollView>
      <FooterBar hasDivider={false}>
        {cancelLabel !== null && (
          <Button variant="secondary" label={cancelLabel} onPress={() => settleRequest(false)} style={styles.button} />
        )}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => settleRequest(true)}
          style={styles.button}
        />
      </FooterBar>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.xxl, paddingBottom: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 },
});
