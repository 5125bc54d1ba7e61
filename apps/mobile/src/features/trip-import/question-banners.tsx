import type { ImportDefaults, ImportPreview } from '@fleet/contract/trip-imports';
import { uniq } from 'es-toolkit';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/stack';
import { isFixableByDefault, type Question } from './file-questions';
import { getErrorSubject } from './import-labels';
import type { ReviewedRow } from './reviewed-rows';

interface MissingValuesBannerProps {
  columns: ImportPreview['columns'];
  problemRows: ReviewedRow[];
  onOpenPanel: (panel: 'columns' | 'defaults') => void;
}

export function MissingValuesBanner({
  columns,
  problemRows,
  onOpenPanel,
}: MissingValuesBannerProps): ReactElement | null {
  if (!columns.some(({ field }) => field?.startsWith('dropoff'))) {
    const action = { label: 'Match columns', onPress: () => onOpenPanel('columns') };
    return <Banner tone="warning" title="Which column has the drop-off?" action={action} />;
  }
  const missingErrorsByRow = problemRows
    .map(({ errors }) => errors.filter(isFixableByDefault))
    .filter((errors) => errors.length > 0);
  if (missingErrorsByRow.length === 0) return null;

  const subjects = uniq(missingErrorsByRow.flat().map(getErrorSubject)).join(', ').toLowerCase();
  return (
    <Banner
      tone="warning"
      title={`Missing in ${formatCount(missingErrorsByRow.length, 'row')}: ${subjects}`}
      action={{ label: 'Fill in once', onPress: () => onOpenPanel('defaults') }}
    />
  );
}

interface QuestionBannerProps {
  question: Question;
  isDisabled: boolean;
  onAnswer: (defaults: ImportDefaults) => void;
}

export function QuestionBanner({ question, isDisabled, onAnswer }: QuestionBannerProps): ReactElement {
  return (
    <Banner icon={CircleQuestionMark} title={question.text}>
      <Row isWrapping gap="sm" justify="flex-end" style={{ flexShrink: 1 }}>
        {question.answers.map(({ label, defaults }) => (
          <Button
            key={label}
            variant="outline"
            size="small"
            label={label}
            isDisabled={isDisabled}
            onPress={() => onAnswer(defaults)}
          />
        ))}
      </Row>
    </Banner>
  );
}
