import type { FleetDocument } from '@fleet/contract/documents';
import { DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useFormat } from '../../format/use-format';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { DocumentBadge } from './document-badge';
import { DOCUMENT_TYPE_ICONS, formatExpiry } from './document-labels';

type DocumentRowProps = { document: FleetDocument } & Partial<
  Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle'>
>;

/** Opens the document on the Documents screen. By default it shows the type and the expiry date. */
export function DocumentRow({ document, ...rowProps }: DocumentRowProps): ReactElement {
  const { today } = useFormat();
  return (
    <ListRow
      leading={<IconTile icon={DOCUMENT_TYPE_ICONS[document.type]} />}
      title={DOCUMENT_TYPE_LABELS[document.type]}
      subtitle={formatExpiry(document.expiresOn, today)}
      trailing={<DocumentBadge document={document} />}
      onPress={() => router.navigate(`/documents?id=${document.id}`)}
      {...rowProps}
    />
  );
}
