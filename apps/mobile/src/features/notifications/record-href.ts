import type { RecordReference } from '@fleet/contract/alerts';
import type { Role } from '@fleet/domain/roles';
import type { Href } from 'expo-router';

/** The screen that shows the record of an alert or a push message to a user with `role`. */
export function getRecordHref({ refType, refId }: RecordReference, role: Role): Href {
  if (role === 'driver') return refType === 'document' ? '/driver/documents' : '/driver';
  switch (refType) {
    case 'trip':
      return `/dashboard/trips/${refId}`;
    case 'driver':
      return `/drivers?id=${refId}`;
    case 'document':
      return `/documents?id=${refId}`;
  }
}
