import { z } from 'zod';
import { createTextSchema, idSchema, localDateSchema } from './common.ts';
import { geocodeResultSchema } from './geocoding.ts';
import { tripFieldsSchema } from './trips.ts';

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_COLUMN_COUNT = 100;
export const MAX_COLUMN_NAME_LENGTH = 100;

const tripFieldSchema = z.object(tripFieldsSchema.shape).keyof();

/** What a column can hold: a trip's field, or the date of the times in its row. */
export const importFieldSchema = z.enum([...tripFieldSchema.options, 'date']);
export type ImportField = z.infer<typeof importFieldSchema>;

/** The fields that several columns can share, such as street, number and city. Their texts are joined. */
export const MULTI_COLUMN_FIELDS: readonly ImportField[] = ['pickupAddress', 'dropoffAddress', 'notes'];

/** The field of each column, by its name. `null` leaves the column out. */
export const columnMappingSchema = z
  .record(createTextSchema(MAX_COLUMN_NAME_LENGTH + 10), importFieldSchema.nullable())
  .refine((mapping) => Object.keys(mapping).length <= MAX_IMPORT_COLUMN_COUNT, 'Too many columns');
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

const partialTripSchema = z.object(tripFieldsSchema.shape).partial();

/** Values for the rows that lack them, and the answers to the preview's questions. */
export const importDefaultsSchema = partialTripSchema.extend({
  dateOrder: z.enum(['day_first', 'month_first']).optional(),
  decimalSeparator: z.enum(['.', ',']).optional(),
});
export type ImportDefaults = z.infer<typeof importDefaultsSchema>;

export const importRowSchema = z.object({
  /** As a spreadsheet numbers it. */
  rowNumber: z.int(),
  /** The values that could be read. `id` is derived from the row, so an equal row of a later file has the same one. */
  trip: partialTripSchema.extend({
    id: idSchema,
    pickupAddress: z.string().optional(),
    dropoffAddress: z.string().optional(),
    customerName: z.string().optional(),
    customerPhone: z.string().optional(),
    notes: z.string().optional(),
  }),
  /** Empty for a row that can be imported. */
  errors: z.array(
    z.object({
      field: z.enum([...tripFieldSchema.options, 'row']),
      message: z.string(),
      /** A default value would resolve it. */
      isMissing: z.boolean(),
      /** `dateOrder` or `decimalSeparator` would resolve it. */
      isAmbiguous: z.boolean().optional(),
    }),
  ),
  /** The closest result for an address that has no certain match. */
  suggestions: z.object({ pickup: geocodeResultSchema.optional(), dropoff: geocodeResultSchema.optional() }),
  isImported: z.boolean(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export type ImportError = ImportRow['errors'][number];

export const importPreviewSchema = z.object({
  columns: z.array(z.object({ name: z.string(), example: z.string(), field: importFieldSchema.nullable() })),
  rows: z.array(importRowSchema),
  /** The first date that needs `dateOrder`. */
  ambiguousDate: z.object({ text: z.string(), dayFirst: localDateSchema, monthFirst: localDateSchema }).nullable(),
  /** The first amount that needs `decimalSeparator`, for example `1,500`. */
  ambiguousAmount: z.string().nullable(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importTripsSchema = z.object({
  trips: z
    .array(tripFieldsSchema.safeExtend({ id: idSchema.optional() }))
    .min(1)
    .max(MAX_IMPORT_ROW_COUNT),
  /** Remembered for later files with the same column names. */
  mapping: columnMappingSchema.optional(),
});
export type ImportTripsInput = z.infer<typeof importTripsSchema>;

export const importResultSchema = z.object({
  importedCount: z.int(),
  /** The trips whose `id` already existed. */
  skippedCount: z.int(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importProgressSchema = z.object({
  /** `reading` counts rows, `geocoding` distinct addresses and `saving` trips. */
  stage: z.enum(['reading', 'geocoding', 'saving']),
  completedCount: z.int(),
  totalCount: z.int(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;
