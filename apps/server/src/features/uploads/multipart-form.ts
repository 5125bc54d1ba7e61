import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ApplicationError } from '../../application-error.ts';

export interface MultipartForm {
  /** The text parts. An empty one counts as absent. */
  fields: Record<string, unknown>;
  /** The bytes of the part named `file`. */
  content: Buffer;
}

async function readParts(request: FastifyRequest): Promise<Partial<MultipartForm>> {
  const fields = new Map<string, unknown>();
  let content: Buffer | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'file') content = await part.toBuffer();
    else if (part.value !== '') fields.set(part.fieldname, part.value);
  }
  return { fields: Object.fromEntries(fields), content };
}

/** Accepts the parts in any order. */
export async function readMultipartForm(request: FastifyRequest): Promise<MultipartForm> {
  if (!request.isMultipart()) {
    throw new ApplicationError('unsupported_media_type', 'the body is not multipart/form-data');
  }
  const { fields = {}, content } = await readParts(request).catch((error: unknown) => {
    // An exceeded limit carries its own status. A parser error has none, and would be reported as a server fault.
    if (error instanceof Error && 'statusCode' in error) throw error;
    throw new ApplicationError('invalid_request', 'the multipart body is malformed or incomplete', { cause: error });
  });
  if (!content) {
    throw new ApplicationError('invalid_request', 'part=file is missing', { fields: { file: 'Choose a file' } });
  }
  return { fields, content };
}

export function parseFormFields<Fields>(schema: z.ZodType<Fields>, fields: MultipartForm['fields']): Fields {
  const result = schema.safeParse(fields);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => [issue.path.join('.'), issue.message] as const);
  const message = problems.map(([name, problem]) => `${name}: ${problem}`).join(', ');
  throw new ApplicationError('invalid_request', message, { fields: Object.fromEntries(problems) });
}
