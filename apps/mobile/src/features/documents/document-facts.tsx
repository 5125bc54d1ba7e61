import type { FleetDocument } from '@fleet/contract/documents';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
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
  return (
    <Row gap="lg" align="flex-start">
      <Text color="textMuted">{label}</Text>
      <Text weight="semibold" align="right" style={{ flex: 1 }}>
        {value}
      </Text>
    </Row>
  );
}
