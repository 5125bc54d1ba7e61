import type { Alert } from '@fleet/contract/alerts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import type { LayoutSize } from '../../ui/layout-size';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { getRecordHref } from '../notifications/record-href';
import { getAlertAppearance } from './alert-appearance';
import { AlertColumns } from './alert-columns';
import { useMarkAlertReadMutation } from './alert-hooks';

interface AlertRowProps {
  alert: Alert;
  layout: LayoutSize;
}

/** Opens the alert's record, which marks it read. The dot marks it read without opening it. */
export function AlertRow({ alert, layout }: AlertRowProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const markRead = useMarkAlertReadMutation();
  const time = useFormat().formatTime(alert.createdAt);
  const { label, icon, tone } = getAlertAppearance(alert);
  const isWide = layout !== 'compact';
  const detail = joinDetails(!isWide && time, alert.body);
  // Rows are recycled, so the mutation's state counts only for the alert that started it.
  const isUnread = !alert.isRead && !(markRead.isPending && markRead.variables === alert.id);

  function openRecord(): void {
    if (isUnread && isOnline) markRead.mutate(alert.id);
    router.navigate(getRecordHref(alert, 'manager'));
  }

  return (
    <View style={styles.row}>
      <Touchable
        feedback="highlight"
        aria-label={joinDetails(isUnread && 'Unread', alert.title, detail, isWide && joinDetails(label, time))}
        onPress={openRecord}
      >
        <AlertColumns
          layout={layout}
          hasUnreadDot={isUnread}
          icon={<IconTile icon={icon} tone={tone} />}
          title={<Text weight={isUnread ? 'semibold' : 'regular'}>{alert.title}</Text>}
          detail={
            <Text variant="secondary" color="textMuted" maxLineCount={2}>
              {detail}
            </Text>
          }
          badge={<Badge label={label} tone={alert.needsAttention ? tone : 'neutral'} />}
          time={
            <Text variant="secondary" color="textMuted" isTabular>
              {time}
            </Text>
          }
        />
      </Touchable>
      {isUnread && (
        <Touchable
          aria-label={`Mark read: ${alert.title}`}
          disabled={!isOnline}
          onPress={() => markRead.mutate(alert.id)}
          style={styles.markRead}
        >
          <View style={styles.unreadDot} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  markRead: {
    position: 'absolute',
    top: 0,
    right: spacing.xs,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.info },
}));
