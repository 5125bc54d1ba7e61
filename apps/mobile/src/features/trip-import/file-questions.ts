import type { ImportDefaults, ImportError, ImportPreview } from '@fleet/contract/trip-imports';
import { formatLocalDate } from '@fleet/domain/calendar';
import { compact } from 'es-toolkit';
import { describeError } from './import-labels';
import type { ReviewedRow } from './reviewed-rows';

/** An ambiguity that the manager resolves once for the whole file. */
export interface Question {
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

export function listQuestions({ ambiguousDate, ambiguousAmount }: ImportPreview): Question[] {
  return compact([
    ambiguousDate && toDateQuestion(ambiguousDate),
    ambiguousAmount && toAmountQuestion(ambiguousAmount),
  ]);
}

export function isFixableByDefault({ field, isMissing }: ImportError): boolean {
  return isMissing && field !== 'dropoffAddress';
}

/** The errors that every row in `problemRows` has, and that one default or answer fixes. */
export function listSharedErrorTexts({ ambiguousDate }: ImportPreview, problemRows: ReviewedRow[]): string[] {
  const isFileLevel = (error: ImportError): boolean =>
    isFixableByDefault(error) || (ambiguousDate !== null && error.message.includes(`“${ambiguousDate.text}”`));
  const fileLevelTexts = problemRows[0]?.errors.filter(isFileLevel).map(describeError) ?? [];
  return fileLevelTexts.filter((text) => problemRows.every(({ errors }) => errors.map(describeError).includes(text)));
}
