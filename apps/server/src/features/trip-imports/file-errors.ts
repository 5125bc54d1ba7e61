import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@fleet/contract/trip-imports';
import { ApplicationError } from '../../application-error.ts';

const FILE_PROBLEMS = {
  too_large: ['payload_too_large', 'The file is too large. Split it into files of at most 5 MB.'],
  too_large_unpacked: ['payload_too_large', 'The workbook holds too much data. Copy the trips to a new workbook.'],
  too_many_rows: [
    'payload_too_large',
    `The file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split it into smaller files.`,
  ],
  too_many_columns: [
    'payload_too_large',
    `A row is too long or has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Remove the columns that you don't need.`,
  ],
  not_utf8: ['invalid_file', "The file isn't CSV UTF-8 or XLSX. Save it again as one of those."],
  invalid_workbook: ['invalid_file', "The workbook can't be read. Save it again as XLSX or CSV UTF-8."],
  unclosed_quote: ['invalid_file', 'A quotation mark in the file is never closed. Remove it or close it.'],
  no_rows: ['invalid_file', 'The file has no trips. It needs a row of column names, then one row per trip.'],
} as const;

export type FileProblem = keyof typeof FILE_PROBLEMS;

/** `fields.file` has the text for the user. */
export function createFileError(problem: FileProblem, cause?: unknown): ApplicationError {
  const [errorCode, userMessage] = FILE_PROBLEMS[problem];
  return new ApplicationError(errorCode, `cannot import the file: problem=${problem}`, {
    cause,
    fields: { file: userMessage },
  });
}
