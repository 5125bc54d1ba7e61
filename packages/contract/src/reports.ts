import { countDaysBetween } from '@fleet/domain/calendar';
import { z } from 'zod';
import { idSchema, localDateSchema, pageQuerySchema, timestampSchema } from './common.ts';

const MAX_REPORT_DAY_COUNT = 3660;

/** Inclusive dates in the organisation's time zone. */
export const dateRangeSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'Choose a date on or after the start',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_REPORT_DAY_COUNT, {
    path: ['endDate'],
    error: 'Choose a period of at most 10 years',
    when: ({ issues }) => issues.length === 0,
  });

export const earningsQuerySchema = dateRangeSchema.safeExtend(pageQuerySchema.shape);
export type EarningsQuery = z.infer<typeof earningsQuerySchema>;

const performanceSchema = z.object({
  tripCount: z.int().describe('Delivered trips'),
  onTimeRate: z.number().nullable().describe('From 0 to 1; null without a delivered trip'),
  averageDeliveryMinutes: z.number().nullable(),
  failedCount: z.int(),
  earningsMinor: z.number().describe('Driver pay of the delivered trips'),
});

const revenueSchema = performanceSchema.extend({ feeMinor: z.number(), marginMinor: z.number() });

export const driverPerformanceSchema = performanceSchema.extend({
  days: z.array(performanceSchema.extend({ date: localDateSchema })),
});
export type DriverPerformance = z.infer<typeof driverPerformanceSchema>;

export const earningSchema = z.object({
  tripId: idSchema,
  ref: z.string(),
  customerName: z.string(),
  deliveredAt: timestampSchema,
  distanceKm: z.number().describe('Straight line from pickup to drop-off'),
  driverPayMinor: z.int(),
});
export type Earning = z.infer<typeof earningSchema>;

export const summaryReportSchema = revenueSchema.extend({
  days: z.array(revenueSchema.extend({ date: localDateSchema })),
});
export type SummaryReport = z.infer<typeof summaryReportSchema>;

export const driverReportSchema = z.object({
  items: z.array(revenueSchema.extend({ driverId: idSchema, name: z.string(), active: z.boolean() })),
});
export type DriverReport = z.infer<typeof driverReportSchema>;

export const customerReportSchema = z.object({
  items: z.array(revenueSchema.extend({ name: z.string() })),
  customerCount: z
    .int()
    .describe('Exceeds the length of items when only the customers with the highest fees are listed'),
});
export type CustomerReport = z.infer<typeof customerReportSchema>;
