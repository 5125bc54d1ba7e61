import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentInsets } from './insets';
import { PanelHeader } from './panel-header';
import { Column, Divider } from './stack';
import { spacing } from './tokens';

interface DetailPanelProps extends ComponentProps<typeof PanelHeader> {
  /** Accessible name of the panel. */
  label: string;
  /** Actions and figures, padded below the header. */
  summary: ReactNode;
  /** Full-width sections below the summary. */
  children: ReactNode;
}

/** The content of a `DetailLayout`'s panel. The header does not scroll, so Close is always visible. */
export function DetailPanel({ label, summary, children, ...headerProps }: DetailPanelProps): ReactElement {
  const insets = useContentInsets();
  return (
    <Column flex={1} role="region" aria-label={label}>
      <PanelHeader {...headerProps} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      >
        <Column gap="lg" style={styles.summary}>
          {summary}
        </Column>
        <Divider />
        {children}
      </ScrollView>
    </Column>
  );
}

/** A section's text or banner that replaces its rows. */
export function SectionNotice({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <Column padding="xl">{children}</Column>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl } });
