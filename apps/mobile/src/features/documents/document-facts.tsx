import type { FleetDocument } from '@fleet/contract/documents';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { useIsTextLarge } from '../../ui/font-scale';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { formatFullDate } from './document-labels';

export function DocumentFacts({ document }: { document: FleetDocument }): ReactElement {
  return (
    <Card variant="muted" style={{ gap: spacing.sm }}>
      <Fact label="Number" value={document.number} />
      {document.issuedOn !== null && <Fact label="Issued" value={formatFullDate(document.issuedOn)} />}
      <Fact label="Valid until" value={formatFullDate(document.expiresOn)} />
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Row isWrapping justify="space-between" style={{ columnGap: spacing.lg }}>
      <Text color="textMuted" style={isTextLarge && { width: '100%' }}>
        {label}
      </Text>
      <Text weight="semibold" style={{ flexShrink: 1 }}>
        {value}
      </Text>
    </Row>
  );
}
