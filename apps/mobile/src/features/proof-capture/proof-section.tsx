import { listRequiredProofKinds, type ProofKind, type ProofRequirement } from '@fleet/domain/proof';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorCodeMessage } from '../../api/error-messages';
import { useIsTextLarge } from '../../ui/font-scale';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { PROOF_KIND_LABELS } from './proof-kind-labels';

interface ProofSectionProps {
  kind: ProofKind;
  requirement: ProofRequirement;
  /** The error is beside the label, so that the signature pad does not move when it clears. */
  hasError: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

export function ProofSection({ kind, requirement, hasError, trailing, children }: ProofSectionProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isRequired = listRequiredProofKinds(requirement).includes(kind);
  return (
    <Column>
      <Row gap="sm" style={styles.header}>
        {/* With large text only one of the two fits, and the error includes the label. */}
        {!(hasError && isTextLarge) && (
          <Text variant="secondary" weight="semibold" style={styles.label}>
            {isRequired ? PROOF_KIND_LABELS[kind] : `${PROOF_KIND_LABELS[kind]} (optional)`}
          </Text>
        )}
        {hasError && (
          <Text role="alert" variant="secondary" weight="semibold" color="danger" style={styles.error}>
            {getErrorCodeMessage(`${kind}_required`)}
          </Text>
        )}
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 36 },
  label: { flex: 1, paddingVertical: spacing.sm },
  error: { paddingVertical: spacing.sm },
});
