import {
  columnMappingSchema,
  importDefaultsSchema,
  importPreviewSchema,
  importProgressSchema,
  importResultSchema,
  importTripsSchema,
} from '@fleet/contract/trip-imports';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { parseFormFields, readMultipartForm } from '../uploads/multipart-form.ts';
import { previewImport } from './import-preview-service.ts';
import { createProgressTracker } from './import-progress.ts';
import { buildImportTemplate, importTrips } from './trip-import-service.ts';

// The trips of the largest file, with their field names and defaults.
const MAX_IMPORT_BODY_BYTES = 12 * 1024 * 1024;

/** Text that is not JSON stays text, which the field's schema then rejects. */
function parseJsonPart(part: unknown): unknown {
  try {
    return typeof part === 'string' ? JSON.parse(part) : part;
  } catch {
    return part;
  }
}

const previewFieldsSchema = z.object({
  mapping: z.preprocess(parseJsonPart, columnMappingSchema).optional(),
  defaults: z.preprocess(parseJsonPart, importDefaultsSchema).optional(),
});

export function registerTripImportRoutes(server: Server, dependencies: Dependencies): void {
  const config = { roles: MANAGER_ROLES };
  const progressTracker = createProgressTracker();

  server.get(
    '/trip-imports/progress',
    {
      config,
      schema: {
        summary: "Get the progress of the caller's running preview or import",
        response: { 200: z.object({ progress: importProgressSchema.nullable() }) },
      },
    },
    (request) => ({ progress: progressTracker.find(request.actor.userId) ?? null }),
  );

  server.get(
    '/trip-imports/template.csv',
    { config, schema: { summary: 'Download a CSV file to fill with trips' } },
    async (request, reply) =>
      reply.type('text/csv; charset=utf-8').send(await buildImportTemplate(dependencies, request.actor)),
  );

  server.post(
    '/trip-imports/preview',
    {
      config,
      schema: {
        summary: 'Read a CSV or XLSX file as trips, without saving them. `mapping` and `defaults` are JSON',
        consumes: ['multipart/form-data'],
        body: z.object({
          file: z.file(),
          mapping: columnMappingSchema.optional(),
          defaults: importDefaultsSchema.optional(),
        }),
        response: { 200: importPreviewSchema },
      },
      // The body schema only documents the route: the handler streams the parts and validates them.
      validatorCompiler: () => () => true,
    },
    async (request) => {
      const { fields, content } = await readMultipartForm(request);
      const input = { content, ...parseFormFields(previewFieldsSchema, fields) };
      return progressTracker.track(request.actor.userId, (reportProgress) =>
        previewImport(dependencies, request.actor, input, reportProgress),
      );
    },
  );

  server.post(
    '/trip-imports',
    {
      config,
      bodyLimit: MAX_IMPORT_BODY_BYTES,
      schema: {
        summary: 'Create up to 5,000 trips, all or none',
        body: importTripsSchema,
        response: { 201: importResultSchema },
      },
    },
    async ({ actor, body }, reply) => {
      const result = await progressTracker.track(actor.userId, (reportProgress) =>
        importTrips(dependencies, actor, body, reportProgress),
      );
      return reply.status(201).send(result);
    },
  );
}
