import { useMutation } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useDriverServices, useOutboxEntries } from '../../driver/driver-hooks';
import { formatCount } from '../../format/text';
import { listItemFiles } from '../../outbox/outbox-item';
import type { OutboxEntry } from '../../outbox/outbox-queries';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { FooterBar } from '../../ui/footer-bar';
import { IconTile } from '../../ui/icon';
import { useContentInsets } from '../../ui/insets';
import { ListRow } from '../../ui/list-row';
import { Screen, ScreenHeader } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { showErrorToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { OutboxRow } from './outbox-row';

/** A single ping is in the queue whenever a request is in flight. */
const MIN_DISPLAYED_PING_COUNT = 2;

export function OutboxScreen(): ReactElement {
  const insets = useContentInsets();
  const isOnline = useIsOnline();
  const [pendingEntries, rejectedEntries] = partition(useOutboxEntries(), (entry) => entry.rejectionCode === null);
  const pingCount = useStore(useDriverServices().pingQueue.store, ({ count }) =>
    count >= MIN_DISPLAYED_PING_COUNT ? count : 0,
  );
  const isWaiting = pendingEntries.length > 0 || pingCount > 0;
  const isTripWithdrawn = rejectedEntries.some(
    ({ rejectionCode }) => rejectionCode === 'trip_cancelled' || rejectionCode === 'trip_reassigned',
  );

  return (
    <Screen>
      <ScreenHeader title="Uploads" onBack={() => router.back()} />
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        {isWaiting && !isOnline && (
          <Banner
            tone="warning"
            icon={CloudOff}
            title="Waiting for signal"
            message="These will upload by themselves."
          />
        )}
        {isTripWithdrawn && <Banner title="Dispatch still gets any proof you added." />}
        {rejectedEntries.length > 0 && <RejectedSection entries={rejectedEntries} />}
        {isWaiting && <PendingSection entries={pendingEntries} pingCount={pingCount} />}
        {!isWaiting && rejectedEntries.length === 0 && (
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title="Everything is uploaded"
            message="Anything you do without signal waits here, and uploads by itself."
          />
        )}
      </ScrollView>
      {isWaiting && isOnline && <UploadFooter />}
    </Screen>
  );
}

function RejectedSection({ entries }: { entries: OutboxEntry[] }): ReactElement {
  const { outbox } = useDriverServices();
  // An item with files is deleted only after its own confirmation.
  const dismissibleItems = entries.map(({ item }) => item).filter((item) => listItemFiles(item).length === 0);
  const dismissAction = {
    label: 'Dismiss',
    onPress: () => dismissibleItems.forEach((item) => void outbox.discard(item)),
  };

  return (
    <Card isFlush>
      <SectionHeader
        title="Not accepted"
        action={dismissibleItems.length > 0 ? dismissAction : undefined}
        style={styles.row}
      />
      {entries.map((entry) => (
        <OutboxRow key={entry.item.id} entry={entry} isLast={entry === entries.at(-1)} />
      ))}
    </Card>
  );
}

function PendingSection({ entries, pingCount }: { entries: OutboxEntry[]; pingCount: number }): ReactElement {
  return (
    <Card isFlush>
      <SectionHeader title="Saved, waiting to upload" style={styles.row} />
      {entries.map((entry) => (
        <OutboxRow key={entry.item.id} entry={entry} isLast={pingCount === 0 && entry === entries.at(-1)} />
      ))}
      {pingCount > 0 && (
        <ListRow
          leading={<IconTile icon={MapPin} />}
          title="Your route"
          subtitle={formatCount(pingCount, 'position')}
          hasDivider={false}
          style={styles.row}
        />
      )}
    </Card>
  );
}

function UploadFooter(): ReactElement {
  const { sendQueued } = useDriverServices();
  const upload = useMutation({
    mutationFn: sendQueued,
    onSuccess: (isSent) => {
      if (!isSent) showErrorToast("Can't upload yet. The app keeps trying by itself.");
    },
  });

  return (
    <FooterBar>
      <Button
        size="large"
        icon={CloudUpload}
        label="Upload now"
        isLoading={upload.isPending}
        onPress={upload.mutate}
        style={styles.button}
      />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  row: { paddingHorizontal: spacing.lg },
  button: { flex: 1 },
});
