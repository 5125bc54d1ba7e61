import type { ImportDefaults, ImportError, ImportPreview } from '@fleet/contract/trip-imports';
import { formatLocalDate } from '@fleet/domain/calendar';
import { uniq } from 'es-toolkit';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../format/text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { describeError, getErrorSubject } from './import-labels';
import type { ReviewedRow } from './reviewed-rows';

interface Question {
  text: string;
  answers: { label: string; defaults: ImportDefaults }[];
}

function toDateQuestion({ text, dayFirst, monthFirst }: NonNullable<ImportPreview['ambiguousDate']>): Question {
  return {
    text: `Which day is “${text}”?`,
    answers: [
      { label: formatLocalDate(dayFirst, 'D MMMM'), defaults: { dateOrder: 'day_first' } },
      { label: formatLocalDate(monthFirst, 'D MMMM'), defaults: { dateOrder: 'month_first' } },
    ],
  };
}

function toAmountQuestion(text: string): Question {
  const [separator, otherSeparator] = text.includes(',') ? ([',', '.'] as const) : (['.', ','] as const);
  return {
    text: `How much is “${text}”?`,
    answers: [
      { label: text.replace(separator, ''), defaults: { decimalSeparator: otherSeparator } },
      { label: String(Number(text.replace(separator, '.'))), defaults: { decimalSeparator: separator } },
    ],
  };
}

function canFillOnce({ field, isMissing }: ImportError): boolean {
  return isMissing && field !== 'dropoffAddress';
}

/** The problems that every row to fix has, and that a banner or a question already offers to solve. */
export function listSharedErrorTexts({ ambiguousDate }: ImportPreview, problemRows: ReviewedRow[]): string[] {
  const isAsked = (error: ImportError): boolean =>
    canFillOnce(error) || (ambiguousDate !== null && error.message.includes(`“${ambiguousDate.text}”`));
  const askedTexts = problemRows[0]?.errors.filter(isAsked).map(describeError) ?? [];
  return askedTexts.filter((text) => problemRows.every(({ errors }) => errors.map(describeError).includes(text)));
}

interface ImportQuestionsProps {
  preview: ImportPreview;
  rows: ReviewedRow[];
  isDisabled: boolean;
  onAnswer: (defaults: ImportDefaults) => void;
  onOpenPanel: (panel: 'columns' | 'defaults') => void;
}

function MissingValuesBanner({ preview, rows, onOpenPanel }: ImportQuestionsProps): ReactElement | null {
  if (!preview.columns.some(({ field }) => field?.startsWith('dropoff'))) {
    const action = { label: 'Match columns', onPress: () => onOpenPanel('columns') };
    return <Banner tone="warning" title="Which column has the drop-off?" action={action} />;
  }
  const missingErrorsByRow = rows
    .filter(({ status }) => status === 'problem')
    .map(({ errors }) => errors.filter(canFillOnce))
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

/** What the manager answers once for the whole file. */
export function ImportQuestions(props: ImportQuestionsProps): ReactElement {
  const { preview, isDisabled, onAnswer } = props;
  const styles = useStyles();
  const questions = [
    ...(preview.ambiguousDate ? [toDateQuestion(preview.ambiguousDate)] : []),
    ...(preview.ambiguousAmount ? [toAmountQuestion(preview.ambiguousAmount)] : []),
  ];

  return (
    <>
      <MissingValuesBanner {...props} />
      {questions.map(({ text, answers }) => (
        <View key={text} role="group" aria-label={text} style={styles.question}>
          <View style={styles.prompt}>
            <Icon icon={CircleQuestionMark} size={18} color="info" />
            <Text variant="secondary" weight="semibold" color="info" style={styles.text}>
              {text}
            </Text>
          </View>
          <Row gap="sm">
            {answers.map(({ label, defaults }) => (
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
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  question: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.infoTint,
  },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: 10, flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  text: { flex: 1 },
}));
