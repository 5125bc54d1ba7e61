import type { ProofKind } from '@fleet/domain/proof';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorCodeMessage } from '../../api/error-messages';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { PROOF_KIND_LABELS } from '../driver-outbox/outbox-labels';

interface ProofSectionProps {
  kind: ProofKind;
  isRequired: boolean;
  /** Shows the error. It is beside the label, so that the signature pad does not move when it clears. */
  isMissing: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

export function ProofSection({ kind, isRequired, isMissing, trailing, children }: ProofSectionProps): ReactElement {
  return (
    <Column>
      <Row gap="sm" style={styles.header}>
        <Text variant="secondary" weight="semibold" style={styles.label}>
          {isRequired ? PROOF_KIND_LABELS[kind] : `${PROOF_KIND_LABELS[kind]} (optional)`}
        </Text>
        {isMissing && (
          <Text role="alert" variant="secondary" weight="semibold" color="danger">
            {getErrorCodeMessage(`${kind}_required`)}
          </Text>
        )}
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 36 }, label: { flex: 1, paddingVertical: spacing.sm } });
