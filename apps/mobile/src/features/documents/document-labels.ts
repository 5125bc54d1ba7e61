import type { DocumentOwnerType } from '@fleet/contract/documents';
import { formatLocalDate, type LocalDate } from '@fleet/domain/calendar';
import {
  DOCUMENT_TYPE_LABELS,
  DOCUMENT_TYPES,
  type DocumentState,
  type DocumentType,
} from '@fleet/domain/document-expiry';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import Shield from 'lucide-react-native/icons/shield';
import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';
import { NO_VALUE } from '../reports/report-format';

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, IconComponent> = {
  driver_license: IdCard,
  insurance: Shield,
  registration: ClipboardList,
  other: FileText,
};

export const DOCUMENT_TYPE_OPTIONS = DOCUMENT_TYPES.map((value) => ({ value, label: DOCUMENT_TYPE_LABELS[value] }));

export const OWNER_TYPE_LABELS: Record<DocumentOwnerType, string> = { driver: 'Driver', vehicle: 'Vehicle' };

/** The expiry state of a current document, or else its approval status. */
export type DocumentStatus = DocumentState | 'pending' | 'replaced';

export const DOCUMENT_STATUS_BADGES: Record<DocumentStatus, { label: string; tone: Tone }> = {
  valid: { label: 'Valid', tone: 'success' },
  expiring: { label: 'Expiring', tone: 'warning' },
  expired: { label: 'Expired', tone: 'danger' },
  pending: { label: 'In review', tone: 'info' },
  replaced: { label: 'Replaced', tone: 'neutral' },
};

/** `17 Jan 2027`, or a dash without a date. Documents last for years, so the year is always shown. */
export function formatFullDate(date: LocalDate | null): string {
  return date ? formatLocalDate(date, 'D MMM YYYY') : NO_VALUE;
}

/** `Expires 17 Jan 2027` or `Expired 3 Jan 2027`. */
export function formatExpiry(expiresOn: LocalDate, today: LocalDate): string {
  return `${expiresOn < today ? 'Expired' : 'Expires'} ${formatFullDate(expiresOn)}`;
}
