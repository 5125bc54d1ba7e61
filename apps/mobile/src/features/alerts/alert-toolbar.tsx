import type { Alert } from '@fleet/contract/alerts';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { useMarkAllAlertsReadMutation, useUnreadAlertCount, type AlertFilter } from './alert-hooks';

interface AlertToolbarProps {
  alerts: Alert[];
  filter: AlertFilter;
  onFilterChange: (filter: AlertFilter) => void;
}

export function AlertToolbar({ alerts, filter, onFilterChange }: AlertToolbarProps): ReactElement {
  const isOnline = useIsOnline();
  const markAllRead = useMarkAllAlertsReadMutation();
  // The count omits the kinds that the user has switched off, and `alerts` omits the pages that are not loaded.
  const hasUnreadAlerts = useUnreadAlertCount() > 0 || alerts.some(({ isRead }) => !isRead);
  const isFiltered = filter === 'needs_attention';

  return (
    <Row justify="space-between" isWrapping style={styles.toolbar}>
      <Chip
        icon={ListFilter}
        label="Needs attention"
        isSelected={isFiltered}
        onPress={() => onFilterChange(isFiltered ? 'all' : 'needs_attention')}
      />
      <Button
        variant="link"
        size="small"
        icon={CheckCheck}
        label="Mark all read"
        isDisabled={!isOnline || !hasUnreadAlerts}
        isLoading={markAllRead.isPending}
        onPress={markAllRead.mutate}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm } });
