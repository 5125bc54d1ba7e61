import type { ImportPreview } from '@fleet/contract/trip-imports';
import { countBy } from 'es-toolkit';
import Columns3 from 'lucide-react-native/icons/columns-3';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { formatCount, formatNumber, joinDetails } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Chip, ChipBar } from '../../ui/chip';
import { FooterBar } from '../../ui/footer-bar';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import type { PanelSelection } from './import-panel';
import { ImportProgressBar } from './import-progress';
import { ImportQuestions, listSharedErrorTexts } from './import-questions';
import { ImportTable } from './import-table';
import type { ImportDraft } from './use-import-draft';

interface ImportReviewProps {
  draft: ImportDraft;
  preview: ImportPreview;
  selection: PanelSelection | undefined;
  isImporting: boolean;
  onSelect: (selection: PanelSelection) => void;
  onImport: () => void;
}

function ImportFooter({ draft, selection, isImporting, onImport }: ImportReviewProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const counts = countBy(draft.rows, ({ status }) => status);
  const { ready = 0, problem = 0, imported = 0, excluded = 0 } = counts;
  const summary = joinDetails(
    problem > 0 && `${formatNumber(ready)} of ${formatCount(draft.rows.length, 'row')} ready`,
    imported > 0 && `${formatNumber(imported)} already imported`,
    excluded > 0 && `${formatNumber(excluded)} left out`,
  );
  const verb = isImporting ? 'Importing' : 'Import';

  return (
    <View style={styles.footer}>
      <FooterBar>
        <View role="status" style={styles.status}>
          {draft.isReading || isImporting ? (
            <ImportProgressBar initialLabel={isImporting ? 'Sending the trips' : 'Checking the rows again'} />
          ) : (
            <Text color="textMuted">{summary || 'Every row is ready'}</Text>
          )}
        </View>
        <Button
          variant={selection === undefined ? 'primary' : 'secondary'}
          label={ready === 0 ? verb : `${verb} ${formatCount(ready, 'trip')}`}
          isLoading={isImporting}
          isDisabled={ready === 0 || !isOnline || draft.isReading || draft.error !== null}
          onPress={onImport}
        />
      </FooterBar>
    </View>
  );
}

export function ImportReview(props: ImportReviewProps): ReactElement {
  const { draft, preview, selection, onSelect } = props;
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isFilterOn, setIsFilterOn] = useState(false);
  const problemRows = draft.rows.filter(({ status }) => status === 'problem');
  const isFiltered = isFilterOn && problemRows.length > 0;

  const header = (
    <Column gap="sm" style={styles.header}>
      {draft.error && (
        <Banner
          tone="danger"
          title="Your last change isn't applied yet"
          message={getErrorMessage(draft.error)}
          action={{ label: 'Retry', onPress: draft.reread }}
        />
      )}
      <ImportQuestions
        preview={preview}
        rows={draft.rows}
        isDisabled={!isOnline || draft.isReading}
        onAnswer={(defaults) => draft.reread({ defaults })}
        onOpenPanel={onSelect}
      />
      <ChipBar>
        {problemRows.length > 0 && (
          <Chip
            label={`To fix · ${formatNumber(problemRows.length)}`}
            isSelected={isFiltered}
            onPress={() => setIsFilterOn(!isFiltered)}
          />
        )}
        <Chip hasMenu icon={Columns3} label="Columns" onPress={() => onSelect('columns')} />
        <Chip hasMenu icon={ListChecks} label="For all rows" onPress={() => onSelect('defaults')} />
      </ChipBar>
    </Column>
  );

  return (
    <>
      <ImportTable
        rows={isFiltered ? problemRows : draft.rows}
        header={header}
        sharedErrorTexts={listSharedErrorTexts(preview, problemRows)}
        selectedRowNumber={typeof selection === 'number' ? selection : undefined}
        onRowPress={({ rowNumber }) => onSelect(rowNumber)}
      />
      <ImportFooter {...props} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingBottom: spacing.sm },
  footer: { backgroundColor: colors.surface },
  status: { flex: 1, justifyContent: 'center', paddingRight: spacing.sm },
}));
