import { createPageSchema, idParamsSchema } from '@fleet/contract/common';
import {
  documentDetailSchema,
  documentFieldsSchema,
  documentInputSchema,
  documentListQuerySchema,
  documentSchema,
  dueDocumentsSchema,
} from '@fleet/contract/documents';
import { MANAGER_ROLES, ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getDocument, listDocuments, listDueDocuments } from './document-read-service.ts';
import { approveDocument, createDocument, deleteDocument, updateDocument } from './document-service.ts';

export function registerDocumentRoutes(server: Server, dependencies: Dependencies): void {
  const oneDocument = { params: idParamsSchema, response: { 200: documentDetailSchema } };

  server.get(
    '/documents',
    {
      config: { roles: ROLES },
      schema: {
        summary: 'List documents, earliest expiry date first',
        querystring: documentListQuerySchema,
        response: { 200: createPageSchema(documentSchema) },
      },
    },
    (request) => listDocuments(dependencies, request.actor, request.query),
  );

  server.get(
    '/documents/due',
    {
      config: { roles: MANAGER_ROLES },
      schema: { summary: 'List expired, expiring and pending documents', response: { 200: dueDocumentsSchema } },
    },
    (request) => listDueDocuments(dependencies, request.actor),
  );

  server.get(
    '/documents/:id',
    { config: { roles: ROLES }, schema: { summary: 'Get a document with links to its files', ...oneDocument } },
    (request) => getDocument(dependencies, request.actor, request.params.id),
  );

  server.post(
    '/documents',
    {
      config: { roles: ROLES },
      schema: {
        summary: 'Add or renew a document',
        body: documentInputSchema,
        response: { 201: documentDetailSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await createDocument(dependencies, request.actor, request.body)),
  );

  server.put(
    '/documents/:id',
    { config: { roles: ROLES }, schema: { summary: 'Edit a document', body: documentFieldsSchema, ...oneDocument } },
    (request) => updateDocument(dependencies, request.actor, request.params.id, request.body),
  );

  server.post(
    '/documents/:id/approve',
    { config: { roles: MANAGER_ROLES }, schema: { summary: "Approve a driver's upload", ...oneDocument } },
    (request) => approveDocument(dependencies, request.actor, request.params.id),
  );

  server.delete(
    '/documents/:id',
    {
      config: { roles: ROLES },
      schema: { summary: 'Delete a document or reject an upload', params: idParamsSchema, response: { 204: z.null() } },
    },
    async (request, reply) => {
      await deleteDocument(dependencies, request.actor, request.params.id);
      return reply.status(204).send(null);
    },
  );
}
