import { MAX_IMPORT_ROW_COUNT } from '@fleet/contract/trip-imports';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatNumber } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useIsTextLarge } from '../../ui/font-scale';
import { IconTile } from '../../ui/icon';
import { useLayoutSize } from '../../ui/layout-size';
import { RowContent } from '../../ui/list-row';
import { useScreenGutter } from '../../ui/screen';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { ExampleSpreadsheet } from './example-spreadsheet';
import { MAX_FILE_SIZE_LABEL } from './import-labels';
import { useTemplateMutation } from './trip-import-hooks';

const FEATURES = [
  {
    icon: Columns3,
    title: 'Keep your own columns',
    subtitle: 'They are matched by name, and your corrections are remembered.',
  },
  {
    icon: MapPinCheck,
    title: 'Addresses are checked',
    subtitle: 'You confirm any address, date or amount that is unclear.',
  },
  {
    icon: ShieldCheck,
    title: 'Review before saving',
    subtitle: 'Nothing is saved until you import. Repeated rows are flagged.',
  },
];

interface FilePromptProps {
  /** Why the server rejected the last chosen file, in the user's words. */
  rejectionMessage?: string;
  onChooseFile: () => void;
}

export function FilePrompt({ rejectionMessage, onChooseFile }: FilePromptProps): ReactElement {
  const gutter = useScreenGutter();
  const isTextLarge = useIsTextLarge();
  const layoutSize = useLayoutSize();
  const isCompact = layoutSize === 'compact';
  const featureStyle = layoutSize === 'expanded' && !isTextLarge ? styles.columnFeature : styles.fullWidth;
  const isOnline = useIsOnline();
  const templateMutation = useTemplateMutation();

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal: gutter, paddingBottom: gutter }]}>
      {rejectionMessage ? (
        <Banner tone="danger" icon={FileX} title="This file can't be imported" message={rejectionMessage} />
      ) : null}
      <Card style={styles.prompt}>
        <ExampleSpreadsheet />
        <Column gap="xs">
          <Text role="heading" variant="heading" align="center">
            Start from a spreadsheet
          </Text>
          <Text color="textMuted" align="center">
            A CSV or XLSX file with one trip per row, up to {formatNumber(MAX_IMPORT_ROW_COUNT)} rows and{' '}
            {MAX_FILE_SIZE_LABEL}.
          </Text>
        </Column>
        <Row isWrapping gap="sm" style={isCompact && styles.fullWidth}>
          <Button
            icon={FolderOpen}
            label={rejectionMessage ? 'Choose another file' : 'Choose a file'}
            isDisabled={!isOnline}
            onPress={onChooseFile}
            style={isCompact && styles.button}
          />
          <Button
            variant="secondary"
            label="Get the template"
            isDisabled={!isOnline}
            isLoading={templateMutation.isPending}
            onPress={templateMutation.mutate}
            style={isCompact && styles.button}
          />
        </Row>
      </Card>
      <Row isWrapping gap="md" align="stretch">
        {FEATURES.map(({ icon, ...texts }) => (
          <Card key={texts.title} style={featureStyle}>
            <RowContent {...texts} maxLineCount={0} leading={<IconTile icon={icon} />} />
          </Card>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  button: { flexGrow: 1 },
  columnFeature: { flex: 1 },
  fullWidth: { width: '100%' },
});
