import type { ImportPreview } from '@fleet/contract/trip-imports';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/error-messages';
import { formatNumber } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Chip, ChipBar } from '../../ui/chip';
import { Column } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { listQuestions, listSharedErrorFields, type Answer } from './file-questions';
import { ImportFooter } from './import-footer';
import type { PanelSelection } from './import-panel';
import { ImportTable } from './import-table';
import { QuestionsCard } from './questions-card';
import { listProblemRows } from './reviewed-rows';
import type { ImportDraft } from './use-import-draft';

interface ImportReviewProps {
  draft: ImportDraft;
  preview: ImportPreview;
  selection: PanelSelection | undefined;
  isImporting: boolean;
  onSelect: (selection: PanelSelection) => void;
  onImport: () => void;
}

export function ImportReview({
  draft,
  preview,
  selection,
  isImporting,
  onSelect,
  onImport,
}: ImportReviewProps): ReactElement {
  const isOnline = useIsOnline();
  const [isFilterOn, setIsFilterOn] = useState(false);
  const problemRows = listProblemRows(draft.rows);
  const isFiltered = isFilterOn && problemRows.length > 0;
  const questions = listQuestions(preview, problemRows);

  function applyAnswer(answer: Answer): void {
    if ('panel' in answer) onSelect(answer.panel);
    else draft.refreshPreview({ defaults: answer.defaults });
  }

  const header = (
    <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
      {draft.error && (
        <Banner
          tone="danger"
          title="Your last change isn't applied yet"
          message={getErrorMessage(draft.error)}
          action={{ label: 'Retry', onPress: draft.refreshPreview }}
        />
      )}
      {questions.length > 0 && (
        <QuestionsCard questions={questions} isDisabled={!isOnline || draft.isPreviewPending} onAnswer={applyAnswer} />
      )}
      <ChipBar>
        {problemRows.length > 0 && (
          <Chip
            label={`To fix · ${formatNumber(problemRows.length)}`}
            isSelected={isFiltered}
            onPress={() => setIsFilterOn(!isFiltered)}
          />
        )}
        <Chip hasMenu label="Columns" onPress={() => onSelect('columns')} />
        <Chip hasMenu label="For all rows" onPress={() => onSelect('defaults')} />
      </ChipBar>
    </Column>
  );

  return (
    <>
      <ImportTable
        rows={isFiltered ? problemRows : draft.rows}
        header={header}
        sharedErrorFields={listSharedErrorFields(problemRows)}
        selectedRowNumber={typeof selection === 'number' ? selection : undefined}
        onRowPress={({ rowNumber }) => onSelect(rowNumber)}
      />
      <ImportFooter draft={draft} isPanelOpen={selection !== undefined} isImporting={isImporting} onImport={onImport} />
    </>
  );
}
