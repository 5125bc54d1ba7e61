import { createPageSchema, idParamsSchema } from '@fleet/contract/common';
import {
  customerReportSchema,
  dateRangeSchema,
  driverPerformanceSchema,
  driverReportSchema,
  earningSchema,
  earningsQuerySchema,
  summaryReportSchema,
} from '@fleet/contract/reports';
import { MANAGER_ROLES, ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { exportPay, exportTrips } from './export-service.ts';
import { getDriverPerformance, listDriverEarnings } from './performance-service.ts';
import { getCustomerReport, getDriverReport, getSummaryReport } from './report-service.ts';

const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

export function registerReportRoutes(server: Server, dependencies: Dependencies): void {
  const config = { roles: MANAGER_ROLES };
  const querystring = dateRangeSchema;
  const csvResponse = { 200: { content: { 'text/csv': { schema: z.unknown() } } } };

  server.get(
    '/drivers/:id/performance',
    {
      config: { roles: ROLES },
      schema: {
        summary: "Get a driver's performance and earnings, in total and by day",
        params: idParamsSchema,
        querystring,
        response: { 200: driverPerformanceSchema },
      },
    },
    (request) => getDriverPerformance(dependencies, request.actor, request.params.id, request.query),
  );

  server.get(
    '/drivers/:id/earnings',
    {
      config: { roles: ROLES },
      schema: {
        summary: "List a driver's delivered trips with their pay, newest first",
        params: idParamsSchema,
        querystring: earningsQuerySchema,
        response: { 200: createPageSchema(earningSchema) },
      },
    },
    (request) => listDriverEarnings(dependencies, request.actor, request.params.id, request.query),
  );

  server.get(
    '/reports/summary',
    { config, schema: { summary: 'Report in total and by day', querystring, response: { 200: summaryReportSchema } } },
    (request) => getSummaryReport(dependencies, request.actor, request.query),
  );

  server.get(
    '/reports/drivers',
    { config, schema: { summary: 'Report by driver', querystring, response: { 200: driverReportSchema } } },
    (request) => getDriverReport(dependencies, request.actor, request.query),
  );

  server.get(
    '/reports/customers',
    { config, schema: { summary: 'Report by customer', querystring, response: { 200: customerReportSchema } } },
    (request) => getCustomerReport(dependencies, request.actor, request.query),
  );

  server.get(
    '/reports/pay.csv',
    { config, schema: { summary: 'Export the pay of each driver', querystring, response: csvResponse } },
    async (request, reply) => {
      const csvStream = await exportPay(dependencies, request.actor, request.query);
      return reply.type(CSV_CONTENT_TYPE).send(csvStream);
    },
  );

  server.get(
    '/reports/trips.csv',
    { config, schema: { summary: 'Export the trips that ended in a period', querystring, response: csvResponse } },
    async (request, reply) => {
      const csvStream = await exportTrips(dependencies, request.actor, request.query);
      return reply.type(CSV_CONTENT_TYPE).send(csvStream);
    },
  );
}
