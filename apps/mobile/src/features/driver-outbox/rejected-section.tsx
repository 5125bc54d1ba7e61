import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RejectionCode } from '../../api/api-error';
import { getErrorCodeMessage } from '../../api/error-messages';
import { useDriverServices } from '../../driver/driver-hooks';
import { saveOrShowError } from '../../driver/save-or-show-error';
import { listItemFiles, type OutboxItem } from '../../outbox/outbox-item';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { requestConfirmation } from '../../ui/confirm';
import { SectionHeader } from '../../ui/section-header';
import { Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { describeItem } from './outbox-labels';
import { OutboxRow } from './outbox-row';

const WITHDRAWN_TRIP_HINT = 'Dispatch still gets any proof you added.';
const HINTS_BY_REJECTION_CODE: Partial<Record<RejectionCode, string>> = {
  trip_cancelled: WITHDRAWN_TRIP_HINT,
  trip_reassigned: WITHDRAWN_TRIP_HINT,
  photo_required: 'Open the trip and add a photo.',
  signature_required: 'Open the trip and add a signature.',
};

interface RejectedSectionProps {
  rejectionCode: RejectionCode;
  items: OutboxItem[];
}

function hasFiles(item: OutboxItem): boolean {
  return listItemFiles(item).length > 0;
}

/** The items that the server rejected with one `rejectionCode`. */
export function RejectedSection({ rejectionCode, items }: RejectedSectionProps): ReactElement {
  const { outbox } = useDriverServices();
  // An item with files is deleted only after its own confirmation.
  const dismissibleItems = items.filter((item) => !hasFiles(item));
  const dismissAction = {
    label: 'Dismiss',
    onPress: () => saveOrShowError(() => dismissibleItems.forEach(outbox.discard)),
  };

  return (
    <Card isFlush>
      <SectionHeader
        title="Not accepted"
        action={dismissibleItems.length > 0 ? dismissAction : undefined}
        style={styles.header}
      />
      <Banner
        tone="danger"
        title={getErrorCodeMessage(rejectionCode)}
        message={HINTS_BY_REJECTION_CODE[rejectionCode]}
        style={styles.cause}
      />
      {items.map((item) => (
        <OutboxRow key={item.id} item={item} hasDivider={item !== items.at(-1)}>
          {hasFiles(item) && <FileActions item={item} />}
        </OutboxRow>
      ))}
    </Card>
  );
}

function FileActions({ item }: { item: OutboxItem }): ReactElement {
  const { outbox } = useDriverServices();
  const { title } = describeItem(item);

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${title.toLowerCase()}?`,
      message: 'It was never uploaded, and this phone has the only copy.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) saveOrShowError(() => outbox.discard(item));
  }

  return (
    <Row gap="sm" isWrapping style={styles.actions}>
      <Button
        variant="secondary"
        label="Retry"
        accessibilityLabel={`Retry: ${title}`}
        onPress={() => saveOrShowError(() => outbox.retry(item))}
        style={styles.button}
      />
      <Button
        variant="dangerSecondary"
        label="Delete"
        accessibilityLabel={`Delete: ${title}`}
        onPress={() => void confirmDelete()}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  cause: { paddingHorizontal: spacing.lg, borderRadius: 0 },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: { flexGrow: 1 },
});
