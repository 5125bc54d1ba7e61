import { ApplicationError } from '../../application-error.ts';
import { openAddressFile } from './address-file.ts';
import { parseAddressRow, type AddressRow } from './address-row.ts';

const BATCH_SIZE = 2000;

export interface AddressRowBatch {
  rows: AddressRow[];
  /** The invalid rows, counting the file's data rows from 1. */
  skippedRowNumbers: number[];
}

export async function* readRowBatches(filePath: string): AsyncGenerator<AddressRowBatch> {
  let batch: AddressRowBatch = { rows: [], skippedRowNumbers: [] };
  let rowNumber = 0;
  try {
    for await (const record of await openAddressFile(filePath)) {
      rowNumber += 1;
      const row = parseAddressRow(record);
      if (row) batch.rows.push(row);
      else batch.skippedRowNumbers.push(rowNumber);
      if (rowNumber % BATCH_SIZE === 0) {
        yield batch;
        batch = { rows: [], skippedRowNumbers: [] };
      }
    }
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new ApplicationError('invalid_file', `cannot read ${filePath}: ${reason}`, { cause });
  }
  yield batch;
}
