import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FooterBar } from '../../ui/footer-bar';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useIsPanelWide } from '../trips/panel-layout';

/** In a wide panel the actions take the right half, and `hint` the left. */
export function PlanFooter({ hint, children }: { hint?: string; children: ReactNode }): ReactElement {
  if (!useIsPanelWide()) return <FooterBar>{children}</FooterBar>;
  return (
    <FooterBar style={styles.footer}>
      <Text variant="secondary" color="textMuted" style={styles.half}>
        {hint}
      </Text>
      <Row gap="sm" style={styles.half}>
        {children}
      </Row>
    </FooterBar>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center' }, half: { flex: 1 } });
