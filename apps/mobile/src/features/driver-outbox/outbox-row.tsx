import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import type { OutboxItem } from '../../outbox/outbox-item';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Divider } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { describeItem } from './outbox-labels';

interface OutboxRowProps {
  item: OutboxItem;
  hasDivider: boolean;
  /** Rendered between the row and its divider. */
  children?: ReactNode;
}

export function OutboxRow({ item, hasDivider, children }: OutboxRowProps): ReactElement {
  const { formatDateTime } = useFormat();
  const { icon, title, detail, at } = describeItem(item);

  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={joinDetails(detail, at && formatDateTime(at))}
        hasDivider={false}
        style={styles.row}
      />
      {children}
      {hasDivider && <Divider />}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg } });
