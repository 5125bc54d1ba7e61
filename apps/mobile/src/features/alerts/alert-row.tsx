import type { Alert, AlertKind } from '@fleet/contract/alerts';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { IconTile, type IconComponent } from '../../ui/icon';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, sizes, spacing, type Tone } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { getRecordHref } from '../notifications/record-href';
import { useMarkAlertReadMutation } from './alert-hooks';

interface AlertAppearance {
  icon: IconComponent;
  tone: Tone;
}

const APPEARANCE_BY_KIND: Record<AlertKind, AlertAppearance> = {
  trip_event: { icon: PackageX, tone: 'danger' },
  late_trip: { icon: ClockAlert, tone: 'danger' },
  driver_issue: { icon: TriangleAlert, tone: 'danger' },
  stale_location: { icon: MapPinOff, tone: 'warning' },
  doc_expiring: { icon: CalendarClock, tone: 'warning' },
  doc_expired: { icon: CalendarX, tone: 'danger' },
};
const ROUTINE_APPEARANCE: AlertAppearance = { icon: PackageCheck, tone: 'success' };

interface AlertRowProps {
  alert: Alert;
  /** Gives the time a column of its own. */
  isWide: boolean;
}

/** Opens the alert's record, which marks it read. The dot marks it read without opening it. */
export function AlertRow({ alert, isWide }: AlertRowProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const markRead = useMarkAlertReadMutation();
  const time = useFormat().formatTime(alert.createdAt);
  const { icon, tone } = alert.needsAttention ? APPEARANCE_BY_KIND[alert.kind] : ROUTINE_APPEARANCE;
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
        aria-label={joinDetails(isUnread && 'Unread', alert.title, detail, isWide && time)}
        onPress={openRecord}
        style={[styles.content, (isUnread || isWide) && styles.contentBesideDot]}
      >
        <IconTile icon={icon} tone={tone} />
        <Column flex={1}>
          <Text weight={isUnread ? 'semibold' : 'regular'}>{alert.title}</Text>
          <Text variant="secondary" color="textMuted" maxLineCount={2}>
            {detail}
          </Text>
        </Column>
        {isWide && (
          <Text variant="secondary" color="textMuted" isTabular>
            {time}
          </Text>
        )}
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
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  contentBesideDot: { paddingRight: sizes.touchTarget + spacing.xs },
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
