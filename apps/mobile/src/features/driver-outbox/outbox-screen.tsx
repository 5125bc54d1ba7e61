import { useMutation } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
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
import { listPendingItems } from '../../outbox/outbox';
import type { OutboxItem } from '../../outbox/outbox-item';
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
import { RejectedSection } from './rejected-section';

/** A single ping is in the queue whenever a request is in flight. */
const MIN_DISPLAYED_PING_COUNT = 2;

export function OutboxScreen(): ReactElement {
  const insets = useContentInsets();
  const isOnline = useIsOnline();
  const entries = useOutboxEntries();
  const pendingItems = listPendingItems(entries);
  const rejectionCodes = uniq(entries.flatMap(({ rejectionCode }) => rejectionCode ?? []));
  const pingCount = useStore(useDriverServices().pingQueue.store, ({ count }) =>
    count >= MIN_DISPLAYED_PING_COUNT ? count : 0,
  );
  const hasPendingUploads = pendingItems.length > 0 || pingCount > 0;

  return (
    <Screen>
      <ScreenHeader title="Uploads" onBack={() => router.back()} />
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        {hasPendingUploads && !isOnline && (
          <Banner
            tone="warning"
            icon={CloudOff}
            title="Waiting for signal"
            message="These will upload by themselves."
          />
        )}
        {rejectionCodes.map((code) => (
          <RejectedSection
            key={code}
            rejectionCode={code}
            items={entries.filter(({ rejectionCode }) => rejectionCode === code).map(({ item }) => item)}
          />
        ))}
        {hasPendingUploads && <PendingSection items={pendingItems} pingCount={pingCount} />}
        {!hasPendingUploads && rejectionCodes.length === 0 && (
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title="Everything is uploaded"
            message="Anything you do without signal waits here, and uploads by itself."
          />
        )}
      </ScrollView>
      {hasPendingUploads && isOnline && <UploadFooter />}
    </Screen>
  );
}

function PendingSection({ items, pingCount }: { items: OutboxItem[]; pingCount: number }): ReactElement {
  return (
    <Card isFlush>
      <SectionHeader title="Saved, waiting to upload" style={styles.row} />
      {items.map((item) => (
        <OutboxRow key={item.id} item={item} hasDivider={pingCount > 0 || item !== items.at(-1)} />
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
