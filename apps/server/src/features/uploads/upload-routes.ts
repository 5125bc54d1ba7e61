import { documentUploadFieldsSchema, proofUploadFieldsSchema, uploadResultSchema } from '@fleet/contract/uploads';
import { ROLES } from '@fleet/domain/roles';
import { SECOND_MS } from '@fleet/domain/time';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { uploadDocumentFile } from './document-upload-service.ts';
import { LINK_LIFETIME_MS } from './file-links.ts';
import { openLinkedFile } from './file-service.ts';
import { parseFormFields, readMultipartForm } from './multipart-form.ts';
import { uploadProof } from './proof-upload-service.ts';

export function registerUploadRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/uploads',
    {
      config: { roles: ROLES },
      schema: {
        summary: 'Store a proof or a document file: JPEG, PNG or PDF, at most 10 MB',
        consumes: ['multipart/form-data'],
        body: z.union([
          proofUploadFieldsSchema.extend({ file: z.file() }),
          documentUploadFieldsSchema.extend({ file: z.file() }),
        ]),
        response: { 201: uploadResultSchema },
      },
      // The body schema only documents the route: the handler streams the parts and validates them.
      validatorCompiler: () => () => true,
    },
    async (request, reply) => {
      const { fields, content } = await readMultipartForm(request);
      const result = await ('ownerType' in fields
        ? uploadDocumentFile(dependencies, request.actor, parseFormFields(documentUploadFieldsSchema, fields), content)
        : uploadProof(dependencies, request.actor, parseFormFields(proofUploadFieldsSchema, fields), content));
      return reply.status(201).send(result);
    },
  );

  // A wildcard, because file keys contain slashes.
  server.get(
    '/files/*',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Download a file through a signed link',
        params: z.object({ '*': z.string() }),
        querystring: z.object({ expires: z.string().optional(), signature: z.string().optional() }),
      },
    },
    async (request, reply) => {
      const { contentType, stream } = await openLinkedFile(dependencies, request.params['*'], request.query);
      const cacheControl = `private, max-age=${LINK_LIFETIME_MS / SECOND_MS}`;
      return reply.type(contentType).header('cache-control', cacheControl).send(stream);
    },
  );
}
