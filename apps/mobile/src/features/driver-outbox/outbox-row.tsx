import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorCodeMessage } from '../../api/error-messages';
import { useDriverServices } from '../../driver/driver-hooks';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { listItemFiles, type OutboxItem } from '../../outbox/outbox-item';
import type { OutboxEntry } from '../../outbox/outbox-queries';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirm';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { describeItem } from './outbox-labels';

export function OutboxRow({ entry, isLast }: { entry: OutboxEntry; isLast: boolean }): ReactElement {
  const { formatDateTime } = useFormat();
  const { item, rejectionCode } = entry;
  const { icon, title, detail, at } = describeItem(item);

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={rejectionCode ? 'danger' : undefined} />}
      title={title}
      subtitle={joinDetails(detail, at && formatDateTime(at))}
      hasDivider={!isLast}
      style={styles.row}
    >
      {rejectionCode && (
        <Text variant="secondary" color="danger">
          {getErrorCodeMessage(rejectionCode)}
        </Text>
      )}
      {rejectionCode && listItemFiles(item).length > 0 && <RejectedFileActions item={item} title={title} />}
    </ListRow>
  );
}

function RejectedFileActions({ item, title }: { item: OutboxItem; title: string }): ReactElement {
  const { outbox } = useDriverServices();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${title.toLowerCase()}?`,
      message: 'It was never uploaded, and this phone has the only copy.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(item);
  }

  return (
    <Row gap="sm" isWrapping style={styles.actions}>
      <Button
        size="small"
        variant="secondary"
        label="Try again"
        accessibilityLabel={`Try again: ${title}`}
        onPress={() => outbox.retry(item)}
      />
      <Button
        size="small"
        variant="dangerSecondary"
        label="Delete"
        accessibilityLabel={`Delete: ${title}`}
        onPress={() => void confirmDelete()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  actions: { marginTop: spacing.sm },
});
