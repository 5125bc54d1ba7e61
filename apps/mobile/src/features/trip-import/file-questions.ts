import type { ImportDefaults, ImportError, ImportPreview } from '@fleet/contract/trip-imports';
import { formatLocalDate } from '@fleet/domain/calendar';
import { compact, uniq } from 'es-toolkit';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Columns3 from 'lucide-react-native/icons/columns-3';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { formatCount } from '../../format/text';
import type { IconComponent } from '../../ui/icon';
import { getErrorSubject } from './import-labels';
import type { ReviewedRow } from './reviewed-rows';

/** Either sets `defaults` or opens a `panel`. */
export type Answer = { label: string } & ({ defaults: ImportDefaults } | { panel: 'columns' | 'defaults' });

/** A problem that the manager resolves once for the whole file. */
export interface Question {
  icon: IconComponent;
  text: string;
  answers: Answer[];
}

const DROPOFF_COLUMN_QUESTION: Question = {
  icon: Columns3,
  text: 'Which column has the drop-off?',
  answers: [{ label: 'Match columns', panel: 'columns' }],
};

function isFixableByDefault({ field, isMissing }: ImportError): boolean {
  return isMissing && field !== 'dropoffAddress';
}

function findMissingValuesQuestion(problemRows: ReviewedRow[]): Question | undefined {
  const missingErrorsByRow = problemRows
    .map(({ errors }) => errors.filter(isFixableByDefault))
    .filter((errors) => errors.length > 0);
  if (missingErrorsByRow.length === 0) return undefined;
  const subjects = uniq(missingErrorsByRow.flat().map(getErrorSubject)).join(', ').toLowerCase();
  return {
    icon: ListChecks,
    text: `Missing in ${formatCount(missingErrorsByRow.length, 'row')}: ${subjects}`,
    answers: [{ label: 'Fill in once', panel: 'defaults' }],
  };
}

function toDateQuestion({ text, dayFirst, monthFirst }: NonNullable<ImportPreview['ambiguousDate']>): Question {
  return {
    icon: Calendar,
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
    icon: Banknote,
    text: `How much is “${text}”?`,
    answers: [
      { label: text.replace(separator, ''), defaults: { decimalSeparator: otherSeparator } },
      { label: String(Number(text.replace(separator, '.'))), defaults: { decimalSeparator: separator } },
    ],
  };
}

export function listQuestions(
  { columns, ambiguousDate, ambiguousAmount }: ImportPreview,
  problemRows: ReviewedRow[],
): Question[] {
  const hasDropoffColumn = columns.some(({ field }) => field?.startsWith('dropoff'));
  return compact([
    hasDropoffColumn ? findMissingValuesQuestion(problemRows) : DROPOFF_COLUMN_QUESTION,
    ambiguousDate && toDateQuestion(ambiguousDate),
    ambiguousAmount && toAmountQuestion(ambiguousAmount),
  ]);
}

/** The fields for which every row in `problemRows` has an error that a question already states. */
export function listSharedErrorFields(problemRows: ReviewedRow[]): ImportError['field'][] {
  const [firstRowFields = [], ...otherRowsFields] = problemRows.map(({ errors }) =>
    errors.filter((error) => isFixableByDefault(error) || error.isAmbiguous).map(({ field }) => field),
  );
  return firstRowFields.filter((field) => otherRowsFields.every((fields) => fields.includes(field)));
}
