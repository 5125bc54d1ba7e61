import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, isDefinitiveRejection } from '../api/api-error';
import type { HeadlessPlatform } from '../platform/headless-platform';
import { listItemFiles, type OutboxItem } from './outbox-item';
import { deleteEntry, insertEntries, listEntries, setRejectionCode, type OutboxEntry } from './outbox-queries';
import { createRetryWorker, type RetryWorker } from './retry-worker';

/** One driver's durable queue of writes, sent one at a time in order. An item leaves it only when acknowledged. */
export interface Outbox {
  store: StoreApi<{ entries: OutboxEntry[] }>;
  sender: RetryWorker;
  /** The items are durable when this returns. The outbox takes over their files. */
  enqueue: (items: OutboxItem[]) => void;
  /** Sends a rejected item again, and any delivery that was rejected for a missing proof. */
  retry: (item: OutboxItem) => void;
  /** Deletes a rejected item, and starts to delete its files. */
  discard: (item: OutboxItem) => void;
}

interface OutboxOptions {
  platform: Pick<HeadlessPlatform, 'database' | 'files'>;
  ownerId: string;
  sendItem: (item: OutboxItem) => Promise<void>;
}

export function listPendingItems(entries: OutboxEntry[]): OutboxItem[] {
  return entries.filter(({ rejectionCode }) => rejectionCode === null).map(({ item }) => item);
}

function isMissingProof({ rejectionCode }: OutboxEntry): boolean {
  return rejectionCode === 'photo_required' || rejectionCode === 'signature_required';
}

export function createOutbox({ platform: { database, files }, ownerId, sendItem }: OutboxOptions): Outbox {
  const store = createStore(() => ({ entries: listEntries(database, ownerId) }));

  function reloadEntries(): void {
    store.setState({ entries: listEntries(database, ownerId) });
  }

  function findNextItem(): OutboxItem | undefined {
    return listPendingItems(store.getState().entries)[0];
  }

  /** Throws synchronously if the row cannot be deleted. The returned promise never rejects. */
  function removeItem(item: OutboxItem): Promise<unknown> {
    // The row is deleted first: a kill between the two steps leaves an unused file, not an entry without its file.
    deleteEntry(database, item.id);
    reloadEntries();
    return Promise.allSettled(listItemFiles(item).map(({ path }) => files.remove(path)));
  }

  async function sendOrRejectItem(item: OutboxItem): Promise<void> {
    try {
      // An upload reports a missing file as a network failure, which would be retried forever.
      const missingFile = listItemFiles(item).find(({ path }) => !files.exists(path));
      if (missingFile) throw new ApiError('invalid_file', `path=${missingFile.path} does not exist`);
      await sendItem(item);
      await removeItem(item);
    } catch (error) {
      if (!isDefinitiveRejection(error)) throw error;
      setRejectionCode(database, item.id, error.errorCode);
      reloadEntries();
    }
  }

  const sender = createRetryWorker(async () => {
    for (let item = findNextItem(); item; item = findNextItem()) await sendOrRejectItem(item);
  });

  function sendChangedEntries(): void {
    reloadEntries();
    void sender.run();
  }

  return {
    store,
    sender,
    discard: (item) => void removeItem(item),
    enqueue(items) {
      insertEntries(database, ownerId, items);
      sendChangedEntries();
    },
    retry(item) {
      const dependentEntries = item.kind === 'proof' ? store.getState().entries.filter(isMissingProof) : [];
      setRejectionCode(database, item.id, null);
      dependentEntries.forEach((entry) => setRejectionCode(database, entry.item.id, null));
      sendChangedEntries();
    },
  };
}
